import { findQuote } from '../evidence/findQuote.js';

/** Markers such as [BLANK_AUDIO] and [Music]. */
const NON_SPEECH_MARKER_PATTERN = /\[[^[\]]*\]/g;
const LEADING_PUNCTUATION_PATTERN = /^[.,!?…]+/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

function removeSentence(text: string, sentence: string): string {
  const range = findQuote(text, sentence);
  if (!range) return text;
  const remainder = text.slice(range.endIndex).replace(LEADING_PUNCTUATION_PATTERN, '');
  return text.slice(0, range.startIndex) + removeSentence(remainder, sentence);
}

/** Removes what a transcription model adds by itself: non-speech markers and echoes of its prompt. */
export function cleanTranscript(transcript: string, promptSentences: string[]): string {
  const spokenText = promptSentences
    .reduce(removeSentence, transcript.replace(NON_SPEECH_MARKER_PATTERN, ' '))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return WORD_CHARACTER_PATTERN.test(spokenText) ? spokenText : '';
}
