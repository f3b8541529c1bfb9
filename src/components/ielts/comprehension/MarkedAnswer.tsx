import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import type { QuestionMark } from '@/domain/ielts/comprehension/marking';
import {
  formatWordLimit,
  isAgreementQuestion,
  isMatchingQuestion,
} from '@/domain/ielts/comprehension/questionLabels';
import { expandAnswerKey } from '@/domain/ielts/comprehension/textAnswer';
import type {
  DoubleChoiceQuestion,
  SingleChoiceQuestion,
  TextQuestion,
} from '@/domain/ielts/questionSet';

import { OptionRow, type OptionStatus } from './OptionRow';

const KEY_STATUS: OptionStatus = {
  color: COLORS.success,
  icon: 'checkmark-circle',
  label: 'Correct',
};
const CORRECT_STATUS: OptionStatus = { ...KEY_STATUS, label: 'Your answer' };
const INCORRECT_STATUS: OptionStatus = {
  color: COLORS.danger,
  icon: 'close-circle',
  label: 'Your answer',
};

function getOptionStatus(isKey: boolean, isSelected: boolean): OptionStatus | undefined {
  if (isSelected) return isKey ? CORRECT_STATUS : INCORRECT_STATUS;
  return isKey ? KEY_STATUS : undefined;
}

function MarkedOptions({
  question,
  mark,
}: {
  question: SingleChoiceQuestion | DoubleChoiceQuestion;
  mark: QuestionMark;
}): ReactElement {
  const answerKeys = [question.answerKey].flat();
  // A matching list is long, so its unused options are left out.
  const options = question.options
    .map((option) => ({
      ...option,
      status: getOptionStatus(answerKeys.includes(option.key), mark.answer.includes(option.key)),
    }))
    .filter(({ status }) => status || !isMatchingQuestion(question));

  return (
    <>
      {options.map(({ key, text, status }) => (
        <OptionRow
          key={key}
          optionKey={isAgreementQuestion(question) ? undefined : key}
          text={text}
          status={status}
        />
      ))}
    </>
  );
}

function MarkedText({
  question,
  mark,
}: {
  question: TextQuestion;
  mark: QuestionMark;
}): ReactElement {
  const typedText = mark.answer[0]?.trim() ?? '';
  const [modelAnswer = '', ...otherAnswers] = question.answerKey.flatMap(expandAnswerKey);
  if (mark.verdict === 'correct') {
    return <OptionRow text={typedText} status={CORRECT_STATUS} />;
  }

  return (
    <>
      {!!typedText && <OptionRow text={typedText} status={INCORRECT_STATUS} />}
      {mark.verdict === 'over_word_limit' && (
        <AppText variant="secondary" color={COLORS.danger}>
          Over the word limit: write {formatWordLimit(question.wordLimit)}.
        </AppText>
      )}
      <OptionRow text={modelAnswer} status={KEY_STATUS} />
      {otherAnswers.length > 0 && (
        <AppText variant="secondary">Also accepted: {otherAnswers.join(', ')}</AppText>
      )}
    </>
  );
}

/** The learner's answer beside the key. */
export function MarkedAnswer({ mark }: { mark: QuestionMark }): ReactElement {
  const { question } = mark;
  return (
    <Column gap="sm">
      {mark.verdict === 'unanswered' && (
        <AppText variant="label" color={COLORS.danger}>
          You didn&apos;t answer this one.
        </AppText>
      )}
      {question.format === 'text' ? (
        <MarkedText question={question} mark={mark} />
      ) : (
        <MarkedOptions question={question} mark={mark} />
      )}
    </Column>
  );
}
