import { describeSubmission, getLengthError } from '@/domain/ielts/writing/writingAttempt';

describe('describeSubmission', () => {
  it.each([
    [20, 'always gets band 1, and still counts as an evaluation'],
    [21, 'usually gets a lower band'],
    [250, "You can't change your answer"],
  ])('tells the writer of %d words "%s"', (wordCount, expected) => {
    expect(describeSubmission(wordCount, 250)).toContain(expected);
  });
});

describe('getLengthError', () => {
  it.each([
    [12_000, undefined],
    [12_001, 'This is too long to mark. Remove at least 1 character.'],
  ])('checks %d characters', (length, expected) => {
    expect(getLengthError('a'.repeat(length))).toBe(expected);
  });
});
