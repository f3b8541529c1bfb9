import type {
  DoubleChoiceQuestion,
  SingleChoiceQuestion,
  TextQuestion,
} from '@/domain/ielts/questionSet';

const EXPLANATION = { explanation: 'The passage says so.', evidenceQuote: 'a quote' };
const OPTIONS = ['A', 'B', 'C', 'D', 'E'].map((key) => ({ key, text: `Option ${key}` }));

export function buildTextQuestion(overrides: Partial<TextQuestion> = {}): TextQuestion {
  return {
    format: 'text',
    type: 'note_completion',
    prompt: 'Meet at ____',
    wordLimit: { maxWordCount: 3, allowsNumber: true },
    answerKey: ['library'],
    ...EXPLANATION,
    ...overrides,
  };
}

export function buildSingleChoiceQuestion(
  overrides: Partial<SingleChoiceQuestion> = {},
): SingleChoiceQuestion {
  return {
    format: 'single_choice',
    type: 'multiple_choice',
    prompt: 'Which one?',
    options: OPTIONS,
    answerKey: 'A',
    ...EXPLANATION,
    ...overrides,
  };
}

export function buildDoubleChoiceQuestion(): DoubleChoiceQuestion {
  return {
    format: 'double_choice',
    type: 'multiple_choice',
    prompt: 'Which two?',
    options: OPTIONS,
    answerKey: ['B', 'D'],
    explanations: [EXPLANATION, EXPLANATION],
  };
}
