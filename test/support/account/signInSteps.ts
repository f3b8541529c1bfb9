import { buildAuthSession } from './factories';
import { advanceTime, pressButton } from '../testApp';

/** Requires the Welcome screen to be open. */
export async function signInWithGoogle(app, userId?: string) {
  app.api.stubResponse('POST /auth/oauth', buildAuthSession(userId));
  app.services.oauthClient.requestIdentity.mockResolvedValue({ provider: 'google' });
  await pressButton('Continue with Google');
  await advanceTime();
}

/** Requires the Settings screen to be open. */
export async function signOut() {
  await pressButton(/^Sign out/);
  await pressButton('Yes, sign out');
}
