import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';

type WaveformProps = {
  /** From 0 to 1, one for each bar. */
  levels: number[];
  height: number;
  /** The bars up to this fraction are bright. Without it, the bars brighten towards the newest. */
  playedFraction?: number;
};

const BAR_WIDTH = 4;
const DIM_OPACITY = 0.4;

export function Waveform({ levels, height, playedFraction }: WaveformProps): ReactElement {
  function getOpacity(barFraction: number): number {
    if (playedFraction === undefined) return DIM_OPACITY + (1 - DIM_OPACITY) * barFraction;
    return barFraction < playedFraction ? 1 : DIM_OPACITY;
  }

  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, level * height),
              opacity: getOpacity(index / levels.length),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: BAR_WIDTH, borderRadius: RADII.pill, backgroundColor: COLORS.brand },
});
