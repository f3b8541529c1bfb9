import {
  calculateDeliveryMetrics,
  combineDeliveryMetrics,
  rateDelivery,
} from '@/domain/voice/deliveryMetrics';
import { buildMetrics } from '@test/support/interview/reportFactories';

describe('calculateDeliveryMetrics', () => {
  it('derives the word and filler figures from the transcript', () => {
    const metrics = calculateDeliveryMetrics(
      'Um, I led the team',
      buildMetrics({ durationSec: 3 }),
    );

    expect(metrics).toMatchObject({ wordCount: 5, wordsPerMinute: 100, fillerCount: 1 });
  });

  it('reports 0 words per minute for a duration of 0', () => {
    expect(calculateDeliveryMetrics('Yes', buildMetrics({ durationSec: 0 })).wordsPerMinute).toBe(
      0,
    );
  });
});

describe('combineDeliveryMetrics', () => {
  it('weights words per minute by the duration of each answer', () => {
    const longAnswer = buildMetrics({ durationSec: 90, wordCount: 150, longestPauseSec: 4.5 });
    const shortAnswer = buildMetrics({ durationSec: 30, wordCount: 90 });

    expect(combineDeliveryMetrics([longAnswer, shortAnswer])).toEqual({
      durationSec: 120,
      longPauseCount: 2,
      longestPauseSec: 4.5,
      wordCount: 240,
      wordsPerMinute: 120,
      fillerCount: 4,
    });
  });
});

describe('rateDelivery', () => {
  it.each([
    [109, 'below'],
    [110, 'within'],
    [170, 'within'],
    [171, 'above'],
  ])('rates %d words per minute as %s', (wordsPerMinute, expectedRating) => {
    expect(rateDelivery(buildMetrics({ wordsPerMinute })).wordsPerMinute).toBe(expectedRating);
  });

  it('rates fillers per minute of speech', () => {
    const metrics = buildMetrics({ fillerCount: 2, durationSec: 30 });

    expect(rateDelivery(metrics).fillersPerMinute).toBe('above');
  });

  it('gives no rating when the transcript has no fillers', () => {
    expect(rateDelivery(buildMetrics({ fillerCount: 0 })).fillersPerMinute).toBe('unknown');
  });
});
