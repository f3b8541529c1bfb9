import { zAnswerText } from '@/generated/zod.gen';

import { formatCount } from '../formatting';

/** Returns the message for an answer that is over the limit. */
export function getAnswerLengthError(text: string): string | undefined {
  const excessLength = text.trim().length - (zAnswerText.maxLength ?? Infinity);
  return excessLength > 0
    ? `Your answer is ${formatCount(excessLength, 'character')} too long. Shorten it to carry on.`
    : undefined;
}

export function isValidAnswer(text: string): boolean {
  return text.trim() !== '' && getAnswerLengthError(text) === undefined;
}
