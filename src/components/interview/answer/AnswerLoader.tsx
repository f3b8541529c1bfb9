import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { AnswerRetry, SessionAndTurn } from '@/domain/interview/answerFeedback';
import { isAnswered } from '@/domain/interview/session';
import { useAnswerRetries } from '@/queries/interview/answerFeedback';
import { useInterviewOutcome } from '@/queries/interview/reports';

export type AnswerScreenProps = { target: SessionAndTurn; retries: AnswerRetry[] };

type AnswerLoaderProps = {
  /** Returns undefined when the route names something else that does not exist. */
  renderScreen(props: AnswerScreenProps): ReactElement | undefined;
};

/** Loads the answer that the route names. Only an interview with a report has answer screens. */
export function AnswerLoader({ renderScreen }: AnswerLoaderProps): ReactElement {
  const params = useLocalSearchParams<{ sessionId: string; turnIndex: string }>();
  const turnKey = { sessionId: params.sessionId, turnIndex: Number(params.turnIndex) };
  const outcomeQuery = useInterviewOutcome(turnKey.sessionId);
  const retriesQuery = useAnswerRetries(turnKey);

  const session = outcomeQuery.data?.report && outcomeQuery.data.session;
  const turn = session?.turns[turnKey.turnIndex];
  const screen =
    session && turn && isAnswered(turn) && retriesQuery.data
      ? renderScreen({ target: { session, turn }, retries: retriesQuery.data })
      : undefined;

  return (
    screen ?? (
      <Screen header={<ScreenHeader title="Your answer" />}>
        <QueryFallback query={turn ? retriesQuery : outcomeQuery} skeletonHeights={[60, 32, 220]} />
      </Screen>
    )
  );
}
