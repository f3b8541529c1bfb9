import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SpeakingEvaluationScreen } from '@/components/ielts/speaking/SpeakingEvaluationScreen';
import { SpeakingResultScreen } from '@/components/ielts/speaking/SpeakingResultScreen';
import { SpeakingTestScreen } from '@/components/ielts/speaking/SpeakingTestScreen';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { findSpeakingTest } from '@/content/ielts/speaking';
import type { SpeakingProgress } from '@/domain/ielts/speaking/speakingReducer';
import { listSpeakingSteps } from '@/domain/ielts/speaking/speakingTest';
import type { IeltsEvaluation } from '@/generated';
import { useAttempt } from '@/queries/ielts/attempts';

export default function SpeakingAttemptScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const query = useAttempt<SpeakingProgress, IeltsEvaluation>(attemptId);
  const attempt = query.data;
  const test = findSpeakingTest(attempt?.materialId);

  if (!attempt || !test) {
    return (
      <Screen header={<ScreenHeader title="Speaking" />}>
        <QueryFallback query={query} skeletonHeights={[220, 62, 62, 62]} />
      </Screen>
    );
  }
  if (attempt.details) {
    return <SpeakingResultScreen attempt={attempt} evaluation={attempt.details} />;
  }
  if (attempt.progress.turns.length < listSpeakingSteps(test).length) {
    return <SpeakingTestScreen attempt={attempt} test={test} />;
  }
  return <SpeakingEvaluationScreen attempt={attempt} />;
}
