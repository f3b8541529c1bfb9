import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { type Answer, getQuestionNumber } from '@/domain/ielts/comprehension/marking';
import {
  formatQuestionNumber,
  getInstruction,
  isMatchingQuestion,
  QUESTION_TYPE_LABELS,
} from '@/domain/ielts/comprehension/questionLabels';
import type { Question } from '@/domain/ielts/questionSet';
import type { SetDraft } from '@/hooks/ielts/comprehension/useSetDraft';

import { ChoiceInput } from './ChoiceInput';
import { TextAnswerInput } from './TextAnswerInput';

function isFirstOfBlock(question: Question, previousQuestion: Question | undefined): boolean {
  return question.type !== previousQuestion?.type || question.format !== previousQuestion.format;
}

function BlockHeader({ question }: { question: Question }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="overline" role="heading" color={COLORS.ielts}>
        {QUESTION_TYPE_LABELS[question.type]}
      </AppText>
      <AppText variant="secondary">{getInstruction(question)}</AppText>
      {question.format === 'single_choice' && isMatchingQuestion(question) && (
        <Card style={styles.optionList}>
          {question.options.map(({ key, text }) => (
            <Row key={key} gap="sm" align="flex-start" accessible>
              <AppText variant="bodyStrong" color={COLORS.textSecondary} style={styles.optionKey}>
                {key}
              </AppText>
              <AppText style={styles.text}>{text}</AppText>
            </Row>
          ))}
        </Card>
      )}
    </Column>
  );
}

export function QuestionList({
  questions,
  draft,
}: {
  questions: Question[];
  draft: SetDraft;
}): ReactElement {
  const inputsRef = useRef(new Map<number, TextInput | null>());

  return (
    <Column gap="xl">
      {questions.map((question, questionIndex) => {
        const numberText = formatQuestionNumber(
          question,
          getQuestionNumber(questions, questionIndex),
        );
        const isNextTyped = questions[questionIndex + 1]?.format === 'text';
        const inputProps = {
          label: `Question ${numberText}`,
          answer: draft.answers[questionIndex] ?? [],
          onChange: (answer: Answer) => draft.setAnswer(questionIndex, answer),
        };
        return (
          <Column key={questionIndex}>
            {isFirstOfBlock(question, questions[questionIndex - 1]) && (
              <BlockHeader question={question} />
            )}
            <Row gap="sm" align="baseline" accessible>
              <AppText variant="row" color={COLORS.ielts}>
                {numberText}
              </AppText>
              <AppText variant="row" style={styles.text}>
                {question.prompt}
              </AppText>
            </Row>
            {question.format === 'text' ? (
              <TextAnswerInput
                ref={(input) => void inputsRef.current.set(questionIndex, input)}
                question={question}
                onFocusNext={
                  isNextTyped ? () => inputsRef.current.get(questionIndex + 1)?.focus() : undefined
                }
                {...inputProps}
              />
            ) : (
              <ChoiceInput question={question} {...inputProps} />
            )}
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  optionList: { gap: SPACING.sm, marginTop: SPACING.sm },
  optionKey: { minWidth: 24 },
  text: { flex: 1 },
});
