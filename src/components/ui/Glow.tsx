import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/colors';

/** A soft brand light behind its parent's content. `centerY` is a fraction of the height. */
export function Glow({ centerY }: { centerY: number }): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 216" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={50}
            cy={centerY * 216}
            r={68}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={COLORS.brand} stopOpacity={0.28} />
            <Stop offset={1} stopColor={COLORS.brand} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={216} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ glow: { pointerEvents: 'none' } });
