import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { concatenateSamples } from '@/domain/voice/pcm';
import { encodeWav } from '@/domain/voice/wav';
import { createNoise, createSpeech } from '@test/support/voice/audioSignals';

import { test as base } from './fixtures';

/** Each time the app opens the microphone, Chromium plays the WAV file once and then silence. */
function createMicrophoneTest(writeWav: (filePath: string) => void) {
  return base.extend({
    permissions: ['microphone'],
    launchOptions: [
      async ({ launchOptions }, provideFixture) => {
        const directory = mkdtempSync(join(tmpdir(), 'aplomb-microphone-'));
        const filePath = join(directory, 'input.wav');
        writeWav(filePath);
        await provideFixture({
          ...launchOptions,
          args: [
            '--use-fake-device-for-media-stream',
            `--use-file-for-fake-audio-capture=${filePath}%noloop`,
          ],
        });
        rmSync(directory, { recursive: true });
      },
      { scope: 'worker' },
    ],
  });
}

/** A `test` whose microphone says `text`. It needs flite. */
export function createSpeechTest(text: string) {
  return createMicrophoneTest((filePath) =>
    execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', filePath]),
  );
}

/** A `test` whose microphone plays speech-like sounds of these durations, with short pauses. */
export function createSyntheticSpeechTest(phraseDurationsMs: number[]) {
  const samples = phraseDurationsMs.flatMap((durationMs) => [
    createNoise(500),
    createSpeech(durationMs),
  ]);
  return createMicrophoneTest((filePath) =>
    writeFileSync(filePath, encodeWav(concatenateSamples(samples))),
  );
}
