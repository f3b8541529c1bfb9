import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII } from '@/constants/layout';

import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): unknown;
  variant?: ButtonVariant;
  size?: number;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = MIN_TARGET_SIZE,
  iconSize = Math.round(size * 0.46),
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { color, container } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, container, { width: size, height: size }, style]}
    >
      <Icon name={icon} size={iconSize} color={variant === 'plain' ? COLORS.text : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
