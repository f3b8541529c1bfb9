import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { DeliveryTiles } from '@/components/voice/DeliveryTiles';
import { COLORS } from '@/constants/colors';
import { formatDuration, pluralizeNoun } from '@/domain/formatting';
import { type MeasuredAnswer, summarizeDelivery } from '@/domain/interview/delivery';
import { DELIVERY_RANGES, LONG_PAUSE_SEC } from '@/domain/voice/deliveryMetrics';

/** Renders nothing when every answer was typed. */
export function DeliverySection({ answers }: { answers: MeasuredAnswer[] }): ReactElement | null {
  const summary = summarizeDelivery(answers);
  if (!summary) return null;

  const { answerCount, metrics, meanDurationSec, durationRating } = summary;
  const { min, max } = DELIVERY_RANGES.durationSec;
  const ratedColor = durationRating === 'within' ? COLORS.success : COLORS.warning;

  return (
    <>
      <SectionHeader title="How you sounded" />
      <DeliveryTiles metrics={metrics} />
      <Column gap="sm">
        <Row gap="sm">
          <StatTile
            value={formatDuration(meanDurationSec)}
            label={answerCount === 1 ? 'answer length' : 'average answer'}
            color={durationRating === 'unknown' ? COLORS.text : ratedColor}
          />
          <StatTile
            value={String(metrics.longPauseCount)}
            label={`${pluralizeNoun(metrics.longPauseCount, 'pause')} over ${LONG_PAUSE_SEC} s`}
          />
        </Row>
        <AppText variant="caption">
          Aim for {formatDuration(min)} to {formatDuration(max)} on a main question.
        </AppText>
      </Column>
    </>
  );
}
