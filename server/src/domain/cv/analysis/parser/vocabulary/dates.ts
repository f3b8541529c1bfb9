export type DateRange = { startDate: string; endDate: string };

/** A single date is returned as `endDate`, with an empty `startDate`. */
type DateMatch = DateRange & { text: string };

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\b\\.?';
const SEASON = '(?:spring|summer|autumn|fall|winter)s?';
const YEAR = '(?:19[5-9]\\d|20[0-4]\\d)';
const MONTH_NUMBER = '(?:0?[1-9]|1[0-2])';
const DATE = [
  `(?:\\d{1,2}(?:st|nd|rd|th)? )?${MONTH}(?: \\d{1,2},)?[ ,/-]{0,2}${YEAR}`,
  `${MONTH} ?['’]\\d\\d`,
  `${SEASON} ${YEAR}`,
  `(?:\\d{1,2}[/.-])?${MONTH_NUMBER}(?: ?[/.] ?|-)${YEAR}`,
  `${YEAR}(?:[/.-]| / )(?:0[1-9]|1[0-2])(?:[/.-]\\d\\d)?(?!\\d)`,
  YEAR,
].join('|');
const SHORT_DATE = `(?:${MONTH_NUMBER}/|${MONTH}[ -])\\d\\d`;
/** A template's date that was never filled in still marks where an entry is. */
const UNFILLED_DATE = `(?:${MONTH} |month )?(?:20XX|YYYY|year)`;
const PRESENT = '(?:present|current(?:ly)?|now|today|ongoing|(?:till |to )?date)';
const DASH = '[-–—−‐‑~→]{1,3}';
/** "Summers 2021, 2022" is read as a range. */
const SEASON_LIST_CONNECTOR = `(?<=${SEASON} ${YEAR})(?:, ${YEAR})*(?:,| &| and) `;
/** Some fonts map their dash to no character, which leaves a space between the two dates. */
const CONNECTOR = `(?: ?${DASH} ?| (?:to|until|till|through) |(?<=\\d) (?=${MONTH}|present)|${SEASON_LIST_CONNECTOR})`;

const DATE_RANGE_PATTERN = new RegExp(
  `(?<![\\p{L}\\p{N}$£€/.])(?:${[
    `(?:from )?(?<start>${DATE}|${MONTH})${CONNECTOR}(?:expected )?(?<end>${DATE}|${PRESENT})`,
    `(?<shortStart>${YEAR}|${SHORT_DATE})${CONNECTOR}(?<shortEnd>${SHORT_DATE}|\\d\\d|${PRESENT})`,
    `${UNFILLED_DATE} ?${DASH} ?(?:${UNFILLED_DATE}|${PRESENT})`,
    `since (?<since>${DATE})`,
    `(?:(?:expected(?: graduation)?|graduated|class of|issued|in):? )?(?<single>${DATE})`,
  ].join('|')})(?![\\p{L}\\p{N}%+])`,
  'iu',
);
/** Every date matches this, and it is far cheaper than `DATE_RANGE_PATTERN`. */
const DATE_HINT_PATTERN = new RegExp(
  `${YEAR}|(?:['’/]|${MONTH}[ -])\\d\\d|(?:20XX|YYYY|year) ?${DASH}`,
  'i',
);
const OPEN_RANGE_PATTERN = new RegExp(`(?<=\\d) ?(?:${DASH}|to)(?: ?${MONTH})?$`, 'i');
const OPEN_DASH_PATTERN = new RegExp(` ?${DASH}$`);
const PRESENT_PATTERN = new RegExp(`^${PRESENT}$`, 'i');
const YEAR_PATTERN = new RegExp(YEAR);
const DURATION_PATTERN = /\(?\b\d+ (?:years?|yrs?|months?|mos?)(?:,? \d+ (?:months?|mos?))?\b\)?/i;

const MAX_DATE_TEXT_LENGTH = 70;
const LAST_SHORT_YEAR_OF_THIS_CENTURY = 49;

function expandShortYear(digits: string): string {
  return (Number(digits) <= LAST_SHORT_YEAR_OF_THIS_CENTURY ? '20' : '19') + digits;
}

/** Converts one date to `YYYY-MM`, `YYYY` or `present`. */
function normalizeDate(text: string, fallbackYear = ''): string {
  if (PRESENT_PATTERN.test(text)) return 'present';
  const shortYear = /\d\d$/.exec(text)?.[0];
  const year =
    YEAR_PATTERN.exec(text)?.[0] ?? (shortYear ? expandShortYear(shortYear) : fallbackYear);
  const namedMonth = MONTH_PREFIXES.findIndex((prefix) => text.toLowerCase().includes(prefix)) + 1;
  const numberedMonth = /^\d{4} ?[/.-] ?(\d\d)|(\d{1,2}) ?[/.-] ?(?:\d{4}|\d\d)$/.exec(text);
  const month = namedMonth || Number(numberedMonth?.[1] ?? numberedMonth?.[2] ?? 0);
  return year && month >= 1 && month <= 12 ? `${year}-${String(month).padStart(2, '0')}` : year;
}

/** Finds the first date or date range in `text`. */
export function findDateRange(text: string): DateMatch | undefined {
  const match = DATE_HINT_PATTERN.test(text) ? DATE_RANGE_PATTERN.exec(text) : null;
  if (!match?.groups) return undefined;

  const { start, end, shortStart, shortEnd, since, single } = match.groups;
  const endDate = since ? 'present' : normalizeDate(end ?? shortEnd ?? single ?? '');
  const endYear = YEAR_PATTERN.exec(endDate)?.[0];
  const startDate = normalizeDate(start ?? shortStart ?? since ?? '', start && endYear);
  // "2017-19" is a range, but "2022-01" is a month.
  const isYearAndMonth = /^\d{4}-\d\d$/.test(match[0]) && endDate < startDate;
  return isYearAndMonth
    ? { startDate: '', endDate: normalizeDate(match[0]), text: match[0] }
    : { startDate, endDate, text: match[0] };
}

export function removeDuration(text: string): string {
  return text.replace(DURATION_PATTERN, '');
}

export function isDurationText(text: string): boolean {
  return /^\d/.test(text) && removeDuration(text).trim() === '';
}

/** Whether `text` holds a date and no other words. */
export function isDateText(text: string): boolean {
  const match = text.length <= MAX_DATE_TEXT_LENGTH && findDateRange(text);
  if (!match) return false;
  const otherText = removeDuration(text.replace(OPEN_RANGE_PATTERN, '').replace(match.text, ''));
  return !/[\p{L}\p{N}]{3}/u.test(otherText);
}

/** Whether a date range starts after other words in `text` and ends in `nextText`. */
export function isSplitDateRange(text: string, nextText: string): boolean {
  const range = OPEN_RANGE_PATTERN.test(text) ? findDateRange(`${text} ${nextText}`) : undefined;
  return range !== undefined && !text.includes(range.text) && !isDateText(text);
}

/** Whether `text` is a date, or the "Present" that ends a wrapped range. */
export function isDatePart(text: string): boolean {
  return isDateText(text) || /^\W*present$/i.test(text);
}
/** Finds the range in a text that holds only dates, where "2021 –" runs to the present. */
export function readDateText(text: string): DateRange | undefined {
  return findDateRange(text.replace(OPEN_DASH_PATTERN, ' – present'));
}
