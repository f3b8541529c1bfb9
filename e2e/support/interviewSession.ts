import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

const DEFAULT_QUESTION_COUNT = 5;

/** None of these makes the fake provider ask a follow-up. */
export const TYPED_ANSWERS = [
  'Last spring our payments work slipped by three weeks. We compared each feature with what pilot customers used, moved reporting to a later release and launched on the day.',
  'Two teams wanted the same engineers. We agreed on one measure, revenue at risk, and ranked both backlogs against it.',
  'Sign-ups fell after a redesign. Ten customer calls showed that the price was hidden, so it went back on the first page.',
];

export async function stubTranscript(page: Page, text: string) {
  await page.route('**/media/speech', (route) =>
    route.fulfill({ json: { text }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

/** Holds `/interview/turn` requests until the returned function is called. */
export async function holdTurnRequests(page: Page) {
  let releaseRequests: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route('**/interview/turn', (route) => release.then(() => route.continue()));
  return releaseRequests;
}

/** Starts on a tab and ends on the join screen. */
export async function setUpInterview(
  app: AppDriver,
  { type = 'Behavioural', mode = 'Text', questionCount = 3 } = {},
) {
  await app.pressButton('New interview');
  await app.selectOption(new RegExp(`^${type}`));
  await app.selectOption(new RegExp(`^${mode}$`));
  const stepLabel = questionCount < DEFAULT_QUESTION_COUNT ? 'Fewer questions' : 'More questions';
  for (let step = 0; step < Math.abs(questionCount - DEFAULT_QUESTION_COUNT); step += 1) {
    await app.pressButton(stepLabel);
  }
  await app.pressButton('Start interview');
}

export async function startInterview(
  app: AppDriver,
  options: Parameters<typeof setUpInterview>[1] = {},
) {
  await setUpInterview(app, options);
  await app.pressButton('Join');
}

/** Waits for a question to be open, then answers it. */
export async function sendAnswer(app: AppDriver, text: string) {
  await app.getField('Your answer').fill(text);
  await app.pressButton('Send answer');
}

/** Starts on a tab and ends on the report's route. */
export async function completeTextInterview(
  app: AppDriver,
  answers = TYPED_ANSWERS,
  type = 'Behavioural',
) {
  await startInterview(app, { type, questionCount: answers.length });
  for (const answer of answers) await sendAnswer(app, answer);
  await expect(app.page).toHaveURL(/\/report$/);
}
