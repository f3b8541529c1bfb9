import { WRITING_MATERIALS } from '@/content/ielts/writing';
import { CHART_TASKS } from '@/content/ielts/writing/charts';
import { ESSAY_TASKS } from '@/content/ielts/writing/essays';
import { zIeltsChart } from '@/generated/zod.gen';

const { academic, general } = WRITING_MATERIALS;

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
