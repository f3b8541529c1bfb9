import type { AppContext } from '../../../context.js';
import { ApiError } from '../../../domain/ApiError.js';
import { createKeywordMatcher } from '../../../domain/cv/analysis/matchKeywords.js';
import { calculateHmac } from '../../../domain/hashing.js';
import { CvKeywordList } from '../../../models/CvKeywordList.js';
import { CV_KEYWORDS_PROMPT, type CvKeywordsInput } from '../../../prompts/cvAnalysis.js';
import {
  type CvKeyword,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  MAX_SYNONYM_COUNT,
} from '../../../schemas/cvAnalysis.js';

/** A job description that supports fewer keywords than this is too short to narrow the list. */
const MIN_SUPPORTED_KEYWORD_COUNT = 5;
/** Counted from the last use of the list. */
const LIST_LIFETIME_MS = 30 * 24 * 60 * 60_000;

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

function isUsableTerm(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text) && text.length <= MAX_KEYWORD_LENGTH;
}

/** Removes blank, oversized and repeated terms, and those that the job description never uses. */
function selectKeywords(replyKeywords: CvKeyword[], jobDescription: string): CvKeyword[] {
  const keywords = replyKeywords
    .map(({ term, synonyms }) => ({
      term: normalizeText(term),
      synonyms: synonyms.map(normalizeText).filter(isUsableTerm).slice(0, MAX_SYNONYM_COUNT),
    }))
    .filter(
      ({ term }, index, all) =>
        isUsableTerm(term) &&
        all.findIndex((other) => other.term.toLowerCase() === term.toLowerCase()) === index,
    );
  const supportedKeywords = keywords.filter(createKeywordMatcher(jobDescription));
  return (
    supportedKeywords.length >= MIN_SUPPORTED_KEYWORD_COUNT ? supportedKeywords : keywords
  ).slice(0, MAX_KEYWORD_COUNT);
}

/**
 * A model's list varies between calls, so the first list for a target is stored and reused. It is
 * stored per user, so that one user's request never decides another's score.
 */
export async function getExpectedKeywords(
  context: AppContext,
  userId: string,
  input: CvKeywordsInput,
  signal: AbortSignal,
): Promise<CvKeyword[]> {
  const targetTexts = [input.targetRole, input.jobDescription].map((text) =>
    normalizeText(text).toLowerCase(),
  );
  const targetHash = calculateHmac(context.config.APP_SECRET, [userId, ...targetTexts]);
  const expiresAt = new Date(Date.now() + LIST_LIFETIME_MS);
  const [, [storedList]] = await CvKeywordList.update(
    { expiresAt },
    { where: { targetHash }, returning: true },
  );
  if (storedList) return storedList.keywords;

  const reply = await context.languageModel.generateReply({
    prompt: CV_KEYWORDS_PROMPT,
    input,
    signal,
  });
  const keywords = selectKeywords(reply.keywords, input.jobDescription);
  if (keywords.length === 0) {
    throw new ApiError(
      'provider_invalid_response',
      'The reply to prompt cv_keywords has no usable keyword',
    );
  }

  // Of two concurrent first requests, both use the list that was stored first.
  const [list] = await CvKeywordList.findCreateFind({
    where: { targetHash },
    defaults: { targetHash, userId, keywords, expiresAt },
  });
  return list.keywords;
}
