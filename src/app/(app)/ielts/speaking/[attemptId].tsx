import type { ReactElement } from 'react';

import { AttemptLoader } from '@/components/ielts/AttemptLoader';
import { SpeakingEvaluationScreen } from '@/components/ielts/speaking/SpeakingEvaluationScreen';
import { SpeakingResultScreen } from '@/components/ielts/speaking/SpeakingResultScreen';
import { SpeakingTestScreen } from '@/components/ielts/speaking/SpeakingTestScreen';
import { SPEAKING_TESTS } from '@/content/ielts/speaking';
import type { SpeakingAttempt } from '@/domain/ielts/speaking/speakingAttempt';
import { listSpeakingSteps } from '@/domain/ielts/speaking/speakingTest';

function renderAttempt(attempt: SpeakingAttempt): ReactElement | null {
  if (attempt.details) {
    return <SpeakingResultScreen attempt={attempt} evaluation={attempt.details} />;
  }
  const test = SPEAKING_TESTS.find(({ id }) => id === attempt.materialId);
  if (!test) return null;
  if (attempt.progress.turns.length < listSpeakingSteps(test).length) {
    return <SpeakingTestScreen attempt={attempt} test={test} />;
  }
  return <SpeakingEvaluationScreen attempt={attempt} />;
}

export default function SpeakingAttemptScreen(): ReactElement {
  return <AttemptLoader module="speaking">{renderAttempt}</AttemptLoader>;
}
