import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

type CardProps = ViewProps & {
  /** `featured` has the brand gradient; use it for one card on a screen. */
  variant?: 'plain' | 'selected' | 'featured';
};

export function Card({ variant = 'plain', style, children, ...props }: CardProps): ReactElement {
  return (
    <View style={[styles.card, styles[variant], style]} {...props}>
      {variant === 'featured' && (
        <LinearGradient
          colors={[COLORS.brandFillStrong, COLORS.brandSurface, COLORS.tabBar]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADII.card, borderWidth: 1 },
  plain: { backgroundColor: COLORS.surface, borderColor: COLORS.border },
  selected: { backgroundColor: COLORS.brandSurface, borderColor: COLORS.brand },
  featured: {
    backgroundColor: COLORS.brandSurface,
    borderColor: COLORS.brandBorder,
    overflow: 'hidden',
  },
});
