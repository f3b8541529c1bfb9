import { findQuote } from '../evidence/findQuote.js';

const NO_FILLERS_PATTERN =
  /\b(?:no|not|never|without|zero|minimal|very few|free (?:of|from)|absence of|lack of|avoided|avoids|\w+n['’]t use)\b[^.,;]{0,24}\b(?:fillers?|ums|uhs)\b|\bfiller[- ]free\b/i;

const VOICE_PATTERN =
  /\b(?:your (?:voice|pace|pauses|intonation|accent)|(?:speaking|steady|good) (?:pace|speed)|tone of voice|words (?:per|a) minute|spoke (?:too )?(?:clearly|quickly|slowly|fast|calmly|fluently))\b/i;

const ERROR_PLACEHOLDER = '[give the corrected point here].';

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.!?])\s+/);
}

function removeSentences(text: string, pattern: RegExp): string {
  return splitSentences(text)
    .filter((sentence) => !pattern.test(sentence))
    .join(' ');
}

/** Removes any remark on the voice when every answer was typed. */
export function removeVoiceRemarks(text: string, hasSpokenAnswer: boolean): string {
  return hasSpokenAnswer ? text : removeSentences(text, VOICE_PATTERN);
}

/**
 * Also removes praise for having no fillers, which a transcriber may have dropped. Not for advice:
 * "say it without fillers" matches the same pattern.
 */
export function removeUnsupportedClaims(text: string, hasSpokenAnswer: boolean): string {
  return removeVoiceRemarks(removeSentences(text, NO_FILLERS_PATTERN), hasSpokenAnswer);
}

/** Replaces each sentence of `suggestedAnswer` that repeats one of `errorQuotes`. */
export function removeRepeatedErrors(suggestedAnswer: string, errorQuotes: string[]): string {
  const errorSentences = errorQuotes.flatMap(splitSentences);
  return splitSentences(suggestedAnswer)
    .map((sentence) =>
      errorSentences.some((quote) => findQuote(sentence, quote)) ? ERROR_PLACEHOLDER : sentence,
    )
    .join(' ');
}
