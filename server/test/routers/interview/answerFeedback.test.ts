import { describe, expect, it } from 'vitest';

import { ROLE_FAMILIES } from '../../../src/content/interview/index.js';
import {
  buildAnswerFeedbackReply,
  buildAnswerFeedbackRequest,
  buildReportRequest,
  buildTurn,
} from '../../support/interviewRequests.js';
import { startTestServer } from '../../support/testServer.js';
import { createUser } from '../../support/users.js';

const { provider, sendAuthenticatedPost } = await startTestServer();

const PATH = '/interview/answer-feedback';

/** The report uses the user's last unit. */
async function createReportedSession() {
  const user = await createUser({ usedInterviewCount: 2 });
  const request = buildReportRequest();
  await sendAuthenticatedPost(user, '/interview/report', request);
  return { user, sessionId: request.sessionId };
}

async function requestFeedback(overrides = {}) {
  const { user, sessionId } = await createReportedSession();
  return sendAuthenticatedPost(user, PATH, buildAnswerFeedbackRequest({ sessionId, ...overrides }));
}

function setFeedbackReply(overrides) {
  provider.replyBuilders.interview_answer_feedback = () => buildAnswerFeedbackReply(overrides);
}

describe('POST /interview/answer-feedback', () => {
  it('marks the parts of STAR in a behavioural answer, with verified quotes', async () => {
    setFeedbackReply({
      expectedPoints: [
        { label: 'Situation', isCovered: true, quote: 'the query plan' },
        { label: 'Task', isCovered: true, quote: 'words that were never said' },
        { label: 'Action', isCovered: false, quote: 'add an index' },
      ],
    });

    const response = await requestFeedback({ type: 'behavioral' });

    expect(response.body.expectedPoints).toEqual([
      {
        label: 'Situation',
        isCovered: true,
        quote: { text: 'the query plan', startIndex: 13, endIndex: 27 },
      },
      { label: 'Task', isCovered: true },
      { label: 'Action', isCovered: false },
      { label: 'Result', isCovered: false },
    ]);
  });

  it("lists the competency's expected points for a technical answer", async () => {
    const [competency] = ROLE_FAMILIES.software.competencies.technical;

    const response = await requestFeedback({ turn: buildTurn({ competencyId: competency.id }) });

    expect(response.body.expectedPoints.map(({ label }) => label)).toEqual(
      competency.expectedPoints,
    );
  });

  it('replaces a number and a skill that the candidate never gave', async () => {
    setFeedbackReply({ suggestedAnswer: 'I cut the time by 40% with Kubernetes.' });

    const response = await requestFeedback({ jobDescription: 'We use Kubernetes.' });

    expect(response.body.suggestedAnswer).toBe(
      'I cut the time by [your figure] with [name or skill].',
    );
  });

  it.each([
    ['technical', 'I would profile the SQL first.'],
    ['behavioral', 'I would profile the [name or skill] first.'],
  ])('rewrites a term from a %s question as "%s"', async (type, expectedAnswer) => {
    setFeedbackReply({ suggestedAnswer: 'I would profile the SQL first.' });

    const response = await requestFeedback({
      type,
      turn: buildTurn({ question: 'Tell me about slow SQL.' }),
    });

    expect(response.body.suggestedAnswer).toBe(expectedAnswer);
  });

  it('keeps a fact from the CV', async () => {
    setFeedbackReply({ suggestedAnswer: 'I tuned queries at Northwind.' });

    const response = await requestFeedback({ cvText: 'Engineer at Northwind' });

    expect(response.body.suggestedAnswer).toBe('I tuned queries at Northwind.');
  });

  it('names a factual error and keeps it out of the suggested answer', async () => {
    const correction = 'Each index slows writes.';
    setFeedbackReply({
      factualErrors: [{ quote: 'Indexes make writes faster', correction }],
      suggestedAnswer: 'I add an index. Indexes make writes faster.',
    });

    const response = await requestFeedback({
      turn: buildTurn({ answerText: 'Indexes make writes faster.' }),
    });

    expect(response.body).toMatchObject({
      factualErrors: [{ correction, quote: { startIndex: 0, endIndex: 26 } }],
      suggestedAnswer: 'I add an index. [give the corrected point here].',
    });
  });

  it('returns 400 for a skipped turn', async () => {
    const response = await requestFeedback({ turn: buildTurn({ isSkipped: true }) });

    expect(response.status).toBe(400);
  });

  it('returns 404 for a session with no report', async () => {
    const user = await createUser();

    const response = await sendAuthenticatedPost(user, PATH, buildAnswerFeedbackRequest());

    expect(response.status).toBe(404);
  });

  it('allows 60 successful requests per session', async () => {
    const { user, sessionId } = await createReportedSession();
    const sendRequest = () =>
      sendAuthenticatedPost(user, PATH, buildAnswerFeedbackRequest({ sessionId }));
    provider.faults = [{ kind: 'server_error', remainingCount: 1 }];
    await sendRequest();
    const allowedResponses = await Promise.all(Array.from({ length: 60 }, sendRequest));

    const response = await sendRequest();

    expect(allowedResponses.map(({ status }) => status)).toEqual(Array(60).fill(200));
    expect(response.body.error.code).toBe('feedback_limit_reached');
  });
});
