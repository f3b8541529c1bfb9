import { countWords } from '@/domain/countWords';
import type { TextQuestion, WordLimit } from '@/domain/ielts/questionSet';

import { replaceNumberWords } from './numberWords';
import { normalizeDate, normalizeMoney, normalizeTime, parseNumericDate } from './quantityForms';
import { convertToBritishSpelling } from './spellingVariants';

const OPTIONAL_PART_PATTERN = /\(([^)]*)\)/;
const OUTER_PUNCTUATION_PATTERN = /^[ "“”]+|[ "“”.。,;!]+$/g;
/** A comma before three figures separates thousands instead. */
const DECIMAL_COMMA_PATTERN = /(\d),(\d\d?)(?!\d)/;
const GAP_UNITS_PATTERN = /([£$€]?)____ ?([a-z%]*)/i;

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/[‐–]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(OUTER_PUNCTUATION_PATTERN, '');
}

/** Writes a number, an amount or a time as one token, however it was typed. */
function normalizeQuantities(text: string): string {
  const textWithFigures = replaceNumberWords(normalizeCharacters(text))
    .replace(/(\d)[, ](?=\d{3}\b)/g, '$1')
    .replace(DECIMAL_COMMA_PATTERN, '$1.$2')
    .replace(/(\d) ?(?:%|per ?cent\b)/, '$1%');
  return normalizeTime(normalizeMoney(textWithFigures)).replace(/(\d)\.00(?!\d)/, '$1');
}

function normalizeAnswer(text: string): string {
  return convertToBritishSpelling(normalizeDate(normalizeQuantities(text)));
}

/** "(a) reception (room)" gives four forms, the fullest first. */
export function expandAnswerKey(answerKey: string): string[] {
  if (!OPTIONAL_PART_PATTERN.test(answerKey)) return [answerKey.replace(/ +/g, ' ').trim()];
  return ['$1', ''].flatMap((replacement) =>
    expandAnswerKey(answerKey.replace(OPTIONAL_PART_PATTERN, replacement)),
  );
}

/** A numeric answer may repeat the currency symbol or the unit that is printed beside its gap. */
function getAcceptedAnswers({ answerKey, prompt }: TextQuestion): string[] {
  const [, currencySymbol = '', unit = ''] = GAP_UNITS_PATTERN.exec(prompt) ?? [];
  return answerKey
    .flatMap(expandAnswerKey)
    .flatMap((form) =>
      /^[\d.]+$/.test(normalizeQuantities(form))
        ? [form, `${currencySymbol}${form}`, `${form} ${unit}`]
        : [form],
    )
    .map(normalizeAnswer);
}

export function isWithinWordLimit(text: string, wordLimit: WordLimit): boolean {
  const normalizedText = normalizeQuantities(text);
  const exemptNumberCount = wordLimit.allowsNumber && /\d/.test(normalizedText) ? 1 : 0;
  return countWords(normalizedText) - exemptNumberCount <= wordLimit.maxWordCount;
}

/** Compares the wording only. `isWithinWordLimit` checks the length. */
export function matchesAnswerKey(text: string, question: TextQuestion): boolean {
  // "19.06" is also a time and a decimal. Its date form can match only a key that names a month.
  const answerForms = [normalizeAnswer(text), parseNumericDate(normalizeCharacters(text))];
  return getAcceptedAnswers(question).some((acceptedAnswer) =>
    answerForms.includes(acceptedAnswer),
  );
}
