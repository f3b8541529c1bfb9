import type { ReactElement } from 'react';

import { AttemptLoader } from '@/components/ielts/AttemptLoader';
import { ReadingDraft } from '@/components/ielts/comprehension/ReadingDraft';
import { SetReview } from '@/components/ielts/comprehension/SetReview';
import { READING_SETS } from '@/content/ielts/reading';
import { isScored } from '@/domain/ielts/attempt';
import type { SetAttempt } from '@/domain/ielts/comprehension/setAttempt';
import { getPassageBlocks } from '@/domain/ielts/comprehension/sourceText';

function renderAttempt(attempt: SetAttempt): ReactElement | null {
  const set = READING_SETS.find(({ id }) => id === attempt.materialId);
  if (!set) return null;
  if (!isScored(attempt)) return <ReadingDraft attempt={attempt} set={set} />;
  return (
    <SetReview
      attempt={attempt}
      module="reading"
      questions={set.questions}
      blocks={getPassageBlocks(set)}
    />
  );
}

export default function ReadingAttemptScreen(): ReactElement {
  return <AttemptLoader module="reading">{renderAttempt}</AttemptLoader>;
}
