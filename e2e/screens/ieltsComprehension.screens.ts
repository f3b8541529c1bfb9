import { expect, test } from '../support/fixtures';
import { answerConcreteSet, getAnswerField, openSet } from '../support/ielts/questionSets';
import { failPlayback, holdPlayback } from '../support/voice/audioPlayback';

test('reading', async ({ app, page, captureScreen }) => {
  await app.signUp();
  await openSet(app, 'Reading', 'The concrete');
  await expect(app.getText('Paragraph A')).toBeVisible();
  await captureScreen('reading-passage');

  await app.selectOption('Questions');
  await app.pressButton(/^Question 1:/);
  await captureScreen('reading-matching-options');

  await app.selectOption('The cost');
  await captureScreen('reading-matching');

  await app.pressButton(/^Check answers/);
  await captureScreen('reading-unanswered');

  await app.pressButton('Keep answering');
  await answerConcreteSet(app);
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await expect(app.getText("Time's up")).toBeVisible();
  await captureScreen('reading-typed-answers');

  await app.pressButton(/^Check answers/);
  await expect(app.getText('7.0')).toBeVisible();
  await captureScreen('reading-result');

  await app.pressButton('Review mistakes');
  await captureScreen('reading-review-choice');

  await app.pressButton('Next mistake');
  await captureScreen('reading-review-typed');

  await app.pressButton('Show in passage');
  await captureScreen('reading-review-passage');

  await app.pressButton('Back');
  await captureScreen('reading-list');

  await app.pressButton(/^The concrete/);
  await app.pressButton('Retake');
  await app.selectOption('Questions');
  await app.pressButton(/^Check answers/);
  await app.pressButton('Check anyway');
  await expect(app.getText(/^This is a retake/)).toBeVisible();
  await captureScreen('reading-result-retake');

  await app.pressButton('Review mistakes');
  await captureScreen('reading-review-unanswered');
});

test('listening', async ({ app, page, captureScreen }) => {
  await app.signUp();
  await page.route('**/media/tts', (route) => route.abort());
  await openSet(app, 'Listening', 'A library reopens');
  await expect(app.getText('Ready to play')).toBeVisible();
  await captureScreen('listening-ready');

  await app.pressButton('Play');
  await expect(app.getText("Couldn't play the audio")).toBeVisible();
  await captureScreen('listening-failed');

  await app.setOffline(true);
  await expect(app.getText('Not on your phone yet')).toBeVisible();
  await captureScreen('listening-offline');

  let endResponseDelay: () => void;
  const responseDelay = new Promise<void>((resolve) => (endResponseDelay = resolve));
  await page.route('**/media/tts', (route) => responseDelay.then(() => route.continue()));
  await app.setOffline(false);
  await app.pressButton('Try again');
  await expect(app.getText('Still loading…')).toBeVisible();
  await captureScreen('listening-slow');

  endResponseDelay();
  await expect(app.getButton('Go back one line')).toBeVisible();
  await getAnswerField(app, 7).fill('maps');
  await page.getByRole('checkbox', { name: 'Musical instruments' }).click();
  await page.getByRole('checkbox', { name: 'Laptops' }).click();
  await captureScreen('listening-playing');

  await expect(app.getButton('Play again')).toBeVisible();
  await captureScreen('listening-finished');

  await holdPlayback(page);
  await app.pressButton('Go back one line');
  await expect(app.getText('Loading…')).toBeVisible();
  await captureScreen('listening-loading');

  await app.pressButton('Pause');
  await expect(app.getText('Paused')).toBeVisible();
  await captureScreen('listening-paused');

  await app.pressButton(/^Check answers/);
  await app.pressButton('Check anyway');
  await expect(app.getText('By question type')).toBeVisible();
  await captureScreen('listening-result');

  await app.selectOption('Question 5, incorrect');
  await app.getButton('Show in script').scrollIntoViewIfNeeded();
  await captureScreen('listening-review-question');

  await app.pressButton('Show in script');
  await captureScreen('listening-review-script');

  await failPlayback(page);
  await app.pressButton('Play this line');
  await expect(app.getText("Couldn't play the audio")).toBeVisible();
  await captureScreen('listening-review-failed');

  await app.pressButton('Back');
  await captureScreen('listening-list');
});
