import { createTestApp } from '../testApp';
import { buildAnswerFeedback, buildMetrics, createCompletedSession } from './reportFactories';
import { buildTurn, SESSION_ID } from './sessionFactories';

export const ANSWER_PATH = `/interview/${SESSION_ID}/answers/0`;
export const FEEDBACK_ROUTE = 'POST /interview/answer-feedback';
export const SPOKEN_TURN = { recordingId: `${SESSION_ID}/0`, metrics: buildMetrics() };
export const RETRY_TEXT = 'We shipped on the day.';
export const RETRY_FEEDBACK = buildAnswerFeedback({
  score: 8,
  summary: 'Now it has a result.',
  expectedPoints: [
    { label: 'Situation', isCovered: true },
    { label: 'Result', isCovered: true },
  ],
});

export async function createAppWithReport(turnOverrides = {}) {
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

export async function launchWithReport(path: string, turnOverrides = {}) {
  const app = await createAppWithReport(turnOverrides);
  await app.launch(path);
  return app;
}
