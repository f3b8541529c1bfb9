import { act, screen } from '@testing-library/react-native';

import { interviewReports } from '@/db/interview/reportSchema';
import {
  buildAnswerFeedback,
  buildMetrics,
  createCompletedSession,
} from '@test/support/interview/reportFactories';
import { buildTurn, SESSION_ID } from '@test/support/interview/sessionFactories';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  selectOption,
  setOnline,
} from '@test/support/testApp';

const ANSWER_PATH = `/interview/${SESSION_ID}/answers/0`;
const RETRY_PATH = `${ANSWER_PATH}/retry`;
const FEEDBACK_ROUTE = 'POST /interview/answer-feedback';
const SPOKEN_TURN = { recordingId: `${SESSION_ID}/0`, metrics: buildMetrics() };
const RETRY_TEXT = 'We shipped on the day.';
const RETRY_FEEDBACK = buildAnswerFeedback({
  score: 8,
  summary: 'Now it has a result.',
  expectedPoints: [
    { label: 'Situation', isCovered: true },
    { label: 'Result', isCovered: true },
  ],
});

async function createAppWithReport(turnOverrides = {}) {
  const app = await createTestApp();
  await createCompletedSession(app.database, {
    turns: [buildTurn(0, turnOverrides), buildTurn(1)],
  });
  app.api.stubResponse('POST /media/speech', { text: RETRY_TEXT });
  app.api.stubResponse(FEEDBACK_ROUTE, ({ turn }) =>
    turn.answerText.startsWith(RETRY_TEXT) ? RETRY_FEEDBACK : buildAnswerFeedback(),
  );
  return app;
}

async function launchWithReport(path: string, turnOverrides = {}) {
  const app = await createAppWithReport(turnOverrides);
  await app.launch(path);
  return app;
}

async function recordSpeech(app, durationMs: number) {
  await pressButton('Start answering');
  act(() => app.services.microphone.emitSpeech(durationMs));
  await advanceTime();
}

describe("an answer's page", () => {
  it('shows the points covered and missing, and a stronger version', async () => {
    await launchWithReport(ANSWER_PATH);

    expect(await screen.findByLabelText('Situation: covered')).toBeOnTheScreen();
    expect(screen.getByLabelText('Result: missing')).toBeOnTheScreen();
    expect(screen.getByText('[what changed]')).toBeOnTheScreen();
  });

  it('names a factual error', async () => {
    const app = await createAppWithReport();
    const factualErrors = [{ correction: 'Each index slows writes.' }];
    app.api.stubResponse(FEEDBACK_ROUTE, buildAnswerFeedback({ factualErrors }));

    await app.launch(ANSWER_PATH);

    expect(await screen.findByText('Each index slows writes.')).toBeOnTheScreen();
  });

  it('shows the answer while its feedback loads', async () => {
    const app = await createAppWithReport();
    app.api.stubPendingResponse(FEEDBACK_ROUTE);

    await app.launch(ANSWER_PATH);

    expect(await screen.findByText('Answer text 1.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('requests the feedback only once across restarts', async () => {
    const app = await launchWithReport(ANSWER_PATH);
    await screen.findByText('A clear start.');

    await app.launch(ANSWER_PATH);

    expect(await screen.findByText('A clear start.')).toBeOnTheScreen();
    expect(app.api.getRequestBodies(FEEDBACK_ROUTE)).toHaveLength(1);
  });

  it('loads the feedback on a retry after a failure', async () => {
    const app = await createAppWithReport();
    app.api.stubFailure(FEEDBACK_ROUTE, 'provider_unavailable');
    await app.launch(ANSWER_PATH);
    await screen.findByText(/The AI isn't available/);
    app.api.stubResponse(FEEDBACK_ROUTE, buildAnswerFeedback());

    await pressButton('Try again');

    expect(await screen.findByText('A clear start.')).toBeOnTheScreen();
  });

  it('loads the feedback on reconnection', async () => {
    const app = await createAppWithReport();
    await app.launch(`/interview/${SESSION_ID}/report`);
    await setOnline(false);
    await selectOption('Answers');
    await pressButton('See feedback on Question 1');
    await screen.findByText(/will load when you're back online/);

    await setOnline(true);

    expect(await screen.findByText('A clear start.')).toBeOnTheScreen();
  });

  it('replays a stored recording', async () => {
    const app = await createAppWithReport(SPOKEN_TURN);
    await app.fileStore.appendBytes(`recordings/${SESSION_ID}/0.pcm`, new Uint8Array(32_000));
    await app.launch(ANSWER_PATH);

    await pressButton('Play recording');

    expect(app.services.audioPlayer.isPlaying).toBe(true);
  });

  it('explains a recording that was removed to save space', async () => {
    await launchWithReport(ANSWER_PATH, SPOKEN_TURN);

    expect(await screen.findByText(/The oldest ones go first/)).toBeOnTheScreen();
  });

  it('leads on to the next answer', async () => {
    await launchWithReport(ANSWER_PATH);

    await pressButton('Next answer, Question 2');

    expect(await screen.findByText('Answer text 2.')).toBeOnTheScreen();
  });

  it('shows the main question above a follow-up', async () => {
    const app = await createTestApp();
    const turns = [buildTurn(0, { question: 'Why us?' }), buildTurn(1, { isFollowUp: true })];
    await createCompletedSession(app.database, { turns });
    app.api.stubResponse(FEEDBACK_ROUTE, buildAnswerFeedback());

    await app.launch(`/interview/${SESSION_ID}/answers/1`);

    expect(await screen.findByText('After “Why us?”')).toBeOnTheScreen();
  });

  it('has no page for a skipped question', async () => {
    await launchWithReport(ANSWER_PATH, { status: 'skipped' });

    expect(await screen.findByText("This isn't here")).toBeOnTheScreen();
  });
});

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
