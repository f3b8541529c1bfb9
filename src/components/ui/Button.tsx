import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonProps = {
  label: string;
  onPress(): unknown;
  variant?: ButtonVariant;
  isSmall?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  isSmall,
  icon,
  trailingIcon,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { color, container } = BUTTON_VARIANTS[variant];
  const iconSize = isSmall ? 18 : 20;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={() => (isLoading ? undefined : onPress())}
      style={[styles.button, isSmall && styles.small, container, style]}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        variant={isSmall ? 'buttonSmall' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && !isLoading && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
