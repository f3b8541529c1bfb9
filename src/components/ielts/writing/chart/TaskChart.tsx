import { memo, type ReactElement, useState } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { describeChart } from '@/domain/ielts/writing/chartLayout';
import type { IeltsChart } from '@/generated';

import { AxisChart } from './AxisChart';
import { getLineProps, getSeriesColor } from './chartStyle';
import { ChartTable } from './ChartTable';
import { PieCharts } from './PieCharts';

/** The width on the smallest phones, used until the first layout. */
const INITIAL_WIDTH = 246;

const PLOTS = { line: AxisChart, bar: AxisChart, pie: PieCharts, table: ChartTable };

function Legend({ chart }: { chart: IeltsChart }): ReactElement {
  const labels = chart.kind === 'pie' ? chart.categories : chart.series.map(({ name }) => name);
  return (
    <Row gap="sm" justify="center" isWrapping>
      {labels.map((label, index) => (
        <Row key={label} gap="xs">
          {chart.kind === 'line' ? (
            <Svg width={24} height={12}>
              <Line x1={2} x2={24} y1={6} y2={6} {...getLineProps(index)} />
            </Svg>
          ) : (
            <Svg width={14} height={12}>
              <Circle cx={9} cy={6} r={5} fill={getSeriesColor(index)} />
            </Svg>
          )}
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}

/** Memoised, because the editor around it renders on every keystroke. */
export const TaskChart = memo(function TaskChart({ chart }: { chart: IeltsChart }): ReactElement {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const Plot = PLOTS[chart.kind];

  return (
    <Column
      gap="sm"
      accessible
      role="img"
      aria-label={describeChart(chart)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || INITIAL_WIDTH)}
    >
      <Column gap="none">
        <AppText variant="buttonSmall" isCentered>
          {chart.title}
        </AppText>
        <AppText variant="caption" isCentered>
          {chart.unit}
        </AppText>
      </Column>
      {chart.kind !== 'table' && <Legend chart={chart} />}
      <Plot chart={chart} width={width} />
    </Column>
  );
});
