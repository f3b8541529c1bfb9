import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { formatCount } from '@/domain/formatting';
import { estimateDurationMin } from '@/domain/interview/setupForm';
import { zQuestionCount } from '@/generated/zod.gen';
import { playHaptic } from '@/services/haptics';

type QuestionCountStepperProps = { value: number; onChange(questionCount: number): void };

export function QuestionCountStepper({ value, onChange }: QuestionCountStepperProps): ReactElement {
  function renderStepButton(
    icon: 'add' | 'remove',
    label: string,
    nextValue: number,
  ): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={!zQuestionCount.safeParse(nextValue).success}
        onPress={() => {
          playHaptic('selection');
          onChange(nextValue);
        }}
      />
    );
  }

  return (
    <Row gap="xs">
      <Column gap="none" isFlexible>
        <AppText variant="row">Questions</AppText>
        <AppText variant="secondary">
          About {formatCount(estimateDurationMin(value), 'minute')}
        </AppText>
      </Column>
      {renderStepButton('remove', 'Fewer questions', value - 1)}
      <AppText variant="number" aria-live="polite" isCentered style={styles.value}>
        {value}
      </AppText>
      {renderStepButton('add', 'More questions', value + 1)}
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32 } });
