import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { isScoredRetry } from '@/domain/interview/answerFeedback';
import { useAnswerFeedback } from '@/queries/interview/answerFeedback';

import type { AnswerScreenProps } from './AnswerLoader';
import { ExpectedPointChips } from './ExpectedPointChips';

/** The latest feedback on the question. Renders nothing without it, because a retry needs none. */
export function PreviousFeedback({ target, retries }: AnswerScreenProps): ReactElement | null {
  const firstFeedback = useAnswerFeedback(target).data;
  const feedback = retries.filter(isScoredRetry).at(-1)?.feedback ?? firstFeedback;
  if (!feedback) return null;

  return (
    <Column gap="sm" style={styles.container}>
      <ExpectedPointChips title="Your last try" expectedPoints={feedback.expectedPoints} />
      <AppText color={COLORS.textSecondary}>{feedback.summary}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { marginTop: SPACING.sm } });
