import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { COLORS } from '@/constants/colors';
import { getTurnKey, isScoredRetry } from '@/domain/interview/answerFeedback';
import { formatAnswerScore, getTurnTitle, MAX_CRITERION_SCORE } from '@/domain/interview/report';
import { isAnswered } from '@/domain/interview/session';
import { getScoreColor } from '@/domain/scoreColor';
import { getAnswerHref, getComparisonHref, getRetryHref } from '@/hooks/interview/interviewRoutes';
import { useAnswerFeedback } from '@/queries/interview/answerFeedback';

import { AnswerCard } from './AnswerCard';
import type { AnswerScreenProps } from './AnswerLoader';
import { ExpectedPointChips } from './ExpectedPointChips';
import { FeedbackCards } from './FeedbackCards';
import { FeedbackFallback } from './FeedbackFallback';
import { QuestionHeading } from './QuestionHeading';
import { RetryQuestionButton } from './RetryQuestionButton';
import { DeliverySection } from '../report/DeliverySection';

export function AnswerReview({ target, retries }: AnswerScreenProps): ReactElement {
  const { session, turn } = target;
  const turnKey = getTurnKey(target);
  const feedbackQuery = useAnswerFeedback(target);
  const feedback = feedbackQuery.data;
  const scoredRetries = retries.filter(isScoredRetry);
  const nextTurn = session.turns.slice(turn.index + 1).find(isAnswered);

  return (
    <Screen
      header={<ScreenHeader title={getTurnTitle(session.turns, turn.index)} />}
      footer={
        <RetryQuestionButton answer={turn} onPress={() => router.navigate(getRetryHref(turnKey))} />
      }
    >
      <QuestionHeading target={target} />
      {feedback && (
        <ExpectedPointChips
          title="A strong answer covers"
          expectedPoints={feedback.expectedPoints}
        />
      )}
      <AnswerCard answer={turn} feedback={feedback} />
      {feedback ? (
        <FeedbackCards feedback={feedback} />
      ) : (
        <FeedbackFallback query={feedbackQuery} />
      )}
      <DeliverySection answers={[turn]} />
      {scoredRetries.length > 0 && <SectionHeader title="Your retries" />}
      {scoredRetries.map(({ retryNumber, metrics, feedback: { score } }) => (
        <ListRow
          key={retryNumber}
          icon={metrics ? 'mic-outline' : 'create-outline'}
          iconColor={COLORS.interview}
          title={`Retry ${retryNumber}`}
          subtitle="Compare with your first try"
          value={{
            text: formatAnswerScore(score),
            color: getScoreColor(score, MAX_CRITERION_SCORE),
          }}
          onPress={() => router.navigate(getComparisonHref(turnKey, retryNumber))}
        />
      ))}
      {nextTurn && (
        <ListRow
          icon="chatbubbles-outline"
          iconColor={COLORS.interview}
          title="Next answer"
          subtitle={getTurnTitle(session.turns, nextTurn.index)}
          onPress={() => router.replace(getAnswerHref({ ...turnKey, turnIndex: nextTurn.index }))}
        />
      )}
    </Screen>
  );
}
