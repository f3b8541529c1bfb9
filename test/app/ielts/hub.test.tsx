import { screen } from '@testing-library/react-native';

import { buildAttempt } from '@test/support/ielts/attemptFactories';
import { launchApp, submitShortAnswer } from '@test/support/ielts/writingApp';
import { buildScoredEssay, buildWritingDraft } from '@test/support/ielts/writingFactories';
import { fillField, pressButton, selectOption, setOnline } from '@test/support/testApp';

const ALL_MODULE_ATTEMPTS = [
  buildAttempt({ module: 'speaking', overallBand: 6.5 }),
  buildAttempt({ module: 'writing', overallBand: 6 }),
  buildAttempt({ module: 'reading', overallBand: 7.5 }),
  buildAttempt({ module: 'listening', overallBand: 6.5 }),
];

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

    await submitShortAnswer();
    await pressButton('Back');

    expect(await findButton(/^Writing, estimated band 6.5/)).toBeOnTheScreen();
    expect(
      await findButton('Working from home, Writing Task 2 · Today Estimated band, 6.5'),
    ).toBeOnTheScreen();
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
