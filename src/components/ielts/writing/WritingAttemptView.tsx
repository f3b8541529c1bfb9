import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { COLORS } from '@/constants/colors';
import { isQueued } from '@/domain/ielts/attemptStatus';
import { getResponseName, type WritingAttempt } from '@/domain/ielts/writing/writingAttempt';
import { useEvaluation } from '@/hooks/ielts/useEvaluation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { evaluateWriting, useReturnToDraft } from '@/queries/ielts/writing';

import { AttemptHeader } from '../AttemptHeader';
import { EvaluationStatus } from '../EvaluationStatus';
import { WritingEditor } from './WritingEditor';
import { WritingResult } from './WritingResult';

/** The editor, the evaluation status or the result, by the attempt's status. */
export function WritingAttemptView({ attempt }: { attempt: WritingAttempt }): ReactElement {
  const runEvaluation = useEvaluation(attempt.id, evaluateWriting);
  const returnToDraft = useReturnToDraft(attempt.id);
  const isOnline = useIsOnline();
  const isWaitingForConnection =
    isQueued(attempt) || (attempt.failureCode === 'network' && !isOnline);

  if (attempt.details) return <WritingResult attempt={attempt} evaluation={attempt.details} />;
  if (!attempt.submittedAt) {
    return <WritingEditor attempt={attempt} runEvaluation={runEvaluation} />;
  }

  const editButton = (
    <Button
      label="Edit my answer"
      variant="secondary"
      onPress={() => returnToDraft.mutate({ isQueued: false })}
    />
  );
  return (
    <Screen header={<AttemptHeader attempt={attempt} />}>
      {isWaitingForConnection ? (
        <MessageState
          icon="cloud-upload-outline"
          color={COLORS.ielts}
          title="Saved as a draft"
          message="We'll mark your answer as soon as you're back online with Aplomb open."
        >
          {editButton}
        </MessageState>
      ) : (
        <EvaluationStatus attempt={attempt} onRetry={runEvaluation}>
          {editButton}
        </EvaluationStatus>
      )}
      <SectionHeader title={`Your ${getResponseName(attempt)}`} />
      <AppText variant="reading" selectable>
        {attempt.responseText}
      </AppText>
    </Screen>
  );
}
