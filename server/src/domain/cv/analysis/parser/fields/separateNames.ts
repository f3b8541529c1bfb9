import { listSplits, type Split } from './listSplits.js';
import type { Part } from './readEntryHeader.js';
import { findDateRange } from '../vocabulary/dates.js';
import { startsWithFieldLabel } from '../vocabulary/labels.js';
import { GRADE_PATTERN } from '../vocabulary/roles.js';

/** Positive for the first field of an entry (a job title), negative for the second (an employer). */
export type NameScorer = (text: string) => number;

/** Whether exactly one side reads as a role. */
function isPair([a, b]: Split, scoreName: NameScorer): boolean {
  return scoreName(a) > 0 !== scoreName(b) > 0;
}

/** Whether `first` clearly holds both fields, which makes `second` a town or a remark. */
function hasBothFields(first: Part, second: Part, split: Split, scoreName: NameScorer): boolean {
  if (/ (?:at|@) /.test(first.text)) return true;
  if (GRADE_PATTERN.test(second.text)) return isPair(split, scoreName);
  const startsWithEmployer = scoreName(split[0]) <= 0 && !first.text.startsWith(`${split[0]},`);
  const isSecondBesideDate =
    second.cell !== first.cell && Boolean(findDateRange(second.cell.text)?.startDate);
  return (
    isPair(split, scoreName) &&
    (startsWithEmployer || (isSecondBesideDate && scoreName(split[1]) < 0))
  );
}

/** Splits a name that holds both fields, as in "Nurse, Acme", unless another name is the second. */
export function separateNames(names: Part[], scoreName: NameScorer): Part[] {
  const [first, second] = names;
  if (!first) return names;
  // A labelled value, as in "Employer: Smith, Jones", is one field.
  if (second && startsWithFieldLabel(first.paragraph?.text ?? '')) return names;
  const splits = listSplits(first);
  const isOneTitle = ([a, b]: Split): boolean =>
    first.text === `${a} / ${b}` && scoreName(a) > 0 && scoreName(b) > 0;
  const split =
    splits.find((candidate) => isPair(candidate, scoreName)) ??
    splits.find((candidate) => !isOneTitle(candidate));
  if (!split) return names;

  if (second && (scoreName(second.text) !== 0 || !hasBothFields(first, second, split, scoreName)))
    return names;

  const [firstText, secondText] = split;
  return [
    { ...first, text: firstText, precedesLocation: false },
    { ...first, text: secondText },
    ...names.slice(1),
  ];
}
