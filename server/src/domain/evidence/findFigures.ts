import { type TextRange, toTextMatch } from './textRange.js';

/** Figures with the same `key` state the same quantity: "40k" and "forty thousand". */
type Figure = TextRange & { key: string };

const UNIT_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUE_BY_WORD = new Map([
  ...UNIT_WORDS.map((word, index) => [word, index] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
]);

const MULTIPLIER_BY_SCALE: Record<string, number> = {
  dozen: 12,
  hundred: 100,
  thousand: 1e3,
  k: 1e3,
  lakh: 1e5,
  million: 1e6,
  m: 1e6,
  crore: 1e7,
  billion: 1e9,
  bn: 1e9,
};

const NUMBER_WORD = `(?:${[...VALUE_BY_WORD.keys()].join('|')})\\b`;
const SCALE_WORD = '(?:dozen|hundred|thousand|lakh|million|crore|billion)\\b';

const NUMBER_PATTERN = new RegExp(
  [
    '(?<![\\p{L}\\p{N}])(?<currency>\\p{Sc} ?)?',
    `(?<amount>\\d+(?:,\\d{2,3})*(?:\\.\\d+)?(?:k\\b|m\\b|bn\\b)?|${NUMBER_WORD}(?:[ -]${NUMBER_WORD})?|(?:a )?${SCALE_WORD})`,
    `(?<scales>(?: ${SCALE_WORD})*)`,
    '(?: ?(?<percent>%|per ?cent\\b)|(?<factor>x\\b|×|-?fold\\b)|st|nd|rd|th)?\\+?(?![\\p{L}\\p{N}])',
  ].join(''),
  'giu',
);

const QUANTITY_WORD_PATTERNS: Record<string, RegExp> = {
  'percent:50': /\b(?:half|halv(?:ed?|ing))\b/gi,
  'factor:2': /\b(?:twice|doubl(?:ed?|ing))\b(?!-)/gi,
  'factor:3': /\btripl(?:ed?|ing)\b/gi,
  'factor:4': /\bquadrupl(?:ed?|ing)\b/gi,
  'percent:33': /(?<=\bby )a third\b/gi,
  'percent:25': /(?<=\bby )a quarter\b/gi,
  'percent:20': /(?<=\bby )a fifth\b/gi,
  decade: /\b(?:a )?decades?\b/gi,
  dozens: /\bdozens\b/gi,
  hundreds: /\bhundreds\b/gi,
  thousands: /\bthousands\b/gi,
  millions: /\bmillions\b/gi,
  billions: /\bbillions\b/gi,
};

function parseAmount(amountText: string): number {
  const tokens = amountText.replaceAll(',', '').match(/[\d.]+|[a-z]{2,}|[km]/g) ?? [];
  return tokens.reduce((total, token) => {
    const multiplier = MULTIPLIER_BY_SCALE[token];
    if (multiplier) return Math.round((total || 1) * multiplier);
    return total + (VALUE_BY_WORD.get(token) ?? Number(token));
  }, 0);
}

function getUnit({ currency, percent, factor }: Record<string, string | undefined>): string {
  if (percent) return 'percent';
  if (factor) return 'factor';
  return currency ? currency.trim() : 'count';
}

function toFigure(match: RegExpExecArray, key: string): Figure {
  return { key, ...toTextMatch(match) };
}

/** Finds the quantities in `text`, whether they are written in digits or in words. */
export function findFigures(text: string): Figure[] {
  const numbers = Array.from(text.matchAll(NUMBER_PATTERN))
    // A lone "one" is usually a pronoun, as in "one of the teams".
    .filter((match) => match[0].toLowerCase() !== 'one')
    .map((match) => {
      const groups = match.groups ?? {};
      const amount = parseAmount(`${groups.amount}${groups.scales}`.toLowerCase());
      return toFigure(match, `${getUnit(groups)}:${amount}`);
    });
  const quantityWords = Object.entries(QUANTITY_WORD_PATTERNS).flatMap(([key, pattern]) =>
    Array.from(text.matchAll(pattern), (match) => toFigure(match, key)),
  );
  return [...numbers, ...quantityWords];
}
