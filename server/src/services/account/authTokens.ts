import { randomBytes } from 'node:crypto';
import { QueryTypes } from 'sequelize';

import type { AppContext } from '../../context.js';
import { calculateSha256 } from '../../domain/hashing.js';
import { AuthToken } from '../../models/AuthToken.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const TOKEN_LIFETIME_MS = 30 * DAY_MS;

/** Every request runs this, and `findByPk` would build the statement each time. */
const TOKEN_SQL = `
  SELECT user_id AS "userId", expires_at AS "expiresAt" FROM auth_tokens WHERE token_hash = $1
`;

function calculateExpiry(): Date {
  return new Date(Date.now() + TOKEN_LIFETIME_MS);
}

export async function issueAuthToken(userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await AuthToken.create({
    tokenHash: calculateSha256(token),
    userId,
    expiresAt: calculateExpiry(),
  });
  return token;
}

/** A token expires 30 days after its last use. The new expiry is written at most once a day. */
export async function findUserIdByToken(
  context: AppContext,
  token: string,
): Promise<string | null> {
  const tokenHash = calculateSha256(token);
  const [authToken] = await context.sequelize.query<Pick<AuthToken, 'userId' | 'expiresAt'>>(
    TOKEN_SQL,
    {
      bind: [tokenHash],
      type: QueryTypes.SELECT,
    },
  );
  if (!authToken) return null;

  const remainingMs = authToken.expiresAt.getTime() - Date.now();
  if (remainingMs <= 0) return null;
  if (remainingMs < TOKEN_LIFETIME_MS - DAY_MS) {
    await AuthToken.update({ expiresAt: calculateExpiry() }, { where: { tokenHash } });
  }
  return authToken.userId;
}

export async function revokeAuthToken(token: string): Promise<void> {
  await AuthToken.destroy({ where: { tokenHash: calculateSha256(token) } });
}
