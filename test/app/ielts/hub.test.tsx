import { screen } from '@testing-library/react-native';

import { listAttemptSummaries } from '@/db/ielts/attemptRepository';
import type { IeltsAttempt } from '@/domain/ielts/attempt';
import { buildAccount } from '@test/support/account/factories';
import { buildAttempt } from '@test/support/ielts/attemptFactories';
import { EVALUATE_ROUTE } from '@test/support/ielts/writingApp';
import {
  buildEvaluation,
  buildScoredEssay,
  buildWritingDraft,
  insertAttempts,
} from '@test/support/ielts/writingFactories';
import {
  createTestApp,
  fillField,
  pressButton,
  selectOption,
  setOnline,
} from '@test/support/testApp';

const ESSAY_LIST_PATH = '/ielts/writing?taskKind=task_2';

const ALL_MODULE_ATTEMPTS = [
  buildAttempt({ module: 'speaking', overallBand: 6.5 }),
  buildAttempt({ module: 'writing', overallBand: 6 }),
  buildAttempt({ module: 'reading', overallBand: 7.5 }),
  buildAttempt({ module: 'listening', overallBand: 6.5 }),
];

async function launchApp(path: string, attempts: IeltsAttempt[] = [], profile = {}) {
  const app = await createTestApp({ profile });
  app.api.stubResponse(EVALUATE_ROUTE, buildEvaluation({ annotations: [] }));
  await insertAttempts(app.database, attempts);
  await app.launch(path);
  return app;
}

async function submitAnswer() {
  await fillField('Your answer', 'A short answer.');
  await pressButton('Submit');
  await pressButton('Submit anyway');
  await screen.findByLabelText('6.5 Estimated band');
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

describe('the hub', () => {
  it('asks for a track on first use, and remembers it', async () => {
    const app = await launchApp('/ielts', [], { ieltsTrack: 'none' });

    await selectOption(/^General Training/);
    await app.launch('/ielts');

    expect(await screen.findByRole('radio', { name: 'General Training' })).toBeChecked();
  });

  it('invites a new learner to try each module', async () => {
    await launchApp('/ielts');

    expect(await screen.findByText('Find your band')).toBeOnTheScreen();
  });

  it('says that Aplomb is not affiliated with IELTS', async () => {
    await launchApp('/ielts');

    expect(await screen.findByText(/not affiliated with/)).toBeOnTheScreen();
  });

  it('shows the overall estimate once all four modules have a band', async () => {
    await launchApp('/ielts', ALL_MODULE_ATTEMPTS);

    expect(await screen.findByLabelText('6.5 of 9')).toBeOnTheScreen();
  });

  it('compares the estimate with a target that survives a restart', async () => {
    const app = await launchApp('/ielts', ALL_MODULE_ATTEMPTS);

    await pressButton('Set a target');
    await selectOption('Band 7.0');
    await app.launch('/ielts');

    expect(
      await screen.findByText('Your target is 7.0. Writing has the most room to grow.'),
    ).toBeOnTheScreen();
  });

  it('removes the target', async () => {
    await launchApp('/ielts');
    await pressButton('Set a target');
    await selectOption('Band 7.0');

    await pressButton('Target 7.0');
    await pressButton('Remove target');

    expect(await findButton('Set a target')).toBeOnTheScreen();
  });

  it('leaves out the Academic reading band on General Training', async () => {
    await launchApp('/ielts', ALL_MODULE_ATTEMPTS);

    await selectOption('General Training');

    expect(await findButton(/^Reading, no band yet/)).toBeOnTheScreen();
  });

  it("shows a draft's new word count on return from the editor", async () => {
    await launchApp('/ielts', [buildWritingDraft()]);
    await pressButton(/^Working from home/);

    await fillField('Your answer', 'Only three words');
    await pressButton('Back');

    expect(await screen.findByText('Writing Task 2 · 3 words')).toBeOnTheScreen();
  });

  it('lists no draft for a task that was only opened', async () => {
    await launchApp('/ielts', [buildWritingDraft({ responseText: '', progressCount: 0 })]);

    await screen.findByText('Find your band');

    expect(screen.queryByText('Working from home')).toBeNull();
  });

  it("lists the learner's own question before it has an answer", async () => {
    await launchApp('/ielts', [buildWritingDraft({ materialId: null, progressCount: 0 })]);

    expect(await screen.findByText('Writing Task 2 · 0 words')).toBeOnTheScreen();
  });

  it('shows a finished essay at once', async () => {
    await launchApp('/ielts', [buildWritingDraft()]);
    await pressButton(/^Working from home/);

    await submitAnswer();
    await pressButton('Back');

    expect(await findButton(/^Writing, estimated band 6.5/)).toBeOnTheScreen();
    expect(await findButton('Working from home, Writing Task 2 · Today, 6.5')).toBeOnTheScreen();
  });

  it('reopens a past attempt offline', async () => {
    await launchApp('/ielts', [buildScoredEssay()]);
    await setOnline(false);

    await pressButton(/^Working from home/);

    expect(await screen.findByLabelText('6.5 Estimated band')).toBeOnTheScreen();
  });
});

describe('the history', () => {
  it('deletes an attempt after a confirmation', async () => {
    await launchApp('/ielts/history', [buildScoredEssay()]);

    await pressButton('Delete Working from home');
    await pressButton('Delete');

    expect(await screen.findByText('No attempts yet')).toBeOnTheScreen();
  });

  it('explains a link to a deleted attempt', async () => {
    await launchApp('/ielts/writing/deleted');

    expect(await screen.findByText("This isn't here")).toBeOnTheScreen();
  });
});

describe('the writing list', () => {
  it('sends the data of the chart that it shows', async () => {
    const app = await launchApp('/ielts/writing');
    await pressButton(/^Travel to work/);
    await screen.findByLabelText(/Car\. 1995: 55; 2000: 60/);

    await submitAnswer();

    const [request] = app.api.getRequestBodies(EVALUATE_ROUTE);
    expect(request.chart.series[0]).toEqual({ name: 'Car', values: [55, 60, 58, 50, 42, 35] });
  });

  it('offers letters on General Training', async () => {
    await launchApp('/ielts/writing', [], { ieltsTrack: 'general' });

    await pressButton(/^A faulty laptop/);

    expect(await screen.findByText('give details of what you bought')).toBeOnTheScreen();
  });

  it("sends the learner's own question", async () => {
    const app = await launchApp(ESSAY_LIST_PATH);
    await pressButton(/^Use your own question/);
    await fillField('Essay question', ' Is homework useful? ');
    await pressButton('Start writing');

    await submitAnswer();

    expect(app.api.getRequestBodies(EVALUATE_ROUTE)).toMatchObject([
      { taskKind: 'task_2', promptText: 'Is homework useful?' },
    ]);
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
