import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { getTurnTitle } from '@/domain/interview/report';
import type { InterviewSession } from '@/domain/interview/session';
import { getAnswerHref } from '@/hooks/interview/interviewRoutes';

import { ProblemCard } from '../session/ProblemCard';
import { Transcript } from '../Transcript';

export function ReportAnswers({ session }: { session: InterviewSession }): ReactElement {
  return (
    <>
      {session.problem && <ProblemCard problem={session.problem} />}
      <Transcript
        session={session}
        renderAnswerAction={({ index: turnIndex }) => (
          <Button
            label="See feedback"
            accessibilityLabel={`See feedback on ${getTurnTitle(session.turns, turnIndex)}`}
            trailingIcon="chevron-forward"
            variant="plain"
            isSmall
            onPress={() => router.navigate(getAnswerHref({ sessionId: session.id, turnIndex }))}
            style={styles.action}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-end', marginRight: -SPACING.lg, marginBottom: -SPACING.md },
});
