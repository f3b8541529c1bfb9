/** Each word is at the index of its value. */
const CARDINALS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const ORDINALS = (
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth ' +
  'thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'
).split(' ');

/** The words for 20, 30 and so on, in order. */
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const FIGURES_BY_WORD = new Map([
  ...CARDINALS.map((word, value) => [word, `${value}`] as const),
  ...ORDINALS.map((word, value) => [word, `${value}th`] as const),
  ...TENS.map((word, index) => [word, `${index + 2}0`] as const),
  ...TENS.map((word, index) => [word.replace(/y$/, 'ieth'), `${index + 2}0th`] as const),
]);

const COMPOUND_PATTERN = new RegExp(
  `\\b(${TENS.join('|')})[ -](${[...CARDINALS.slice(1, 10), ...ORDINALS.slice(1, 10)].join('|')})\\b`,
  'g',
);

/** In ascending order, so that "two hundred" is a figure before "thousand" multiplies it. */
const SCALES = [
  { pattern: /\b(a|\d+) hundred\b(?: (?:and )?(\d{1,2})\b)?/g, multiplier: 100 },
  { pattern: /\b(a|\d+) thousand\b(?: (?:and )?(\d{1,3})\b)?/g, multiplier: 1000 },
  { pattern: /\b(a|\d+) million\b(?: (?:and )?(\d{1,6})\b)?/g, multiplier: 1_000_000 },
];

/** "a hundred and sixty-five" becomes "165". Every ordinal ends in "th". `text` is lower case. */
export function replaceNumberWords(text: string): string {
  const textWithSmallFigures = text
    .replace(
      COMPOUND_PATTERN,
      (_match, tens: string, units: string) =>
        `${TENS.indexOf(tens) + 2}${FIGURES_BY_WORD.get(units)}`,
    )
    .replace(/[a-z]+/g, (word) => FIGURES_BY_WORD.get(word) ?? word)
    .replace(/(\d)(?:st|nd|rd)\b/g, '$1th');

  return SCALES.reduce(
    (result, { pattern, multiplier }) =>
      result.replace(pattern, (_match, count: string, remainder = '0') =>
        String((count === 'a' ? 1 : Number(count)) * multiplier + Number(remainder)),
      ),
    textWithSmallFigures,
  );
}
