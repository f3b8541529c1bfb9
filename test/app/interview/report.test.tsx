import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { interviewReports } from '@/db/interview/reportSchema';
import { findSession, updateSession } from '@/db/interview/sessionRepository';
import { buildAccount } from '@test/support/account/factories';
import {
  buildMetrics,
  buildReport,
  createCompletedSession,
  createEndedSession,
} from '@test/support/interview/reportFactories';
import { buildTurn, SESSION_ID } from '@test/support/interview/sessionFactories';
import {
  advanceTime,
  createTestApp,
  pressButton,
  selectOption,
  setOnline,
} from '@test/support/testApp';

const REPORT_PATH = `/interview/${SESSION_ID}/report`;
const REPORT_ROUTE = 'POST /interview/report';
const EARLIER_SESSION = {
  id: '33333333-3333-4333-8333-333333333333',
  startedAt: new Date('2026-02-01T10:00:00Z'),
};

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

/** The session is created after launch, which would otherwise mark it as interrupted. */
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
    app.api.stubFailure(REPORT_ROUTE);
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

  it('waits while offline and continues on reconnection', async () => {
    const app = await launchApp();
    await setOnline(false);
    await endInterview(app);
    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();

    await setOnline(true);

    expect(await screen.findByText('A strong round')).toBeOnTheScreen();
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

  it('continues when the paywall closes with a unit available', async () => {
    const app = await launchApp();
    app.api.stubFailure(REPORT_ROUTE, 'quota_exceeded');
    await endInterview(app);
    app.api.stubResponse(REPORT_ROUTE, buildReport());

    act(() => router.back());

    expect(await screen.findByText('A strong round')).toBeOnTheScreen();
  });
});

describe('a report', () => {
  async function launchReport(overrides = {}, earlierOverrides?) {
    const app = await createTestApp();
    await createCompletedSession(app.database, overrides);
    if (earlierOverrides) {
      const earlierSession = { ...EARLIER_SESSION, ...earlierOverrides };
      await createCompletedSession(app.database, earlierSession, buildReport({ overall: 68 }));
    }
    await app.launch(REPORT_PATH);
    await screen.findByText('A strong round');
    return app;
  }

  it('shows the score, comments, quoted strengths and next steps', async () => {
    await launchReport();

    expect(screen.getByLabelText('76 out of 100')).toBeOnTheScreen();
    expect(screen.getByText('Two stories had no result.')).toBeOnTheScreen();
    expect(screen.getByText('“Answer text” · Question 2')).toBeOnTheScreen();
    expect(screen.getByText('End on a number')).toBeOnTheScreen();
  });

  it('shows the change since the last interview of that type and role', async () => {
    await launchReport({}, { role: 'product manager' });

    expect(screen.getByText('Up 8 on last time')).toBeOnTheScreen();
  });

  it.each([{ type: 'technical' }, { role: 'Designer' }, { startedAt: new Date('2026-04-01') }])(
    'does not compare with an interview that has %o',
    async (earlierOverrides) => {
      await launchReport({}, earlierOverrides);

      expect(screen.queryByText(/last time/)).toBeNull();
    },
  );

  it('says nothing about the voice of a typed interview', async () => {
    await launchReport();

    expect(screen.queryByText('How you sounded')).toBeNull();
  });

  it('shows the delivery of spoken answers against its range', async () => {
    await launchReport({ mode: 'voice', turns: [buildTurn(0, { metrics: buildMetrics() })] });

    expect(screen.getByText('148')).toBeOnTheScreen();
    expect(screen.getByText(/^Aim for 110–170 words/)).toBeOnTheScreen();
  });

  it("opens an answer's page from the Answers section", async () => {
    const app = await launchReport();
    await selectOption('Answers');

    await pressButton('See feedback on Question 2');

    expect(app.getPathname()).toBe(`/interview/${SESSION_ID}/answers/1`);
  });

  it('opens the retry of the question that a next step names', async () => {
    const app = await launchReport();

    await pressButton('Retry question 2');

    expect(app.getPathname()).toBe(`/interview/${SESSION_ID}/answers/1/retry`);
  });

  it('opens Setup with the same role from Practise again', async () => {
    await launchReport({ role: 'Staff Nurse' });

    await pressButton('Practise again');

    expect(await screen.findByDisplayValue('Staff Nurse')).toBeOnTheScreen();
  });

  it('says so when the interview has been deleted', async () => {
    const app = await createTestApp();

    await app.launch(REPORT_PATH);

    expect(await screen.findByText("This isn't here")).toBeOnTheScreen();
  });
});

describe('the interview history', () => {
  it('explains itself when empty', async () => {
    const app = await createTestApp();

    await app.launch('/interview/history');

    expect(await screen.findByText('No interviews yet')).toBeOnTheScreen();
  });

  it('lists the newest interview first, with its score or status', async () => {
    const app = await createTestApp();
    await createEndedSession(app.database, { ...EARLIER_SESSION, status: 'abandoned' });
    await createCompletedSession(app.database);

    await app.launch('/interview/history');

    const rows = await screen.findAllByRole('button', { name: /^Behavioural, / });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/76$/);
    expect(rows[1]).toHaveTextContent(/Ended early/);
  });

  it('deletes an interview with its report and recordings', async () => {
    const app = await createTestApp();
    await createCompletedSession(app.database);
    await app.fileStore.appendBytes(`recordings/${SESSION_ID}/0.pcm`, new Uint8Array(2));
    await app.launch('/interview/history');

    await pressButton(/^Delete .*Product Manager/);
    await pressButton('Delete interview');

    expect(await screen.findByText('No interviews yet')).toBeOnTheScreen();
    expect(await app.database.select().from(interviewReports)).toEqual([]);
    expect(app.fileStore.files.size).toBe(0);
  });
});
