import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { IELTS_MODULES } from '@/domain/ielts/attempt';
import { getBandColor, MAX_BAND } from '@/domain/ielts/bands';
import { describeEstimate } from '@/domain/ielts/describeEstimate';
import { calculateOverallEstimate, type ModuleEstimate } from '@/domain/ielts/estimates';

const RING_SIZE = 104;

type EstimateCardProps = { estimates: ModuleEstimate[]; targetBand: number | null };

function ModuleCountRing({ moduleCount }: { moduleCount: number }): ReactElement {
  const countText = `${moduleCount} of ${IELTS_MODULES.length}`;
  return (
    <ProgressRing
      fraction={moduleCount / IELTS_MODULES.length}
      color={COLORS.ielts}
      size={RING_SIZE}
      accessibilityLabel={`${countText} modules tried`}
    >
      <AppText variant="number" maxFontSizeMultiplier={1}>
        {countText}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1}>
        modules
      </AppText>
    </ProgressRing>
  );
}

export function EstimateCard({ estimates, targetBand }: EstimateCardProps): ReactElement {
  const overallBand = calculateOverallEstimate(estimates);
  const { title, message } = describeEstimate(estimates, targetBand);

  return (
    <Card>
      <Row gap="lg">
        {overallBand === null ? (
          <ModuleCountRing moduleCount={estimates.length} />
        ) : (
          <ScoreRing
            score={overallBand}
            maxScore={MAX_BAND}
            fractionDigits={1}
            caption={`of ${MAX_BAND}`}
            color={getBandColor(overallBand)}
            size={RING_SIZE}
          />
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
