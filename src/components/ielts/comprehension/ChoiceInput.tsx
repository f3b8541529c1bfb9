import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RadioOption } from '@/components/ui/RadioOption';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { type Answer, toggleOption } from '@/domain/ielts/comprehension/marking';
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
          onSelect={() => onChange(toggleOption(question, answer, key))}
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
  const isMatching = isMatchingQuestion(question);
  const selectedOption = question.options.find(({ key }) => answer.includes(key));
  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping role="radiogroup" aria-label={label}>
        {question.options.map(({ key, text }) => (
          <RadioOption
            key={key}
            aria-label={`${label}: ${text}`}
            isSelected={key === selectedOption?.key}
            onSelect={() => onChange(toggleOption(question, answer, key))}
            style={[
              styles.pill,
              !isMatching && styles.widePill,
              key === selectedOption?.key && styles.selectedPill,
            ]}
          >
            <AppText variant="buttonSmall">{isMatching ? key : text}</AppText>
          </RadioOption>
        ))}
      </Row>
      {isMatching && selectedOption && (
        <AppText variant="label" color={COLORS.brandText}>
          {selectedOption.text}
        </AppText>
      )}
    </Column>
  );
}

export function ChoiceInput(props: ChoiceInputProps): ReactElement {
  const hasShortOptions = isMatchingQuestion(props.question) || isAgreementQuestion(props.question);
  return hasShortOptions ? <OptionPills {...props} /> : <OptionRows {...props} />;
}

const styles = StyleSheet.create({
  pill: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  widePill: { flexGrow: 1, paddingHorizontal: SPACING.md },
  selectedPill: { borderColor: COLORS.brand, backgroundColor: COLORS.brandFillStrong },
});
