import { COLORS } from '@/constants/colors';
import type { IeltsAnnotation } from '@/generated';

export const ANNOTATION_CATEGORIES: Record<
  IeltsAnnotation['category'],
  { label: string; color: string }
> = {
  grammar: { label: 'Grammar', color: COLORS.danger },
  spelling: { label: 'Spelling and punctuation', color: COLORS.danger },
  vocabulary: { label: 'Vocabulary', color: COLORS.warning },
  cohesion: { label: 'Linking', color: COLORS.warning },
  task: { label: 'Task', color: COLORS.ielts },
  strength: { label: 'Well done', color: COLORS.success },
};
