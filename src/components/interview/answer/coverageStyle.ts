import type { IconName } from '@/components/ui/Icon';
import { COLORS } from '@/constants/colors';

type CoverageStyle = { icon: IconName; color: string; description: string };

export function getCoverageStyle(isCovered: boolean): CoverageStyle {
  return isCovered
    ? { icon: 'checkmark', color: COLORS.success, description: 'covered' }
    : { icon: 'close', color: COLORS.warning, description: 'missing' };
}
