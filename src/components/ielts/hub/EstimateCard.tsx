import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { IELTS_MODULES } from '@/domain/ielts/attempt';
import { MAX_BAND } from '@/domain/ielts/bands';
import { describeEstimate } from '@/domain/ielts/describeEstimate';
import { calculateOverallEstimate, type ModuleEstimate } from '@/domain/ielts/estimates';

import { BandRing } from '../BandRing';
import { CountRing } from '../CountRing';

const RING_SIZE = 96;

type EstimateCardProps = { estimates: ModuleEstimate[]; targetBand: number | null };

export function EstimateCard({ estimates, targetBand }: EstimateCardProps): ReactElement {
  const overallBand = calculateOverallEstimate(estimates);
  const { title, message } = describeEstimate(estimates, targetBand);

  return (
    <Card>
      <Row>
        {overallBand === null ? (
          <CountRing
            count={estimates.length}
            requiredCount={IELTS_MODULES.length}
            caption="modules"
            size={RING_SIZE}
          />
        ) : (
          <BandRing band={overallBand} caption={`of ${MAX_BAND}`} size={RING_SIZE} />
        )}
        <Column gap="none" isFlexible>
          <AppText variant="overline" color={COLORS.ielts}>
            Estimated band
          </AppText>
          <AppText variant="section">{title}</AppText>
          <AppText variant="secondary">{message}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
