import { ConnectionError } from 'sequelize';

import { findErrorCode } from '../domain/findErrorCode.js';

/** Socket errors, and PostgreSQL's classes for connection failures (08) and shutdown (57P). */
const OUTAGE_CODE_PATTERN = /^(ECONNRESET|EPIPE|ETIMEDOUT|08...|57P..)$/;

/** The pg driver gives these errors no code. */
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|Client .* is not queryable|Query read timeout)/;

export function isDatabaseOutage(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    OUTAGE_CODE_PATTERN.test(findErrorCode(error) ?? '') ||
    (error instanceof Error && OUTAGE_MESSAGE_PATTERN.test(error.message))
  );
}
