import { screen } from '@testing-library/react-native';

import {
  buildMetrics,
  buildReport,
  createCompletedSession,
} from '@test/support/interview/reportFactories';
import { REPORT_PATH } from '@test/support/interview/sessionApp';
import { buildTurn, EARLIER_SESSION, SESSION_ID } from '@test/support/interview/sessionFactories';
import { createTestApp, pressButton, selectOption } from '@test/support/testApp';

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
