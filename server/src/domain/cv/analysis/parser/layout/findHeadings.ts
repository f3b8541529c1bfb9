import { findBodyStyle, hasSameFont, hasSameSize } from './geometry.js';
import type { Line, TextRun, TextStyle } from './types.js';
import { findMaxBy } from '../findMaxBy.js';
import { isDateText } from '../vocabulary/dates.js';
import {
  findHeadingKind,
  findQualifiedHeadingKind,
  type SectionKind,
} from '../vocabulary/headings.js';

/** The first cell of a line. `kind` is set when its text is in the heading vocabulary. */
type Candidate = TextStyle & {
  text: string;
  line: Line;
  kind?: SectionKind;
  isLarge: boolean;
  isUpperCase: boolean;
};

const MIN_LARGE_SIZE_RATIO = 1.12;
const MIN_SECONDARY_SIZE_RATIO = 0.85;
const MAX_HEADING_WORD_COUNT = 5;
const MAX_REFERENCE_CANDIDATE_COUNT = 100;
/** Four points of size count as much as one more kind of section set in a style. */
const REFERENCE_SCORE_PER_POINT = 0.25;

/** In a narrow side column a heading wraps, so it is also read together with the cell below it. */
function findKnownKind(cell: TextRun, cellBelow?: TextRun): SectionKind | undefined {
  const isWrapped = cellBelow && hasSameFont(cell, cellBelow) && findHeadingKind(cellBelow.text);
  return (
    findHeadingKind(cell.text) ??
    (isWrapped ? findHeadingKind(`${cell.text} ${cellBelow.text}`) : undefined)
  );
}

function listCandidates(lines: Line[]): Candidate[] {
  const bodySize = findBodyStyle(lines.flatMap((line) => line.cells))?.fontSize ?? 0;
  return lines.flatMap((line, index) =>
    line.cells.slice(0, 1).map((cell) => ({
      text: cell.text,
      fontSize: cell.fontSize,
      fontId: cell.fontId,
      line,
      kind: findKnownKind(cell, lines[index + 1]?.cells[0]),
      isLarge: cell.fontSize >= bodySize * MIN_LARGE_SIZE_RATIO,
      isUpperCase: !/\p{Ll}/u.test(cell.text) && /\p{Lu}/u.test(cell.text),
    })),
  );
}

function hasSameStyle(a: Candidate, b: Candidate): boolean {
  return (
    a.isUpperCase === b.isUpperCase &&
    (a.isLarge || a.isUpperCase ? hasSameSize(a, b) : hasSameFont(a, b))
  );
}

/** Returns a heading in the style that the most kinds of section share. */
function findReferenceHeading(knownCandidates: Candidate[]): Candidate | undefined {
  return findMaxBy(knownCandidates.slice(0, MAX_REFERENCE_CANDIDATE_COUNT), (candidate) => {
    const peerKinds = knownCandidates
      .filter((other) => hasSameStyle(candidate, other))
      .map((peer) => peer.kind);
    return new Set(peerKinds).size + candidate.fontSize * REFERENCE_SCORE_PER_POINT;
  });
}

/** A known word in another style, as a sidebar may use, is a heading only if it stands out. */
function isSecondaryHeading(candidate: Candidate, reference: Candidate): boolean {
  // A font has a different id on each page of some files.
  const isOnOtherPage = candidate.line.pageIndex !== reference.line.pageIndex;
  const isProminent =
    candidate.isLarge ||
    candidate.isUpperCase ||
    (isOnOtherPage && hasSameSize(reference, candidate));
  // Skills and languages are also subheadings, but experience and education never are.
  const isMainKind = candidate.kind === 'experience' || candidate.kind === 'education';
  return (
    isProminent &&
    (isMainKind || candidate.fontSize >= reference.fontSize * MIN_SECONDARY_SIZE_RATIO)
  );
}

function hasHeadingShape({ text, line }: Candidate): boolean {
  return (
    /^\p{L}[\p{L}\p{M} &/,'’-]+:?$/u.test(text) &&
    text.split(' ').length <= MAX_HEADING_WORD_COUNT &&
    !isDateText(line.cells[1]?.text ?? '')
  );
}

/** Returns the headings outside the vocabulary, or none when entry titles share the heading style. */
function findUnknownHeadings(candidates: Candidate[], reference: Candidate): Set<Candidate> {
  const isPeer = (candidate: Candidate): boolean =>
    !candidate.kind && hasSameFont(reference, candidate) && hasSameStyle(reference, candidate);
  const knownCount = candidates.filter((candidate) => candidate.kind).length;
  const isStyleShared =
    candidates.filter(isPeer).length > knownCount * 2 ||
    candidates.some((candidate, index) => candidates[index - 1]?.kind && isPeer(candidate));
  // The name and headline can share the style, and they come before the email address.
  const bodyIndex = candidates.findIndex(({ kind, line }) => kind || line.text.includes('@'));
  return new Set(isStyleShared ? [] : candidates.slice(bodyIndex).filter(isPeer));
}

/** Learns the document's heading style from the known headings, and returns every heading line. */
export function findHeadings(lines: Line[]): Map<Line, SectionKind> {
  const candidates = listCandidates(lines);
  const reference = findReferenceHeading(candidates.filter((candidate) => candidate.kind));
  if (!reference) return new Map();
  const unknownHeadings = findUnknownHeadings(candidates, reference);
  const secondaryHeadings = candidates.filter(
    (candidate) => candidate.kind && isSecondaryHeading(candidate, reference),
  );

  const classifyCandidate = (candidate: Candidate): SectionKind | undefined => {
    const { kind, text } = candidate;
    if (!hasSameStyle(reference, candidate)) {
      const isSecondary = secondaryHeadings.some(
        (heading) => hasSameFont(heading, candidate) && hasSameStyle(heading, candidate),
      );
      return isSecondary ? kind : undefined;
    }
    if (kind || !hasHeadingShape(candidate)) return kind;
    return findQualifiedHeadingKind(text) ?? (unknownHeadings.has(candidate) ? 'other' : undefined);
  };
  return new Map(
    candidates.flatMap((candidate) => {
      const kind = classifyCandidate(candidate);
      return kind ? [[candidate.line, kind]] : [];
    }),
  );
}
