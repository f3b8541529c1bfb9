import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COLORS } from '@/constants/colors';

type ProgressRingProps = {
  fraction: number;
  color: string;
  size: number;
  accessibilityLabel: string;
  children: ReactNode;
};

const STROKE_WIDTH = 10;

export function ProgressRing({
  fraction,
  color,
  size,
  accessibilityLabel,
  children,
}: ProgressRingProps): ReactElement {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.container, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={COLORS.surfaceRaised} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
