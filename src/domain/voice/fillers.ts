import type { TextRange } from '../textSpans';

/** Case-sensitive, so that abbreviations such as "ER" are not fillers. */
const HESITATION_PATTERN =
  /(?<![\p{L}\p{N}'’-])(?:[Uu]h*m+|[Uu]h+|[Ee]r|[Ee]rm+|[Aa]h+|[Hh]m+)(?![\p{L}\p{N}'’-])/gu;

/** These phrases are fillers only when punctuation sets them off: "it was, like, slow". */
const PHRASE_PATTERN =
  /(?<=^|[,.?!] )(?:like|you know|I mean|sort of|kind of|basically)(?=,)|(?<=, )you know(?=[.?!])/gi;

/** Returns the fillers of `transcript` in order. */
export function findFillers(transcript: string): TextRange[] {
  return [...transcript.matchAll(HESITATION_PATTERN), ...transcript.matchAll(PHRASE_PATTERN)]
    .map((match) => ({ startIndex: match.index, endIndex: match.index + match[0].length }))
    .sort((first, second) => first.startIndex - second.startIndex);
}
