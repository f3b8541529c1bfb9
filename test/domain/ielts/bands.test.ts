import { countWords } from '@/domain/countWords';
import { formatNextBandGoal, roundBand } from '@/domain/ielts/bands';
import { calculateMean } from '@/domain/statistics';

import sharedCases from '../../../server/test/support/ieltsSharedCases.json';

describe('the rules that the app shares with the server', () => {
  it.each(sharedCases.wordCounts as [string, number][])('counts %j as %d', (text, expected) => {
    expect(countWords(text)).toBe(expected);
  });

  it.each(sharedCases.overallBands as [number[], number][])(
    'rounds %j to %d',
    (bands, expected) => {
      expect(roundBand(calculateMean(bands))).toBe(expected);
    },
  );
});

describe('formatNextBandGoal', () => {
  it.each([
    [6, 'Reach band 7'],
    [6.5, 'Reach band 7'],
    [9, 'Keep band 9'],
  ])('formats %d as %s', (band, expected) => {
    expect(formatNextBandGoal(band)).toBe(expected);
  });
});
