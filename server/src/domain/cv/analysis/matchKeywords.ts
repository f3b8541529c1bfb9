import type { CvKeyword } from '../../../schemas/cvAnalysis.js';

const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}]+(?:&\p{L}+)?(?:\+\+|#)?/gu;
const PHRASE_BOUNDARY_PATTERN = /[,;:|•·()]|\.\s/;
const MAX_PHRASE_TOKEN_COUNT = 6;
/** "Go", "R" and "IT" are also ordinary words or letters, so their case must match. */
const MAX_CASE_SENSITIVE_LENGTH = 2;
const MIN_ACRONYM_LENGTH = 3;

/** Abbreviations that cannot be derived from a term's initials, or that a keyword may use. */
const ABBREVIATIONS = [
  ['JavaScript', 'JS'],
  ['Kubernetes', 'K8s'],
  ['PostgreSQL', 'Postgres'],
  ['Go', 'Golang'],
  ['machine learning', 'ML'],
  ['artificial intelligence', 'AI'],
  ['user experience', 'UX'],
  ['user interface', 'UI'],
  ['human resources', 'HR'],
  ['quality assurance', 'QA'],
  ['registered nurse', 'RN'],
  ['intravenous', 'IV'],
  ['Amazon Web Services', 'AWS'],
  ['search engine optimisation', 'SEO'],
  ['customer relationship management', 'CRM'],
  ['key performance indicator', 'KPI'],
  ['basic life support', 'BLS'],
  ['qualified teacher status', 'QTS'],
];

function tokenize(text: string): string[] {
  return (
    text
      .replace(/\.net\b/gi, ' dotnet')
      .replaceAll(' & ', ' and ')
      .match(TOKEN_PATTERN) ?? []
  );
}

/** Reduces plurals and British or American spellings to one form. */
function normalizeToken(token: string): string {
  const word = token.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  if (word.length <= 3) return word;
  return word
    .replace(/ies$/, 'y')
    .replace(/(?<=ss|x|ch|sh)es$|(?<![sj])s$/, '')
    .replace(/(?<=[iy])z(?=e|ing|ation)/, 's')
    .replace(/(?<=\w{3})our/, 'or')
    .replace(/lling$/, 'ling');
}

/** Joins tokens without separators, so "Node.js", "NodeJS" and "Node" share a key. */
function buildKey(tokens: string[]): string {
  const text = tokens.join('');
  if (text.length <= MAX_CASE_SENSITIVE_LENGTH) return text;
  return tokens
    .map(normalizeToken)
    .join('')
    .replace(/(?<=.{3})js$/, '');
}

function listPhraseKeys(text: string): Set<string> {
  const keys = new Set<string>();
  for (const tokens of text.split(PHRASE_BOUNDARY_PATTERN).map(tokenize)) {
    tokens.forEach((_token, startIndex) => {
      const phrase = tokens.slice(startIndex, startIndex + MAX_PHRASE_TOKEN_COUNT);
      phrase.forEach((_last, lastIndex) => keys.add(buildKey(phrase.slice(0, lastIndex + 1))));
    });
  }
  return keys;
}

/** Returns the keys of a term, its synonyms, the parts of "Term (ABBR)" and known abbreviations. */
function listKeywordKeys({ term, synonyms }: CvKeyword): string[] {
  const toKey = (text: string): string => buildKey(tokenize(text));
  const keys = [term, ...synonyms]
    .flatMap((text) => text.split(/[()]/))
    .map(toKey)
    .filter(Boolean);
  const abbreviationKeys = ABBREVIATIONS.map((forms) => forms.map(toKey)).filter((formKeys) =>
    formKeys.some((key) => keys.includes(key)),
  );
  return [...keys, ...abbreviationKeys.flat()];
}

/** Indexes `text` and returns a function that tells whether it mentions a keyword. */
export function createKeywordMatcher(text: string): (keyword: CvKeyword) => boolean {
  const phraseKeys = listPhraseKeys(text);
  const tokens = new Set(tokenize(text));

  return (keyword) => {
    const acronym = tokenize(keyword.term)
      .map((token) => token.charAt(0).toUpperCase())
      .join('');
    const hasAcronym = acronym.length >= MIN_ACRONYM_LENGTH && tokens.has(acronym);
    return hasAcronym || listKeywordKeys(keyword).some((key) => phraseKeys.has(key));
  };
}
