import { screen } from '@testing-library/react-native';

import { READING_SETS } from '@/content/ielts/reading';
import { listAttemptSummaries } from '@/db/ielts/attemptRepository';
import { ieltsAttempts } from '@/db/ielts/schema';
import { buildCorrectAnswers } from '@test/support/ielts/correctAnswers';
import { insertScoredSet, insertSetDraft } from '@test/support/ielts/setAttempts';
import {
  advanceTime,
  createTestApp,
  doubleTapButton,
  fillField,
  pressButton,
  selectOption,
  setOnline,
} from '@test/support/testApp';

const [CONCRETE_SET, , , SHIPPING_SET] = READING_SETS;
const CORRECT_ANSWERS = buildCorrectAnswers(CONCRETE_SET.questions);
/** Questions 5 and 8 are wrong. */
const ANSWERS_WITH_MISTAKES = { ...CORRECT_ANSWERS, 4: ['T'], 7: ['light pumice'] };

async function launchDraft(progress = {}, set = CONCRETE_SET) {
  const app = await createTestApp();
  const path = await insertSetDraft(app.database, set, progress);
  await app.launch(path);
  return { ...app, path };
}

async function launchReview(answers = ANSWERS_WITH_MISTAKES) {
  const app = await createTestApp();
  await app.launch(await insertScoredSet(app.database, CONCRETE_SET, answers));
}

describe('the reading list', () => {
  it("shows only the sets of the learner's track", async () => {
    const app = await createTestApp({ profile: { ieltsTrack: 'general' } });

    await app.launch('/ielts/reading');

    expect(await screen.findByText('The story of the pencil')).toBeOnTheScreen();
    expect(screen.queryByText('Cooling the city')).toBeNull();
  });

  it('opens a passage while offline', async () => {
    const app = await createTestApp();
    await app.launch('/ielts/reading');
    await setOnline(false);

    await pressButton(/^Cooling the city/);

    expect(await screen.findByText(/^On a still summer night/)).toBeOnTheScreen();
  });
});

describe('a reading draft', () => {
  it('reopens with the answers after a restart', async () => {
    const app = await launchDraft();
    await selectOption('Questions');
    await selectOption('Question 5: False');
    await fillField(/^Question 8/, 'pumice');

    await app.launch(app.path);
    await selectOption('Questions');

    expect(screen.getByRole('radio', { name: 'Question 5: False' })).toBeChecked();
    expect(screen.getByLabelText(/^Question 8/)).toHaveDisplayValue('pumice');
  });

  it('reopens with the remaining time after a restart', async () => {
    const app = await launchDraft();
    await advanceTime(60_000);

    await app.launch(app.path);

    expect(screen.getByText('14:00')).toBeOnTheScreen();
  });

  it('counts the time in which no timer fired, as in the background', async () => {
    await launchDraft();

    jest.setSystemTime(Date.now() + 59_000);
    await advanceTime(1000);

    expect(screen.getByText('14:00')).toBeOnTheScreen();
  });

  it('keeps the answers editable when the time runs out', async () => {
    await launchDraft({ elapsedSec: 895 });
    await advanceTime(6000);

    await selectOption('Questions');
    await selectOption('Question 5: False');

    expect(screen.getByText("Time's up. You can still finish.")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Question 5: False' })).toBeChecked();
  });

  it('shows the heading chosen for a paragraph', async () => {
    await launchDraft();
    await selectOption('Questions');
    await pressButton('Question 1: Choose an answer');

    await selectOption(/How a skill was forgotten/);

    expect(
      screen.getByRole('button', { name: 'Question 1: How a skill was forgotten' }),
    ).toBeOnTheScreen();
  });

  it('warns about an answer over the word limit', async () => {
    await launchDraft();
    await selectOption('Questions');

    await fillField(/^Question 8/, 'light pumice');

    expect(screen.getByText('This is over the word limit.')).toBeOnTheScreen();
  });

  it('counts a "choose two" question as two questions', async () => {
    await launchDraft({ answers: { 4: ['B', 'D'] } }, SHIPPING_SET);

    await selectOption('Questions');

    expect(screen.getByText('5–6')).toBeOnTheScreen();
    expect(screen.getByText('Check answers · 2/10')).toBeOnTheScreen();
  });

  it('asks before marking with unanswered questions', async () => {
    const app = await launchDraft({ answers: { 0: ['iv'] } });
    await selectOption('Questions');

    await pressButton(/^Check answers/);

    expect(screen.getByText('9 questions unanswered')).toBeOnTheScreen();
    expect(await listAttemptSummaries(app.database)).toMatchObject([{ status: 'draft' }]);
  });

  it('stores the score, the band and the counts by question type', async () => {
    const app = await launchDraft({ answers: ANSWERS_WITH_MISTAKES });
    await selectOption('Questions');

    await pressButton(/^Check answers/);

    expect(await listAttemptSummaries(app.database)).toMatchObject([
      {
        status: 'scored',
        rawScore: 8,
        overallBand: 7,
        questionTypeCounts: [
          { type: 'matching_headings', correctCount: 4, incorrectCount: 0 },
          { type: 'true_false_not_given', correctCount: 2, incorrectCount: 1 },
          { type: 'sentence_completion', correctCount: 2, incorrectCount: 1 },
        ],
      },
    ]);
  });

  it('stores one result for a double tap', async () => {
    const app = await launchDraft({ answers: ANSWERS_WITH_MISTAKES });
    await selectOption('Questions');

    await doubleTapButton(/^Check answers/);

    expect(await listAttemptSummaries(app.database)).toMatchObject([{ rawScore: 8 }]);
  });

  it('stores one result for a double tap on the confirmation', async () => {
    const app = await launchDraft({ answers: { 0: ['iv'] } });
    await selectOption('Questions');
    await pressButton(/^Check answers/);

    await doubleTapButton('Check anyway');

    expect(await listAttemptSummaries(app.database)).toMatchObject([{ rawScore: 1 }]);
  });

  it('reopens with the marks after a restart', async () => {
    const app = await launchDraft({ answers: ANSWERS_WITH_MISTAKES });
    await selectOption('Questions');
    await selectOption('Question 5: False');
    await pressButton(/^Check answers/);

    await app.launch(app.path);

    expect(await screen.findByText('9 of 10 correct')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Question 5, correct' })).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    const app = await launchDraft();
    await pressButton(/^Delete The concrete/);

    await pressButton('Delete');

    expect(await app.database.select().from(ieltsAttempts)).toEqual([]);
  });

  it('explains that an unknown attempt is missing', async () => {
    const app = await createTestApp();

    await app.launch('/ielts/reading/unknown');

    expect(await screen.findByText("This isn't here")).toBeOnTheScreen();
  });
});

describe('a reading review', () => {
  it('counts the sets done until there are four', async () => {
    await launchReview();

    expect(await screen.findByLabelText('1 of 4 sets done')).toBeOnTheScreen();
  });

  it('shows the four-set band beside the band of the set', async () => {
    const app = await createTestApp();
    for (const set of READING_SETS.slice(1, 4)) {
      await insertScoredSet(app.database, set, buildCorrectAnswers(set.questions));
    }

    await app.launch(await insertScoredSet(app.database, CONCRETE_SET, ANSWERS_WITH_MISTAKES));

    expect(await screen.findByLabelText('7.0 Estimated band')).toBeOnTheScreen();
    expect(await screen.findByLabelText('8.5 Estimated band')).toBeOnTheScreen();
  });

  it('marks a retake and leaves it out of the four sets', async () => {
    const app = await createTestApp();
    await insertScoredSet(app.database, CONCRETE_SET, {});

    await app.launch(await insertScoredSet(app.database, CONCRETE_SET, CORRECT_ANSWERS));

    expect(await screen.findByText(/^This is a retake/)).toBeOnTheScreen();
    expect(screen.getByLabelText('1 of 4 sets done')).toBeOnTheScreen();
  });

  it('starts at the first mistake, with its evidence', async () => {
    await launchReview();

    await pressButton('Review mistakes');

    expect(screen.getByRole('radio', { name: 'Question 5, incorrect' })).toBeChecked();
    expect(screen.getByText(/not usually poured.*Paragraph B$/)).toBeOnTheScreen();
  });

  it('skips correct answers on the way to the next mistake', async () => {
    await launchReview();
    await pressButton('Review mistakes');

    await pressButton('Next mistake');

    expect(screen.getByRole('radio', { name: 'Question 8, incorrect' })).toBeChecked();
  });

  it('names the word limit that cost a mark', async () => {
    await launchReview();

    await selectOption('Question 8, incorrect');

    expect(screen.getByText('Over the word limit: write one word.')).toBeOnTheScreen();
  });

  it('says that a question was unanswered', async () => {
    await launchReview({});

    await pressButton('Review mistakes');

    expect(screen.getByText("You didn't answer this one.")).toBeOnTheScreen();
  });

  it('offers the answers of a set without mistakes', async () => {
    await launchReview(CORRECT_ANSWERS);

    await pressButton('Review answers');

    expect(screen.getByRole('radio', { name: 'Question 1, correct' })).toBeChecked();
  });

  it("highlights the selected question's evidence in the passage", async () => {
    await launchReview();
    await pressButton('Review mistakes');

    await pressButton('Show in passage');

    expect(screen.getByText(CONCRETE_SET.questions[4].evidenceQuote)).toHaveStyle({
      backgroundColor: '#60A5FA',
    });
  });
});
