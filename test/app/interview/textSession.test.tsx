import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAccount, PREMIUM_ENTITLEMENT } from '@test/support/account/factories';
import {
  createInterviewApp,
  REPORT_PATH,
  REPORT_ROUTE,
  sendAnswer,
  SESSION_PATH,
  TURN_ROUTE,
} from '@test/support/interview/sessionApp';
import { buildTurn, createSession } from '@test/support/interview/sessionFactories';
import {
  answerTurnRequest,
  CLARIFICATION_TEXT,
  FOLLOW_UP_TEXT,
} from '@test/support/interview/turnResponses';
import { advanceTime, fillField, pressButton, setOnline } from '@test/support/testApp';

describe('the conversation', () => {
  it('asks a follow-up under the same question number', async () => {
    const app = await createInterviewApp();
    await app.joinSession();

    await sendAnswer('I led the launch.');

    expect(screen.getByText(FOLLOW_UP_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
  });

  it('answers a clarifying question and keeps the question open', async () => {
    const app = await createInterviewApp();
    await app.joinSession();

    await sendAnswer('How many users?');

    expect(screen.getByText(CLARIFICATION_TEXT)).toBeOnTheScreen();
    expect((await app.findStoredSession()).turns).toMatchObject([
      { status: 'open', answerText: '' },
    ]);
  });

  it('does not overwrite the session from under a second screen that has rejoined it', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    act(() => router.navigate('/interview/history'));
    await pressButton(/^Behavioural/);
    await pressButton('Rejoin');
    await advanceTime(2000);
    await sendAnswer('I led the launch.');

    await advanceTime(3500);

    expect((await app.findStoredSession()).turns).toHaveLength(2);
  });

  it('stops the clock under another screen', async () => {
    const app = await createInterviewApp();
    await app.joinSession({ elapsedSec: 75 });
    act(() => router.navigate('/paywall'));

    await advanceTime(10_000);
    await pressButton('Close');

    expect(screen.getByText(/ · 1:15$/)).toBeOnTheScreen();
  });

  it('keeps the design problem on screen', async () => {
    const app = await createInterviewApp();
    app.api.stubResponse(TURN_ROUTE, (request) => ({
      ...answerTurnRequest(request),
      problem: { title: 'A queue', statement: 'Design a queue.' },
    }));
    await app.joinSession({ type: 'system_design' });

    await sendAnswer('It needs ordering.');

    expect(
      screen.getByRole('button', { name: 'The problem: A queue. Design a queue.' }),
    ).toBeOnTheScreen();
  });

  it('skips a question after a confirmation', async () => {
    const app = await createInterviewApp();
    await app.joinSession();

    await pressButton('Skip');
    await pressButton('Skip question');

    expect(screen.getByText('Skipped')).toBeOnTheScreen();
    expect(screen.getByText('Question text 2?')).toBeOnTheScreen();
  });

  it('opens the report after the last answer', async () => {
    const app = await createInterviewApp();
    await app.joinSession({ turns: [buildTurn(0), buildTurn(1)] });

    await sendAnswer('We shipped it.');
    await advanceTime();

    expect(app.getPathname()).toBe(REPORT_PATH);
  });

  it('refuses an answer over the limit and says by how much', async () => {
    const app = await createInterviewApp();
    await app.joinSession();

    await fillField('Your answer', 'a'.repeat(6012));

    expect(screen.getByText(/^Your answer is 12 characters too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send answer' })).toBeDisabled();
  });

  it('disables sending offline', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    await fillField('Your answer', 'We shipped it.');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send answer' })).toBeDisabled();
  });
});

describe('ending', () => {
  it('abandons the session after one answer', async () => {
    const app = await createInterviewApp();
    await app.joinSession({ turns: [buildTurn(0)] });

    await pressButton('End');
    expect(screen.getByText(/This won't use a free interview/)).toBeOnTheScreen();
    await pressButton('End without a report');

    expect((await app.findStoredSession()).status).toBe('abandoned');
    expect(app.api.getRequestBodies(REPORT_ROUTE)).toEqual([]);
  });

  it('opens the report after two answers', async () => {
    const app = await createInterviewApp();
    await app.joinSession({ turns: [buildTurn(0), buildTurn(1)] });

    await pressButton('End');
    expect(screen.getByText(/This uses one free interview/)).toBeOnTheScreen();
    await pressButton('End and get my report');
    await advanceTime();

    expect(app.getPathname()).toBe(REPORT_PATH);
  });

  it('leaves a session in progress to finish later', async () => {
    const app = await createInterviewApp();
    await app.joinSession();

    await pressButton('End');
    await pressButton('Save and finish later');

    expect(app.getPathname()).toBe('/');
    expect(await app.findStoredSession()).toMatchObject({ status: 'in_progress', endedAt: null });
  });
});

describe('a restart', () => {
  it('on the join screen still starts with the first question', async () => {
    const app = await createInterviewApp();
    await createSession(app.database);
    await app.launch(SESSION_PATH);

    await app.launch(SESSION_PATH);
    await pressButton('Join');

    expect(screen.getByText('Question text 1?')).toBeOnTheScreen();
  });

  it('while typing keeps the unsent answer', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    await fillField('Your answer', 'Half an ans');

    await app.rejoinAfterRestart();

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Half an ans');
  });

  it('continues the clock without the time spent away', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    await advanceTime(12_000);
    await app.launch(SESSION_PATH);
    await advanceTime(60_000);

    await pressButton('Rejoin');

    expect(screen.getByText(/ · 0:10$/)).toBeOnTheScreen();
  });

  it('before the response requests it for the stored answer', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    app.api.stubPendingResponse(TURN_ROUTE);
    await sendAnswer('I led the launch.');
    app.api.stubResponse(TURN_ROUTE, answerTurnRequest);

    await app.rejoinAfterRestart();

    expect(screen.getByText(FOLLOW_UP_TEXT)).toBeOnTheScreen();
  });

  it('after a clarification keeps it in the conversation', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    await sendAnswer('How many users?');

    await app.rejoinAfterRestart();

    expect(screen.getByText(CLARIFICATION_TEXT)).toBeOnTheScreen();
  });

  it('before the response to the last answer still leads to the report', async () => {
    const app = await createInterviewApp();
    await app.joinSession({ turns: [buildTurn(0), buildTurn(1)] });
    app.api.stubPendingResponse(TURN_ROUTE);
    await sendAnswer('We shipped it.');
    app.api.stubResponse(TURN_ROUTE, answerTurnRequest);

    await app.rejoinAfterRestart();

    expect(await screen.findByText(/^Your 3 answers are saved/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('retries a first question that failed', async () => {
    const app = await createInterviewApp();
    app.api.stubFailure(TURN_ROUTE, 'provider_timeout');
    await app.joinSession();
    app.api.stubResponse(TURN_ROUTE, answerTurnRequest);

    await pressButton('Retry');

    expect(screen.getByText('Question text 1?')).toBeOnTheScreen();
  });

  it('lets the candidate reword an answer that was refused', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    app.api.stubFailure(TURN_ROUTE, 'provider_refused');
    await sendAnswer('We shipped it.');

    await pressButton('Edit my answer');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('We shipped it.');
  });

  it('does not reopen the paywall when the retry gets another 402', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    app.api.stubFailure(TURN_ROUTE, 'quota_exceeded');
    await sendAnswer('We shipped it.');

    await pressButton('Close');
    await advanceTime();

    expect(app.getPathname()).toBe(SESSION_PATH);
    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  });

  it('opens the paywall on a 402, and continues after a purchase', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    app.api.stubFailure(TURN_ROUTE, 'quota_exceeded');
    await sendAnswer('We shipped it.');
    app.api.stubResponse(TURN_ROUTE, answerTurnRequest);
    app.services.billing.purchase.mockImplementation(async () => {
      app.api.stubResponse('GET /account', buildAccount({}, PREMIUM_ENTITLEMENT));
      return PREMIUM_ENTITLEMENT;
    });

    await pressButton('Get Premium');
    await pressButton('Continue');

    expect(await screen.findByText('Question text 2?')).toBeOnTheScreen();
  });
});
