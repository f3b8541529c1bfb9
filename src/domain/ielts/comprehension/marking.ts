import type {
  Question,
  QuestionExplanation,
  QuestionType,
  TextQuestion,
} from '@/domain/ielts/questionSet';

import { isWithinWordLimit, matchesAnswerKey } from './textAnswer';

export const MARKS_PER_SET = 10;

/** The selected option keys, or the typed text as the only element. */
export type Answer = string[];

/** Keyed by question index. */
export type Answers = Record<number, Answer>;

type Verdict = 'correct' | 'incorrect' | 'over_word_limit' | 'unanswered';

/** One question number. A "choose two" question has two. */
export type QuestionMark = QuestionExplanation & {
  number: number;
  question: Question;
  answer: Answer;
  verdict: Verdict;
};

export type QuestionTypeCount = {
  type: QuestionType;
  correctCount: number;
  incorrectCount: number;
};

function getMarkCount(question: Question): number {
  return question.format === 'double_choice' ? 2 : 1;
}

/** The first number that the question at `questionIndex` takes, counting from 1. */
export function getQuestionNumber(questions: Question[], questionIndex: number): number {
  return questions
    .slice(0, questionIndex)
    .reduce((number, question) => number + getMarkCount(question), 1);
}

export function countAnsweredMarks(answers: Answers): number {
  return Object.values(answers)
    .flat()
    .filter((value) => value.trim() !== '').length;
}

function markTextAnswer(question: TextQuestion, text: string): Verdict {
  if (text.trim() === '') return 'unanswered';
  if (!isWithinWordLimit(text, question.wordLimit)) return 'over_word_limit';
  return matchesAnswerKey(text, question) ? 'correct' : 'incorrect';
}

function markOption(answerKey: string, answer: Answer): Verdict {
  if (answer.length === 0) return 'unanswered';
  return answer.includes(answerKey) ? 'correct' : 'incorrect';
}

function markQuestion(
  question: Question,
  answer: Answer,
): (QuestionExplanation & { verdict: Verdict })[] {
  if (question.format === 'double_choice') {
    return ([0, 1] as const).map((keyIndex) => ({
      ...question.explanations[keyIndex],
      verdict: markOption(question.answerKey[keyIndex], answer),
    }));
  }
  const verdict =
    question.format === 'text'
      ? markTextAnswer(question, answer[0] ?? '')
      : markOption(question.answerKey, answer);
  return [{ explanation: question.explanation, evidenceQuote: question.evidenceQuote, verdict }];
}

export function markAnswers(questions: Question[], answers: Answers): QuestionMark[] {
  return questions
    .flatMap((question, questionIndex) => {
      const answer = answers[questionIndex] ?? [];
      return markQuestion(question, answer).map((mark) => ({ ...mark, question, answer }));
    })
    .map((mark, markIndex) => ({ ...mark, number: markIndex + 1 }));
}

export function countCorrectMarks(marks: QuestionMark[]): number {
  return marks.filter((mark) => mark.verdict === 'correct').length;
}

/** In order of first appearance. An unanswered question counts as incorrect. */
export function countMarksByType(marks: QuestionMark[]): QuestionTypeCount[] {
  return [...new Set(marks.map((mark) => mark.question.type))].map((type) => {
    const marksOfType = marks.filter((mark) => mark.question.type === type);
    const correctCount = countCorrectMarks(marksOfType);
    return { type, correctCount, incorrectCount: marksOfType.length - correctCount };
  });
}

/** The first mark that is not correct after question number `afterNumber`. */
export function findNextIncorrectMark(
  marks: QuestionMark[],
  afterNumber = 0,
): QuestionMark | undefined {
  return marks.find((mark) => mark.number > afterNumber && mark.verdict !== 'correct');
}

/** In a "choose two" question, a selected option is cleared and a third replaces the oldest. */
export function applyOptionPress(question: Question, answer: Answer, optionKey: string): Answer {
  if (question.format !== 'double_choice') return [optionKey];
  if (answer.includes(optionKey)) return answer.filter((key) => key !== optionKey);
  return [...answer, optionKey].slice(-getMarkCount(question));
}
