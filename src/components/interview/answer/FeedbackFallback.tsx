import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Skeleton } from '@/components/ui/Skeleton';
import { getErrorMessage, getFailureCode } from '@/domain/errors';
import { useIsOnline } from '@/hooks/useIsOnline';

/** What to show while an answer has no feedback. */
export function FeedbackFallback({ query }: { query: UseQueryResult }): ReactElement {
  const isOnline = useIsOnline();

  if (!query.isError) return <Skeleton heights={[110, 150]} />;
  if (!isOnline) {
    const message = "Feedback on this answer will load when you're back online.";
    return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
  }

  const canRetry = getFailureCode(query.error) !== 'feedback_limit_reached';
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(query.error)}
      action={canRetry ? { label: 'Try again', onPress: () => query.refetch() } : undefined}
    />
  );
}
