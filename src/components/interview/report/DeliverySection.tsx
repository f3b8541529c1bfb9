import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { COLORS } from '@/constants/colors';
import { type MeasuredAnswer, summarizeDelivery } from '@/domain/interview/delivery';
import type { MetricRating } from '@/domain/voice/deliveryMetrics';

const RATING_STYLES: Record<MetricRating, { icon: IconName; color: string }> = {
  within: { icon: 'checkmark-circle', color: COLORS.success },
  below: { icon: 'arrow-down-circle', color: COLORS.warning },
  above: { icon: 'arrow-up-circle', color: COLORS.warning },
  unknown: { icon: 'information-circle-outline', color: COLORS.textSecondary },
};

/** Renders nothing when every answer was typed. */
export function DeliverySection({ answers }: { answers: MeasuredAnswer[] }): ReactElement | null {
  const summary = summarizeDelivery(answers);
  if (!summary) return null;
  const { metrics, ratings, findings } = summary;

  return (
    <>
      <SectionHeader title="How you sounded" />
      <Row gap="sm">
        <StatTile
          value={String(metrics.wordsPerMinute)}
          label="words a min"
          color={RATING_STYLES[ratings.wordsPerMinute].color}
        />
        <StatTile
          value={String(metrics.fillerCount)}
          label={metrics.fillerCount === 1 ? 'filler word' : 'filler words'}
          color={RATING_STYLES[ratings.fillersPerMinute].color}
        />
        <StatTile
          value={`${metrics.longestPauseSec.toFixed(1)} s`}
          label="longest pause"
          color={RATING_STYLES[ratings.longestPauseSec].color}
        />
      </Row>
      <Card>
        {findings.map(({ label, detail, rating }) => (
          <Row key={label} accessible>
            <Icon name={RATING_STYLES[rating].icon} color={RATING_STYLES[rating].color} />
            <Column gap="none" isFlexible>
              <AppText>{label}</AppText>
              <AppText variant="secondary">{detail}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
