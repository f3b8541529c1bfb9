import type { CvKeyword } from '../../../schemas/cvAnalysis.js';

const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}]+(?:&\p{L}+)?(?:\+\+|#)?/gu;
const PHRASE_BOUNDARY_PATTERN = /[,;:|•·()]|\.\s/;
const MAX_PHRASE_TOKEN_COUNT = 6;
/** "Go", "R" and "IT" are also ordinary words or letters, so their case must match. */
const MAX_CASE_SENSITIVE_LENGTH = 2;
const MIN_ACRONYM_LENGTH = 3;
/** A middle initial, "Go-to-market" and "C-suite" name no programming language. */
const NON_KEYWORD_PATTERN =
  /(?<=^\p{L}+ )\p{Lu}\.(?= \p{Lu}\p{L}+$)|\bGo[- ](?:to|live)\b|\bC-(?:suite|level)\b/gmu;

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
function joinTokens(tokens: string[]): string {
  return tokens.join('').replace(/(?<=.{3})js$/, '');
}

function buildKey(text: string): string {
  const tokens = tokenize(text);
  const plainText = tokens.join('');
  return plainText.length <= MAX_CASE_SENSITIVE_LENGTH
    ? plainText
    : joinTokens(tokens.map(normalizeToken));
}

const ABBREVIATION_KEYS = ABBREVIATIONS.map((forms) => forms.map(buildKey));

/** Returns the key of every run of up to `MAX_PHRASE_TOKEN_COUNT` words. */
function listPhraseKeys(text: string): Set<string> {
  const keys = new Set<string>();
  for (const clause of text.split(PHRASE_BOUNDARY_PATTERN)) {
    const tokens = tokenize(clause).map(normalizeToken);
    for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
      const lastEndIndex = Math.min(startIndex + MAX_PHRASE_TOKEN_COUNT, tokens.length);
      for (let endIndex = startIndex + 1; endIndex <= lastEndIndex; endIndex += 1) {
        keys.add(joinTokens(tokens.slice(startIndex, endIndex)));
      }
    }
  }
  return keys;
}

/** Returns the keys of a term, its synonyms, the parts of "Term (ABBR)" and known abbreviations. */
function listKeywordKeys({ term, synonyms }: CvKeyword): string[] {
  const keys = [term, ...synonyms]
    .flatMap((text) => text.split(/[()]/))
    .map(buildKey)
    .filter(Boolean);
  const abbreviationKeys = ABBREVIATION_KEYS.filter((formKeys) =>
    formKeys.some((key) => keys.includes(key)),
  );
  return [...keys, ...abbreviationKeys.flat()];
}

/** Indexes `text` and returns a function that tells whether it mentions a keyword. */
export function createKeywordMatcher(text: string): (keyword: CvKeyword) => boolean {
  const phraseKeys = listPhraseKeys(text);
  const tokens = new Set(tokenize(text.replace(NON_KEYWORD_PATTERN, ' ')));

  return (keyword) => {
    const acronym = tokenize(keyword.term)
      .map((token) => token.charAt(0).toUpperCase())
      .join('');
    const hasAcronym = acronym.length >= MIN_ACRONYM_LENGTH && tokens.has(acronym);
    return (
      hasAcronym ||
      listKeywordKeys(keyword).some((key) =>
        (key.length <= MAX_CASE_SENSITIVE_LENGTH ? tokens : phraseKeys).has(key),
      )
    );
  };
}
