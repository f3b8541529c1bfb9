import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { SetAttempt, SetProgress } from '@/domain/ielts/comprehension/setAttempt';
import { useAttempt } from '@/queries/ielts/attempts';

type SetAttemptLoaderProps<QuestionSet> = {
  title: string;
  sets: QuestionSet[];
  children(attempt: SetAttempt, set: QuestionSet): ReactElement;
};

/** Loads the route's attempt and finds its set. */
export function SetAttemptLoader<QuestionSet extends { id: string }>({
  title,
  sets,
  children,
}: SetAttemptLoaderProps<QuestionSet>): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const query = useAttempt<SetProgress>(attemptId);
  const attempt = query.data;
  const set = sets.find(({ id }) => id === attempt?.materialId);

  if (attempt && set) return <Fragment key={attempt.id}>{children(attempt, set)}</Fragment>;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback query={query} skeletonHeights={[48, 200, 200]} />
    </Screen>
  );
}
