import { screen } from '@testing-library/react-native';

import { interviewSessions } from '@/db/interview/sessionSchema';
import {
  ANSWER_PATH,
  FEEDBACK_ROUTE,
  launchWithReport,
  RETRY_TEXT,
} from '@test/support/interview/answerApp';
import { createEndedSession } from '@test/support/interview/reportFactories';
import {
  createInterviewApp,
  emitDeviceEvent,
  REPORT_PATH,
  REPORT_ROUTE,
  SESSION_PATH,
} from '@test/support/interview/sessionApp';
import { buildTurn, createSession } from '@test/support/interview/sessionFactories';
import { doubleTapButton, fillField, pressButton } from '@test/support/testApp';

async function listTurnStatuses(app) {
  return (await app.findStoredSession()).turns.map(({ status }) => status);
}

describe('a double tap', () => {
  it('on Start interview creates one session', async () => {
    const app = await createInterviewApp();
    await app.launch('/interview/setup');

    await doubleTapButton('Start interview');

    expect(await app.database.select().from(interviewSessions)).toHaveLength(1);
  });

  it('on Join asks one question', async () => {
    const app = await createInterviewApp();
    await createSession(app.database);
    await app.launch(SESSION_PATH);

    await doubleTapButton('Join');

    expect(await listTurnStatuses(app)).toEqual(['open']);
  });

  it('on Not now goes back one screen', async () => {
    const app = await createInterviewApp();
    await app.launch();
    await pressButton('New interview');
    await pressButton('Start interview');

    await doubleTapButton('Not now');

    expect(app.getPathname()).toBe('/interview/setup');
  });

  it('on Send answer sends one answer', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    await fillField('Your answer', 'We shipped it.');

    await doubleTapButton('Send answer');

    expect(await listTurnStatuses(app)).toEqual(['answered', 'open']);
  });

  it('on Finish answer ends one answer', async () => {
    const app = await createInterviewApp();
    await app.joinSession({ mode: 'voice' });
    await pressButton('Start answering');
    await emitDeviceEvent(() => app.services.microphone.emitSpeech(6000));

    await doubleTapButton('Finish answer');

    expect(await listTurnStatuses(app)).toEqual(['answered', 'open']);
  });

  it('on Skip question skips one question', async () => {
    const app = await createInterviewApp();
    await app.joinSession();
    await pressButton('Skip');

    await doubleTapButton('Skip question');

    expect(await listTurnStatuses(app)).toEqual(['skipped', 'open']);
  });

  it('on End and get my report requests one report', async () => {
    const app = await createInterviewApp();
    await app.joinSession({ turns: [buildTurn(0), buildTurn(1)] });
    await pressButton('End');

    await doubleTapButton('End and get my report');

    await screen.findByText('Maya is scoring your answers');
    expect(app.api.getRequestBodies(REPORT_ROUTE)).toHaveLength(1);
  });

  it('on Try again requests one report', async () => {
    const app = await createInterviewApp();
    await createEndedSession(app.database, { status: 'failed' });
    await app.launch(REPORT_PATH);

    await doubleTapButton('Try again');

    expect(app.api.getRequestBodies(REPORT_ROUTE)).toHaveLength(1);
  });

  it('on Get feedback sends one retry', async () => {
    const app = await launchWithReport(`${ANSWER_PATH}/retry`);
    await fillField('Your new answer', RETRY_TEXT);

    await doubleTapButton('Get feedback');

    const answerTexts = app.api.getRequestBodies(FEEDBACK_ROUTE).map(({ turn }) => turn.answerText);
    expect(answerTexts).toEqual(['Answer text 1.', RETRY_TEXT]);
  });
});
