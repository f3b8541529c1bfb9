import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { interviewReports } from '@/db/interview/reportSchema';
import { deleteSession, findSession, updateSession } from '@/db/interview/sessionRepository';
import { buildAccount } from '@test/support/account/factories';
import { FakeApiFailure } from '@test/support/FakeApi';
import {
  buildMetrics,
  buildReport,
  createEndedSession,
} from '@test/support/interview/reportFactories';
import { REPORT_PATH, REPORT_ROUTE } from '@test/support/interview/sessionApp';
import { buildTurn, SESSION_ID } from '@test/support/interview/sessionFactories';
import { advanceTime, createTestApp, pressButton, setOnline } from '@test/support/testApp';

async function launchApp() {
  const app = await createTestApp();
  app.api.stubResponse(REPORT_ROUTE, buildReport());
  await app.launch();
  return app;
}

async function openReport() {
  act(() => router.navigate(REPORT_PATH));
  await advanceTime();
  await advanceTime();
}

/** The session is created after launch, so that the screen evaluates it and not the queue. */
async function endInterview(app, overrides = {}) {
  const session = await createEndedSession(app.database, overrides);
  await openReport();
  return session;
}

const getStatus = async (app) => (await findSession(app.database, SESSION_ID)).status;

describe('evaluating an interview', () => {
  it('shows that the answers are being scored', async () => {
    const app = await launchApp();
    app.api.stubPendingResponse(REPORT_ROUTE);

    await endInterview(app);

    expect(screen.getByText('Maya is scoring your answers')).toBeOnTheScreen();
  });

  it('completes the session and stores the summary columns', async () => {
    const app = await launchApp();

    await endInterview(app, { turns: [buildTurn(0, { metrics: buildMetrics() }), buildTurn(1)] });

    expect(await getStatus(app)).toBe('completed');
    expect(await app.database.select().from(interviewReports)).toMatchObject([
      { overall: 76, clarity: 8, structure: 6, relevance: 9, delivery: 7, fillersPerMinute: 2 },
    ]);
  });

  it('sends one request when the screen is closed and reopened meanwhile', async () => {
    const app = await launchApp();
    const resolveReport = app.api.stubPendingResponse(REPORT_ROUTE);
    await endInterview(app);

    await pressButton('Back');
    await openReport();
    resolveReport(buildReport());

    expect(await screen.findByText('A strong round')).toBeOnTheScreen();
    expect(app.api.getRequestBodies(REPORT_ROUTE)).toHaveLength(1);
  });

  it.each(['provider_timeout', 'provider_invalid_response'] as const)(
    'fails the session and keeps the transcript after %s',
    async (code) => {
      const app = await launchApp();
      app.api.stubFailure(REPORT_ROUTE, code);

      await endInterview(app);

      expect(screen.getByText(/2 answers are saved, and this didn't use a free/)).toBeOnTheScreen();
      expect(screen.getByText('Answer text 2.')).toBeOnTheScreen();
      expect(await getStatus(app)).toBe('failed');
    },
  );

  it('retries the stored request even if the session has changed since', async () => {
    const app = await launchApp();
    app.api.stubFailure(REPORT_ROUTE, 'provider_timeout');
    const session = await endInterview(app);
    await updateSession(app.database, { ...session, status: 'failed', mode: 'voice' });
    app.api.stubResponse(REPORT_ROUTE, buildReport());
    await app.launch(REPORT_PATH);

    await pressButton('Try again');

    const [firstRequest, secondRequest] = app.api.getRequestBodies(REPORT_ROUTE);
    expect(secondRequest).toEqual(firstRequest);
    expect(await screen.findByText('A strong round')).toBeOnTheScreen();
  });

  it('offers a retry after a restart in mid-evaluation', async () => {
    const app = await launchApp();
    app.api.stubPendingResponse(REPORT_ROUTE);
    await endInterview(app);

    await app.launch(REPORT_PATH);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('keeps the answers when the paywall is closed without a purchase', async () => {
    const app = await launchApp();
    app.api.stubFailure(REPORT_ROUTE, 'quota_exceeded');
    app.api.stubResponse('GET /account', buildAccount({ interviews: 3 }));
    await endInterview(app);
    expect(app.getPathname()).toBe('/paywall');

    act(() => router.back());

    expect(await screen.findByRole('button', { name: 'Score my answers' })).toBeEnabled();
    expect(screen.getByText('Answer text 1.')).toBeOnTheScreen();
  });

  it('does not ask for Premium once the quota has renewed', async () => {
    const app = await launchApp();
    app.api.stubFailure(REPORT_ROUTE, 'quota_exceeded');
    await endInterview(app);

    await app.launch(REPORT_PATH);

    expect(await screen.findByText('Ready to be scored')).toBeOnTheScreen();
  });

  it('continues when the paywall closes with a unit available', async () => {
    const app = await launchApp();
    app.api.stubFailure(REPORT_ROUTE, 'quota_exceeded');
    await endInterview(app);
    app.api.stubResponse(REPORT_ROUTE, buildReport());

    act(() => router.back());

    expect(await screen.findByText('A strong round')).toBeOnTheScreen();
  });
});

describe('an interview that ends offline', () => {
  async function endInterviewOffline() {
    const app = await launchApp();
    await setOnline(false);
    await endInterview(app);
    return app;
  }

  it('says that it is waiting for a connection', async () => {
    await endInterviewOffline();

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('is evaluated once on reconnection while its report is open', async () => {
    const app = await endInterviewOffline();

    await setOnline(true);

    expect(await screen.findByText('A strong round')).toBeOnTheScreen();
    expect(app.api.getRequestBodies(REPORT_ROUTE)).toHaveLength(1);
  });

  it('is evaluated on reconnection on another screen, which links to the report', async () => {
    await endInterviewOffline();
    await pressButton('Back');

    await setOnline(true);
    await pressButton('View');

    expect(await screen.findByText('A strong round')).toBeOnTheScreen();
  });

  it('is evaluated at the next launch with a connection', async () => {
    const app = await createTestApp();
    app.api.stubResponse(REPORT_ROUTE, buildReport());
    await createEndedSession(app.database);

    await app.launch();

    expect(await screen.findByText('Your interview report is ready.')).toBeOnTheScreen();
  });

  it('is evaluated again on reconnection after the network failed its request', async () => {
    const app = await launchApp();
    app.api.stubFailure(REPORT_ROUTE);
    await endInterview(app);
    await setOnline(false);
    app.api.stubResponse(REPORT_ROUTE, buildReport());

    await setOnline(true);

    expect(await screen.findByText('A strong round')).toBeOnTheScreen();
  });

  it('is evaluated again when its request fails after the connection has returned', async () => {
    const app = await endInterviewOffline();
    await pressButton('Back');
    const resolveReport = app.api.stubPendingResponse(REPORT_ROUTE);
    await setOnline(true);
    await advanceTime();
    for (const isOnline of [false, true]) await setOnline(isOnline);
    app.api.stubResponse(REPORT_ROUTE, buildReport());

    resolveReport(Promise.reject(new FakeApiFailure()));

    expect(await screen.findByText('Your interview report is ready.')).toBeOnTheScreen();
  });

  it('announces a 402 without opening the paywall over another screen', async () => {
    const app = await endInterviewOffline();
    await pressButton('Back');
    app.api.stubFailure(REPORT_ROUTE, 'quota_exceeded');

    await setOnline(true);

    expect(await screen.findByText(/^We couldn't score your interview/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });

  it('is not announced if it was deleted during its evaluation', async () => {
    const app = await createTestApp();
    const resolveReport = app.api.stubPendingResponse(REPORT_ROUTE);
    await createEndedSession(app.database);
    await app.launch();
    await deleteSession(app.database, SESSION_ID);

    resolveReport(buildReport());
    await advanceTime();

    expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
  });

  it('leaves the queue after a provider failure', async () => {
    const app = await launchApp();
    app.api.stubFailure(REPORT_ROUTE, 'provider_timeout');
    await endInterview(app);

    await app.launch();

    expect(app.api.getRequestBodies(REPORT_ROUTE)).toHaveLength(1);
  });
});
