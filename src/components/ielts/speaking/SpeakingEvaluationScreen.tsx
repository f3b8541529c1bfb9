import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { COLORS } from '@/constants/colors';
import { getFailureMessage } from '@/domain/errors';
import type { SpeakingAttempt } from '@/domain/ielts/speaking/speakingAttempt';
import { useSpeakingEvaluation } from '@/hooks/ielts/speaking/useSpeakingEvaluation';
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
      message={`${getFailureMessage('recordings_missing')} Delete this test to take it again.`}
    >
      <Button label="Delete this test" variant="danger" onPress={deleteTest} />
    </MessageState>
  );
}

/** A finished test that has no result yet. */
export function SpeakingEvaluationScreen({ attempt }: { attempt: SpeakingAttempt }): ReactElement {
  const retryEvaluation = useSpeakingEvaluation(attempt);

  return (
    <Screen header={<AttemptHeader attempt={attempt} />}>
      {attempt.failureCode === 'recordings_missing' ? (
        <MissingRecordingsState attemptId={attempt.id} />
      ) : (
        <EvaluationStatus attempt={attempt} onRetry={retryEvaluation} />
      )}
      <SpeakingTranscript turns={attempt.progress.turns} />
    </Screen>
  );
}
