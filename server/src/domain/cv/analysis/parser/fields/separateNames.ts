import { listSplits } from './listSplits.js';
import type { Part } from './readEntryHeader.js';
import { findDateRange } from '../vocabulary/dates.js';
import { startsWithFieldLabel } from '../vocabulary/labels.js';

/** Positive for the first field of an entry (a job title), negative for the second (an employer). */
export type NameScorer = (text: string) => number;

/** Splits a name that holds both fields, as in "Nurse, Acme", unless another name is the second. */
export function separateNames(names: Part[], scoreName: NameScorer): Part[] {
  const [first, second] = names;
  if (!first) return names;
  // A labelled value, as in "Employer: Smith, Jones", is one field.
  if (second && startsWithFieldLabel(first.paragraph?.text ?? '')) return names;
  const splits = listSplits(first);
  const isPair = ([a, b]: [string, string]): boolean => scoreName(a) > 0 !== scoreName(b) > 0;
  const isOneTitle = ([a, b]: [string, string]): boolean =>
    first.text === `${a} / ${b}` && scoreName(a) > 0 && scoreName(b) > 0;
  const split = splits.find(isPair) ?? splits.find((candidate) => !isOneTitle(candidate));
  if (!split) return names;

  // The second name is then a town or a remark, and the first must clearly hold both fields.
  if (second) {
    const isBesideDate = findDateRange(second.cell.text)?.startDate && second.cell !== first.cell;
    const startsWithEmployer = scoreName(split[0]) <= 0 && !first.text.startsWith(`${split[0]},`);
    const isExplicit =
      startsWithEmployer ||
      / (?:at|@) /.test(first.text) ||
      (isBesideDate && scoreName(split[1]) < 0);
    if (!isPair(split) || !isExplicit || scoreName(second.text) !== 0) return names;
  }
  return [...split.map((text) => ({ ...first, text })), ...names.slice(1)];
}
