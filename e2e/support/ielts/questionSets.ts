import { expect } from '@playwright/test';

import type { AppDriver } from '../AppDriver';

export async function openSet(app: AppDriver, module: 'Reading' | 'Listening', title: string) {
  await app.openTab('IELTS');
  await app.pressButton(new RegExp(`^${module}`));
  await app.pressButton(new RegExp(`^${title}`));
}

export function getAnswerField(app: AppDriver, questionNumber: number) {
  return app.getField(new RegExp(`^Question ${questionNumber}:`));
}

/** Answers "The concrete that outlived an empire". Questions 6 and 9 are wrong. */
export async function answerConcreteSet(app: AppDriver) {
  for (const option of [
    'Question 1: The ingredient',
    'Question 2: Varying',
    'Question 3: Gaining',
    'Question 4: An apparent fault',
    'Question 5: False',
    'Question 6: True',
    'Question 7: True',
  ]) {
    await app.selectOption(option);
  }
  await getAnswerField(app, 8).fill(' Pumice. ');
  await getAnswerField(app, 9).fill('the calcium');
  await getAnswerField(app, 10).fill('durability');
}

export async function waitUntilAudioIsStored(app: AppDriver) {
  await expect(app.getText('Saved on your phone')).toBeVisible({ timeout: 30_000 });
}
