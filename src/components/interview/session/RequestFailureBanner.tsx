import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { getFailureMessage } from '@/domain/errors';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useJoinedInterview } from './SessionContext';

export function RequestFailureBanner(): ReactElement | null {
  const { state, retryRequest } = useJoinedInterview();
  const isOnline = useIsOnline();
  const { failureCode, session } = state;
  if (!failureCode) return null;

  const savedNote = session.turns.length > 0 ? 'Your answers are saved. ' : '';
  if (!isOnline && failureCode === 'network') {
    return (
      <Banner tone="warning" message={`${savedNote}We'll carry on when you're back online.`} />
    );
  }
  return (
    <Banner
      tone="warning"
      message={savedNote + getFailureMessage(failureCode)}
      action={{
        label: failureCode === 'quota_exceeded' ? 'See Premium' : 'Retry',
        onPress: retryRequest,
      }}
    />
  );
}
