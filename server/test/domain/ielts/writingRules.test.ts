import { describe, expect, it } from 'vitest';

import { calculateOverallBand } from '../../../src/domain/ielts/calculateOverallBand.js';
import { countCopiedWords, countWords } from '../../../src/domain/ielts/countWords.js';
import sharedCases from '../../support/ieltsSharedCases.json' with { type: 'json' };

describe('calculateOverallBand', () => {
  it.each(sharedCases.overallBands as [number[], number][])(
    'rounds %j to %d',
    (bands, expected) => {
      expect(calculateOverallBand(bands)).toBe(expected);
    },
  );
});

describe('countWords', () => {
  it.each(sharedCases.wordCounts as [string, number][])('counts %j as %d', (text, expected) => {
    expect(countWords(text)).toBe(expected);
  });
});

describe('countCopiedWords', () => {
  const promptText = 'Some people think that cities should ban private cars. Do you agree?';

  it.each([
    ['a run of five words', 'I believe cities should ban private cars today.', 5],
    ['a run in other case and punctuation', 'SOME people think, that cities\r\nshould grow', 6],
    ['each repeat of a run', 'cities should ban private cars, cities should ban private cars', 10],
    ['nothing in a run of four words', 'We should ban private cars.', 0],
  ])('counts %s', (_name, responseText, expected) => {
    expect(countCopiedWords(responseText, promptText)).toBe(expected);
  });
});
