import type { ReactElement } from 'react';

import { AttemptLoader } from '@/components/ielts/AttemptLoader';
import { ListeningDraft } from '@/components/ielts/comprehension/ListeningDraft';
import { ListeningReview } from '@/components/ielts/comprehension/ListeningReview';
import { LISTENING_SETS } from '@/content/ielts/listening';
import { isScored } from '@/domain/ielts/attempt';
import type { SetAttempt } from '@/domain/ielts/comprehension/setAttempt';

function renderAttempt(attempt: SetAttempt): ReactElement | null {
  const set = LISTENING_SETS.find(({ id }) => id === attempt.materialId);
  if (!set) return null;
  if (isScored(attempt)) return <ListeningReview attempt={attempt} set={set} />;
  return <ListeningDraft attempt={attempt} set={set} />;
}

export default function ListeningAttemptScreen(): ReactElement {
  return <AttemptLoader module="listening">{renderAttempt}</AttemptLoader>;
}
