import { COLORS } from '@/constants/colors';

import type { IconName } from './Icon';

export type Tone = 'info' | 'success' | 'warning' | 'error';

export const TONES: Record<Tone, { icon: IconName; color: string }> = {
  info: { icon: 'information-circle-outline', color: COLORS.brandText },
  success: { icon: 'checkmark-circle', color: COLORS.success },
  warning: { icon: 'alert-circle-outline', color: COLORS.warning },
  error: { icon: 'alert-circle-outline', color: COLORS.danger },
};
