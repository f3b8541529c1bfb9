import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { LabeledBar } from '@/components/ui/LabeledBar';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Column, Row } from '@/components/ui/Stack';
import type { CriterionBand } from '@/domain/ielts/attempt';
import { formatBand, getBandColor, MAX_BAND } from '@/domain/ielts/bands';

type BandSummaryProps = { overallBand: number; criteria: CriterionBand[]; isRetake: boolean };

const SHORT_CRITERION_NAMES: Record<string, string> = {
  'Task Achievement': 'Task achievement',
  'Task Response': 'Task response',
  'Coherence and Cohesion': 'Coherence, cohesion',
  'Fluency and Coherence': 'Fluency, coherence',
  'Lexical Resource': 'Lexical resource',
  'Grammatical Range and Accuracy': 'Grammar',
};

type BandBarProps = { label: string; band: number; comment?: string };

export function BandBar({ band, ...labels }: BandBarProps): ReactElement {
  return (
    <LabeledBar
      {...labels}
      valueText={formatBand(band)}
      fraction={band / MAX_BAND}
      color={getBandColor(band)}
    />
  );
}

export function BandSummary({ overallBand, criteria, isRetake }: BandSummaryProps): ReactElement {
  return (
    <>
      <Row gap="lg">
        <ScoreRing
          score={overallBand}
          maxScore={MAX_BAND}
          fractionDigits={1}
          caption="Estimated band"
          color={getBandColor(overallBand)}
        />
        <Column gap="xs" isFlexible>
          {criteria.map(({ name, band }) => (
            <BandBar key={name} label={SHORT_CRITERION_NAMES[name] ?? name} band={band} />
          ))}
        </Column>
      </Row>
      {isRetake && (
        <Banner icon="repeat" message="This is a retake, so your estimate stays the same." />
      )}
    </>
  );
}
