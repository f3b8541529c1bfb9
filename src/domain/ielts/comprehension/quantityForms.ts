// Each function takes lower-case text with single spaces, whose numbers are already figures.

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const MONTH_ABBREVIATION_PATTERN = /\b(jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\b\.?/g;
const MONTH_FIRST_PATTERN = new RegExp(`\\b(${MONTHS.join('|')}) (?:the )?(\\d{1,2})(?:th)?\\b`);
const DAY_FIRST_PATTERN = new RegExp(
  `(?:\\bthe )?\\b0?(\\d{1,2})(?:th)? ?(?:of )?(${MONTHS.join('|')})\\b`,
);

const MINUTES_BY_WORD: Record<string, number> = { quarter: 15, half: 30 };

/** "4 pounds 50", "gbp 4.50" and "£4.5" become "£4.50"; "75p" becomes "£0.75". */
export function normalizeMoney(text: string): string {
  return text
    .replace(/(?<![a-z])(?:pounds?|gbp)(?![a-z])/, '£')
    .replace(/(?<![a-z])(?:dollars?|usd)(?![a-z])/, '$')
    .replace(/(?<![a-z])(?:euros?|eur)(?![a-z])/, '€')
    .replace(/^(\d+) ?([£$€]) (?:and )?(\d\d)(?: ?(?:p|pence|cents))?$/, '$2$1.$3')
    .replace(/^[£$€]?([\d.]+) ?([£$€])$/, '$2$1')
    .replace(/^(\d+) ?(?:p|pence)$/, (_match, pence: string) => `£${Number(pence) / 100}`)
    .replace(
      /([£$€]) ?(\d+(?:\.\d\d?)?)p?(?![\w.])/,
      (_match, symbol: string, amount: string) => `${symbol}${Number(amount).toFixed(2)}`,
    );
}

function convertRelativeTime(minuteText: string, direction: string, hour: number): string {
  const minuteCount = MINUTES_BY_WORD[minuteText] ?? Number(minuteText);
  const [clockHour, clockMinute] =
    direction === 'past' ? [hour, minuteCount] : [hour - 1 || 12, 60 - minuteCount];
  return `${clockHour}.${String(clockMinute).padStart(2, '0')}`;
}

/** "10:45 p.m.", "quarter to 11 pm" and "22.45" become "10.45pm". */
export function normalizeTime(text: string): string {
  return text
    .replace(
      /^(?:a )?(quarter|half|5|10|20|25) (past|to) (1[0-2]|\d)\b/,
      (_match, minuteText: string, direction: string, hour: string) =>
        convertRelativeTime(minuteText, direction, Number(hour)),
    )
    .replace(/^0?(\d\d?)[:. ]([0-5]\d)(?!\d)/, '$1.$2')
    .replace(/(\d) ?o'? ?clock\b/, '$1')
    .replace(/(\d) ?([ap])\.?m\b\.?/, '$1$2m')
    .replace(
      /^(1[3-9]|2[0-3])\.([0-5]\d)(?:pm)?$/,
      (_match, hour: string, minute: string) => `${Number(hour) - 12}.${minute}pm`,
    );
}

/**
 * "4/8", "04.08" and "4-8" give "4 august". The day comes first, unless the second figure cannot be
 * a month. Returns null for any other text.
 */
export function parseNumericDate(text: string): string | null {
  const match = /^(\d\d?)[/.-](\d\d?)$/.exec(text);
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  const [day, monthNumber] = second > MONTHS.length ? [second, first] : [first, second];
  const month = MONTHS[monthNumber - 1];
  return month ? `${day} ${month}` : null;
}

/** "aug 4th" and "the 4th of august" become "4 august". */
export function normalizeDate(text: string): string {
  return text
    .replace(
      MONTH_ABBREVIATION_PATTERN,
      (match, prefix: string) => MONTHS.find((month) => month.startsWith(prefix)) ?? match,
    )
    .replace(MONTH_FIRST_PATTERN, '$2 $1')
    .replace(DAY_FIRST_PATTERN, '$1 $2');
}
