import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { AppDriver } from '../support/AppDriver';
import { expect } from '../support/fixtures';
import {
  completeTextInterview,
  sendAnswer,
  startInterview,
  stubTranscript,
  TYPED_ANSWERS,
} from '../support/interviewSession';
import { createSyntheticSpeechTest } from '../support/microphone';
import { injectSpeech, installInjectedMicrophone } from '../support/voice/injectedMicrophone';

const test = createSyntheticSpeechTest([6000]);

const TRANSCRIPT = 'Last spring, um, payments slipped. We cut reporting. So, you know, we shipped.';

async function scrollToText(app: AppDriver, text: string) {
  await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** The fake provider finds no factual errors, so one is added to its feedback. */
async function addFactualError(page: Page) {
  const quote = { text: 'launched on the day', startIndex: 150, endIndex: 169 };
  const factualErrors = [{ quote, correction: 'A release that drops agreed scope is partial.' }];
  await page.route('**/answer-feedback', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), factualErrors } });
  });
}

test('the report of a typed interview', async ({ app, page, server, captureScreen }) => {
  const marker = randomUUID().slice(0, 8);
  const fault = { operation: 'interview_report', inputText: marker, remainingCount: 1 };
  await server.addProviderFault({ ...fault, kind: 'server_error' });
  await server.addProviderFault({ ...fault, kind: 'delay', delayMs: 4000 });
  await app.signUp();
  await page.goto('/interview/history');
  await expect(app.getText('No interviews yet')).toBeVisible();
  await captureScreen('report-history-empty');

  await app.pressButton('Back');
  await completeTextInterview(app, TYPED_ANSWERS.with(2, `${TYPED_ANSWERS[2]} Ticket ${marker}.`));
  await expect(app.getText("We couldn't score this yet")).toBeVisible();
  await captureScreen('report-failed');

  await app.pressButton('Try again');
  await expect(app.getText('is scoring your answers')).toBeVisible();
  await captureScreen('report-evaluating');

  await expect(app.getText('A strong round')).toBeVisible();
  await captureScreen('report-summary');

  await scrollToText(app, 'Strengths');
  await captureScreen('report-next-steps');

  await app.selectOption('Answers');
  await captureScreen('report-answers');

  await addFactualError(page);
  await app.pressButton('See feedback on Question 1');
  await expect(app.getText('Check your facts')).toBeVisible();
  await captureScreen('report-answer-typed');

  await page.unrouteAll();
  await app.pressButton('Retry this question');
  await app.getField('Your new answer').fill(`${TYPED_ANSWERS[0]} I rang each one. All stayed.`);
  await captureScreen('report-retry-typing');

  await app.pressButton('Get feedback');
  await expect(app.getText('Up 2 on your first try')).toBeVisible();
  await captureScreen('report-comparison');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.setOffline(true);
  await app.pressButton('See feedback on Question 2');
  await expect(app.getText("will load when you're back online")).toBeVisible();
  await captureScreen('report-answer-offline');
});

test('a report offline and without quota, and the history', async ({
  app,
  page,
  server,
  captureScreen,
}) => {
  const { token } = await app.signUp({ targetRole: 'Senior Product Manager, Payments' });
  await startInterview(app);
  for (const answer of TYPED_ANSWERS.slice(0, 2)) await sendAnswer(app, answer);
  await expect(app.getText('Question 3 of 3')).toBeVisible();
  await app.setOffline(true);
  await app.pressButton('End');
  await app.pressButton('End and get my report');
  await expect(app.getText('Waiting for a connection')).toBeVisible();
  await captureScreen('report-queued');

  await app.pressButton('Back');
  await app.setOffline(false);
  await expect(app.getText('Your interview report is ready')).toBeVisible();
  await captureScreen('report-ready');

  // Reloading removes the toast.
  await page.reload();
  await page.route('**/interview/report', async (route) => {
    await server.setUsedQuota(token, 'interviews', 3);
    await route.continue();
  });
  await startInterview(app);
  for (const answer of TYPED_ANSWERS) await sendAnswer(app, answer);
  await expect(page).toHaveURL(/paywall/);
  await app.pressButton('Close');
  await expect(app.getText("You've used your free interviews")).toBeVisible();
  await captureScreen('report-quota-exceeded');

  await page.unrouteAll();
  await page.goto('/interview/history');
  await expect(app.getText('Not scored')).toBeVisible();
  await captureScreen('report-history');

  await app.pressButton(/^Delete .*Senior/);
  await captureScreen('report-history-delete');

  await app.pressButton('Cancel');
  await app.pressButton(/^Behavioural, Not scored/);
  await app.pressButton('Score my answers');
  await app.pressButton('Get Premium');
  await app.pressButton('Continue');
  await expect(app.getText('Same as last time')).toBeVisible();
  await captureScreen('report-repeat');
});

test('the report of a spoken interview', async ({ app, page, captureScreen }) => {
  await installInjectedMicrophone(page);
  await stubTranscript(page, TRANSCRIPT);
  await app.signUp();
  await startInterview(app, { mode: 'Voice' });
  for (const nextQuestionNumber of [2, 3]) {
    await injectSpeech(page, 6000);
    await app.pressButton('Finish answer');
    await expect(app.getText(`Question ${nextQuestionNumber} of 3`)).toBeVisible();
  }
  await app.pressButton('End');
  await app.pressButton(/report/);
  await expect(app.getText('A strong round')).toBeVisible();
  await scrollToText(app, 'How you sounded');
  await captureScreen('report-delivery');

  await app.selectOption('Answers');
  await app.pressButton('See feedback on Question 1');
  await expect(app.getText('A stronger version')).toBeVisible();
  await captureScreen('report-answer-spoken');

  await app.pressButton('Retry this question');
  await app.pressButton('Start answering');
  await injectSpeech(page, 11_000);
  await expect(app.getText(TRANSCRIPT)).toBeVisible();
  await captureScreen('report-retry-recording');

  await app.pressButton('Finish answer');
  await expect(app.getText(/(as|on) your first try$/)).toBeVisible();
});
