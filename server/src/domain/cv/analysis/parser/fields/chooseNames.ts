import type { EntryHeader, Part } from './readEntryHeader.js';
import type { NameScorer } from './separateNames.js';
import { findMaxBy } from '../findMaxBy.js';
import { scoreNameForm, STRONG_NAME_SCORE } from '../vocabulary/roles.js';

export type ChosenNames = { role?: Part; organisation?: Part };

const MAX_CANDIDATE_COUNT = 3;
/** A third name is often a remark, such as "Reporting to the Director". */
const THIRD_NAME_WEIGHT = 0.5;
/** Weaker than any known word, whose score is a whole number. */
const PRECEDES_LOCATION_SCORE = -0.5;
/** Two lower-case words in a row mark a short line of description that has no list marker. */
const PHRASE_PATTERN = / \p{Ll}{3,} \p{Ll}{3,}/u;

function listCandidates({ names }: EntryHeader): Part[] {
  return names
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter((name, index) => index < 2 || !PHRASE_PATTERN.test(name.text));
}

function scoreCandidate({ text, precedesLocation }: Part, scoreName: NameScorer): number {
  return scoreName(text) + scoreNameForm(text) + (precedesLocation ? PRECEDES_LOCATION_SCORE : 0);
}

/** Identifies the line of the header that `name` is on, and its index in that line. */
function getSlot(name: Part, candidates: Part[]): string {
  const lineNames = candidates.filter(({ lineIndex }) => lineIndex === name.lineIndex);
  return `${name.lineIndex}:${lineNames.indexOf(name)}`;
}

/** The entries of a section share a layout. Returns the evidence that each slot holds the role. */
export function scoreRoleSlots(headers: EntryHeader[], scoreName: NameScorer): Map<string, number> {
  const scoreBySlot = new Map<string, number>();
  for (const candidates of headers.map(listCandidates).filter(({ length }) => length > 1)) {
    candidates.forEach((name, index) => {
      const slot = getSlot(name, candidates);
      const score = scoreCandidate(name, scoreName) * (index < 2 ? 1 : THIRD_NAME_WEIGHT);
      scoreBySlot.set(slot, (scoreBySlot.get(slot) ?? 0) + score);
    });
  }
  return scoreBySlot;
}

/** A name with a strong score decides for its own entry. Otherwise `roleScoreBySlot` decides. */
export function chooseNames(
  header: EntryHeader,
  scoreName: NameScorer,
  roleScoreBySlot: Map<string, number>,
): ChosenNames {
  const candidates = listCandidates(header);
  const [first, second] = candidates;
  if (!second) return scoreName(first?.text ?? '') < 0 ? { organisation: first } : { role: first };
  // "University of Texas at Austin" has the same form as "Nurse at Acme".
  if (first?.cell.text.includes(`${first.text} at ${second.text}`) && scoreName(first.text) >= 0)
    return { role: first, organisation: second };

  const getSlotScore = (name: Part): number => roleScoreBySlot.get(getSlot(name, candidates)) ?? 0;
  const role = findMaxBy(
    candidates.toSorted((a, b) => getSlotScore(b) - getSlotScore(a)),
    ({ text }) => (Math.abs(scoreName(text)) >= STRONG_NAME_SCORE ? Math.sign(scoreName(text)) : 0),
  );
  const otherNames = candidates.filter((name) => name !== role);
  return {
    role,
    organisation: otherNames.find(({ text }) => scoreName(text) < 0) ?? otherNames[0],
  };
}
