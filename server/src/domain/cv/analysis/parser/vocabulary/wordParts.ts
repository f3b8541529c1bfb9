import { createWordSet } from './wordSet.js';

/** Endings that are not words themselves. */
const SUFFIX_PATTERN =
  /^(?:(?:[aei]?ti|si)ons?|ments?|ings?|it(?:y|ies)|ness|[ae]nces?|ical(?:ly)?|ures?|ous|ly)$/u;

const COMPOUND_HEADS = createWordSet(`
  award best client cost cross customer cutting data day decision e end fast first front full half
  hands high large long low multi non open part patient peer post problem real second self short
  small state team third time top user well world year
`);

const COMPOUND_TAILS = createWordSet(`
  art aware based centered centred class critical driven edge effective end facing focused free
  friendly functional grade house led level making native of oriented owned paced party powered
  quality ready related scale site solving source specific stack term the time to up wide winning
`);

export function isSuffix(fragment: string): boolean {
  return SUFFIX_PATTERN.test(fragment);
}

/** Whether `head` usually takes a hyphen after it, or `tail` one before it. Both are lower case. */
export function isCommonCompound(head: string, tail: string): boolean {
  return COMPOUND_HEADS.has(head) || COMPOUND_TAILS.has(tail);
}
