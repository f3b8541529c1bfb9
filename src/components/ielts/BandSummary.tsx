import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/Stack';
import type { CriterionBand } from '@/domain/ielts/attempt';

import { BandBar } from './BandBar';
import { BandRing } from './BandRing';
import { RetakeBanner } from './RetakeBanner';

type BandSummaryProps = { overallBand: number; criteria: CriterionBand[]; isRetake: boolean };

const SHORT_CRITERION_NAMES: Record<string, string> = {
  'Task Achievement': 'Task achievement',
  'Task Response': 'Task response',
  'Coherence and Cohesion': 'Coherence, cohesion',
  'Fluency and Coherence': 'Fluency, coherence',
  'Lexical Resource': 'Lexical resource',
  'Grammatical Range and Accuracy': 'Grammar',
};

export function BandSummary({ overallBand, criteria, isRetake }: BandSummaryProps): ReactElement {
  return (
    <>
      <Row gap="lg">
        <BandRing band={overallBand} />
        <Column gap="xs" isFlexible>
          {criteria.map(({ name, band }) => (
            <BandBar key={name} label={SHORT_CRITERION_NAMES[name] ?? name} band={band} />
          ))}
        </Column>
      </Row>
      {isRetake && <RetakeBanner />}
    </>
  );
}
