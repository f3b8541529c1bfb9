import { calculateTicks, getRangeStartMs, groupPoints } from '@/domain/progress/trend';

const OVERALL_SCALE = { maxValue: 100, step: 10, wideStep: 20, fractionDigits: 0 };
const BAND_SCALE = { maxValue: 9, step: 1, wideStep: 3, fractionDigits: 1 };

function buildPoints(pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    id: `${index}`,
    dateMs: index,
    value: index,
  }));
}

describe('groupPoints', () => {
  it('leaves a short series unchanged', () => {
    expect(groupPoints(buildPoints(24))).toEqual(buildPoints(24));
  });

  it('reduces a thousand points to 24', () => {
    expect(groupPoints(buildPoints(1000))).toHaveLength(24);
  });

  it('gives a group its mean and the id of its latest point', () => {
    expect(groupPoints(buildPoints(25)).at(-1)).toEqual({ id: '24', dateMs: 24, value: 23.5 });
  });
});

describe('calculateTicks', () => {
  it.each([
    [[52, 76], OVERALL_SCALE, [90, 80, 70, 60, 50, 40]],
    [[100], OVERALL_SCALE, [100, 90]],
    [[0], OVERALL_SCALE, [10, 0]],
    [[0, 100], OVERALL_SCALE, [100, 80, 60, 40, 20, 0]],
    [[5.5, 7], BAND_SCALE, [8, 7, 6, 5]],
    [[0, 9], BAND_SCALE, [9, 6, 3, 0]],
  ])('covers %j', (values, scale, expectedTicks) => {
    expect(calculateTicks(values, scale)).toEqual(expectedTicks);
  });

  it('centres a single value', () => {
    expect(calculateTicks([6], BAND_SCALE)).toEqual([7, 6, 5]);
  });
});

describe('getRangeStartMs', () => {
  it('goes back three calendar months for a quarter', () => {
    expect(getRangeStartMs('quarter', new Date(2027, 0, 10))).toBe(new Date(2026, 9, 10).getTime());
  });
});
