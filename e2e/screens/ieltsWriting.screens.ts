import { randomUUID } from 'node:crypto';

import { SHORT_ESSAY } from '@test/support/ielts/sampleEssay';

import { expect, test } from '../support/fixtures';
import { startEssay, submitShortAnswer } from '../support/ielts/writing';

const PASTED_PROMPT = `WRITING TASK 2
You should spend about 40 minutes on this task.
Write about the following topic:
Some people believe that homework should be banned in
primary schools, while others think that it is essential.
Discuss both these views and give your own opinion.`;

test('the IELTS hub and the Task 1 prompts', async ({ app, page, server, captureScreen }) => {
  const { token } = await app.signUp({ ieltsTrack: 'Not taking IELTS' });
  await app.openTab('IELTS');
  await captureScreen('ielts-hub-track');

  await app.selectOption('Academic');
  await expect(app.getText('Find your band')).toBeVisible();
  await captureScreen('ielts-hub-empty');

  await app.pressButton('Set a target');
  await app.selectOption('Band 7.0');
  await app.pressButton('Target 7.0');
  await captureScreen('ielts-hub-target');

  await app.pressButton('Close');
  await app.pressButton(/^Writing, /);
  for (const kind of ['Line', 'Bar', 'Pie', 'Table']) {
    await app.pressButton(new RegExp(`, ${kind}`));
    await expect(app.getField('Your answer')).toBeVisible();
    await captureScreen(`ielts-task-${kind.toLowerCase()}`);
    await app.pressButton('Back');
  }

  await app.pressButton('Back');
  await app.selectOption('General Training');
  await app.pressButton(/^Writing, /);
  await app.pressButton(/^A faulty laptop/);
  await expect(app.getField('Your answer')).toBeVisible();
  await captureScreen('ielts-task-letter');

  await app.getField('Your answer').fill('Dear Sir or Madam, '.repeat(640));
  await captureScreen('ielts-writing-too-long');

  await app.getField('Your answer').fill(SHORT_ESSAY);
  await server.setUsedQuota(token, 'ieltsEvaluations', 5);
  await app.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 21 * 60_000);
  await expect(app.getText("Time's up")).toBeVisible();
  await app.setOffline(false);
  await expect(app.getText(/^No free evaluations until/)).toBeVisible();
  await captureScreen('ielts-writing-warnings');

  await app.pressButton('Submit');
  await captureScreen('ielts-writing-ready');

  await app.pressButton('Submit my answer');
  await expect(page).toHaveURL(/paywall/);
  await app.pressButton('Close');
  await expect(app.getText('No free evaluations left')).toBeVisible();
  await captureScreen('ielts-writing-no-quota');
});

test('an essay from draft to result', async ({ app, page, server, captureScreen }) => {
  const faultTag = randomUUID().slice(0, 8);
  await app.signUp();
  await startEssay(app);
  await app.getField('Your answer').fill(`${SHORT_ESSAY} ${faultTag}`);
  await captureScreen('ielts-writing-editor');

  await app.setOffline(true);
  await app.pressButton('Submit');
  await captureScreen('ielts-writing-short');

  await app.pressButton('Submit anyway');
  await expect(app.getText('Saved as a draft')).toBeVisible();
  await captureScreen('ielts-writing-queued');

  await app.pressButton('Edit my answer');
  await expect(app.getField('Your answer')).toBeVisible();
  await app.setOffline(false);
  await server.addProviderFault({ kind: 'server_error', inputText: faultTag, remainingCount: 1 });
  await submitShortAnswer(app, `${SHORT_ESSAY} ${faultTag}`);
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen('ielts-writing-failed');

  let finishCapture: () => void;
  const capture = new Promise<void>((resolve) => (finishCapture = resolve));
  await page.route('**/ielts/evaluate', (route) => capture.then(() => route.continue()));
  await app.pressButton('Try again');
  await expect(app.getText('Marking your writing')).toBeVisible();
  await captureScreen('ielts-writing-evaluating');

  finishCapture();
  await expect(app.getText('Task response')).toBeVisible();
  await captureScreen('ielts-result');

  await app.pressButton(/^Review \d+ notes/);
  await captureScreen('ielts-result-strength');

  await app.pressButton('Next');
  await captureScreen('ielts-result-annotation');

  await page.getByRole('link', { name: 'And also' }).click();
  await app.pressButton('Next');
  await captureScreen('ielts-result-last-annotation');

  await app.pressButton('Next steps');
  await captureScreen('ielts-result-advice');
});

test('the lists around a scored essay', async ({ app, captureScreen }) => {
  await app.signUp();
  await startEssay(app);
  await submitShortAnswer(app, SHORT_ESSAY);
  await expect(app.getText('Task response')).toBeVisible();
  await app.pressButton('Back');
  await captureScreen('ielts-list-writing');

  await app.pressButton(/^Working from home, Done/);
  await captureScreen('ielts-list-retake');

  await app.pressButton('Close');
  await app.pressButton(/^Use your own question/);
  await app.getField('Essay question').fill(PASTED_PROMPT);
  await captureScreen('ielts-list-own-question');

  await app.pressButton('Start writing');
  await expect(app.getField('Your answer')).toBeVisible();
  await captureScreen('ielts-task-own-question');

  await app.getField('Your answer').fill('Homework takes up too many evenings.');
  await app.pressButton('Submit');
  await captureScreen('ielts-writing-very-short');

  await app.pressButton('Keep writing');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await expect(app.getText('6 words')).toBeVisible();
  await captureScreen('ielts-hub');

  await app.pressButton('See all');
  await captureScreen('ielts-list-history');

  await app.pressButton(/^Delete Some people/);
  await captureScreen('ielts-list-delete');

  await app.pressButton('Delete');
  await app.pressButton('Delete Working from home');
  await app.pressButton('Delete');
  await expect(app.getText('No attempts yet')).toBeVisible();
  await captureScreen('ielts-list-history-empty');
});
