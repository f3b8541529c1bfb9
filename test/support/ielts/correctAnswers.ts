import type { Answers } from '@/domain/ielts/comprehension/marking';
import { expandAnswerKey } from '@/domain/ielts/comprehension/textAnswer';
import type { Question } from '@/domain/ielts/questionSet';

export function buildCorrectAnswers(questions: Question[]): Answers {
  return Object.fromEntries(
    questions.map((question, questionIndex) => [
      questionIndex,
      question.format === 'text'
        ? [expandAnswerKey(question.answerKey[0])[0]]
        : [question.answerKey].flat(),
    ]),
  );
}
