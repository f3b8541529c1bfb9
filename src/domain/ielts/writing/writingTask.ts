import type { IeltsChart } from '@/generated';

export const BULLET_PREFIX = '• ';

const CHART_KINDS = {
  line: { label: 'Line graph', introduction: 'The graph below shows' },
  bar: { label: 'Bar chart', introduction: 'The chart below shows' },
  pie: { label: 'Pie charts', introduction: 'The charts below show' },
  table: { label: 'Table', introduction: 'The table below shows' },
};

const LETTER_TONE_LABELS = {
  formal: 'Formal letter',
  semi_formal: 'Semi-formal letter',
  informal: 'Informal letter',
};

const ESSAY_TYPE_LABELS = {
  opinion: 'Agree or disagree',
  discussion: 'Discuss both views',
  advantages: 'Advantages and disadvantages',
  problem_solution: 'Problem and solution',
  two_part: 'Two-part question',
};

type Task = { id: string; title: string };

export type ChartTask = Task & {
  /** Completes "The chart below shows …". */
  subject: string;
  chart: IeltsChart;
};

export type LetterTask = Task & {
  tone: keyof typeof LETTER_TONE_LABELS;
  situation: string;
  /** Completes "Write a letter to …". */
  recipient: string;
  bulletPoints: [string, string, string];
};

export type EssayTask = Task & {
  essayType: keyof typeof ESSAY_TYPE_LABELS;
  statement: string;
  question: string;
};

export type WritingMaterial = Task & { subtitle: string; promptText: string; chart?: IeltsChart };

export function buildChartMaterial({ subject, ...task }: ChartTask): WritingMaterial {
  const { label, introduction } = CHART_KINDS[task.chart.kind];
  const instruction = 'Summarise the main features, and compare the figures where it is useful.';
  return { ...task, subtitle: label, promptText: `${introduction} ${subject}.\n\n${instruction}` };
}

export function buildLetterMaterial(task: LetterTask): WritingMaterial {
  const { id, title, tone, situation, recipient, bulletPoints } = task;
  const bullets = bulletPoints.map((point) => `${BULLET_PREFIX}${point}`).join('\n');
  return {
    id,
    title,
    subtitle: LETTER_TONE_LABELS[tone],
    promptText: `${situation}\n\nWrite a letter to ${recipient}. In your letter:\n${bullets}`,
  };
}

export function buildEssayMaterial(task: EssayTask): WritingMaterial {
  const { id, title, essayType, statement, question } = task;
  return {
    id,
    title,
    subtitle: ESSAY_TYPE_LABELS[essayType],
    promptText: `${statement}\n\n${question}`,
  };
}
