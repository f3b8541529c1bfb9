import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/typography';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
};

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption'];

export function AppText({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? COLORS.textSecondary : COLORS.text,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
