import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { type IeltsAttempt, type IeltsModule, MODULE_LABELS } from '@/domain/ielts/attempt';
import { useAttempt } from '@/queries/ielts/attempts';

type AttemptLoaderProps<Progress> = {
  module: IeltsModule;
  /** Returns null when the attempt's material is no longer in the app. */
  children(attempt: IeltsAttempt<Progress>): ReactElement | null;
};

/** Loads the attempt that the route's `attemptId` names. */
export function AttemptLoader<Progress>({
  module,
  children,
}: AttemptLoaderProps<Progress>): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const query = useAttempt<Progress>(attemptId);
  const content = query.data?.module === module && children(query.data);

  // A link to another attempt reuses the route, and must not inherit this one's state.
  if (content) return <Fragment key={attemptId}>{content}</Fragment>;
  return (
    <Screen header={<ScreenHeader title={MODULE_LABELS[module]} />}>
      <QueryFallback query={query} skeletonHeights={[48, 200, 200]} />
    </Screen>
  );
}
