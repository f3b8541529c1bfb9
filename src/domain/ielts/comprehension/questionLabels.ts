import type { Question, QuestionType, WordLimit } from '@/domain/ielts/questionSet';

export const QUESTION_TYPE_LABELS: Record<QuestionType, string> = {
  multiple_choice: 'Multiple choice',
  true_false_not_given: 'True, False or Not Given',
  yes_no_not_given: 'Yes, No or Not Given',
  matching_headings: 'Matching headings',
  matching_features: 'Matching',
  sentence_completion: 'Sentence completion',
  summary_completion: 'Summary completion',
  form_completion: 'Form completion',
  note_completion: 'Note completion',
  short_answer: 'Short answer',
};

const CHOICE_INSTRUCTIONS = {
  multiple_choice: 'Choose one answer.',
  true_false_not_given:
    'Choose True if the passage agrees, False if it says the opposite, and Not Given if it does not say.',
  yes_no_not_given:
    'Choose Yes if the writer agrees, No if the writer disagrees, and Not Given if the writer does not say.',
  matching_headings: 'Choose the best heading for each paragraph.',
  matching_features: 'Choose an answer from this list. You may use a letter more than once.',
};

const WORD_LIMIT_LABELS = {
  1: 'one word',
  2: 'no more than two words',
  3: 'no more than three words',
};

export function formatWordLimit({ maxWordCount, allowsNumber }: WordLimit): string {
  return `${WORD_LIMIT_LABELS[maxWordCount]}${allowsNumber ? ' and/or a number' : ''}`;
}

/** A typed answer's word limit can differ within a block, so its field shows the limit. */
export function getInstruction(question: Question): string {
  if (question.format === 'single_choice') return CHOICE_INSTRUCTIONS[question.type];
  if (question.format === 'double_choice') return 'Choose two answers. Each is worth one mark.';
  return question.type === 'short_answer'
    ? 'Answer each question. Spelling counts.'
    : 'Fill each gap. Spelling counts.';
}

/** Matching questions share one option list, which their block shows once. */
export function isMatchingQuestion(question: Question): boolean {
  return question.type === 'matching_headings' || question.type === 'matching_features';
}

/** The options of these questions are shown by name, without a letter. */
export function isAgreementQuestion(question: Question): boolean {
  return question.type === 'true_false_not_given' || question.type === 'yes_no_not_given';
}

/** "4", or "4–5" for a "choose two" question. */
export function formatQuestionNumber(question: Question, firstNumber: number): string {
  return question.format === 'double_choice'
    ? `${firstNumber}–${firstNumber + 1}`
    : `${firstNumber}`;
}
