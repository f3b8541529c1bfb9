import { isAnswerComplete } from '@/domain/ielts/speaking/speakingAnswerRules';
import { buildSpokenAnswer } from '@test/support/ielts/speakingFactories';

describe('isAnswerComplete', () => {
  it.each([
    ['I live by the sea.', 15, true],
    ['I live by the sea.', 14, false],
    ['I live by the', 15, false],
    ['I live by the...', 15, false],
  ])('judges "%s" after %d s of Part 1 as %s', (transcript, durationSec, expectedResult) => {
    const answer = buildSpokenAnswer('attempt/0', transcript);

    const result = isAnswerComplete(1, { ...answer, metrics: { ...answer.metrics, durationSec } });

    expect(result).toBe(expectedResult);
  });
});
