import {
  buildChartMaterial,
  buildEssayMaterial,
  buildLetterMaterial,
  type WritingMaterial,
} from '@/domain/ielts/writing/writingTask';
import type { IeltsTrack, WritingTaskKind } from '@/generated';

import { CHART_TASKS } from './charts';
import { ESSAY_TASKS } from './essays';
import { LETTER_TASKS } from './letters';

const ESSAYS = ESSAY_TASKS.map(buildEssayMaterial);

export const WRITING_MATERIALS: Record<IeltsTrack, Record<WritingTaskKind, WritingMaterial[]>> = {
  academic: { task_1: CHART_TASKS.map(buildChartMaterial), task_2: ESSAYS },
  general: { task_1: LETTER_TASKS.map(buildLetterMaterial), task_2: ESSAYS },
};
