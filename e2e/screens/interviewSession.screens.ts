import { expect, test } from '../support/fixtures';
import {
  holdTurnRequests,
  sendAnswer,
  setUpInterview,
  startInterview,
  TYPED_ANSWERS,
} from '../support/interviewSession';

test('setup and the text session', async ({ app, page, captureScreen }) => {
  await app.signUp();
  await app.pressButton('New interview');
  await expect(app.getButton('Start interview')).toBeVisible();
  await captureScreen('session-setup');

  await app.selectOption(/^Text$/);
  await app.pressButton(/^Tailor it to a job/);
  await app.getField('Company (optional)').fill('Northwind');
  await app
    .getField('Job advert (optional)')
    .fill('You will own the payments roadmap and work with sales and support.');
  await captureScreen('session-setup-tailoring');

  await app.pressButton('Done');
  await app.setOffline(true);
  await expect(app.getButton('Start interview')).toBeDisabled();
  await captureScreen('session-setup-offline');

  await app.setOffline(false);
  await app.pressButton('Start interview');
  await app.pressButton('Join');
  await sendAnswer(app, 'We were three weeks from launch, so I cut the reporting feature.');
  await app.getField('Your answer').fill('Telling the sales team. I went to them first');
  await captureScreen('session-text');

  await app.getField('Your answer').fill('We launched on time. '.repeat(300));
  await captureScreen('session-text-too-long');

  await page.route('**/interview/turn', (route) => route.abort());
  await sendAnswer(app, TYPED_ANSWERS[1]);
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen('session-text-failed');

  await page.unroute('**/interview/turn');
  const releaseTurnRequests = await holdTurnRequests(page);
  await app.pressButton('Retry');
  await expect(app.getText('Thinking…')).toBeVisible();
  await captureScreen('session-text-thinking');

  releaseTurnRequests();
  await expect(app.getText('Question 2 of 5')).toBeVisible();
  await app.pressButton('End');
  await captureScreen('session-end');

  await page.reload();
  await expect(app.getButton('Rejoin')).toBeVisible();
  await captureScreen('session-rejoin');
});

test('system design with a refused microphone', async ({ app, context, captureScreen }) => {
  await context.grantPermissions([]);
  await app.signUp({ targetRole: 'Software Engineer' });
  await setUpInterview(app, { type: 'System design', mode: 'Voice' });
  await expect(app.getButton('Join')).toBeVisible();
  await captureScreen('session-join-no-microphone');

  await app.pressButton('Join');
  await sendAnswer(app, 'How many users?');
  await expect(app.getText('You asked')).toBeVisible();
  await captureScreen('session-text-design');
});

test('a skip and an early end', async ({ app, captureScreen }) => {
  await app.signUp();
  await startInterview(app, { type: 'HR' });
  await app.pressButton('Skip');
  await captureScreen('session-skip');

  await app.pressButton('Skip question');
  await app.pressButton('End');
  await app.pressButton('End without a report');
  await expect(app.getText('Ended early')).toBeVisible();
  await captureScreen('session-abandoned');
});
