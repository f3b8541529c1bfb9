import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, getTint } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { playHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A six-digit hex colour for the text, whose tint becomes the background. */
  color?: string;
};

export function Chip({ label, icon, trailingIcon, color }: ChipProps): ReactElement {
  return (
    <View style={[styles.chip, !!color && { backgroundColor: getTint(color) }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </View>
  );
}

type ChipButtonProps = ChipProps & {
  onPress(): unknown;
  /** Set on a chip that is one of several choices. */
  isSelected?: boolean;
  isDisabled?: boolean;
};

export function ChipButton({
  onPress,
  isSelected,
  isDisabled,
  color,
  ...chipProps
}: ChipButtonProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={chipProps.label}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        return onPress();
      }}
      style={styles.target}
    >
      <Chip {...chipProps} color={isSelected ? COLORS.brandText : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surfaceRaised,
  },
  label: { flexShrink: 1 },
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
