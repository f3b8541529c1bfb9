import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { COLORS } from '@/constants/colors';
import { navigateBack } from '@/hooks/navigateBack';

import { Button } from './Button';
import { MessageState } from './MessageState';
import { Skeleton } from './Skeleton';

type QueryFallbackProps = {
  query: Pick<UseQueryResult, 'status' | 'refetch'>;
  skeletonHeights: number[];
};

/** What to show while a query has no data: loading, failed, or succeeded with no such record. */
export function QueryFallback({ query, skeletonHeights }: QueryFallbackProps): ReactElement {
  if (query.status === 'pending') return <Skeleton heights={skeletonHeights} />;

  if (query.status === 'error') {
    return (
      <MessageState
        icon="alert-circle-outline"
        color={COLORS.warning}
        title="We couldn't load this"
        message="Your work is still saved on this phone."
      >
        <Button label="Try again" trailingIcon="refresh" onPress={() => query.refetch()} />
      </MessageState>
    );
  }

  return (
    <MessageState icon="search-outline" title="This isn't here" message="It may have been deleted.">
      <Button label="Go back" onPress={navigateBack} />
    </MessageState>
  );
}
