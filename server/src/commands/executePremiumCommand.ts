import { z } from 'zod';

import { ConfigError } from '../config.js';
import { User } from '../models/User.js';
import { emailAddressSchema } from '../schemas/auth.js';
import { grantEntitlement, revokeEntitlement } from '../services/billing/entitlements.js';

const PRODUCT_ID = 'operator_grant';

const USAGE = `Usage:
  npm run premium -- grant EMAIL_OR_USER_ID [LAST_DAY as YYYY-MM-DD]
  npm run premium -- revoke EMAIL_OR_USER_ID`;

const userKeySchema = z.union([
  z.uuid().transform((id) => ({ id })),
  emailAddressSchema.transform((email) => ({ email })),
]);

const argumentsSchema = z.union([
  z.tuple([z.literal('grant'), userKeySchema, z.iso.date().optional()]),
  z.tuple([z.literal('revoke'), userKeySchema]),
]);

/** Grants or revokes Premium, and returns a line that says what was done. */
export async function executePremiumCommand(commandArguments: string[]): Promise<string> {
  const parsedArguments = argumentsSchema.safeParse(commandArguments).data;
  if (!parsedArguments) throw new ConfigError(USAGE);

  const [action, userKey, lastDay] = parsedArguments;
  const user = await User.findOne({ where: userKey });
  if (!user) throw new ConfigError(`No account matches ${commandArguments[1]}.`);

  if (action === 'revoke') {
    await revokeEntitlement(user.id);
    return `Revoked Premium from user ${user.id}.`;
  }

  const expiresAt = lastDay ? new Date(`${lastDay}T23:59:59Z`) : null;
  if (expiresAt && expiresAt < new Date()) {
    throw new ConfigError(`LAST_DAY must not be in the past, received ${lastDay}.`);
  }
  await grantEntitlement(user.id, PRODUCT_ID, expiresAt);
  return `Granted Premium to user ${user.id} ${lastDay ? `through ${lastDay} (UTC)` : 'with no end date'}.`;
}
