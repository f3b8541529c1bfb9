import type { ReactElement } from 'react';

import { ReadingDraft } from '@/components/ielts/comprehension/ReadingDraft';
import { SetAttemptLoader } from '@/components/ielts/comprehension/SetAttemptLoader';
import { SetReview } from '@/components/ielts/comprehension/SetReview';
import { READING_SETS } from '@/content/ielts/reading';
import { isScored } from '@/domain/ielts/attempt';
import { getPassageBlocks } from '@/domain/ielts/comprehension/sourceText';

export default function ReadingAttemptScreen(): ReactElement {
  return (
    <SetAttemptLoader title="Reading" sets={READING_SETS}>
      {(attempt, set) =>
        isScored(attempt) ? (
          <SetReview
            attempt={attempt}
            module="reading"
            questions={set.questions}
            blocks={getPassageBlocks(set)}
          />
        ) : (
          <ReadingDraft attempt={attempt} set={set} />
        )
      }
    </SetAttemptLoader>
  );
}
