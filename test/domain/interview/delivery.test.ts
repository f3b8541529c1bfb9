import { calculateFillerRate, summarizeDelivery } from '@/domain/interview/delivery';
import { buildMetrics } from '@test/support/interview/reportFactories';

const buildAnswer = (metrics = {}, isFollowUp = false) => ({
  metrics: buildMetrics(metrics),
  isFollowUp,
});

const TYPED_ANSWER = { metrics: null, isFollowUp: false };

describe('summarizeDelivery', () => {
  it('rates the spoken answers against the stated ranges', () => {
    const answers = [buildAnswer({ wordCount: 200, fillerCount: 7 }), TYPED_ANSWER, buildAnswer()];

    expect(summarizeDelivery(answers).findings).toEqual([
      { label: 'A fast pace', detail: 'Aim for 110–170 words a minute', rating: 'above' },
      { label: '4.5 fillers a minute', detail: 'Aim for 3 or fewer', rating: 'above' },
      {
        label: '2 pauses of 2 seconds or more',
        detail: 'Aim to keep each within 3 seconds',
        rating: 'within',
      },
      { label: '1:00 an answer', detail: 'Aim for 0:45 to 2:30', rating: 'within' },
    ]);
  });

  it('does not praise a transcript without fillers', () => {
    const { findings } = summarizeDelivery([buildAnswer({ fillerCount: 0 })]);

    expect(findings[1]).toMatchObject({ label: 'No fillers in the transcript', rating: 'unknown' });
  });

  it('leaves follow-ups out of the answer length', () => {
    const { findings } = summarizeDelivery([buildAnswer(), buildAnswer({ durationSec: 8 }, true)]);

    expect(findings[3]).toMatchObject({ label: '1:00 long', rating: 'within' });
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
