import type { LaunchOptions } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { concatenateSamples, convertToSamples } from '@/domain/voice/pcm';
import { encodeWav } from '@/domain/voice/wav';
import { createNoise } from '@test/support/voice/audioSignals';

import { findChromium } from '../../../dev/scripts/findChromium';

const AUDIO_DIRECTORY = path.join(tmpdir(), 'aplomb-e2e-audio');
const LEADING_SILENCE_MS = 300;
/** Chromium repeats the file, so the silence must outlast the end of the turn. */
const TRAILING_SILENCE_MS = 30_000;
const WAV_HEADER_BYTES = 44;

function getAudioPath(name: string): string {
  mkdirSync(AUDIO_DIRECTORY, { recursive: true });
  return path.join(AUDIO_DIRECTORY, `${name}.wav`);
}

/** Needs flite. pocketsphinx understands its `rms` voice, which is 16 kHz mono. */
export function synthesizeSpeechSamples(text: string): Int16Array {
  const wavPath = getAudioPath(`flite-${process.pid}`);
  execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', wavPath]);
  return convertToSamples(readFileSync(wavPath).subarray(WAV_HEADER_BYTES));
}

/** Call it in a test or a `beforeAll`. Chromium plays the file each time the microphone opens. */
export function writeMicrophoneAudio(name: string, speech: Int16Array): void {
  const chunks = [createNoise(LEADING_SILENCE_MS), speech, createNoise(TRAILING_SILENCE_MS)];
  // Another worker may be playing the file, so it is replaced in one step.
  const temporaryPath = getAudioPath(`${name}-${process.pid}`);
  writeFileSync(temporaryPath, encodeWav(concatenateSamples(chunks)));
  renameSync(temporaryPath, getAudioPath(name));
}

/** Options for `test.use` that make the audio called `name` Chromium's microphone. */
export function buildMicrophoneOptions(name: string) {
  const launchOptions: LaunchOptions = {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${getAudioPath(name)}`,
    ],
  };
  return { launchOptions, permissions: ['microphone'] };
}
