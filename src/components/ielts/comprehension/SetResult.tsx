import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LabeledBar } from '@/components/ui/LabeledBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import type { AttemptSummary, ScoredSummary } from '@/domain/ielts/attempt';
import {
  calculateFourSetBand,
  type ComprehensionModule,
  getRecentFirstScores,
  SETS_PER_TEST,
} from '@/domain/ielts/comprehension/bands';
import { QUESTION_TYPE_LABELS } from '@/domain/ielts/comprehension/questionLabels';
import { formatRawScore } from '@/domain/ielts/comprehension/setAttempt';
import { getScoreColor } from '@/domain/scoreColor';
import { useAttemptSummaries } from '@/queries/ielts/attempts';

import { BandRing } from '../BandRing';
import { CountRing } from '../CountRing';
import { RetakeBanner } from '../RetakeBanner';

type SetResultProps = { attempt: ScoredSummary; module: ComprehensionModule };

const RING_SIZE = 132;

/** Counts the attempts up to this one, so that a past result reopens unchanged. */
function FourSetRing({
  attempt,
  module,
  summaries,
}: SetResultProps & { summaries: AttemptSummary[] }): ReactElement {
  const attempts = summaries.slice(summaries.findIndex((summary) => summary.id === attempt.id));
  const band = calculateFourSetBand(attempts, module, attempt.track);
  if (band !== null) return <BandRing band={band} size={RING_SIZE} />;

  const setCount = getRecentFirstScores(attempts, module, attempt.track).length;
  return (
    <CountRing
      count={setCount}
      requiredCount={SETS_PER_TEST}
      caption="sets done"
      size={RING_SIZE}
    />
  );
}

/** `children` is the grid of marks. */
export function SetResult({
  attempt,
  module,
  children,
}: SetResultProps & { children: ReactNode }): ReactElement {
  const { data: summaries = [] } = useAttemptSummaries();
  return (
    <>
      {attempt.isRetake && <RetakeBanner />}
      <Card>
        <Column gap="none">
          <AppText variant="section" role="heading" isCentered>
            {formatRawScore(attempt)}
          </AppText>
          <AppText variant="secondary" isCentered>
            {attempt.title}
          </AppText>
        </Column>
        <Row align="flex-start">
          <Column gap="sm" align="center" isFlexible>
            <BandRing band={attempt.overallBand} size={RING_SIZE} />
            <AppText variant="label">This set</AppText>
          </Column>
          <Column gap="sm" align="center" isFlexible>
            <FourSetRing attempt={attempt} module={module} summaries={summaries} />
            <AppText variant="label">Last four sets</AppText>
          </Column>
        </Row>
        <AppText variant="secondary" isCentered>
          One set is a rough guide. Four sets make 40 questions, like the exam.
        </AppText>
      </Card>
      <Card>{children}</Card>
      <SectionHeader title="By question type" />
      <Card>
        {attempt.questionTypeCounts.map(({ type, correctCount, incorrectCount }) => {
          const markCount = correctCount + incorrectCount;
          return (
            <LabeledBar
              key={type}
              label={QUESTION_TYPE_LABELS[type]}
              valueText={`${correctCount} of ${markCount}`}
              fraction={correctCount / markCount}
              color={getScoreColor(correctCount, markCount)}
            />
          );
        })}
      </Card>
    </>
  );
}
