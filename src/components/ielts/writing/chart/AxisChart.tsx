import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import { calculateAxisTicks } from '@/domain/ielts/writing/chartLayout';
import type { IeltsChart } from '@/generated';

import { getLineProps, getSeriesColor, LABEL_PROPS } from './chartStyle';

const HEIGHT = 184;
const PLOT_LEFT = 28;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 22;
/** The share of a category's width that its bars fill. */
const BAR_GROUP_RATIO = 0.84;

type Scale = {
  categoryWidth: number;
  getCenterX(categoryIndex: number): number;
  getY(value: number): number;
};

type SeriesProps = { chart: IeltsChart; seriesIndex: number; values: number[]; scale: Scale };

function LineSeries({ seriesIndex, values, scale }: SeriesProps): ReactElement {
  const points = values.map((value, index) => [scale.getCenterX(index), scale.getY(value)]);
  return (
    <G>
      <Polyline points={points.join(' ')} fill="none" {...getLineProps(seriesIndex)} />
      {points.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={3.5} fill={getSeriesColor(seriesIndex)} />
      ))}
    </G>
  );
}

function BarSeries({ chart, seriesIndex, values, scale }: SeriesProps): ReactElement {
  const groupWidth = scale.categoryWidth * BAR_GROUP_RATIO;
  const barWidth = groupWidth / chart.series.length;
  return (
    <G>
      {values.map((value, index) => {
        const x = scale.getCenterX(index) - groupWidth / 2 + seriesIndex * barWidth;
        const y = scale.getY(value);
        return (
          <G key={index}>
            <Rect
              x={x + 1}
              y={y}
              width={barWidth - 2}
              height={PLOT_BOTTOM - y}
              rx={3}
              fill={getSeriesColor(seriesIndex)}
            />
            <Text {...LABEL_PROPS} x={x + barWidth / 2} y={y - 4} fill={COLORS.text}>
              {value}
            </Text>
          </G>
        );
      })}
    </G>
  );
}

/** A line graph or a grouped bar chart. */
export function AxisChart({ chart, width }: { chart: IeltsChart; width: number }): ReactElement {
  const ticks = calculateAxisTicks(chart);
  const categoryWidth = (width - PLOT_LEFT) / chart.categories.length;
  const scale: Scale = {
    categoryWidth,
    getCenterX: (categoryIndex) => PLOT_LEFT + (categoryIndex + 0.5) * categoryWidth,
    getY: (value) => PLOT_BOTTOM - ((PLOT_BOTTOM - PLOT_TOP) * value) / Math.max(...ticks),
  };
  const Series = chart.kind === 'line' ? LineSeries : BarSeries;

  return (
    <Svg width={width} height={HEIGHT}>
      {ticks.map((tick) => {
        const y = scale.getY(tick);
        return (
          <G key={tick}>
            <Line x1={PLOT_LEFT} x2={width} y1={y} y2={y} stroke={COLORS.track} />
            <Text {...LABEL_PROPS} textAnchor="end" x={PLOT_LEFT - 6} y={y + 4}>
              {tick}
            </Text>
          </G>
        );
      })}
      {chart.categories.map((category, index) => (
        <Text key={category} {...LABEL_PROPS} x={scale.getCenterX(index)} y={HEIGHT - 4}>
          {category}
        </Text>
      ))}
      {chart.series.map(({ name, values }, seriesIndex) => (
        <Series key={name} chart={chart} seriesIndex={seriesIndex} values={values} scale={scale} />
      ))}
    </Svg>
  );
}
