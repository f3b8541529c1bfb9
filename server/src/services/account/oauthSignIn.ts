import { storeAppleRefreshToken } from './appleRefreshTokens.js';
import { issueAuthToken } from './authTokens.js';
import type { AppContext } from '../../context.js';
import {
  getExpectedNonceClaim,
  getTrustedEmail,
  type IdTokenClaims,
} from '../../domain/account/idTokenClaims.js';
import { ApiError } from '../../domain/ApiError.js';
import { Identity } from '../../models/Identity.js';
import { User } from '../../models/User.js';
import type { AuthSession, OAuthProvider, OAuthRequest } from '../../schemas/auth.js';

function findOrCreateIdentity(
  context: AppContext,
  provider: OAuthProvider,
  claims: IdTokenClaims,
): Promise<Identity> {
  const identityKey = { provider, subject: claims.sub };

  return context.sequelize.transaction(async (transaction) => {
    // Without the lock, two simultaneous first sign-ins would each create a user.
    await context.sequelize.query('SELECT pg_advisory_xact_lock(hashtext($1))', {
      bind: [claims.sub],
      transaction,
    });
    const identity = await Identity.findOne({ where: identityKey, transaction });
    if (identity) return identity;

    const email = getTrustedEmail(provider, claims);
    const [user] = email
      ? await User.findCreateFind({ where: { email }, transaction })
      : [await User.create({ email: null }, { transaction })];
    return Identity.create({ ...identityKey, userId: user.id }, { transaction });
  });
}

export async function signInWithOAuth(
  context: AppContext,
  request: OAuthRequest,
): Promise<AuthSession> {
  const { provider, idToken, nonce, authorizationCode } = request;
  const claims = await context.idTokenVerifier.verifyIdToken(provider, idToken);
  if (claims.nonce !== getExpectedNonceClaim(provider, nonce)) {
    throw new ApiError('invalid_identity_token', 'nonce does not match the nonce claim of idToken');
  }

  const identity = await findOrCreateIdentity(context, provider, claims);
  if (provider === 'apple' && authorizationCode) {
    await storeAppleRefreshToken(context, identity, authorizationCode);
  }

  const user = await User.findByPk(identity.userId, { rejectOnEmpty: true });
  return { token: await issueAuthToken(user.id), user };
}
