import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { findLimitMessage } from '@/domain/cv/assistantLimits';
import { getErrorMessage } from '@/domain/errors';
import { formatCount } from '@/domain/formatting';
import type { CvAssistant } from '@/hooks/cv/useCvAssistant';

/** Explains a request that failed, or that left less to review than the user expects. */
export function AssistantStatus({ assistant }: { assistant: CvAssistant }): ReactElement | null {
  if (assistant.isError) {
    const limitMessage = findLimitMessage(assistant.error);
    if (limitMessage) return <Banner tone="warning" message={limitMessage} />;

    const action = { label: 'Try again', onPress: () => assistant.mutate(assistant.variables) };
    return (
      <Banner
        tone="error"
        message={`${getErrorMessage(assistant.error)} Your CV is unchanged.`}
        action={action}
      />
    );
  }
  if (!assistant.isSuccess) return null;

  const { receivedCount, staleCount } = assistant.data;
  if (receivedCount === 0) return <Banner message="No changes to suggest just now." />;
  if (staleCount === 0) return null;
  return (
    <Banner
      message={`We kept your new edits and left out ${formatCount(staleCount, 'suggestion')}.`}
    />
  );
}
