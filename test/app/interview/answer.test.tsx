import { screen } from '@testing-library/react-native';

import {
  ANSWER_PATH,
  createAppWithReport,
  FEEDBACK_ROUTE,
  launchWithReport,
  SPOKEN_TURN,
} from '@test/support/interview/answerApp';
import {
  buildAnswerFeedback,
  createCompletedSession,
} from '@test/support/interview/reportFactories';
import { buildTurn, SESSION_ID } from '@test/support/interview/sessionFactories';
import { createTestApp, pressButton, selectOption, setOnline } from '@test/support/testApp';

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

  it('says that a recording has been deleted', async () => {
    await launchWithReport(ANSWER_PATH, SPOKEN_TURN);

    expect(await screen.findByText('Recording no longer on this phone')).toBeOnTheScreen();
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
