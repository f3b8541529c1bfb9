import { correctSpelling } from './correctSpelling.js';
import { FALLBACK_TITLE_PHRASES, TITLE_PHRASES, type TitlePhrases } from './titlePhrases.js';
import type { RoleFamilyId } from '../../domain/interview/catalog.js';

type Phrase = { familyId: RoleFamilyId; words: string[] };

/** Separates the occupation from its qualifier, as in "Lecturer in Finance" or "PM, Data". */
const SEGMENT_SEPARATOR = /[,(|:–—]|\s(?:-|at|in|of|for)\s/;

const PHRASES = splitPhrases(TITLE_PHRASES);
const FALLBACK_PHRASES = splitPhrases(FALLBACK_TITLE_PHRASES);

function splitPhrases(titlePhrases: TitlePhrases): Phrase[] {
  return titlePhrases.flatMap(({ familyId, phrases }) =>
    phrases.map((phrase) => ({ familyId, words: phrase.split(' ') })),
  );
}

/** Removes case, accents and the periods of initialisms. */
function normalizeTitle(title: string): string {
  return title
    .normalize('NFKD')
    .replace(/[\p{Mark}\p{Format}]/gu, '')
    .toLowerCase()
    .replace(/\b([a-z])\./g, '$1');
}

function splitWords(text: string): string[] {
  return (text.match(/[\p{Letter}\d+#]+/gu) ?? []).map(correctSpelling);
}

function findPhraseIndex(titleWords: string[], phraseWords: string[]): number {
  return titleWords.findIndex((_, startIndex) =>
    phraseWords.every((phraseWord, offset) => {
      const titleWord = titleWords[startIndex + offset];
      return titleWord === phraseWord || titleWord === `${phraseWord}s`;
    }),
  );
}

/** The longest phrase wins, then the last, because an English title ends with its head noun. */
function findBestMatch(titleWords: string[], phrases: Phrase[]): Phrase | undefined {
  return phrases
    .filter(({ words }) => titleWords.some((titleWord) => titleWord.startsWith(words[0] ?? '')))
    .map((phrase) => ({ ...phrase, startIndex: findPhraseIndex(titleWords, phrase.words) }))
    .filter((match) => match.startIndex >= 0)
    .sort(
      (left, right) => right.words.length - left.words.length || right.startIndex - left.startIndex,
    )
    .at(0);
}

export function findRoleFamilyId(title: string): RoleFamilyId {
  const normalizedTitle = normalizeTitle(title);
  const segments = normalizedTitle.split(SEGMENT_SEPARATOR).map(splitWords);
  const matches = [
    ...segments.map((words) => findBestMatch(words, PHRASES)),
    findBestMatch(splitWords(normalizedTitle), FALLBACK_PHRASES),
  ];
  return matches.find((match) => match !== undefined)?.familyId ?? 'general';
}
