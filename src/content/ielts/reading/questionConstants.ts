import type { ChoiceOption, WordLimit } from '@/domain/ielts/questionSet';

export const TRUE_FALSE_NOT_GIVEN_OPTIONS: ChoiceOption[] = [
  { key: 'T', text: 'True' },
  { key: 'F', text: 'False' },
  { key: 'NG', text: 'Not Given' },
];

export const YES_NO_NOT_GIVEN_OPTIONS: ChoiceOption[] = [
  { key: 'Y', text: 'Yes' },
  { key: 'N', text: 'No' },
  { key: 'NG', text: 'Not Given' },
];

export const ONE_WORD: WordLimit = { maxWordCount: 1, allowsNumber: false };
export const TWO_WORDS: WordLimit = { maxWordCount: 2, allowsNumber: false };
export const THREE_WORDS: WordLimit = { maxWordCount: 3, allowsNumber: false };
export const TWO_WORDS_OR_NUMBER: WordLimit = { maxWordCount: 2, allowsNumber: true };
