import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { findNextMistake } from '@/domain/ielts/comprehension/marking';
import type { SetReviewState } from '@/hooks/ielts/comprehension/useSetReview';
import { navigateBack } from '@/hooks/navigateBack';

export function ReviewFooter({ review }: { review: SetReviewState }): ReactElement {
  const { pane, marks, selectedMark, showQuestion } = review;

  if (pane === 'result') {
    const firstMistake = findNextMistake(marks);
    return (
      <Button
        label={firstMistake ? 'Review mistakes' : 'Review answers'}
        trailingIcon="arrow-forward"
        onPress={() => showQuestion(firstMistake?.number ?? 1)}
      />
    );
  }

  const { number } = selectedMark;
  if (pane === 'source') {
    return (
      <Button
        label={`Back to question ${number}`}
        variant="secondary"
        onPress={() => showQuestion(number)}
      />
    );
  }

  const nextMistake = findNextMistake(marks, number);
  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        label="Previous question"
        isDisabled={number === 1}
        onPress={() => showQuestion(number - 1)}
      />
      <Button
        label={nextMistake ? 'Next mistake' : 'Done'}
        trailingIcon={nextMistake ? 'arrow-forward' : 'checkmark'}
        onPress={nextMistake ? () => showQuestion(nextMistake.number) : navigateBack}
        style={styles.mainButton}
      />
      <IconButton
        icon="chevron-forward"
        label="Next question"
        isDisabled={number === marks.length}
        onPress={() => showQuestion(number + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ mainButton: { flex: 1, paddingHorizontal: SPACING.md } });
