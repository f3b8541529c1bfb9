import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { formatCount, formatDay } from '@/domain/formatting';
import { getGroupSize, groupPoints, type ScorePoint } from '@/domain/progress/trend';

import { CHART_HEIGHT, TrendChart, type TrendChartProps } from './TrendChart';

type TrendProps = Omit<TrendChartProps, 'points'> & {
  query: UseQueryResult<ScorePoint[]>;
  emptyMessage: string;
};

function ChangeChip({
  change,
  fractionDigits,
}: {
  change: number;
  fractionDigits: number;
}): ReactElement {
  if (change === 0) return <Chip label="No change" />;
  const amount = Math.abs(change).toFixed(fractionDigits);
  return change > 0 ? (
    <Chip icon="arrow-up" label={`Up ${amount}`} color={COLORS.success} />
  ) : (
    <Chip icon="arrow-down" label={`Down ${amount}`} color={COLORS.warning} />
  );
}

/** A chart with its text summary, or its empty, loading or failed state. */
export function Trend({ query, emptyMessage, ...chartProps }: TrendProps): ReactElement {
  const points = query.data;
  if (!points) return <QueryFallback query={query} skeletonHeights={[30, CHART_HEIGHT, 18]} />;

  const [first, latest] = [points[0], points.at(-1)];
  if (!first || !latest) {
    return (
      <Column gap="sm" align="center" justify="center" style={styles.empty}>
        <Icon name="analytics-outline" size={32} color={chartProps.color} />
        <AppText variant="secondary" isCentered>
          {emptyMessage}
        </AppText>
      </Column>
    );
  }

  const { fractionDigits } = chartProps.scale;
  const groupSize = getGroupSize(points.length);
  const countText = formatCount(points.length, 'result');

  return (
    <>
      <Row gap="sm" isWrapping>
        <AppText variant="number">{latest.value.toFixed(fractionDigits)}</AppText>
        <AppText variant="secondary" style={styles.flexibleText}>
          latest
        </AppText>
        {!!chartProps.target && (
          <Chip
            label={`Target ${chartProps.target.toFixed(fractionDigits)}`}
            color={COLORS.success}
          />
        )}
        {points.length > 1 && (
          <ChangeChip change={latest.value - first.value} fractionDigits={fractionDigits} />
        )}
      </Row>
      <TrendChart points={groupPoints(points)} {...chartProps} />
      <Row justify="space-between">
        <AppText variant="caption">{formatDay(new Date(first.dateMs))}</AppText>
        <AppText variant="caption" isCentered style={styles.flexibleText}>
          {groupSize > 1 ? `${countText}, averaged in ${groupSize}s` : countText}
        </AppText>
        <AppText variant="caption">{formatDay(new Date(latest.dateMs))}</AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  empty: {
    minHeight: CHART_HEIGHT,
    padding: SPACING.xl,
    borderRadius: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.track,
  },
  flexibleText: { flex: 1 },
});
