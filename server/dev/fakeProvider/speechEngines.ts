import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { devNull, tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { appendSilence, buildToneWav } from './toneWav.js';

export type SpeechEngine = {
  transcribeWav(wav: Buffer): Promise<string>;
  synthesizeWav(text: string): Promise<Buffer>;
};

const runProgram = promisify(execFile);

const TONE_WAV = buildToneWav(0.5);

export const FIXED_SPEECH_ENGINE: SpeechEngine = {
  transcribeWav: async () =>
    'Our team had a tight deadline, so I split the work into smaller steps.',
  synthesizeWav: async () => TONE_WAV,
};

const READING_CHARACTERS_PER_SEC = 20;
const DEMO_SENTENCES = [
  '(Demo transcript, not your words.)',
  'Our team had a tight deadline, so I decided to split the work into smaller steps.',
  'We compared each feature with what customers really used.',
  'Reporting moved to a later release, and sales heard that from me first.',
  'We launched on the day, and support calls fell by a third.',
];

/** For trying the app by hand: speech lasts long enough to read, and transcripts tell one story. */
function createDemoSpeechEngine(): SpeechEngine {
  let segmentCount = 0;
  return {
    transcribeWav: async () => DEMO_SENTENCES[segmentCount++ % DEMO_SENTENCES.length] ?? '',
    synthesizeWav: async (text) =>
      appendSilence(TONE_WAV, text.length / READING_CHARACTERS_PER_SEC),
  };
}

async function runWithTemporaryWav<Result>(
  action: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `aplomb-${randomUUID()}.wav`);
  try {
    return await action(path);
  } finally {
    await rm(path, { force: true });
  }
}

/** Needs flite and pocketsphinx, which takes only 16 kHz mono audio. */
const LOCAL_SPEECH_ENGINE: SpeechEngine = {
  transcribeWav: (wav) =>
    runWithTemporaryWav(async (path) => {
      await writeFile(path, wav);
      const { stdout } = await runProgram('pocketsphinx_continuous', [
        '-infile',
        path,
        '-logfn',
        devNull,
      ]);
      return stdout;
    }),
  synthesizeWav: (text) =>
    runWithTemporaryWav(async (path) => {
      await runProgram('flite', ['-voice', 'rms', '-t', text, '-o', path]);
      return readFile(path);
    }),
};

export function selectSpeechEngine(name: string | undefined): SpeechEngine {
  if (name === 'local') return LOCAL_SPEECH_ENGINE;
  return name === 'fixed' ? FIXED_SPEECH_ENGINE : createDemoSpeechEngine();
}
