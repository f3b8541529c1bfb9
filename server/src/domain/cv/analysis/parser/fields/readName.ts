import { findMaxBy } from '../findMaxBy.js';
import { hasSameSize } from '../layout/geometry.js';
import type { Cell } from '../layout/types.js';
import {
  DOCUMENT_TITLE_PATTERN,
  LINK_TEXT_PATTERN,
  splitContactFields,
} from '../vocabulary/labels.js';
import { isLink } from '../vocabulary/links.js';
import { isLocation } from '../vocabulary/locations.js';
import { trimPunctuation } from '../vocabulary/punctuation.js';
import { scoreJobTitle } from '../vocabulary/roles.js';
import { splitWords } from '../vocabulary/wordSet.js';

const MAX_NAME_WORD_COUNT = 7;
/** A multiple of the font size. */
const MAX_NAME_LINE_GAP = 1.8;

export function readNameText(cell: Cell): string {
  const [field = ''] = splitContactFields(cell.text.replace(DOCUMENT_TITLE_PATTERN, ''));
  const name = trimPunctuation(field.split(/ [-–—] /)[0] ?? '');
  const isName =
    /^\p{L}[\p{L}\p{M} .,'’()-]*$/u.test(name) && name.split(' ').length <= MAX_NAME_WORD_COUNT;
  return isName && !isLink(name) && !LINK_TEXT_PATTERN.test(name) ? name : '';
}

/** Text that the email address spells out is likelier to be the name, and a job title less so. */
function getNameWeight(text: string, email: string): number {
  const words = splitWords(text);
  const mailbox = email.split('@')[0]?.toLowerCase() ?? '';
  if (words.length > 1 && words.every((word) => mailbox.includes(word))) return 2;
  return scoreJobTitle(text) > 1 ? 0.7 : 1;
}

function isSplitName(first: Cell, second: Cell): boolean {
  return (
    hasSameSize(first, second) &&
    second.baseline - first.baseline < first.fontSize * MAX_NAME_LINE_GAP &&
    [first, second].some((cell) => !cell.text.includes(' ')) &&
    scoreJobTitle(second.text) <= 0 &&
    !isLocation(second.text)
  );
}

/** The name is the largest text. Set large, it often takes two lines or two cells. */
export function findNameCells(cells: Cell[], email: string): Cell[] {
  const candidates = cells.filter((cell) => cell.text.length > 1 && readNameText(cell));
  const best = findMaxBy(
    candidates,
    (cell) => Math.round(cell.fontSize) * getNameWeight(readNameText(cell), email),
  );
  if (!best) return [];

  const bestIndex = candidates.indexOf(best);
  const [previous, next] = [candidates[bestIndex - 1], candidates[bestIndex + 1]];
  if (next && isSplitName(best, next)) return [best, next];
  return previous && isSplitName(previous, best) ? [previous, best] : [best];
}
