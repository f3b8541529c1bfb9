import { issueAuthToken } from './authTokens.js';
import { consumeSignInCode, sendSignInCode } from './signInCodes.js';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../domain/ApiError.js';
import { User } from '../../models/User.js';
import type { AuthSession, EmailVerifyRequest } from '../../schemas/auth.js';
import {
  consumeRateLimit,
  HOUR_SEC,
  type RateLimit,
  refundRateLimit,
  runWithRateLimit,
} from '../rateLimits.js';

const RESEND_INTERVAL: RateLimit = { name: 'code_resend', maxCount: 1, windowSec: 30 };

// The tight limits are per address and IP, so that one stranger cannot lock the owner out.
const CODES_PER_CLIENT: RateLimit = { name: 'client_codes', maxCount: 5, windowSec: HOUR_SEC };
const FAILURES_PER_CLIENT: RateLimit = {
  name: 'client_failures',
  maxCount: 10,
  windowSec: HOUR_SEC,
};
const FAILURES_PER_EMAIL: RateLimit = { name: 'email_failures', maxCount: 30, windowSec: HOUR_SEC };

export async function startEmailSignIn(
  context: AppContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  await runWithRateLimit(context, CODES_PER_CLIENT, [email, ipAddress], () =>
    runWithRateLimit(context, RESEND_INTERVAL, [email], () => sendSignInCode(context, email)),
  );
}

export async function verifyEmailSignIn(
  context: AppContext,
  { email, code }: EmailVerifyRequest,
  ipAddress: string,
): Promise<AuthSession> {
  // An attempt counts as a failure until it succeeds, so parallel guesses cannot pass the limits.
  await consumeRateLimit(context, FAILURES_PER_CLIENT, [email, ipAddress]);
  await consumeRateLimit(context, FAILURES_PER_EMAIL, [email]);
  if (!(await consumeSignInCode(context, email, code))) {
    throw new ApiError('invalid_sign_in_code', 'code is wrong, expired or already used');
  }
  await Promise.all([
    refundRateLimit(context, FAILURES_PER_CLIENT, [email, ipAddress]),
    refundRateLimit(context, FAILURES_PER_EMAIL, [email]),
  ]);

  const [user] = await User.findCreateFind({ where: { email } });
  return { token: await issueAuthToken(user.id), user };
}
