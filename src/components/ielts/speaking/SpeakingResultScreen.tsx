import type { ReactElement } from 'react';

import { DeliveryTiles } from '@/components/voice/DeliveryTiles';
import type { SpeakingAttempt } from '@/domain/ielts/speaking/speakingAttempt';
import { combineDeliveryMetrics } from '@/domain/voice/deliveryMetrics';
import type { IeltsEvaluation } from '@/generated';

import { EvaluationResultScreen } from '../EvaluationResultScreen';
import { SpeakingTranscript } from './SpeakingTranscript';

type SpeakingResultScreenProps = { attempt: SpeakingAttempt; evaluation: IeltsEvaluation };

export function SpeakingResultScreen({
  attempt,
  evaluation,
}: SpeakingResultScreenProps): ReactElement {
  const { turns } = attempt.progress;
  const metrics = combineDeliveryMetrics(turns.flatMap((turn) => turn.answer?.metrics ?? []));

  return (
    <EvaluationResultScreen attempt={attempt} evaluation={evaluation} responseLabel="Your answers">
      {(selection, onTextLayout) => (
        <>
          <DeliveryTiles metrics={metrics} />
          <SpeakingTranscript turns={turns} selection={selection} onTextLayout={onTextLayout} />
        </>
      )}
    </EvaluationResultScreen>
  );
}
