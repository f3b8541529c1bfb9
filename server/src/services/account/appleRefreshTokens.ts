import type { AppContext } from '../../context.js';
import { decryptText, encryptText } from '../../domain/encryption.js';
import type { Identity } from '../../models/Identity.js';

/** A failure is only logged: the ID token has already proved who the user is. */
export async function storeAppleRefreshToken(
  context: AppContext,
  identity: Identity,
  authorizationCode: string,
): Promise<void> {
  try {
    const refreshToken = await context.appleClient.fetchRefreshToken(authorizationCode);
    const encryptedRefreshToken = await encryptText(context.config.APP_SECRET, refreshToken);
    await identity.update({ encryptedRefreshToken });
  } catch (error) {
    context.logger.warn({ error }, 'Apple authorization code exchange failed');
  }
}

/** A failure is only logged: account deletion must not depend on Apple. */
export async function revokeAppleRefreshToken(
  context: AppContext,
  identity: Identity,
): Promise<void> {
  if (!identity.encryptedRefreshToken) return;
  try {
    const refreshToken = await decryptText(
      context.config.APP_SECRET,
      identity.encryptedRefreshToken,
    );
    await context.appleClient.revokeRefreshToken(refreshToken);
  } catch (error) {
    context.logger.warn({ error }, 'Apple refresh token revocation failed');
  }
}
