import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  getTurnKey,
  type ScoredRetry,
  type SessionAndTurn,
} from '@/domain/interview/answerFeedback';
import { getRetryHref } from '@/hooks/interview/interviewRoutes';
import { useAnswerFeedback } from '@/queries/interview/answerFeedback';

import { AnswerCard } from './AnswerCard';
import { ComparisonTable } from './ComparisonTable';
import { FeedbackCards } from './FeedbackCards';
import { FeedbackFallback } from './FeedbackFallback';
import { QuestionHeading } from './QuestionHeading';
import { RetryQuestionButton } from './RetryQuestionButton';
import { DeliverySection } from '../report/DeliverySection';

type RetryComparisonProps = { target: SessionAndTurn; retry: ScoredRetry };

const ATTEMPT_OPTIONS = [
  { value: 'first', label: 'First try' },
  { value: 'retry', label: 'Retry' },
];

export function RetryComparison({ target, retry }: RetryComparisonProps): ReactElement {
  const [attempt, setAttempt] = useState('retry');
  const firstFeedbackQuery = useAnswerFeedback(target);
  const firstFeedback = firstFeedbackQuery.data;
  const answer = attempt === 'retry' ? retry : target.turn;
  const feedback = attempt === 'retry' ? retry.feedback : firstFeedback;

  return (
    <Screen
      header={<ScreenHeader title="Your retry" />}
      footer={
        <RetryQuestionButton
          answer={retry}
          onPress={() => router.replace(getRetryHref(getTurnKey(target)))}
        />
      }
    >
      <QuestionHeading target={target} />
      {firstFeedback ? (
        <ComparisonTable firstFeedback={firstFeedback} retryFeedback={retry.feedback} />
      ) : (
        <FeedbackFallback query={firstFeedbackQuery} />
      )}
      <SegmentedControl
        label="Answer shown"
        options={ATTEMPT_OPTIONS}
        value={attempt}
        onChange={setAttempt}
      />
      <AnswerCard key={attempt} answer={answer} feedback={feedback} />
      {feedback && <FeedbackCards feedback={feedback} />}
      <DeliverySection answers={[{ ...target.turn, metrics: answer.metrics }]} />
    </Screen>
  );
}
