import { expect, test } from './support/fixtures';
import { answerConcreteSet, getAnswerField, openSet } from './support/ielts/questionSets';

const SET_TITLE = 'The concrete that outlived an empire';

test('a reading set is marked offline, explained and added to the history', async ({ app }) => {
  await app.signUp();
  await app.setOffline(true);
  await openSet(app, 'Reading', SET_TITLE);
  await app.selectOption('Questions');
  await answerConcreteSet(app);

  await app.pressButton(/^Check answers/);

  await expect(app.getText('8 of 10 correct')).toBeVisible();
  await expect(app.page.getByRole('img', { name: '7.0 Estimated band' })).toBeVisible();

  await app.pressButton('Review mistakes');
  await app.pressButton('Next mistake');
  await app.pressButton('Show in passage');
  await expect(app.getText(/dissolves calcium/)).toBeInViewport();

  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getButton(new RegExp(`^${SET_TITLE}.*Estimated band, 7\\.0$`))).toBeVisible();
});

test('the passage and the questions keep their scroll positions', async ({ app }) => {
  await app.signUp();
  await openSet(app, 'Reading', SET_TITLE);
  await app.getText('Paragraph F').scrollIntoViewIfNeeded();
  await app.selectOption('Questions');
  await expect(app.getText('Matching headings')).toBeInViewport();
  await getAnswerField(app, 10).scrollIntoViewIfNeeded();

  await app.selectOption('Passage');
  await expect(app.getText('Paragraph F')).toBeInViewport();

  await app.selectOption('Questions');
  await expect(getAnswerField(app, 10)).toBeInViewport();
});
