import { calculateFillerRate, summarizeDelivery } from '@/domain/interview/delivery';
import { buildMetrics } from '@test/support/interview/reportFactories';

const buildAnswer = (metrics = {}, isFollowUp = false) => ({
  metrics: buildMetrics(metrics),
  isFollowUp,
});

const TYPED_ANSWER = { metrics: null, isFollowUp: false };

describe('summarizeDelivery', () => {
  it('combines the spoken answers only', () => {
    const answers = [buildAnswer({ wordCount: 200, fillerCount: 7 }), TYPED_ANSWER, buildAnswer()];

    expect(summarizeDelivery(answers).metrics).toMatchObject({
      wordsPerMinute: 174,
      fillerCount: 9,
    });
  });

  it('leaves follow-ups out of the answer length', () => {
    const summary = summarizeDelivery([buildAnswer(), buildAnswer({ durationSec: 8 }, true)]);

    expect(summary).toMatchObject({ meanDurationSec: 60, durationRating: 'within' });
  });

  it('does not rate the length of a follow-up on its own', () => {
    const summary = summarizeDelivery([buildAnswer({ durationSec: 8 }, true)]);

    expect(summary).toMatchObject({ meanDurationSec: 8, durationRating: 'unknown' });
  });

  it('returns null when every answer was typed', () => {
    expect(summarizeDelivery([TYPED_ANSWER])).toBeNull();
  });
});

describe('calculateFillerRate', () => {
  it('returns null when no filler was transcribed', () => {
    expect(calculateFillerRate([buildAnswer({ fillerCount: 0 })])).toBeNull();
  });
});
