import type { CvContent } from '@/generated';
import { zCvContent } from '@/generated/zod.gen';

import { type CvBodySection, SECTION_TITLES } from './cvVersion';
import { getFailureCode } from '../errors';
import { formatCount } from '../formatting';

const CV_LENGTH_MESSAGE =
  'We can read up to 40,000 characters, with 500 points and skills. Shorten this CV, or a copy of it, to get suggestions.';

/** `message` is written for the user. */
class ContentLimitError extends Error {
  override readonly name = 'ContentLimitError';
}

/** The builder saves text of any length, so `content` can exceed the request's schema. */
export function assertContentWithinLimits(content: CvContent): void {
  const issue = zCvContent.safeParse(content).error?.issues.find((item) => item.code === 'too_big');
  if (!issue) return;

  const section = issue.path[0] as CvBodySection | 'contact';
  const title = section === 'contact' ? 'Contact' : SECTION_TITLES[section];
  const maximum = Number(issue.maximum);
  const excess =
    issue.type === 'array'
      ? `a list of more than ${formatCount(maximum, 'item')}`
      : `a field of more than ${formatCount(maximum, 'character')}`;
  throw new ContentLimitError(`${title} has ${excess}. Shorten it to get suggestions.`);
}

/** Returns undefined unless `error` means that the CV is too long for Suggest and Optimise. */
export function findLimitMessage(error: Error): string | undefined {
  if (error instanceof ContentLimitError) return error.message;
  return getFailureCode(error) === 'payload_too_large' ? CV_LENGTH_MESSAGE : undefined;
}
