import type { ViewStyle } from 'react-native';

import { BRAND_GLOW, COLORS, getTint } from '@/constants/colors';

export type ButtonVariant = 'primary' | 'secondary' | 'light' | 'danger' | 'plain';

export const BUTTON_VARIANTS: Record<ButtonVariant, { color: string; container: ViewStyle }> = {
  primary: {
    color: COLORS.text,
    container: {
      backgroundColor: COLORS.brandFill,
      borderColor: COLORS.brand,
      borderWidth: 1,
      boxShadow: BRAND_GLOW,
    },
  },
  secondary: { color: COLORS.text, container: { backgroundColor: COLORS.surfaceRaised } },
  light: { color: COLORS.textOnLight, container: { backgroundColor: COLORS.text } },
  danger: { color: COLORS.danger, container: { backgroundColor: getTint(COLORS.danger) } },
  plain: { color: COLORS.brandText, container: {} },
};
