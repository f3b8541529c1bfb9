import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { findLimitMessage } from '@/domain/cv/assistantLimits';
import { getErrorMessage } from '@/domain/errors';
import { formatCount } from '@/domain/formatting';
import type { CvAssistant } from '@/hooks/cv/useCvAssistant';

/** Explains a request that failed, or that left less to review than the user expects. */
export function AssistantStatus({ assistant }: { assistant: CvAssistant }): ReactElement | null {
  const { lastRequest, outcome, error, sendRequest } = assistant;
  if (lastRequest && error) {
    const limitMessage = findLimitMessage(error);
    if (limitMessage) return <Banner tone="warning" message={limitMessage} />;
    return (
      <Banner
        tone="error"
        message={`${getErrorMessage(error)} Your CV is unchanged.`}
        action={{ label: 'Try again', onPress: () => sendRequest(lastRequest) }}
      />
    );
  }
  if (!outcome) return null;

  const { receivedCount, staleCount } = outcome;
  if (receivedCount === 0) return <Banner message="No changes to suggest just now." />;
  if (staleCount === 0) return null;
  return (
    <Banner
      message={`We kept your new edits and left out ${formatCount(staleCount, 'suggestion')}.`}
    />
  );
}
