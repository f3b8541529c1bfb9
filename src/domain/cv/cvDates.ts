import type { CvDate } from '@/generated';

// A CV date is never parsed into a Date, which would shift it with the time zone.

export const PRESENT_DATE = 'present';

export const MONTH_LABELS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export function toCvDate(year: number, monthIndex?: number): CvDate {
  return monthIndex === undefined
    ? String(year)
    : `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
}

export function formatCvDate(date: CvDate): string {
  if (date === PRESENT_DATE) return 'Present';
  const [year = '', month] = date.split('-');
  return month ? `${MONTH_LABELS[Number(month) - 1]} ${year}` : year;
}

export function formatCvDateRange(startDate: CvDate, endDate: CvDate): string {
  return [startDate, endDate].filter(Boolean).map(formatCvDate).join(' – ');
}

/** A start is the first day of its month or year and an end is the last, so June to June is valid. */
export function isEndBeforeStart(startDate: CvDate, endDate: CvDate): boolean {
  if (!startDate || !endDate || endDate === PRESENT_DATE) return false;
  return `${endDate}-12`.slice(0, 7) < `${startDate}-01`.slice(0, 7);
}
