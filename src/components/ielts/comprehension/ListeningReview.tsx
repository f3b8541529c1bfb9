import type { ReactElement } from 'react';

import type { ScoredSummary } from '@/domain/ielts/attempt';
import type { SetAttempt } from '@/domain/ielts/comprehension/setAttempt';
import { getScriptBlocks } from '@/domain/ielts/comprehension/sourceText';
import type { ListeningSet } from '@/domain/ielts/questionSet';
import { useScriptPlayer } from '@/hooks/ielts/comprehension/useScriptPlayer';

import { LineReplayButton } from './LineReplayButton';
import { SetReview } from './SetReview';

type ListeningReviewProps = { attempt: SetAttempt & ScoredSummary; set: ListeningSet };

export function ListeningReview({ attempt, set }: ListeningReviewProps): ReactElement {
  const player = useScriptPlayer(set);
  return (
    <SetReview
      attempt={attempt}
      module="listening"
      questions={set.questions}
      blocks={getScriptBlocks(set)}
      renderReplayButton={(lineIndex) => <LineReplayButton player={player} lineIndex={lineIndex} />}
    />
  );
}
