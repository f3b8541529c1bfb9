import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Orb } from '@/components/ui/Orb';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import { CRITERIA, type Criterion, describeSavedAnswers } from '@/domain/interview/report';
import { countAnswers, type InterviewSession } from '@/domain/interview/session';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const CRITERION_DESCRIPTIONS: Record<Criterion, string> = {
  clarity: 'Were you easy to follow?',
  confidence: 'Did you own your decisions?',
  structure: 'Did your points come in a clear order?',
  relevance: 'Did you answer the question, correctly?',
  delivery: 'Were your tone and length right?',
};

export function EvaluatingReport({ session }: { session: InterviewSession }): ReactElement {
  const { name } = INTERVIEWERS[session.type];
  const title = `${name} is scoring your answers`;
  useAnnouncement(title);

  return (
    <Screen header={<ScreenHeader title="Your report" />}>
      <Row gap="lg">
        <Orb name={name} size={84} ringCount={2} isPulsing />
        <Column gap="xs" isFlexible>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          <AppText variant="secondary">
            {describeSavedAnswers(countAnswers(session.turns))}. You can leave this screen.
          </AppText>
        </Column>
      </Row>
      <SectionHeader title={`What ${name} looks for`} />
      <Card>
        {CRITERIA.map((criterion) => (
          <Column key={criterion} gap="sm">
            <AppText>{CRITERION_DESCRIPTIONS[criterion]}</AppText>
            <Skeleton heights={[8]} />
          </Column>
        ))}
      </Card>
    </Screen>
  );
}
