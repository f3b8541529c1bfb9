import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Orb } from '@/components/ui/Orb';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import { describeSavedAnswers } from '@/domain/interview/report';
import { countAnswers, type InterviewSession } from '@/domain/interview/session';
import { useAnnouncement } from '@/hooks/useAnnouncement';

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
      <Skeleton heights={[46, 360, 120]} />
    </Screen>
  );
}
