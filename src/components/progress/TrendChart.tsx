import { type ReactElement, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { FONTS } from '@/constants/typography';
import { formatDay } from '@/domain/formatting';
import { calculateTicks, type ScorePoint, type ScoreScale } from '@/domain/progress/trend';

export type TrendChartProps = {
  points: ScorePoint[];
  scale: ScoreScale;
  color: string;
  target?: number | null;
  onOpenResult(recordId: string): void;
};

export const CHART_HEIGHT = 140;

const PLOT_LEFT = 32;
const PLOT_TOP = 12;
const PLOT_BOTTOM = CHART_HEIGHT - 8;
const LABEL_PROPS = { fill: COLORS.textSecondary, fontFamily: FONTS.body, fontSize: 12 };

/** Results are evenly spaced, so that several on one day can each be tapped. */
export function TrendChart({
  points,
  scale,
  color,
  target,
  onOpenResult,
}: TrendChartProps): ReactElement {
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const values = points.map((point) => point.value);
  const ticks = calculateTicks(target ? [...values, target] : values, scale);
  const [topValue, bottomValue] = [Math.max(...ticks), Math.min(...ticks)];
  const columnWidth = Math.max(0, width - PLOT_LEFT) / points.length;
  const getX = (index: number): number => PLOT_LEFT + (index + 0.5) * columnWidth;
  const getY = (value: number): number =>
    PLOT_TOP + ((topValue - value) / (topValue - bottomValue)) * (PLOT_BOTTOM - PLOT_TOP);

  const linePath = `M${values.map((value, index) => `${getX(index)} ${getY(value)}`).join('L')}`;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
      <Svg aria-hidden width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.35} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {ticks.map((tick) => (
          <G key={tick}>
            <Line x1={PLOT_LEFT} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={COLORS.track} />
            <Text y={getY(tick) + 4} {...LABEL_PROPS}>
              {tick}
            </Text>
          </G>
        ))}
        {!!target && (
          <Line
            x1={PLOT_LEFT}
            x2={width}
            y1={getY(target)}
            y2={getY(target)}
            stroke={COLORS.success}
            strokeDasharray={[5, 5]}
          />
        )}
        <Path d={`${linePath}V${PLOT_BOTTOM}H${getX(0)}Z`} fill={`url(#${gradientId})`} />
        <Path d={linePath} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
        {points.map(({ id, value }, index) => (
          <Circle
            key={id}
            cx={getX(index)}
            cy={getY(value)}
            r={Math.min(4.5, columnWidth / 4)}
            fill={COLORS.surface}
            stroke={color}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <View style={styles.columns}>
        {points.map(({ id, value, dateMs }) => (
          <Touchable
            key={id}
            aria-label={`${value.toFixed(scale.fractionDigits)}, ${formatDay(new Date(dateMs))}`}
            onPress={() => onOpenResult(id)}
            style={styles.column}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  columns: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: PLOT_LEFT,
    flexDirection: 'row',
  },
  column: { flex: 1 },
});
