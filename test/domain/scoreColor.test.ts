import { getScoreColor } from '@/domain/scoreColor';

describe('getScoreColor', () => {
  it.each([
    [70, 100, '#34D399'],
    [69, 100, '#FBBF24'],
    [5, 10, '#FBBF24'],
    [4.5, 10, '#F87171'],
  ])('colours %d of %d as %s', (score, maxScore, expectedColor) => {
    expect(getScoreColor(score, maxScore)).toBe(expectedColor);
  });
});
