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

async function selectMatch(app: AppDriver, questionNumber: number, optionText: string) {
  await app.pressButton(new RegExp(`^Question ${questionNumber}:`));
  await app.selectOption(optionText);
}

/** Answers "The concrete that outlived an empire". Questions 6 and 9 are wrong. */
export async function answerConcreteSet(app: AppDriver) {
  await selectMatch(app, 1, 'The ingredient');
  await selectMatch(app, 2, 'Varying');
  await selectMatch(app, 3, 'Gaining');
  await selectMatch(app, 4, 'An apparent fault');
  await app.selectOption('Question 5: False');
  await app.selectOption('Question 6: True');
  await app.selectOption('Question 7: True');
  await getAnswerField(app, 8).fill(' Pumice. ');
  await getAnswerField(app, 9).fill('the calcium');
  await getAnswerField(app, 10).fill('durability');
}

export async function waitUntilAudioIsStored(app: AppDriver) {
  await expect(app.getText('Saved on your phone')).toBeVisible({ timeout: 30_000 });
}
