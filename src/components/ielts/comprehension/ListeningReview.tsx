import { type ReactElement, useEffect } from 'react';

import type { ScoredSummary } from '@/domain/ielts/attempt';
import type { SetAttempt } from '@/domain/ielts/comprehension/setAttempt';
import { getScriptBlocks } from '@/domain/ielts/comprehension/sourceText';
import type { ListeningSet } from '@/domain/ielts/questionSet';
import { useScriptPlayer } from '@/hooks/ielts/comprehension/useScriptPlayer';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/stores/toastStore';

import { LineReplayButton } from './LineReplayButton';
import { SetReview } from './SetReview';

type ListeningReviewProps = { attempt: SetAttempt & ScoredSummary; set: ListeningSet };

export function ListeningReview({ attempt, set }: ListeningReviewProps): ReactElement {
  const player = useScriptPlayer(set);
  const failureMessage = useIsOnline()
    ? "Couldn't play the audio. Try again."
    : 'Connect to download this line.';

  useEffect(
    () =>
      player.store.subscribe(({ status }, previousState) => {
        if (status === 'failed' && previousState.status !== 'failed')
          showToast({ message: failureMessage, tone: 'error' });
      }),
    [failureMessage, player],
  );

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
