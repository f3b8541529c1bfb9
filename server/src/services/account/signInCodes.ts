import { randomInt } from 'node:crypto';
import { literal, Op } from 'sequelize';

import { buildSignInEmail } from '../../content/account/signInEmail.js';
import type { AppContext } from '../../context.js';
import { calculateHmac } from '../../domain/hashing.js';
import { SignInCode } from '../../models/SignInCode.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashEmail(context: AppContext, email: string): string {
  return calculateHmac(context.config.APP_SECRET, [email]);
}

function hashCode(context: AppContext, email: string, code: string): string {
  return calculateHmac(context.config.APP_SECRET, [email, code]);
}

/** The new code replaces the previous one only after the SMTP server has accepted it. */
export async function sendSignInCode(context: AppContext, email: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await context.mailer.sendEmail(email, buildSignInEmail(code, CODE_LIFETIME_MINUTES));
  await SignInCode.upsert({
    emailHash: hashEmail(context, email),
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  });
}

/** Counts one attempt and returns whether `code` was valid. Only one caller can consume a code. */
export async function consumeSignInCode(
  context: AppContext,
  email: string,
  code: string,
): Promise<boolean> {
  const emailHash = hashEmail(context, email);
  const [attemptedCodeCount] = await SignInCode.update(
    { attemptCount: literal('attempt_count + 1') },
    {
      where: {
        emailHash,
        attemptCount: { [Op.lt]: MAX_ATTEMPT_COUNT },
        expiresAt: { [Op.gt]: new Date() },
      },
    },
  );
  if (attemptedCodeCount === 0) return false;

  const codeHash = hashCode(context, email, code);
  return (await SignInCode.destroy({ where: { emailHash, codeHash } })) === 1;
}

export async function deleteSignInCode(context: AppContext, email: string): Promise<void> {
  await SignInCode.destroy({ where: { emailHash: hashEmail(context, email) } });
}
