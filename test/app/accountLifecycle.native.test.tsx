import { act, screen } from '@testing-library/react-native';

import { OTHER_USER_ID } from '@test/support/account/factories';
import { signInWithGoogle, signOut } from '@test/support/account/signInSteps';
import { FakeApiFailure } from '@test/support/FakeApi';
import { EVALUATE_ROUTE } from '@test/support/ielts/writingApp';
import {
  buildEvaluation,
  buildWritingDraft,
  insertAttempts,
} from '@test/support/ielts/writingFactories';
import { createEndedSession } from '@test/support/interview/reportFactories';
import { REPORT_ROUTE } from '@test/support/interview/sessionApp';
import { createTestApp, pressButton, setOnline } from '@test/support/testApp';

/** Makes connections behave as on a phone: a closed one rejects. Returns the open ones. */
function trackConnections({ services: { databaseStorage } }) {
  const openConnections = new Set();
  const openConnection = databaseStorage.openConnection.bind(databaseStorage);
  jest.spyOn(databaseStorage, 'openConnection').mockImplementation(async (userId) => {
    const connection = await openConnection(userId);
    openConnections.add(connection);
    return {
      ...connection,
      queryRows: (sql, parameters) =>
        openConnections.has(connection)
          ? connection.queryRows(sql, parameters)
          : Promise.reject(new Error('The connection is closed')),
      close: async () => void openConnections.delete(connection),
    };
  });
  return openConnections;
}

async function createAppWithQueuedWriting() {
  const app = await createTestApp();
  trackConnections(app);
  app.api.stubResponse(EVALUATE_ROUTE, buildEvaluation());
  await insertAttempts(app.database, [buildWritingDraft({ submittedAt: new Date() })]);
  return app;
}

describe('writing queued by an account that has signed out', () => {
  async function signOutOffline() {
    const app = await createAppWithQueuedWriting();
    await setOnline(false);
    await app.launch('/settings');
    await signOut();
    await setOnline(true);
    return app;
  }

  it('is not sent by a second account', async () => {
    const app = await signOutOffline();

    await signInWithGoogle(app, OTHER_USER_ID);

    await screen.findByText('What should we call you?');
    expect(app.api.getRequestBodies(EVALUATE_ROUTE)).toEqual([]);
  });

  it('is sent when its owner signs in again', async () => {
    const app = await signOutOffline();

    await signInWithGoogle(app);

    expect(await screen.findByText('Your writing has been marked.')).toBeOnTheScreen();
  });
});

describe('an evaluation in flight', () => {
  it('can be retried after a sign-out', async () => {
    const app = await createAppWithQueuedWriting();
    app.api.stubPendingResponse(EVALUATE_ROUTE);
    await app.launch('/settings');
    await signOut();

    await signInWithGoogle(app);

    expect(await screen.findByText(/^Not scored/)).toBeOnTheScreen();
  });

  it('shows no failure on Welcome when the token expires', async () => {
    const app = await createAppWithQueuedWriting();
    const sendResponse = app.api.stubPendingResponse(EVALUATE_ROUTE);
    await app.launch();

    await act(async () => sendResponse(Promise.reject(new FakeApiFailure('unauthorized'))));

    await screen.findByText(/Please sign in again/);
    expect(screen.queryByText(/Something went wrong|We couldn't/)).toBeNull();
  });
});

describe('a queued interview report in flight', () => {
  async function signOutDuringRequest() {
    const app = await createTestApp();
    trackConnections(app);
    await createEndedSession(app.database);
    app.api.stubPendingResponse(REPORT_ROUTE);
    await app.launch('/settings');
    await signOut();
    return app;
  }

  it('shows no failure on Welcome after a sign-out', async () => {
    await signOutDuringRequest();

    expect(screen.queryByText(/^We couldn't score/)).toBeNull();
  });

  it('can be retried after a sign-out', async () => {
    const app = await signOutDuringRequest();

    await signInWithGoogle(app);

    expect(await screen.findByText(/^Not scored/)).toBeOnTheScreen();
  });
});

describe('a token that expires as practice starts', () => {
  it('returns to Welcome without another failure', async () => {
    const app = await createTestApp();
    trackConnections(app);
    await app.launch('/interview/setup');
    app.api.stubFailure('GET /account', 'unauthorized');

    await pressButton('Start interview');

    await screen.findByText(/Please sign in again/);
    expect(screen.queryByText(/Something went wrong/)).toBeNull();
  });
});

describe('the database connection', () => {
  it('is closed when the root view is replaced', async () => {
    const app = await createTestApp();
    const openConnections = trackConnections(app);
    await app.launch();

    await app.launch();

    expect(openConnections.size).toBe(1);
  });

  it('is closed when the account fails to open', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await createTestApp();
    const openConnections = trackConnections(app);
    await app.database.run('DROP TABLE ielts_attempts');

    await app.launch();

    await screen.findByText('Something went wrong');
    expect(openConnections.size).toBe(0);
  });
});
