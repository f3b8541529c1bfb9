import { isSameYear } from 'date-fns/isSameYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** "Today", "Yesterday", "6 Jan", or "6 Jan 2025" in another year. */
export function formatDay(date: Date): string {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  const year = isSameYear(date, new Date()) ? undefined : 'numeric';
  return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year });
}

/** "1:08" */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationSec));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** "answer" for a count of 1, and otherwise "answers". */
export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 answer", "3 answers" */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count.toLocaleString('en-GB')} ${pluralizeNoun(count, singular, plural)}`;
}

/** The first character of `name`, which may lie outside the Basic Multilingual Plane. */
export function getInitial(name: string): string {
  const [firstCharacter = ''] = name.trim();
  return firstCharacter.toUpperCase();
}
