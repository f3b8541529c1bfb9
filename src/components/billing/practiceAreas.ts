import type { IconName } from '@/components/ui/Icon';
import { COLORS } from '@/constants/colors';
import type { QuotaKind } from '@/generated';

type PracticeArea = { kind: QuotaKind; label: string; icon: IconName; color: string; path: string };

export const PRACTICE_AREAS: PracticeArea[] = [
  {
    kind: 'interviews',
    label: 'Interview',
    icon: 'mic',
    color: COLORS.interview,
    path: '/interview/setup',
  },
  { kind: 'ieltsEvaluations', label: 'IELTS', icon: 'school', color: COLORS.ielts, path: '/ielts' },
  { kind: 'cvAnalyses', label: 'CV', icon: 'document-text', color: COLORS.cv, path: '/cvs' },
];
