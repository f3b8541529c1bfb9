import { concatenateSamples } from '@/domain/voice/pcm';
import { createNoise, createSpeech } from '@test/support/voice/audioSignals';

import { test } from './fixtures';
import { buildMicrophoneOptions, writeMicrophoneAudio } from './voice/fakeMicrophone';

/** A `test` whose microphone plays speech-like sounds of these durations, with short pauses. */
export function createSyntheticSpeechTest(phraseDurationsMs: number[]) {
  const audioName = `phrases-${phraseDurationsMs.join('-')}`;
  test.use(buildMicrophoneOptions(audioName));
  test.beforeAll(() => {
    const phrases = phraseDurationsMs.flatMap((durationMs) => [
      createSpeech(durationMs),
      createNoise(500),
    ]);
    writeMicrophoneAudio(audioName, concatenateSamples(phrases));
  });
  return test;
}
