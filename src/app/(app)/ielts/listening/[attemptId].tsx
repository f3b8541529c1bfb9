import type { ReactElement } from 'react';

import { ListeningDraft } from '@/components/ielts/comprehension/ListeningDraft';
import { ListeningReview } from '@/components/ielts/comprehension/ListeningReview';
import { SetAttemptLoader } from '@/components/ielts/comprehension/SetAttemptLoader';
import { LISTENING_SETS } from '@/content/ielts/listening';
import { isScored } from '@/domain/ielts/attempt';

export default function ListeningAttemptScreen(): ReactElement {
  return (
    <SetAttemptLoader title="Listening" sets={LISTENING_SETS}>
      {(attempt, set) =>
        isScored(attempt) ? (
          <ListeningReview attempt={attempt} set={set} />
        ) : (
          <ListeningDraft attempt={attempt} set={set} />
        )
      }
    </SetAttemptLoader>
  );
}
