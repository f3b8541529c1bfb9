import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { COLORS } from '@/constants/colors';
import {
  DELIVERY_RANGES,
  type DeliveryMetrics,
  type MetricRating,
  rateDelivery,
} from '@/domain/voice/deliveryMetrics';

const RATING_COLORS: Record<MetricRating, string> = {
  below: COLORS.warning,
  within: COLORS.success,
  above: COLORS.warning,
  unknown: COLORS.text,
};

/** Pace, fillers and the longest pause, with the ranges that they are rated against. */
export function DeliveryTiles({ metrics }: { metrics: DeliveryMetrics }): ReactElement {
  const ratings = rateDelivery(metrics);
  const { wordsPerMinute, fillersPerMinute, longestPauseSec } = DELIVERY_RANGES;

  return (
    <Column gap="sm">
      <Row gap="sm">
        <StatTile
          value={String(metrics.wordsPerMinute)}
          label="words a min"
          color={RATING_COLORS[ratings.wordsPerMinute]}
        />
        <StatTile
          value={String(metrics.fillerCount)}
          label="filler words"
          color={RATING_COLORS[ratings.fillersPerMinute]}
        />
        <StatTile
          value={`${metrics.longestPauseSec.toFixed(1)} s`}
          label="longest pause"
          color={RATING_COLORS[ratings.longestPauseSec]}
        />
      </Row>
      <AppText variant="caption">
        Aim for {wordsPerMinute.min}–{wordsPerMinute.max} words and at most {fillersPerMinute.max}{' '}
        fillers a minute, with no pause over {longestPauseSec.max} s.
        {ratings.fillersPerMinute === 'unknown' && ' Transcripts can miss fillers.'}
      </AppText>
    </Column>
  );
}
