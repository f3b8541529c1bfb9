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
import { scoreJobTitle, STRONG_NAME_SCORE } from '../vocabulary/roles.js';
import { createWordSet, splitWords } from '../vocabulary/wordSet.js';

/** `credentials` holds the letters after the name, and `lastCell` the end of both. */
type PersonName = { name: string; credentials: string; lastCell?: Cell };

const MAX_NAME_WORD_COUNT = 9;
const MAX_CREDENTIAL_LENGTH = 4;
const EMAIL_MATCH_WEIGHT = 2;
const JOB_TITLE_WEIGHT = 0.7;
/** A multiple of the font size. */
const MAX_NAME_LINE_GAP = 1.8;
/** Matches "RN", "M.Ed.", "FNP-BC", "DPhil" and "PhD", but neither "McCoy" nor "III". */
const CREDENTIAL_PATTERN =
  /^(?![IV]+$|[JS]R\b)(?:[A-Z]\.?[A-Z][A-Za-z.()-]{0,8}|[A-Z][a-z]{1,4}\.?[A-Z]\.?),?$/;

/** Credentials even after a name in capitals. Those that are also names, as MENG is, are omitted. */
const KNOWN_CREDENTIALS = createWordSet(`
  aca acca acma aprn bba bcom bds bsc bsn btech ccrn cfa cgma cipd cisa cissp cma cna cpa crna cscs
  dds dmd dnp dphil dpt dvm edd emt esq fca fcca fcps fnp frcs frm hnd jd lcsw llb llm lpc lpn lvn
  mba mbbs mbchb mcipd md mph mphil mrcgp mrcp mrcs mrics msc msn msw mtech np otr pgce pharmd phd
  phr pmp psyd qts rd rgn rmn rn rph rrt shrm
`);

function isKnownCredential(word: string): boolean {
  return KNOWN_CREDENTIALS.has(splitWords(word.replaceAll('.', ''))[0] ?? '');
}

/** Without a comma, a short word in capitals could also be a surname, as in "Marie Claire ROUX". */
function isUnseparatedCredential(word: string, name: string, email: string): boolean {
  const letters = word.replace(/\P{L}/gu, '');
  if (/\p{Ll}/u.test(word)) return true;
  return (
    /\p{Ll}/u.test(name) &&
    letters.length <= MAX_CREDENTIAL_LENGTH &&
    !email.toUpperCase().includes(letters)
  );
}

/** Splits "Amara Okafor, RN, BSN" after the name, which keeps at least two words. */
function splitCredentials(text: string, email: string): { name: string; credentials: string } {
  const words = text.split(' ');
  const index = words.findIndex((word, wordIndex) => {
    const name = words.slice(0, wordIndex).join(' ');
    const laterWords = words.slice(wordIndex);
    return (
      wordIndex >= 2 &&
      laterWords.every((laterWord) => CREDENTIAL_PATTERN.test(laterWord)) &&
      (name.endsWith(',') ||
        laterWords.every(isKnownCredential) ||
        isUnseparatedCredential(word, name, email))
    );
  });
  if (index < 0) return { name: text, credentials: '' };
  return {
    name: trimPunctuation(words.slice(0, index).join(' ')),
    credentials: words.slice(index).join(' '),
  };
}

function readNameText(cell: Cell): string {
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
  if (words.length > 1 && words.every((word) => mailbox.includes(word))) return EMAIL_MATCH_WEIGHT;
  return scoreJobTitle(text) >= STRONG_NAME_SCORE ? JOB_TITLE_WEIGHT : 1;
}

function isSplitName(first: Cell, second: Cell): boolean {
  const [, afterComma = ''] = second.text.split(', ');
  const hasCredential = CREDENTIAL_PATTERN.test(afterComma);
  return (
    hasSameSize(first, second) &&
    second.baseline - first.baseline < first.fontSize * MAX_NAME_LINE_GAP &&
    ([first, second].some((cell) => !cell.text.includes(' ')) || hasCredential) &&
    scoreJobTitle(second.text) <= 0 &&
    !isLocation(second.text)
  );
}

/** The name is the largest text. Set large, it often takes two lines or two cells. */
function findNameCells(cells: Cell[], email: string): Cell[] {
  const candidates = cells.filter((cell) => cell.text.length > 1 && readNameText(cell));
  const best = findMaxBy(
    candidates,
    (cell) =>
      Math.round(cell.fontSize) *
      getNameWeight(splitCredentials(readNameText(cell), email).name, email),
  );
  if (!best) return [];

  const bestIndex = candidates.indexOf(best);
  const [previous, next] = [candidates[bestIndex - 1], candidates[bestIndex + 1]];
  if (next && isSplitName(best, next)) return [best, next];
  return previous && isSplitName(previous, best) ? [previous, best] : [best];
}

export function readName(cells: Cell[], email: string): PersonName {
  const nameCells = findNameCells(cells, email);
  const text = nameCells.map(readNameText).join(' ');
  return { ...splitCredentials(text, email), lastCell: nameCells.at(-1) };
}
