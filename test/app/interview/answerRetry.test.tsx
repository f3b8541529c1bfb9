import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { interviewReports } from '@/db/interview/reportSchema';
import {
  ANSWER_PATH,
  FEEDBACK_ROUTE,
  launchWithReport,
  RETRY_FEEDBACK,
  RETRY_TEXT,
  SPOKEN_TURN,
} from '@test/support/interview/answerApp';
import { advanceTime, fillField, pressButton, setOnline } from '@test/support/testApp';

const RETRY_PATH = `${ANSWER_PATH}/retry`;

async function recordSpeech(app, durationMs: number) {
  await pressButton('Start answering');
  act(() => app.services.microphone.emitSpeech(durationMs));
  await advanceTime();
}

describe('retrying a question', () => {
  it("shows the new feedback beside the old and leaves the report's score alone", async () => {
    const app = await launchWithReport(RETRY_PATH);

    await fillField('Your new answer', RETRY_TEXT);
    await pressButton('Get feedback');

    expect(await screen.findByLabelText('Score: first try 6, retry 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Result: missing, then covered')).toBeOnTheScreen();
    expect(await app.database.select().from(interviewReports)).toMatchObject([{ overall: 76 }]);
  });

  it('shows what the last try missed', async () => {
    await launchWithReport(RETRY_PATH);

    expect(await screen.findByLabelText('Result: missing')).toBeOnTheScreen();
  });

  it("lists the retry on the answer's page", async () => {
    await launchWithReport(ANSWER_PATH);
    await pressButton('Retry this question');
    await fillField('Your new answer', RETRY_TEXT);
    await pressButton('Get feedback');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Retry 1.*8\/10$/ })).toBeOnTheScreen();
  });

  it('shows feedback that arrives after the screen was closed and reopened', async () => {
    const app = await launchWithReport(ANSWER_PATH);
    await pressButton('Retry this question');
    await fillField('Your new answer', RETRY_TEXT);
    const resolveFeedback = app.api.stubPendingResponse(FEEDBACK_ROUTE);
    await pressButton('Get feedback');
    await pressButton('Back');
    await pressButton('Retry this question');

    resolveFeedback(RETRY_FEEDBACK);

    expect(await screen.findByText('Now it has a result.')).toBeOnTheScreen();
  });

  it('keeps an unsent answer across a restart', async () => {
    const app = await launchWithReport(RETRY_PATH);
    await fillField('Your new answer', RETRY_TEXT);

    await app.launch(RETRY_PATH);

    expect(await screen.findByDisplayValue(RETRY_TEXT)).toBeOnTheScreen();
  });

  it('keeps a sent answer across a restart before its feedback', async () => {
    const app = await launchWithReport(RETRY_PATH);
    await fillField('Your new answer', RETRY_TEXT);
    app.api.stubPendingResponse(FEEDBACK_ROUTE);
    await pressButton('Get feedback');

    await app.launch(RETRY_PATH);

    expect(await screen.findByDisplayValue(RETRY_TEXT)).toBeOnTheScreen();
  });

  it('refuses an answer past the length limit', async () => {
    await launchWithReport(RETRY_PATH);

    await fillField('Your new answer', 'a'.repeat(6002));

    expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get feedback' })).toBeDisabled();
  });

  it('disables feedback while offline', async () => {
    await launchWithReport(RETRY_PATH);
    await fillField('Your new answer', RETRY_TEXT);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Get feedback' })).toBeDisabled();
  });

  it('gets feedback on a spoken retry', async () => {
    const app = await launchWithReport(RETRY_PATH, SPOKEN_TURN);
    await recordSpeech(app, 6000);

    await pressButton('Finish answer');

    expect(await screen.findByText('Now it has a result.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
  });

  it('keeps a spoken retry whose feedback failed', async () => {
    const app = await launchWithReport(RETRY_PATH, SPOKEN_TURN);
    app.api.stubFailure(FEEDBACK_ROUTE, 'provider_timeout');
    await recordSpeech(app, 6000);

    await pressButton('Finish answer');

    expect(await screen.findByText(/^Your answer is saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get feedback' })).toBeEnabled();
  });

  it('resumes a recording that a restart interrupted', async () => {
    const app = await launchWithReport(RETRY_PATH, SPOKEN_TURN);
    await recordSpeech(app, 6000);

    await app.launch(RETRY_PATH);

    expect(await screen.findByText('Paused. Tap to carry on.')).toBeOnTheScreen();
  });

  it('moves the words spoken so far into the field on a switch to typing', async () => {
    const app = await launchWithReport(RETRY_PATH, SPOKEN_TURN);
    await recordSpeech(app, 6000);

    await pressButton('Type instead');

    expect(await screen.findByDisplayValue(RETRY_TEXT)).toBeOnTheScreen();
  });

  it('does not repeat spoken words on a second switch to typing', async () => {
    const app = await launchWithReport(RETRY_PATH, SPOKEN_TURN);
    await recordSpeech(app, 12_000);
    app.api.stubPendingResponse('POST /media/speech');
    await pressButton('Type instead');

    await pressButton('Speak instead');
    await pressButton('Type instead');

    expect(screen.getByLabelText('Your new answer')).toHaveDisplayValue(RETRY_TEXT);
  });

  it('keeps typed text when a later recording is started again', async () => {
    const app = await launchWithReport(RETRY_PATH);
    await fillField('Your new answer', 'A typed start.');
    await pressButton('Speak instead');
    await recordSpeech(app, 2000);

    await pressButton('Start again');
    await pressButton('Type instead');

    expect(screen.getByDisplayValue('A typed start.')).toBeOnTheScreen();
  });

  it('leaves the microphone off when the screen closes during the permission request', async () => {
    const app = await launchWithReport(ANSWER_PATH, SPOKEN_TURN);
    let resolvePermission;
    app.services.microphone.requestPermission = () =>
      new Promise((resolve) => (resolvePermission = resolve));
    await pressButton('Retry this question');
    await pressButton('Start answering');
    await pressButton('Back');

    resolvePermission('granted');
    await advanceTime();

    expect(app.services.microphone.isRecording).toBe(false);
  });

  it('turns the microphone off when another screen opens over it', async () => {
    const app = await launchWithReport(RETRY_PATH, SPOKEN_TURN);
    await recordSpeech(app, 2000);

    act(() => router.navigate('/interview/history'));
    await advanceTime();

    expect(app.services.microphone.isRecording).toBe(false);
  });

  it('keeps recording after a double tap on the record button', async () => {
    const app = await launchWithReport(RETRY_PATH, SPOKEN_TURN);
    await recordSpeech(app, 200);

    await pressButton('Finish answer');

    expect(app.services.microphone.isRecording).toBe(true);
  });

  it('rejects a spoken retry under five seconds', async () => {
    const app = await launchWithReport(RETRY_PATH, SPOKEN_TURN);
    await recordSpeech(app, 2000);

    await pressButton('Finish answer');

    expect(await screen.findByText('Answer too short')).toBeOnTheScreen();
  });

  it('falls back to typing when the microphone is refused', async () => {
    const app = await launchWithReport(RETRY_PATH, SPOKEN_TURN);
    app.services.microphone.permission = 'denied';

    await pressButton('Start answering');

    expect(screen.getByText(/^Microphone access is off/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your new answer')).toBeOnTheScreen();
  });
});
