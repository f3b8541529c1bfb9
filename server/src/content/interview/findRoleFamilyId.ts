import { correctSpelling } from './correctSpelling.js';
import { FALLBACK_TITLE_PHRASES, TITLE_PHRASES, type TitlePhrases } from './titlePhrases.js';
import type { RoleFamilyId } from '../../domain/interview/catalog.js';

type PhraseMatch = { familyId: RoleFamilyId; wordCount: number; startIndex: number };

/** Separates the occupation from its qualifier, as in "Lecturer in Finance" or "PM, Data". */
const SEGMENT_SEPARATOR = /[,(|:–—]|\s(?:-|at|in|of|for)\s/;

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
function findBestMatch(titleWords: string[], titlePhrases: TitlePhrases): PhraseMatch | undefined {
  return titlePhrases
    .flatMap(({ familyId, phrases }) =>
      phrases.map((phrase) => {
        const phraseWords = phrase.split(' ');
        const startIndex = findPhraseIndex(titleWords, phraseWords);
        return { familyId, wordCount: phraseWords.length, startIndex };
      }),
    )
    .filter((match) => match.startIndex >= 0)
    .sort((left, right) => right.wordCount - left.wordCount || right.startIndex - left.startIndex)
    .at(0);
}

export function findRoleFamilyId(title: string): RoleFamilyId {
  const normalizedTitle = normalizeTitle(title);
  const segments = normalizedTitle.split(SEGMENT_SEPARATOR).map(splitWords);
  const matches = [
    ...segments.map((words) => findBestMatch(words, TITLE_PHRASES)),
    findBestMatch(splitWords(normalizedTitle), FALLBACK_TITLE_PHRASES),
  ];
  return matches.find((match) => match !== undefined)?.familyId ?? 'general';
}
