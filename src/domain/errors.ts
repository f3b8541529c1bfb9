import type { ErrorCode } from '@/generated';

import { formatCount } from './formatting';

/** The server's codes, and those that the app assigns itself. */
export type FailureCode =
  ErrorCode | 'network' | 'timeout' | 'invalid_response' | 'cancelled' | 'recordings_missing';

/** An API call that failed or could not be sent. It holds no body, so it is safe to report. */
export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(
    readonly code: FailureCode,
    readonly retryAfterSec?: number,
  ) {
    super(`API request failed with code ${code}`);
  }
}

const FAILURE_MESSAGES: Record<FailureCode, string> = {
  network: "We couldn't reach Aplomb. Check your connection and try again.",
  timeout: 'That took too long. Please try again.',
  cancelled: 'That was interrupted. Please try again.',
  invalid_response: "We got a reply that we couldn't read. Please try again.",
  recordings_missing: "Pronunciation can't be marked without your recordings.",
  invalid_request: "Something in that couldn't be accepted. Check it and try again.",
  payload_too_large: 'That is too long to send. Shorten it and try again.',
  not_found: "We couldn't find that.",
  unauthorized: 'You have been signed out. Sign in again to carry on.',
  invalid_sign_in_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_identity_token: "We couldn't confirm that sign-in. Try again, or use your email.",
  quota_exceeded: "You've used this month's free practice.",
  rate_limited: 'Too many tries for now. Please wait a little and try again.',
  feedback_limit_reached: "You've had all the feedback that one interview includes.",
  email_unavailable: "We couldn't send the email. Please try again in a moment.",
  provider_timeout: 'The AI took too long to reply. Please try again.',
  provider_unavailable: "The AI isn't available just now. Please try again in a moment.",
  provider_refused: "The AI couldn't respond to that. Try again, or reword it.",
  provider_invalid_response: "The AI's reply didn't make sense. Please try again.",
  cv_too_large: 'The file is larger than 5 MB. Export it again with smaller pictures.',
  cv_too_many_pages: 'The file has more than 20 pages. Upload the CV on its own.',
  cv_too_complex: 'The file is too complex to read. Export it again as a plain PDF.',
  cv_not_pdf: "The file isn't a PDF. In Word or Pages, export it as a PDF first.",
  cv_empty: 'The file is empty. Export your CV again.',
  cv_damaged: 'The file is damaged or incomplete. Export or download it again.',
  cv_password_protected: 'The file is password-protected. Save a copy without the password.',
  cv_no_text: 'It looks like a scan or a photo. Export a PDF from the original document.',
  service_unavailable: "Aplomb isn't available just now. Please try again in a moment.",
  internal_error: 'Something went wrong. Please try again.',
};

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof RequestError ? error.code : 'internal_error';
}

/** Whether the request was aborted or the user was signed out, so that no screen awaits it. */
export function isInterruption(error: unknown): boolean {
  const code = getFailureCode(error);
  return code === 'cancelled' || code === 'unauthorized';
}

export function getFailureMessage(code: FailureCode): string {
  return FAILURE_MESSAGES[code];
}

function formatWait(durationSec: number): string {
  if (durationSec < 60) return formatCount(durationSec, 'second');
  const durationMin = Math.ceil(durationSec / 60);
  return durationMin <= 60
    ? formatCount(durationMin, 'minute')
    : formatCount(Math.ceil(durationMin / 60), 'hour');
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof RequestError && error.code === 'rate_limited' && error.retryAfterSec) {
    return `Too many tries for now. Please try again in ${formatWait(error.retryAfterSec)}.`;
  }
  return getFailureMessage(getFailureCode(error));
}
