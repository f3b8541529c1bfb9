import { randomUUID } from 'node:crypto';

import { SHORT_ESSAY } from '../../test/support/ielts/sampleEssay';
import { expect, test } from '../support/fixtures';
import { startEssay, submitShortAnswer } from '../support/ieltsWriting';

test('the IELTS hub and the Task 1 prompts', async ({ app, captureScreen }) => {
  await app.signUp({ ieltsTrack: 'Not taking IELTS' });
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
});

test('an essay from draft to result', async ({ app, page, server, captureScreen }) => {
  const marker = randomUUID().slice(0, 8);
  await app.signUp();
  await startEssay(app);
  await app.getField('Your answer').fill(`${SHORT_ESSAY} ${marker}`);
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
  await server.addProviderFault({ kind: 'server_error', inputText: marker, remainingCount: 1 });
  await submitShortAnswer(app, `${SHORT_ESSAY} ${marker}`);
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

  await page.getByRole('link', { name: 'people is' }).click();
  await captureScreen('ielts-result-annotation');

  await page.getByRole('link', { name: 'And also' }).click();
  await app.pressButton('Next');
  await captureScreen('ielts-result-last-annotation');

  await app.selectOption('Reach band 7');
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
  await app.getField('Essay question').fill('Should homework be banned in primary schools?');
  await captureScreen('ielts-list-own-question');

  await app.pressButton('Start writing');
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
});
