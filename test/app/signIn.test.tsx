import { fireEvent, screen } from '@testing-library/react-native';

import { buildAuthSession } from '@test/support/account/factories';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  setOnline,
} from '@test/support/testApp';

const OAUTH_IDENTITY = { provider: 'google', idToken: 'id-token', nonce: 'nonce' };

async function launchSignedOut(options = {}) {
  const app = await createTestApp({ isSignedIn: false, ...options });
  app.api.stubResponse('POST /auth/email/start');
  app.api.stubResponse('POST /auth/email/verify', buildAuthSession());
  app.api.stubResponse('POST /auth/oauth', buildAuthSession());
  await app.launch();
  return app;
}

async function submitEmail(email = 'amara@example.com') {
  await pressButton('Continue with email');
  await fillField('Email', email);
  await pressButton('Send my code');
}

describe('email sign-in', () => {
  it('leads a new user to onboarding', async () => {
    await launchSignedOut({ profile: null });
    await submitEmail();

    await fillField('Six-digit code', '123456');

    expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  });

  it('leads a returning user to Home', async () => {
    await launchSignedOut();
    await submitEmail();

    await fillField('Six-digit code', '123456');

    expect(await screen.findByText('Hello, Amara')).toBeOnTheScreen();
  });

  it('sends the address trimmed and in lower case', async () => {
    const app = await launchSignedOut();

    await submitEmail(' Amara@Example.com ');

    expect(app.api.getRequestBodies('POST /auth/email/start')).toEqual([
      { email: 'amara@example.com' },
    ]);
  });

  it("requests one code when the keyboard's send key is pressed again", async () => {
    const app = await launchSignedOut();
    app.api.stubPendingResponse('POST /auth/email/start');
    await submitEmail();

    fireEvent(screen.getByLabelText('Email'), 'submitEditing');
    await advanceTime();

    expect(app.api.getRequestBodies('POST /auth/email/start')).toHaveLength(1);
  });

  it('asks for the address when a link opens the code screen without one', async () => {
    const app = await launchSignedOut();

    await app.launch('/sign-in/code');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  it('shows an example for an invalid address', async () => {
    await launchSignedOut();

    await submitEmail('amara@');

    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  it('reports an unreachable server beside the address', async () => {
    const app = await launchSignedOut();
    app.api.stubFailure('POST /auth/email/start');

    await submitEmail();

    expect(screen.getByText(/We couldn't reach Aplomb/)).toBeOnTheScreen();
  });

  it('returns to the code screen when the same address is resubmitted too soon', async () => {
    const app = await launchSignedOut();
    await submitEmail();
    await pressButton('Back');
    app.api.stubFailure('POST /auth/email/start', 'rate_limited');

    await pressButton('Send my code');

    expect(app.getPathname()).toBe('/sign-in/code');
  });

  it('reports a wrong or expired code', async () => {
    const app = await launchSignedOut();
    app.api.stubFailure('POST /auth/email/verify', 'invalid_sign_in_code');
    await submitEmail();

    await fillField('Six-digit code', '000000');

    expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('resends the code after 30 seconds', async () => {
    const app = await launchSignedOut();
    await submitEmail();
    await advanceTime(31_000);

    await pressButton('Send a new code');

    expect(app.api.getRequestBodies('POST /auth/email/start')).toHaveLength(2);
  });

  it('disables sending while offline', async () => {
    await launchSignedOut();
    await pressButton('Continue with email');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send my code' })).toBeDisabled();
  });
});

describe('Google and Apple sign-in', () => {
  it('signs in with the identity token', async () => {
    const app = await launchSignedOut();
    app.services.oauthClient.requestIdentity.mockResolvedValue(OAUTH_IDENTITY);

    await pressButton('Continue with Google');

    expect(await screen.findByText('Hello, Amara')).toBeOnTheScreen();
  });

  it('stays on Welcome when the user cancels', async () => {
    const app = await launchSignedOut();
    app.services.oauthClient.requestIdentity.mockResolvedValue(null);

    await pressButton('Continue with Apple');

    expect(app.getPathname()).toBe('/welcome');
  });

  it('reports a rejected identity token', async () => {
    const app = await launchSignedOut();
    app.services.oauthClient.requestIdentity.mockResolvedValue(OAUTH_IDENTITY);
    app.api.stubFailure('POST /auth/oauth', 'invalid_identity_token');

    await pressButton('Continue with Google');

    expect(screen.getByText(/We couldn't confirm that sign-in/)).toBeOnTheScreen();
  });
});
