import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createTestApp,
  doubleTapButton,
  fillField,
  pressButton,
} from '@test/support/testApp';

const START_ROUTE = 'POST /auth/email/start';
const VERIFY_ROUTE = 'POST /auth/email/verify';

async function launchAt(path, options = {}) {
  const app = await createTestApp(options);
  app.api.stubResponse(START_ROUTE);
  await app.launch(path);
  return app;
}

describe('a double tap at sign-in', () => {
  const CODE_PATH = '/sign-in/code?email=amara@example.com';

  it('requests one code', async () => {
    const app = await launchAt('/sign-in/email', { isSignedIn: false });
    await fillField('Email', 'amara@example.com');

    await doubleTapButton('Send my code');

    expect(app.api.getRequestBodies(START_ROUTE)).toHaveLength(1);
  });

  it('requests one new code', async () => {
    const app = await launchAt(CODE_PATH, { isSignedIn: false });
    await advanceTime(31_000);

    await doubleTapButton('Send a new code');

    expect(app.api.getRequestBodies(START_ROUTE)).toHaveLength(1);
  });

  it('retries a code once', async () => {
    const app = await launchAt(CODE_PATH, { isSignedIn: false });
    app.api.stubFailure(VERIFY_ROUTE);
    await fillField('Six-digit code', '123456');

    await doubleTapButton('Sign in');

    expect(app.api.getRequestBodies(VERIFY_ROUTE)).toHaveLength(2);
  });

  it("opens Google's sign-in once", async () => {
    const app = await launchAt('/', { isSignedIn: false });

    await doubleTapButton('Continue with Google');

    expect(app.services.oauthClient.requestIdentity).toHaveBeenCalledTimes(1);
  });
});

describe('a double tap in onboarding', () => {
  it('advances one step', async () => {
    await launchAt('/', { profile: null });
    await fillField('Name', 'Amara');

    await doubleTapButton('Continue');

    expect(screen.getByRole('radio', { name: /^Student/ })).toBeOnTheScreen();
  });
});

describe('a double tap in Settings', () => {
  it('goes back one screen after saving the profile', async () => {
    const app = await launchAt('/');
    await pressButton('Settings');
    await pressButton(/^Edit profile/);
    await fillField('Name', 'Ada');

    await doubleTapButton('Save');

    expect(app.getPathname()).toBe('/settings');
  });

  it('restores purchases once', async () => {
    const app = await launchAt('/settings');

    await doubleTapButton('Restore purchases');

    expect(app.services.billing.restore).toHaveBeenCalledTimes(1);
  });

  it('revokes the token once', async () => {
    const app = await launchAt('/settings');
    app.api.stubResponse('POST /auth/sign-out');
    await pressButton(/^Sign out/);

    await doubleTapButton('Yes, sign out');

    expect(app.api.getRequestBodies('POST /auth/sign-out')).toHaveLength(1);
  });

  it('deletes the account once', async () => {
    const app = await launchAt('/settings');
    app.api.stubResponse('DELETE /account');
    await pressButton(/^Delete account/);

    await doubleTapButton('Delete everything');

    expect(app.api.getRequestBodies('DELETE /account')).toHaveLength(1);
  });
});
