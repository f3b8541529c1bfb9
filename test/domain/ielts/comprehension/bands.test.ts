import type { AttemptSummary } from '@/domain/ielts/attempt';
import {
  calculateFourSetBand,
  calculateSetBand,
  convertRawScoreToBand,
} from '@/domain/ielts/comprehension/bands';
import { buildAttempt } from '@test/support/ielts/attemptFactories';

function buildResult(rawScore: number, overrides: Partial<AttemptSummary> = {}): AttemptSummary {
  return buildAttempt({
    module: 'reading',
    track: 'academic',
    status: 'scored',
    rawScore,
    ...overrides,
  });
}

describe('convertRawScoreToBand', () => {
  it.each([
    {
      module: 'listening',
      track: 'general',
      expectedBands:
        '0 1 1.5 2 2.5 2.5 3 3 3.5 3.5 4 4 4 4.5 4.5 4.5 5 5 5.5 5.5 5.5 5.5 5.5 6 6 6 6.5 6.5 6.5 6.5 7 7 7.5 7.5 7.5 8 8 8.5 8.5 9 9',
    },
    {
      module: 'reading',
      track: 'academic',
      expectedBands:
        '0 1 1.5 2 2.5 2.5 3 3 3.5 3.5 4 4 4 4.5 4.5 5 5 5 5 5.5 5.5 5.5 5.5 6 6 6 6 6.5 6.5 6.5 7 7 7 7.5 7.5 8 8 8.5 8.5 9 9',
    },
    {
      module: 'reading',
      track: 'general',
      expectedBands:
        '0 1 1.5 1.5 2 2 2.5 2.5 2.5 3 3 3 3.5 3.5 3.5 4 4 4 4 4.5 4.5 4.5 4.5 5 5 5 5 5.5 5.5 5.5 6 6 6.5 6.5 7 7 7.5 8 8 8.5 9',
    },
  ] as const)(
    'converts each raw score from 0 to 40 for $track $module',
    ({ module, track, expectedBands }) => {
      const bands = Array.from({ length: 41 }, (_, rawScore) =>
        convertRawScoreToBand(rawScore, module, track),
      );

      expect(bands.join(' ')).toBe(expectedBands);
    },
  );

  it.each([-1, 41, 7.5])('throws for rawScore %d', (rawScore) => {
    expect(() => convertRawScoreToBand(rawScore, 'reading', 'academic')).toThrow(RangeError);
  });
});

describe('calculateSetBand', () => {
  it('scales a score out of 10 to 40', () => {
    expect(calculateSetBand(8, 'reading', 'academic')).toBe(7);
  });
});

describe('calculateFourSetBand', () => {
  const threeResults = [buildResult(8), buildResult(7), buildResult(8)];

  it('adds the four newest scores', () => {
    const results = [...threeResults, buildResult(7), buildResult(0)];

    expect(calculateFourSetBand(results, 'reading', 'academic')).toBe(7);
  });

  it('returns null for three sets', () => {
    expect(calculateFourSetBand(threeResults, 'reading', 'academic')).toBeNull();
  });

  it('ignores retakes', () => {
    const results = [buildResult(10, { isRetake: true }), ...threeResults, buildResult(7)];

    expect(calculateFourSetBand(results, 'reading', 'academic')).toBe(7);
  });

  it('ignores reading sets of the other track', () => {
    const results = [...threeResults, buildResult(7, { track: 'general' })];

    expect(calculateFourSetBand(results, 'reading', 'academic')).toBeNull();
  });

  it('ignores the other module', () => {
    const results = [...threeResults, buildResult(7, { module: 'listening' })];

    expect(calculateFourSetBand(results, 'reading', 'academic')).toBeNull();
  });

  it('combines listening sets of both tracks', () => {
    const results = (['academic', 'academic', 'general', 'general'] as const).map((track) =>
      buildResult(8, { module: 'listening', track }),
    );

    expect(calculateFourSetBand(results, 'listening', 'academic')).toBe(7.5);
  });
});
