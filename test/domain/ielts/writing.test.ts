import { WRITING_MATERIALS } from '@/content/ielts/writing';
import { CHART_TASKS } from '@/content/ielts/writing/charts';
import { ESSAY_TASKS } from '@/content/ielts/writing/essays';
import {
  calculateAxisTicks,
  calculatePieSlices,
  describeChart,
} from '@/domain/ielts/writing/chartLayout';
import {
  buildCustomAttempt,
  describeSubmission,
  getLengthError,
} from '@/domain/ielts/writing/writingAttempt';
import type { IeltsChart } from '@/generated';
import { zIeltsChart } from '@/generated/zod.gen';

const { academic, general } = WRITING_MATERIALS;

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

describe('the writing material', () => {
  it('has 12 charts, 12 letters and 24 essays', () => {
    const counts = [academic.task_1, general.task_1, academic.task_2].map(({ length }) => length);

    expect(counts).toEqual([12, 12, 24]);
  });

  it('gives each task its own id', () => {
    const ids = [...academic.task_1, ...general.task_1, ...academic.task_2].map(({ id }) => id);

    expect(new Set(ids).size).toBe(48);
  });

  it('covers four kinds of chart', () => {
    expect(new Set(CHART_TASKS.map(({ chart }) => chart.kind)).size).toBe(4);
  });

  it('covers five types of essay', () => {
    expect(new Set(ESSAY_TASKS.map(({ essayType }) => essayType)).size).toBe(5);
  });

  it.each(CHART_TASKS)('gives $id data that the server accepts', ({ chart }) => {
    const valueCounts = zIeltsChart.parse(chart).series.map(({ values }) => values.length);

    expect(new Set(valueCounts)).toEqual(new Set([chart.categories.length]));
  });

  it.each(CHART_TASKS.filter(({ chart }) => chart.kind === 'pie'))(
    'makes each pie of $id add up to 100',
    ({ chart }) => {
      const totals = chart.series.map(({ values }) => values.reduce((sum, value) => sum + value));

      expect(totals).toEqual([100, 100]);
    },
  );

  it('gives each letter three bullet points', () => {
    const bulletCounts = general.task_1.map(({ promptText }) => promptText.match(/•/g).length);

    expect(new Set(bulletCounts)).toEqual(new Set([3]));
  });
});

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

describe('buildCustomAttempt', () => {
  it.each([
    ['Is homework\r\nuseful?', 'Is homework useful?'],
    ['Some people think that homework is useless.', 'Some people think that homework is…'],
    ['😀'.repeat(60), `${'😀'.repeat(48)}…`],
  ])('derives a title from %j', (promptText, expected) => {
    expect(buildCustomAttempt('academic', promptText).title).toBe(expected);
  });
});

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
