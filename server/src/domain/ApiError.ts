import type { ErrorCode } from '../schemas/error.js';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_sign_in_code: 401,
  invalid_identity_token: 401,
  quota_exceeded: 402,
  not_found: 404,
  payload_too_large: 413,
  cv_too_large: 413,
  cv_too_many_pages: 422,
  cv_too_complex: 422,
  cv_not_pdf: 422,
  cv_empty: 422,
  cv_damaged: 422,
  cv_password_protected: 422,
  cv_no_text: 422,
  rate_limited: 429,
  feedback_limit_reached: 429,
  internal_error: 500,
  provider_unavailable: 502,
  provider_refused: 502,
  provider_invalid_response: 502,
  email_unavailable: 503,
  service_unavailable: 503,
  provider_timeout: 504,
};

/** A failure that is reported to the client. `message` is logged, so it never holds user text. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}
