import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, PREMIUM_ENTITLEMENT } from '@test/support/account/factories';
import {
  EVALUATE_ROUTE,
  openAttempt,
  RESULT_LABEL,
  submitShortAnswer,
} from '@test/support/ielts/writingApp';
import {
  buildEvaluation,
  buildScoredEssay,
  buildWritingDraft,
  ESSAY_TEXT,
} from '@test/support/ielts/writingFactories';
import { doubleTapButton, pressButton, selectOption } from '@test/support/testApp';

describe('evaluation', () => {
  it('shows the result when the pending response arrives', async () => {
    const app = await openAttempt();
    const sendResponse = app.api.stubPendingResponse(EVALUATE_ROUTE);
    await submitShortAnswer();
    await screen.findByText('Marking your writing');

    await act(async () => sendResponse(buildEvaluation()));

    expect(await screen.findByLabelText(RESULT_LABEL)).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const app = await openAttempt();
    await pressButton('Submit');

    await doubleTapButton('Submit anyway');
    await screen.findByLabelText(RESULT_LABEL);

    expect(app.getRequests()).toHaveLength(1);
  });

  it('sends one request for a double tap on a retry', async () => {
    const app = await openAttempt(buildWritingDraft({ status: 'failed', submittedAt: new Date() }));

    await doubleTapButton('Try again');

    await screen.findByLabelText(RESULT_LABEL);
    expect(app.getRequests()).toHaveLength(1);
  });

  it.each([
    ['a provider timeout', (api) => api.stubFailure(EVALUATE_ROUTE, 'provider_timeout')],
    ['a malformed body', (api) => api.stubResponse(EVALUATE_ROUTE, { overallBand: 'high' })],
  ])('fails after %s, with the text and no band', async (_name, stubFault) => {
    const app = await openAttempt();
    stubFault(app.api);

    await submitShortAnswer();

    await screen.findByText("We couldn't mark this yet");
    expect(await app.readAttempt()).toMatchObject({
      status: 'failed',
      responseText: ESSAY_TEXT,
      overallBand: null,
    });
  });

  it('retries the same request after a restart during evaluation', async () => {
    const app = await openAttempt();
    app.api.stubPendingResponse(EVALUATE_ROUTE);
    await submitShortAnswer();
    await app.restartApp();
    app.api.stubResponse(EVALUATE_ROUTE, buildEvaluation());

    await pressButton('Try again');

    await screen.findByLabelText(RESULT_LABEL);
    const [firstRequest, secondRequest] = app.getRequests();
    expect(secondRequest).toEqual(firstRequest);
  });

  it('shows the failure and the answer after a restart', async () => {
    const app = await openAttempt();
    app.api.stubFailure(EVALUATE_ROUTE, 'provider_timeout');
    await submitShortAnswer();

    await app.restartApp();

    expect(await screen.findByText(/^The AI took too long/)).toBeOnTheScreen();
    expect(screen.getByText(ESSAY_TEXT)).toBeOnTheScreen();
  });

  it('shows the result after a restart, with no second request', async () => {
    const app = await openAttempt();
    await submitShortAnswer();

    await app.restartApp();

    expect(await screen.findByLabelText(RESULT_LABEL)).toBeOnTheScreen();
    expect(app.getRequests()).toHaveLength(1);
  });

  it('returns a failed answer to the editor', async () => {
    await openAttempt(buildWritingDraft({ status: 'failed', submittedAt: new Date() }));

    await pressButton('Edit my answer');

    expect((await screen.findByLabelText('Your answer')).props.value).toBe(ESSAY_TEXT);
  });

  it('opens the paywall after a 402, and keeps the work', async () => {
    const app = await openAttempt();
    app.api.stubFailure(EVALUATE_ROUTE, 'quota_exceeded');

    await submitShortAnswer();

    expect(app.getPathname()).toBe('/paywall');
    expect((await app.readAttempt()).responseText).toBe(ESSAY_TEXT);
  });

  it.each([
    [5, 'See plans'],
    [0, 'Mark it now'],
  ])('with %d units used, offers "%s" for an essay that got a 402', async (usedCount, name) => {
    const app = await openAttempt(
      buildWritingDraft({
        status: 'failed',
        failureCode: 'quota_exceeded',
        submittedAt: new Date(),
      }),
    );
    app.api.stubResponse('GET /account', buildAccount({ ieltsEvaluations: usedCount }));

    await app.restartApp();

    expect(await screen.findByRole('button', { name })).toBeEnabled();
  });

  it('evaluates the essay when the learner leaves the paywall with Premium', async () => {
    const app = await openAttempt();
    app.api.stubFailure(EVALUATE_ROUTE, 'quota_exceeded');
    await submitShortAnswer();
    app.api.stubResponse('GET /account', buildAccount({}, PREMIUM_ENTITLEMENT));
    app.api.stubResponse(EVALUATE_ROUTE, buildEvaluation());

    await pressButton('Close');

    expect(await screen.findByLabelText(RESULT_LABEL)).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('marks the annotated occurrence after an emoji and a CRLF', async () => {
    await openAttempt(buildScoredEssay());

    expect(screen.getByRole('link', { name: 'have made' })).toBeOnTheScreen();
    expect(screen.getByText('😀 They have made it. Work')).toBeOnTheScreen();
  });

  it('explains a tapped annotation', async () => {
    await openAttempt(buildScoredEssay());

    fireEvent.press(screen.getByRole('link', { name: 'have made' }));

    expect(screen.getByLabelText('Change “have made” to “has made”')).toBeOnTheScreen();
    expect(screen.getByText('The subject is singular.')).toBeOnTheScreen();
  });

  it('steps through the annotations', async () => {
    await openAttempt(buildScoredEssay());

    await pressButton('Review 2 notes');
    await pressButton('Next');

    expect(screen.getByText('Be more precise.')).toBeOnTheScreen();
  });

  it('leads from the last annotation to the next steps', async () => {
    await openAttempt(buildScoredEssay());
    fireEvent.press(screen.getByRole('link', { name: 'very good' }));

    await pressButton('Next steps');

    expect(screen.getByRole('radio', { name: 'Reach band 7' })).toBeChecked();
  });

  it('gives the steps to the next band and the reason for each band', async () => {
    await openAttempt(buildScoredEssay());

    await selectOption('Reach band 7');

    expect(screen.getByText('Add an example to each paragraph.')).toBeOnTheScreen();
    expect(screen.getByText('Some ideas need support.')).toBeOnTheScreen();
  });

  it('says how many copied words were not counted', async () => {
    await openAttempt(
      buildScoredEssay({ progressCount: 260, details: buildEvaluation({ copiedWordCount: 15 }) }),
    );

    expect(
      screen.getByText(
        '245 words, not counting 15 copied from the question. The task asks for at least 250.',
      ),
    ).toBeOnTheScreen();
  });
});
