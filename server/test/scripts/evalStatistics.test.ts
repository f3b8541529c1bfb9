import { describe, expect, it } from 'vitest';

import {
  calculateRankCorrelation,
  calculateRanks,
  calculateWordOverlap,
} from '../../scripts/eval/statistics.js';

describe('calculateRanks', () => {
  it('gives tied values the mean of their ranks', () => {
    expect(calculateRanks([7, 10, 7, 2])).toEqual([2.5, 4, 2.5, 1]);
  });
});

describe('calculateRankCorrelation', () => {
  it.each([
    ['the same order', [1, 4, 9, 100], 1],
    ['the reverse order', [9, 8, 2, 1], -1],
    ['one swapped pair', [1, 3, 2, 4], 0.8],
    ['one tie', [1, 2, 2, 3], 0.9487],
  ])('measures %s', (_description, series, expected) => {
    expect(calculateRankCorrelation([1, 2, 3, 4], series)).toBeCloseTo(expected, 4);
  });

  it('returns null for a constant series', () => {
    expect(calculateRankCorrelation([1, 2, 3], [6, 6, 6])).toBeNull();
  });

  it('throws for series of different lengths', () => {
    expect(() => calculateRankCorrelation([1, 2], [1])).toThrow(RangeError);
  });
});

describe('calculateWordOverlap', () => {
  it('divides the shared words by all words, ignoring case and punctuation', () => {
    expect(calculateWordOverlap('Why this role?', 'why this team')).toBe(0.5);
  });
});
