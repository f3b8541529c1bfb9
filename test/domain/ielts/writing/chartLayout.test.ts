import {
  calculateAxisTicks,
  calculatePieSlices,
  describeChart,
} from '@/domain/ielts/writing/chartLayout';
import type { IeltsChart } from '@/generated';

function buildChart(values: number[]): IeltsChart {
  const series = [{ name: 'Museum', values }];
  return {
    kind: 'bar',
    title: 'Visitors',
    unit: 'thousands',
    categories: ['2010', '2020'],
    series,
  };
}

describe('chart layout', () => {
  it.each([
    [60, [0, 10, 20, 30, 40, 50, 60]],
    [61, [0, 20, 40, 60, 80]],
    [24, [0, 5, 10, 15, 20, 25]],
    [710, [0, 200, 400, 600, 800]],
  ])('covers a maximum of %d with round ticks', (maxValue, expected) => {
    expect(calculateAxisTicks(buildChart([1, maxValue]))).toEqual(expected);
  });

  it('divides a pie in proportion to its values', () => {
    expect(calculatePieSlices([25, 75])).toEqual([
      { value: 25, startTurn: 0, endTurn: 0.25 },
      { value: 75, startTurn: 0.25, endTurn: 1 },
    ]);
  });

  it('gives a screen reader every figure', () => {
    expect(describeChart(buildChart([12, 30]))).toBe(
      'Visitors, in thousands. Museum. 2010: 12; 2020: 30.',
    );
  });
});
