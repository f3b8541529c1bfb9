import { expect, test } from './support/fixtures';
import { getAnswerField, openSet, waitUntilAudioIsStored } from './support/ielts/questionSets';

test('a listening set plays, survives a restart, and is reviewed offline', async ({
  app,
  page,
}) => {
  await app.signUp();
  await openSet(app, 'Listening', 'Booking a village hall');
  await app.pressButton('Play');
  await expect(app.getButton('Go back one line')).toBeVisible();
  await getAnswerField(app, 1).fill('brayshaw');
  await app.pressButton('Pause');
  await getAnswerField(app, 2).fill('June 19th');
  await getAnswerField(app, 5).fill('£115');
  await getAnswerField(app, 8).fill('10:45pm');
  await waitUntilAudioIsStored(app);

  await page.reload();
  await expect(getAnswerField(app, 2)).toHaveValue('June 19th');
  await app.setOffline(true);
  await app.pressButton('Play');
  await expect(app.getText('Playing')).toBeVisible();

  await app.pressButton(/^Check answers/);
  await app.pressButton('Check anyway');
  await expect(app.getText('4 of 10 correct')).toBeVisible();

  await app.pressButton('Review mistakes');
  await app.pressButton('Play this line');
  await app.pressButton('Show in script');
  await expect(app.getText(/sixty-five will actually come/)).toBeInViewport();
  await expect(app.getButton('Stop')).toBeHidden();
  await expect(app.getText('Connect to download this line.')).toBeHidden();
});
