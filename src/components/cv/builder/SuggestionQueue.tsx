import { type ReactElement, useState } from 'react';

import { useCvSelector } from '@/context/cv/CvEditorContext';
import { getStepSuggestions } from '@/domain/cv/suggestions';
import { formatCount } from '@/domain/formatting';
import type { CvStep } from '@/generated';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { SuggestionCard } from './SuggestionCard';

/** Shows the pending suggestions of `step` one at a time. */
export function SuggestionQueue({ step }: { step: CvStep }): ReactElement | null {
  const suggestions = useCvSelector(({ cv }) => getStepSuggestions(cv, step));
  const [totalCount, setTotalCount] = useState(0);
  const [suggestion] = suggestions;
  useAnnouncement(suggestion && `${formatCount(suggestions.length, 'suggestion')} to review`);

  // The total stays fixed while the queue shrinks, and restarts once the queue is empty.
  const nextTotalCount = suggestion ? Math.max(totalCount, suggestions.length) : 0;
  if (nextTotalCount !== totalCount) setTotalCount(nextTotalCount);

  if (!suggestion) return null;
  return (
    <SuggestionCard
      suggestion={suggestion}
      position={`${totalCount - suggestions.length + 1} of ${totalCount}`}
    />
  );
}
