import { screen } from '@testing-library/react-native';

import { writePreference } from '@/db/account/preferenceRepository';
import { ieltsAttempts } from '@/db/ielts/schema';
import { interviewReports } from '@/db/interview/reportSchema';
import { readPracticeOverview } from '@/db/progress/overviewRepository';
import { TARGET_BAND_PREFERENCE } from '@/domain/ielts/estimates';
import { buildAccount } from '@test/support/account/factories';
import { insertScoredCvAnalysis } from '@test/support/cv/analysis/factories';
import { buildAttempt } from '@test/support/ielts/attemptFactories';
import {
  createCompletedSession,
  createEndedSession,
} from '@test/support/interview/reportFactories';
import { buildTurn, createSession, SESSION_ID } from '@test/support/interview/sessionFactories';
import { createTestApp, pressButton, selectOption, setOnline } from '@test/support/testApp';

async function insertAttempts(app, attempts) {
  for (const overrides of attempts)
    await app.database.insert(ieltsAttempts).values(buildAttempt(overrides));
}

async function createAppWithHistory() {
  const app = await createTestApp();
  await createCompletedSession(app.database);
  await insertAttempts(app, [{ overallBand: 6.5 }]);
  await insertScoredCvAnalysis(app.database);
  return app;
}

describe('Home', () => {
  it('invites a user with no records to start', async () => {
    const app = await createTestApp();

    await app.launch();

    expect(screen.getByText('Start your first practice')).toBeOnTheScreen();
  });

  it('does not count an IELTS task that was only opened', async () => {
    const app = await createTestApp();
    await insertAttempts(app, [
      { status: 'draft', materialId: 'essay', progressCount: 0, submittedAt: null },
    ]);

    await app.launch();

    expect(screen.getByText('Start your first practice')).toBeOnTheScreen();
  });

  it('says that an essay submitted offline is waiting', async () => {
    const app = await createTestApp();
    await insertAttempts(app, [{ status: 'draft', overallBand: null, submittedAt: new Date() }]);
    await setOnline(false);

    await app.launch();

    expect(screen.getByText('Waiting for a connection · Today')).toBeOnTheScreen();
  });

  it('says that an interview ended offline is waiting', async () => {
    const app = await createTestApp();
    await createEndedSession(app.database);
    await setOnline(false);

    await app.launch();

    expect(screen.getByText(/^Waiting for a connection/)).toBeOnTheScreen();
  });

  it('shows the remaining quota on each tile', async () => {
    const app = await createTestApp();
    app.api.stubResponse('GET /account', buildAccount({ ieltsEvaluations: 1 }));

    await app.launch();

    expect(screen.getByRole('button', { name: 'IELTS, 4 free left' })).toBeOnTheScreen();
  });

  it('gives the renewal date once a quota is used up', async () => {
    const app = await createAppWithHistory();
    app.api.stubResponse('GET /account', buildAccount({ cvAnalyses: 2 }));

    await app.launch();

    expect(screen.getByText(/^Free practice renews on 1 /)).toBeOnTheScreen();
  });

  it('keeps the recommendation while an interview is in progress', async () => {
    const app = await createTestApp();
    await createSession(app.database);

    await app.launch();

    expect(screen.getByText('Try the HR interview')).toBeOnTheScreen();
  });

  it('lists the last three activities only', async () => {
    const app = await createTestApp();
    await insertAttempts(
      app,
      [5, 6, 7, 8].map((band) => ({ overallBand: band, submittedAt: new Date(2026, 0, band) })),
    );

    await app.launch();

    const rows = screen.getAllByRole('button', { name: /^Writing Task 2/ });
    expect(rows.map((row) => row.props.accessibilityLabel.slice(-3))).toEqual([
      '8.0',
      '7.0',
      '6.0',
    ]);
  });

  it('opens the recommended interview with its setup filled in', async () => {
    const app = await createTestApp();
    await createCompletedSession(app.database, { role: 'Data Analyst' });
    await app.launch();

    await pressButton('Practise behavioural');

    expect(await screen.findByDisplayValue('Data Analyst')).toBeOnTheScreen();
  });

  it('resumes an interview in progress', async () => {
    const app = await createTestApp();
    await createSession(app.database, { turns: [buildTurn(0, { status: 'open' })] });
    await app.launch();

    await pressButton('Resume interview');

    expect(app.getPathname()).toBe(`/interview/${SESSION_ID}`);
  });

  it('opens the report of an interview that is waiting to be scored', async () => {
    const app = await createTestApp();
    await createEndedSession(app.database);
    app.api.stubPendingResponse('POST /interview/report');
    await app.launch();

    await pressButton(/^Behavioural interview, Being scored/);

    expect(app.getPathname()).toBe(`/interview/${SESSION_ID}/report`);
  });
});

describe('Progress', () => {
  it('opens the report of a tapped point', async () => {
    const app = await createAppWithHistory();
    await app.launch('/progress');

    await pressButton(/^76, /);

    expect(app.getPathname()).toBe(`/interview/${SESSION_ID}/report`);
  });

  it('charts one criterion', async () => {
    const app = await createAppWithHistory();
    await app.launch('/progress');
    await pressButton('Interview score: Overall');

    await selectOption('Relevance');

    expect(screen.getByRole('button', { name: /^9, / })).toBeOnTheScreen();
  });

  it('leaves out results before the time range', async () => {
    const app = await createAppWithHistory();
    await app.database.update(interviewReports).set({ createdAt: new Date(2020, 0, 1) });
    await app.launch('/progress');

    await selectOption('3 months');

    expect(screen.getByText('No interviews in this period.')).toBeOnTheScreen();
  });

  it('says that the points of a long series are averages', async () => {
    const app = await createTestApp();
    await insertAttempts(app, Array(50).fill({ overallBand: 6 }));

    await app.launch('/progress');

    expect(
      await screen.findByText('Each point is an average of up to 3 results'),
    ).toBeOnTheScreen();
  });

  it('shows the target band', async () => {
    const app = await createAppWithHistory();
    await writePreference(app.database, TARGET_BAND_PREFERENCE, 7.5);

    await app.launch('/progress');

    expect(await screen.findByText('Target 7.5')).toBeOnTheScreen();
  });

  it('leaves a retake out of the band chart', async () => {
    const app = await createTestApp();
    await insertAttempts(app, [{ overallBand: 6 }, { overallBand: 9, isRetake: true }]);

    await app.launch('/progress');

    expect(await screen.findByText(/^1 result ·/)).toBeOnTheScreen();
  });

  it('starts a set with the most missed question type', async () => {
    const app = await createTestApp();
    const questionTypeCounts = [{ type: 'matching_headings', correctCount: 1, incorrectCount: 4 }];
    await insertAttempts(app, [{ module: 'reading', questionTypeCounts }]);
    await app.launch('/progress');

    await pressButton(/^Practise “Matching headings”/);

    expect(app.getPathname()).toMatch(/^\/ielts\/reading\/.+/);
  });

  it('counts the scored practice of each area', async () => {
    const app = await createAppWithHistory();
    await insertAttempts(app, [{}, { status: 'draft', overallBand: null }]);

    const { counts } = await readPracticeOverview(app.database);

    expect(counts).toEqual({ interview: 1, ielts: 2, cv: 1 });
  });
});

describe('History', () => {
  it('filters by area', async () => {
    const app = await createAppWithHistory();
    await app.launch('/history');

    await selectOption('CV');

    const rows = screen.getAllByRole('button', { name: /^(CV check|Writing|Behavioural)/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'CV check, Amara CV.pdf · Today, 68',
    ]);
  });

  it('explains an empty list', async () => {
    const app = await createTestApp();

    await app.launch('/history');

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });
});
