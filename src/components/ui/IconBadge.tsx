import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, getTint } from '@/constants/colors';
import { RADII } from '@/constants/layout';

import { Icon, type IconName } from './Icon';

type IconBadgeProps = { icon: IconName; color?: string; size?: number };

export function IconBadge({
  icon,
  color = COLORS.textSecondary,
  size = 42,
}: IconBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
