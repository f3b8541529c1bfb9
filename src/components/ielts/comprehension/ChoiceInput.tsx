import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RadioOption } from '@/components/ui/RadioOption';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { type Answer, applyOptionPress } from '@/domain/ielts/comprehension/marking';
import {
  isAgreementQuestion,
  isMatchingQuestion,
} from '@/domain/ielts/comprehension/questionLabels';
import type { DoubleChoiceQuestion, SingleChoiceQuestion } from '@/domain/ielts/questionSet';

import { OptionRow, type OptionStatus } from './OptionRow';

type ChoiceInputProps = {
  label: string;
  question: SingleChoiceQuestion | DoubleChoiceQuestion;
  answer: Answer;
  onChange(answer: Answer): void;
};

const SELECTED_STATUS: OptionStatus = { color: COLORS.brandText, icon: 'checkmark-circle' };

function OptionRows({ label, question, answer, onChange }: ChoiceInputProps): ReactElement {
  const isDouble = question.format === 'double_choice';
  return (
    <Column gap="sm" role={isDouble ? 'group' : 'radiogroup'} aria-label={label}>
      {question.options.map(({ key, text }) => (
        <RadioOption
          key={key}
          role={isDouble ? 'checkbox' : 'radio'}
          aria-label={`${label}: ${text}`}
          isSelected={answer.includes(key)}
          onSelect={() => onChange(applyOptionPress(question, answer, key))}
        >
          <OptionRow
            optionKey={key}
            text={text}
            status={answer.includes(key) ? SELECTED_STATUS : undefined}
          />
        </RadioOption>
      ))}
    </Column>
  );
}

function OptionPills({ label, question, answer, onChange }: ChoiceInputProps): ReactElement {
  return (
    <Row gap="sm" isWrapping role="radiogroup" aria-label={label}>
      {question.options.map(({ key, text }) => (
        <RadioOption
          key={key}
          aria-label={`${label}: ${text}`}
          isSelected={answer.includes(key)}
          onSelect={() => onChange([key])}
          style={[styles.pill, answer.includes(key) && styles.selectedPill]}
        >
          <AppText variant="buttonSmall">{text}</AppText>
        </RadioOption>
      ))}
    </Row>
  );
}

/** Opens the options in a sheet, so that a long shared list is not repeated under each question. */
function OptionPicker({ label, question, answer, onChange }: ChoiceInputProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = question.options.find(({ key }) => answer.includes(key));
  const text = selectedOption?.text ?? 'Choose an answer';

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleChange(newAnswer: Answer): void {
    onChange(newAnswer);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${text}`} onPress={openSheet}>
        <OptionRow
          optionKey={selectedOption?.key}
          text={text}
          status={{ color: selectedOption && COLORS.brandText, icon: 'chevron-down' }}
        />
      </Touchable>
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <AppText color={COLORS.textSecondary}>{question.prompt}</AppText>
        <OptionRows label={label} question={question} answer={answer} onChange={handleChange} />
      </Sheet>
    </>
  );
}

export function ChoiceInput(props: ChoiceInputProps): ReactElement {
  if (isMatchingQuestion(props.question)) return <OptionPicker {...props} />;
  return isAgreementQuestion(props.question) ? (
    <OptionPills {...props} />
  ) : (
    <OptionRows {...props} />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  selectedPill: { borderColor: COLORS.brand, backgroundColor: COLORS.brandFillStrong },
});
