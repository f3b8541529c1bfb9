import { screen } from '@testing-library/react-native';

import { listAttemptSummaries } from '@/db/ielts/attemptRepository';
import { buildAccount } from '@test/support/account/factories';
import { launchApp, RESULT_LABEL, submitShortAnswer } from '@test/support/ielts/writingApp';
import {
  buildScoredEssay,
  buildWritingDraft,
  ESSAY_TEXT,
} from '@test/support/ielts/writingFactories';
import {
  doubleTapButton,
  fillField,
  pressButton,
  selectOption,
  setOnline,
} from '@test/support/testApp';

const ESSAY_LIST_PATH = '/ielts/writing?taskKind=task_2';

async function submitAnswer() {
  await fillField('Your answer', ESSAY_TEXT);
  await submitShortAnswer();
  await screen.findByLabelText(RESULT_LABEL);
}

async function enterCustomPrompt(promptText: string) {
  await pressButton(/^Use your own question/);
  await fillField('Essay question', promptText);
}

describe('the writing list', () => {
  it('sends the data of the chart that it shows', async () => {
    const app = await launchApp('/ielts/writing');
    await pressButton(/^Travel to work/);
    await screen.findByLabelText(/Car\. 1995: 55; 2000: 60/);

    await submitAnswer();

    const [request] = app.getRequests();
    expect(request.chart.series[0]).toEqual({ name: 'Car', values: [55, 60, 58, 50, 42, 35] });
  });

  it('offers letters on General Training', async () => {
    await launchApp('/ielts/writing', [], { ieltsTrack: 'general' });

    await pressButton(/^A faulty laptop/);

    expect(await screen.findByText('give details of what you bought')).toBeOnTheScreen();
  });

  it("sends the learner's own question", async () => {
    const app = await launchApp(ESSAY_LIST_PATH);
    await enterCustomPrompt(' Is homework useful? ');
    await pressButton('Start writing');

    await submitAnswer();

    expect(app.getRequests()).toMatchObject([
      { taskKind: 'task_2', promptText: 'Is homework useful?' },
    ]);
  });

  it("creates one draft for a double tap on the learner's own question", async () => {
    const app = await launchApp(ESSAY_LIST_PATH);
    await enterCustomPrompt('Is homework useful?');

    await doubleTapButton('Start writing');

    expect(await listAttemptSummaries(app.database)).toHaveLength(1);
  });

  it('ignores a tap on a task while another attempt is starting', async () => {
    const app = await launchApp(ESSAY_LIST_PATH, [buildWritingDraft()]);
    const sendAccount = app.api.stubPendingResponse('GET /account');
    await enterCustomPrompt('Some people think that homework is useless.');
    await pressButton('Start writing');

    await pressButton(/^Working from home/);
    sendAccount(buildAccount());

    expect(
      await screen.findByText('Some people think that homework is useless.'),
    ).toBeOnTheScreen();
  });

  it("keeps the learner's own question after a restart before the first word", async () => {
    const app = await launchApp(ESSAY_LIST_PATH);
    await enterCustomPrompt('Some people think that homework is useless.');
    await pressButton('Start writing');

    await app.launch('/ielts');
    await pressButton(/^Some people think/);

    expect(
      await screen.findByText('Some people think that homework is useless.'),
    ).toBeOnTheScreen();
  });

  it('opens one editor for a double tap on a task', async () => {
    const app = await launchApp(ESSAY_LIST_PATH);

    await doubleTapButton(/^Working from home/);
    await pressButton('Back');

    expect(app.getPathname()).toBe('/ielts/writing');
  });

  it('follows a result, at the same task', async () => {
    await launchApp('/ielts', [buildScoredEssay()]);
    await pressButton(/^Working from home/);
    await selectOption('Reach band 7');

    await pressButton('Practise again');

    expect(await screen.findByRole('radio', { name: 'Task 2' })).toBeChecked();
  });

  it('refuses a blank question', async () => {
    await launchApp(ESSAY_LIST_PATH);
    await pressButton(/^Use your own question/);

    await pressButton('Start writing');

    expect(
      await screen.findByText('Enter a question of up to 2,000 characters.'),
    ).toBeOnTheScreen();
  });

  it('continues the draft of a task', async () => {
    await launchApp(ESSAY_LIST_PATH, [buildWritingDraft({ responseText: 'So far.' })]);

    await pressButton(/^Working from home, In progress/);

    expect(await screen.findByDisplayValue('So far.')).toBeOnTheScreen();
  });

  it('marks a second attempt at a task as a retake', async () => {
    await launchApp(ESSAY_LIST_PATH, [buildScoredEssay()]);
    await pressButton('Working from home, Done · Estimated band, 6.5');
    await pressButton('Retake');

    await submitAnswer();

    expect(screen.getByText(/This is a retake/)).toBeOnTheScreen();
  });

  it('opens the paywall before any writing when no evaluation is left', async () => {
    const app = await launchApp(ESSAY_LIST_PATH);
    app.api.stubResponse('GET /account', buildAccount({ ieltsEvaluations: 5 }));

    await pressButton(/^Working from home/);

    expect(app.getPathname()).toBe('/paywall');
    expect(await listAttemptSummaries(app.database)).toEqual([]);
  });

  it('starts a task offline', async () => {
    const app = await launchApp(ESSAY_LIST_PATH);
    app.api.stubFailure('GET /account');
    await setOnline(false);

    await pressButton(/^Working from home/);

    expect(await screen.findByLabelText('Your answer')).toBeOnTheScreen();
  });
});
