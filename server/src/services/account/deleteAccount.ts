import { revokeAppleRefreshToken } from './appleRefreshTokens.js';
import { deleteSignInCode } from './signInCodes.js';
import type { AppContext } from '../../context.js';
import { Identity } from '../../models/Identity.js';
import { User } from '../../models/User.js';
import { deleteRateLimits } from '../rateLimits.js';

/** The user's row goes last, so that after a failure the same token can repeat the request. */
export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  const user = await User.findByPk(userId);
  if (!user) return;

  const identities = await Identity.findAll({ where: { userId } });
  await Promise.all(identities.map((identity) => revokeAppleRefreshToken(context, identity)));

  // Rows keyed by an HMAC have no foreign key. All others are deleted by cascade.
  if (user.email) {
    await deleteSignInCode(context, user.email);
    await deleteRateLimits(context, user.email);
  }
  await deleteRateLimits(context, userId);
  await user.destroy();
}
