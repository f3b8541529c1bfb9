import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnswerLoader } from '@/components/interview/answer/AnswerLoader';
import { RetryComparison } from '@/components/interview/answer/RetryComparison';
import { isScoredRetry } from '@/domain/interview/answerFeedback';

export default function ComparisonScreen(): ReactElement {
  const retryNumber = Number(useLocalSearchParams().retryNumber);

  return (
    <AnswerLoader
      renderScreen={({ target, retries }) => {
        const retry = retries
          .filter(isScoredRetry)
          .find((item) => item.retryNumber === retryNumber);
        return retry && <RetryComparison target={target} retry={retry} />;
      }}
    />
  );
}
