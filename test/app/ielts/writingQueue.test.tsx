import { act, fireEvent, screen } from '@testing-library/react-native';

import { ieltsAttempts } from '@/db/ielts/schema';
import { FakeApiFailure } from '@test/support/FakeApi';
import {
  EVALUATE_ROUTE,
  launchApp,
  openAttempt,
  RESULT_LABEL,
  submitShortAnswer,
} from '@test/support/ielts/writingApp';
import { buildEvaluation, buildWritingDraft } from '@test/support/ielts/writingFactories';
import { advanceTime, pressButton, setOnline } from '@test/support/testApp';

describe('the offline queue', () => {
  async function submitOffline() {
    const app = await openAttempt();
    await setOnline(false);
    await submitShortAnswer();
    await screen.findByText('Saved as a draft');
    return app;
  }

  it('keeps a submission as a draft', async () => {
    const app = await submitOffline();

    expect((await app.readAttempt()).status).toBe('draft');
    expect(app.getRequests()).toEqual([]);
  });

  it('evaluates on reconnection after a restart offline', async () => {
    const app = await submitOffline();
    await app.restartApp();
    await screen.findByText('Saved as a draft');

    await setOnline(true);

    expect(await screen.findByLabelText(RESULT_LABEL)).toBeOnTheScreen();
  });

  it('evaluates once however often the connection returns', async () => {
    const app = await submitOffline();
    const sendResponse = app.api.stubPendingResponse(EVALUATE_ROUTE);

    for (const isOnline of [true, false, true]) await setOnline(isOnline);
    await act(async () => sendResponse(buildEvaluation()));

    await screen.findByLabelText(RESULT_LABEL);
    expect(app.getRequests()).toHaveLength(1);
  });

  it('evaluates at launch what an earlier run queued', async () => {
    await launchApp('/ielts', [buildWritingDraft({ submittedAt: new Date() })]);

    expect(await screen.findByText('Your writing has been marked.')).toBeOnTheScreen();
  });

  it('does not announce a draft that was deleted during its evaluation', async () => {
    const app = await submitOffline();
    const sendResponse = app.api.stubPendingResponse(EVALUATE_ROUTE);
    await setOnline(true);
    await screen.findByText('Marking your writing');

    await app.database.delete(ieltsAttempts);
    sendResponse(buildEvaluation());
    await advanceTime();

    expect(screen.queryByText('Your writing has been marked.')).toBeNull();
  });

  it('queues the draft again when the connection drops during its evaluation', async () => {
    const app = await submitOffline();
    const sendResponse = app.api.stubPendingResponse(EVALUATE_ROUTE);
    await setOnline(true);
    await screen.findByText('Marking your writing');

    await setOnline(false);
    await act(async () => sendResponse(Promise.reject(new FakeApiFailure())));

    expect(await screen.findByText('Saved as a draft')).toBeOnTheScreen();
  });

  it('evaluates again when a request fails after the connection has returned', async () => {
    const app = await submitOffline();
    const sendResponse = app.api.stubPendingResponse(EVALUATE_ROUTE);
    await setOnline(true);
    await screen.findByText('Marking your writing');
    for (const isOnline of [false, true]) await setOnline(isOnline);
    app.api.stubResponse(EVALUATE_ROUTE, buildEvaluation());

    await act(async () => sendResponse(Promise.reject(new FakeApiFailure())));

    expect(await screen.findByLabelText(RESULT_LABEL)).toBeOnTheScreen();
  });

  it('stays queued after a connection that does not reach the server', async () => {
    const app = await submitOffline();
    app.api.stubFailure(EVALUATE_ROUTE);
    await setOnline(true);
    await advanceTime();
    app.api.stubResponse(EVALUATE_ROUTE, buildEvaluation());

    await app.restartApp();

    expect(await screen.findByLabelText(RESULT_LABEL)).toBeOnTheScreen();
  });

  it('evaluates a draft whose connection returns while it is being saved', async () => {
    await openAttempt();
    await setOnline(false);
    await pressButton('Submit');

    fireEvent.press(screen.getByRole('button', { name: 'Submit anyway' }));
    await setOnline(true);

    expect(await screen.findByLabelText(RESULT_LABEL)).toBeOnTheScreen();
  });

  it('does not evaluate a draft that was reopened for editing', async () => {
    const app = await submitOffline();
    await pressButton('Edit my answer');

    await setOnline(true);
    await advanceTime();

    expect(app.getRequests()).toEqual([]);
  });
});
