import { screen } from '@testing-library/react-native';

import { findProfile } from '@/db/account/profileRepository';
import {
  buildAccount,
  buildAuthSession,
  CREDENTIALS,
  OTHER_USER_ID,
  USER_ID,
} from '@test/support/account/factories';
import { signOut } from '@test/support/account/signInSteps';
import { createTestApp, fillField, pressButton, setOnline } from '@test/support/testApp';

async function launchSettings() {
  const app = await createTestApp();
  app.api.stubResponse('POST /auth/sign-out');
  app.api.stubResponse('DELETE /account');
  await app.fileStore.writeBytes('recordings/answer.pcm', Uint8Array.of(1));
  await app.launch('/settings');
  return app;
}

async function confirmDeletion() {
  await pressButton(/^Delete account/);
  await pressButton('Delete everything');
}

async function getStoredData({ services, fileStore }) {
  return {
    hasDatabase: services.databaseStorage.databases.has(USER_ID),
    fileCount: fileStore.files.size,
    hasCredentials: (await services.credentialStorage.readCredentials()) !== null,
  };
}

describe('profile', () => {
  it('shows a saved change in Settings', async () => {
    await launchSettings();
    await pressButton(/^Edit profile/);
    await fillField('Target role', 'Data Analyst');

    await pressButton('Save');

    expect(await screen.findByText('Data Analyst · Mid level')).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await launchSettings();
    await pressButton(/^Edit profile/);
    await fillField('Name', 'Ada');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('plan', () => {
  it('uses the limits from the remote flags', async () => {
    const app = await createTestApp();
    app.api.stubResponse('GET /account', buildAccount({ interviews: 2 }));
    app.api.stubResponse('GET /flags', {
      quotaLimits: { interviews: 9, ieltsEvaluations: 5, cvAnalyses: 2 },
    });

    await app.launch('/settings');

    expect(await screen.findByText('7 of 9 left')).toBeOnTheScreen();
  });

  it('falls back to three interviews when the flags fail', async () => {
    const app = await createTestApp();
    app.api.stubResponse('GET /account', buildAccount({ interviews: 2 }));
    app.api.stubFailure('GET /flags', 'internal_error');

    await app.launch('/settings');

    expect(await screen.findByText('1 of 3 left')).toBeOnTheScreen();
  });

  it('opens offline with the stored usage', async () => {
    const app = await createTestApp();
    app.api.stubResponse('GET /account', buildAccount({ interviews: 2 }));
    await app.launch('/settings');
    await setOnline(false);

    await app.launch('/settings');

    expect(await screen.findByText('1 of 3 left')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('removes the token and keeps the records', async () => {
    const app = await launchSettings();

    await signOut();

    expect(await getStoredData(app)).toEqual({
      hasDatabase: true,
      fileCount: 1,
      hasCredentials: false,
    });
  });

  it('revokes the token on the server', async () => {
    const app = await launchSettings();

    await signOut();

    expect(app.api.requests.at(-1)).toMatchObject({
      route: 'POST /auth/sign-out',
      authorization: 'Bearer test-token',
    });
  });

  it('starts a second account at onboarding', async () => {
    const app = await launchSettings();
    app.api.stubResponse('POST /auth/oauth', buildAuthSession(OTHER_USER_ID));
    app.services.oauthClient.requestIdentity.mockResolvedValue({ provider: 'google' });
    await signOut();

    await pressButton('Continue with Google');

    expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  });
});

describe('an expired token', () => {
  async function launchWithExpiredToken() {
    const app = await createTestApp();
    app.api.stubFailure('GET /account', 'unauthorized');
    await app.launch();
    return app;
  }

  it('asks the user to sign in again', async () => {
    await launchWithExpiredToken();

    expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
  });

  it('keeps the records', async () => {
    const app = await launchWithExpiredToken();

    expect(await findProfile(app.database)).toMatchObject({ displayName: 'Amara' });
  });
});

describe('account deletion', () => {
  const NO_STORED_DATA = { hasDatabase: false, fileCount: 0, hasCredentials: false };

  it('removes the database, files and token', async () => {
    const app = await launchSettings();

    await confirmDeletion();

    await screen.findByText(/have been deleted/);
    expect(await getStoredData(app)).toEqual(NO_STORED_DATA);
  });

  it('deletes nothing when the server is unreachable', async () => {
    const app = await launchSettings();
    app.api.stubFailure('GET /account');

    await confirmDeletion();

    await screen.findByText(/Nothing was deleted/);
    expect(await getStoredData(app)).toEqual({
      hasDatabase: true,
      fileCount: 1,
      hasCredentials: true,
    });
  });

  it('keeps the records when the token had already expired', async () => {
    const app = await launchSettings();
    app.api.stubFailure('GET /account', 'unauthorized');

    await confirmDeletion();

    expect(await getStoredData(app)).toMatchObject({ hasDatabase: true, fileCount: 1 });
  });

  it('finishes at the next launch after a lost response', async () => {
    const app = await launchSettings();
    app.api.stubFailure('DELETE /account');
    await confirmDeletion();
    app.api.stubFailure('DELETE /account', 'unauthorized');

    await app.launch();

    await screen.findByText(/have been deleted/);
    expect(await getStoredData(app)).toEqual(NO_STORED_DATA);
  });

  it('offers a retry while a pending deletion cannot reach the server', async () => {
    const app = await createTestApp();
    await app.services.credentialStorage.writeCredentials({
      ...CREDENTIALS,
      isDeletionPending: true,
    });
    app.api.stubFailure('DELETE /account');

    await app.launch();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
