import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { findNextIncorrectMark } from '@/domain/ielts/comprehension/marking';
import type { SetReviewState } from '@/hooks/ielts/comprehension/useSetReview';
import { navigateBack } from '@/hooks/navigateBack';

export function ReviewFooter({ review }: { review: SetReviewState }): ReactElement {
  const { pane, marks, selectedMark, showQuestion } = review;

  if (pane === 'result') {
    const firstIncorrectMark = findNextIncorrectMark(marks);
    return (
      <Button
        label={firstIncorrectMark ? 'Review mistakes' : 'Review answers'}
        trailingIcon="arrow-forward"
        onPress={() => showQuestion(firstIncorrectMark?.number ?? 1)}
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

  const nextIncorrectMark = findNextIncorrectMark(marks, number);
  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        label="Previous question"
        isDisabled={number === 1}
        onPress={() => showQuestion(number - 1)}
      />
      <Button
        label={nextIncorrectMark ? 'Next mistake' : 'Done'}
        trailingIcon={nextIncorrectMark ? 'arrow-forward' : 'checkmark'}
        onPress={nextIncorrectMark ? () => showQuestion(nextIncorrectMark.number) : navigateBack}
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
