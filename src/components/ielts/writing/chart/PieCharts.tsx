import type { ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { calculatePieSlices, getCirclePoint } from '@/domain/ielts/writing/chartLayout';
import type { IeltsChart } from '@/generated';

import { getSeriesColor, LABEL_PROPS } from './chartStyle';

const MAX_DIAMETER = 180;
const LABEL_RADIUS_RATIO = 0.72;

function buildSlicePath(startTurn: number, endTurn: number, radius: number): string {
  const start = getCirclePoint(startTurn, radius);
  const end = getCirclePoint(endTurn, radius);
  const largeArcFlag = endTurn - startTurn > 0.5 ? 1 : 0;
  return `M0 0L${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}Z`;
}

function Pie({ values, diameter }: { values: number[]; diameter: number }): ReactElement {
  const radius = diameter / 2;
  return (
    <Svg
      width={diameter}
      height={diameter}
      viewBox={`${-radius} ${-radius} ${diameter} ${diameter}`}
    >
      {calculatePieSlices(values).map(({ value, startTurn, endTurn }, index) => {
        const label = getCirclePoint((startTurn + endTurn) / 2, radius * LABEL_RADIUS_RATIO);
        return (
          <G key={index}>
            <Path
              d={buildSlicePath(startTurn, endTurn, radius)}
              fill={getSeriesColor(index)}
              stroke={COLORS.surface}
              strokeWidth={2}
            />
            <Text
              {...LABEL_PROPS}
              fontFamily={FONTS.bodySemiBold}
              fill={COLORS.textOnLight}
              x={label.x}
              y={label.y + 4}
            >
              {value}
            </Text>
          </G>
        );
      })}
    </Svg>
  );
}

/** One pie for each series, side by side. The slices run clockwise in the legend's order. */
export function PieCharts({ chart, width }: { chart: IeltsChart; width: number }): ReactElement {
  const diameter = Math.min(MAX_DIAMETER, width / chart.series.length - SPACING.sm);
  return (
    <Row gap="none" justify="space-around">
      {chart.series.map(({ name, values }) => (
        <Column key={name} gap="xs" align="center">
          <AppText variant="label">{name}</AppText>
          <Pie values={values} diameter={diameter} />
        </Column>
      ))}
    </Row>
  );
}
