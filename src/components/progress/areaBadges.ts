import type { IconName } from '@/components/ui/Icon';
import { COLORS } from '@/constants/colors';
import type { ActivityArea } from '@/domain/progress/activity';

export const AREA_BADGES: Record<ActivityArea, { icon: IconName; iconColor: string }> = {
  interview: { icon: 'mic', iconColor: COLORS.interview },
  ielts: { icon: 'school', iconColor: COLORS.ielts },
  cv: { icon: 'document-text', iconColor: COLORS.cv },
};
