import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getAttemptPath } from '@/domain/ielts/attemptPath';
import { useAttempt } from '@/queries/ielts/attempts';

export default function AttemptRedirectScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const query = useAttempt(attemptId);
  if (query.data) return <Redirect href={getAttemptPath(query.data)} />;

  return (
    <Screen header={<ScreenHeader title="IELTS" />}>
      <QueryFallback query={query} skeletonHeights={[132, 48, 280]} />
    </Screen>
  );
}
