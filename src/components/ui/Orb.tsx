import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { getInitial } from '@/domain/formatting';

import { AppText } from './AppText';

type OrbProps = { name: string; size: number; ringCount?: number; isPulsing?: boolean };

const RING_WIDTH_RATIO = 0.13;
const PULSE_DURATION_MS = 700;

/** The face of an interviewer or examiner. `size` is the diameter inside the rings. */
export function Orb({ name, size, ringCount = 0, isPulsing }: OrbProps): ReactElement {
  const gradientId = useId();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const getDiameter = (ringNumber: number): number =>
    size * (1 + 2 * RING_WIDTH_RATIO * ringNumber);

  useEffect(() => {
    const timing = { duration: PULSE_DURATION_MS };
    scale.set(isPulsing ? withRepeat(withTiming(1.08, timing), -1, true) : withTiming(1, timing));
  }, [isPulsing, scale]);

  return (
    <View
      aria-hidden
      style={[styles.container, { width: getDiameter(ringCount), height: getDiameter(ringCount) }]}
    >
      {Array.from({ length: ringCount }, (_, index) => {
        const diameter = getDiameter(index + 1);
        const ringStyle = { width: diameter, height: diameter, opacity: 0.18 / (index + 1) };
        return <Animated.View key={index} style={[styles.ring, ringStyle, pulseStyle]} />;
      })}
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.sphere}>
        <Defs>
          <RadialGradient id={gradientId} cx={30} cy={25} r={85} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={COLORS.brandHighlight} />
            <Stop offset={0.45} stopColor={COLORS.brand} />
            <Stop offset={1} stopColor={COLORS.brandDeep} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
      <AppText
        variant="number"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: COLORS.brand },
  sphere: { position: 'absolute' },
});
