import { describe, expect, it } from 'vitest';

import { cleanTranscript } from '../../../src/domain/media/cleanTranscript.js';

const PROMPT_SENTENCES = ['Um, the gate was, uh, repainted.'];

describe('cleanTranscript', () => {
  it.each([
    ['an echo before the speech', 'Um, the gate was, uh, repainted. I led it.', 'I led it.'],
    ['an echo with other punctuation', 'I led it. um the gate was uh repainted!', 'I led it.'],
    ['a repeated echo', `${PROMPT_SENTENCES[0]} `.repeat(3), ''],
    ['a non-speech marker', 'I led [BLANK_AUDIO] it.', 'I led it.'],
    ['control characters', 'I led\u0000 it.', 'I led it.'],
    ['punctuation with no words', ' ... ', ''],
  ])('removes %s', (_, transcript, expectedText) => {
    expect(cleanTranscript(transcript, PROMPT_SENTENCES)).toBe(expectedText);
  });

  it('keeps speech that shares only some words with the prompt', () => {
    expect(cleanTranscript('Um, the gate was shut.', PROMPT_SENTENCES)).toBe(
      'Um, the gate was shut.',
    );
  });
});
