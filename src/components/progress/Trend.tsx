import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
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
  emptyAction: { label: string; onPress(): void };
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

type AxisCaptionProps = { first: ScorePoint; latest: ScorePoint; pointCount: number };

function AxisCaption({ first, latest, pointCount }: AxisCaptionProps): ReactElement {
  const latestDay = formatDay(new Date(latest.dateMs));
  const countText = formatCount(pointCount, 'result');
  if (pointCount === 1) {
    return <AppText variant="caption" isCentered>{`${countText} · ${latestDay}`}</AppText>;
  }

  const groupSize = getGroupSize(pointCount);
  return (
    <>
      <Row justify="space-between">
        <AppText variant="caption">{formatDay(new Date(first.dateMs))}</AppText>
        <AppText variant="caption" isCentered style={styles.flexibleText}>
          {countText}
        </AppText>
        <AppText variant="caption">{latestDay}</AppText>
      </Row>
      {groupSize > 1 && (
        <AppText
          variant="caption"
          isCentered
        >{`Each point is an average of up to ${groupSize} results`}</AppText>
      )}
    </>
  );
}

/** A chart with its text summary, or its empty, loading or failed state. */
export function Trend({
  query,
  emptyMessage,
  emptyAction,
  ...chartProps
}: TrendProps): ReactElement {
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
        <Button {...emptyAction} variant="secondary" isSmall />
      </Column>
    );
  }

  const { fractionDigits } = chartProps.scale;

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
      <AxisCaption first={first} latest={latest} pointCount={points.length} />
    </>
  );
}

const styles = StyleSheet.create({
  empty: {
    minHeight: CHART_HEIGHT,
    padding: SPACING.lg,
    borderRadius: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.track,
  },
  flexibleText: { flex: 1 },
});
