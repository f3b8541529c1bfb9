import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { COLORS } from '@/constants/colors';
import type { SpeakingAttempt } from '@/domain/ielts/speaking/speakingAttempt';
import {
  MISSING_RECORDINGS_FAILURE_CODE,
  useSpeakingEvaluation,
} from '@/hooks/ielts/speaking/useSpeakingEvaluation';
import { navigateBack } from '@/hooks/navigateBack';
import { useDeleteAttempt } from '@/queries/ielts/attempts';

import { AttemptHeader } from '../AttemptHeader';
import { EvaluationStatus } from '../EvaluationStatus';
import { SpeakingTranscript } from './SpeakingTranscript';

function MissingRecordingsState({ attemptId }: { attemptId: string }): ReactElement {
  const deletion = useDeleteAttempt();

  function deleteTest(): void {
    deletion.mutate(attemptId);
    navigateBack();
  }

  return (
    <MessageState
      icon="volume-mute-outline"
      color={COLORS.warning}
      title="The recordings are gone"
      message="They are no longer on this phone, and pronunciation can't be marked without them. Delete this test to take it again."
    >
      <Button label="Delete this test" variant="danger" onPress={deleteTest} />
    </MessageState>
  );
}

/** A finished test that has no result yet. */
export function SpeakingEvaluationScreen({ attempt }: { attempt: SpeakingAttempt }): ReactElement {
  const retryEvaluation = useSpeakingEvaluation(attempt);
  const hasFailed = attempt.status === 'failed';

  return (
    <Screen header={<AttemptHeader attempt={attempt} />}>
      {attempt.failureCode === MISSING_RECORDINGS_FAILURE_CODE ? (
        <MissingRecordingsState attemptId={attempt.id} />
      ) : (
        <EvaluationStatus attempt={attempt} onRetry={retryEvaluation} />
      )}
      {hasFailed && <SpeakingTranscript turns={attempt.progress.turns} />}
    </Screen>
  );
}
