import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import * as attemptRepository from '@/db/ielts/attemptRepository';
import { buildAccount } from '@test/support/account/factories';
import { openAttempt, submitShortAnswer } from '@test/support/ielts/writingApp';
import { buildWritingDraft } from '@test/support/ielts/writingFactories';
import { advanceTime, fillField, pressButton } from '@test/support/testApp';

/** Moves the clock without firing the timers in between, as in the background. */
async function advanceSystemTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs - 1000);
  await advanceTime(1000);
  await advanceTime();
}

function mockKeyboardVisibility(isVisible: boolean) {
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible }));
}

afterEach(() => mockKeyboardVisibility(false));

describe('the editor', () => {
  it('turns autocorrect and spell checking off', async () => {
    await openAttempt();

    expect(screen.getByLabelText('Your answer').props).toMatchObject({
      autoCorrect: false,
      spellCheck: false,
    });
  });

  it('counts words as they are typed', async () => {
    await openAttempt();

    await fillField('Your answer', "It's a well-known fact - 55%");

    expect(screen.getByText('5 words')).toBeOnTheScreen();
  });

  it('opens the question with one tap', async () => {
    await openAttempt();

    await pressButton('Question');

    expect(screen.getByText('Should people work from home?')).toBeOnTheScreen();
  });

  it('reopens after a restart with the text and the remaining time', async () => {
    const app = await openAttempt();
    await fillField('Your answer', 'My first sentence.');
    await advanceSystemTime(90_000);

    await app.restartApp();

    expect(await screen.findByDisplayValue('My first sentence.')).toBeOnTheScreen();
    expect(screen.getByText('38:30')).toBeOnTheScreen();
  });

  it('stores the keystrokes made during a write in one further write', async () => {
    await openAttempt();
    const updateSpy = jest.spyOn(attemptRepository, 'updateDraft');

    for (const text of ['M', 'My', 'My f', 'My first']) {
      fireEvent.changeText(screen.getByLabelText('Your answer'), text);
    }
    await advanceTime();

    expect(updateSpy.mock.calls.flatMap(([, , changes]) => changes.responseText ?? [])).toEqual([
      'M',
      'My first',
    ]);
  });

  it('counts the time in which no timer fired, as in the background', async () => {
    await openAttempt();

    await advanceSystemTime(600_000);

    expect(screen.getByText('30:00')).toBeOnTheScreen();
  });

  it.each([
    [0, '40:00'],
    [10, '0:00'],
  ])('reopens an expired draft of %d words at %s', async (progressCount, expectedTime) => {
    await openAttempt(buildWritingDraft({ progressCount, progress: { elapsedSec: 2400 } }));

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });

  it('lets the learner finish and submit after the time is up', async () => {
    const app = await openAttempt();
    await advanceSystemTime(41 * 60_000);
    await screen.findByText(/Time's up/);

    await fillField('Your answer', 'A late sentence.');
    await submitShortAnswer();

    expect(app.getRequests()).toMatchObject([{ responseText: 'A late sentence.' }]);
  });

  it.each([
    ['task_1', 149, 'Your answer is short'],
    ['task_1', 150, 'Ready to submit?'],
    ['task_2', 249, 'Your answer is short'],
    ['task_2', 250, 'Ready to submit?'],
  ])('confirms a %s of %d words with "%s"', async (taskKind, wordCount, title) => {
    await openAttempt(buildWritingDraft({ taskKind, responseText: 'word '.repeat(wordCount) }));

    await pressButton('Submit');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('says before a draft is continued that no free evaluation is left', async () => {
    const app = await openAttempt();
    app.api.stubResponse('GET /account', buildAccount({ ieltsEvaluations: 5 }));

    await app.restartApp();

    expect(await screen.findByText(/^No free evaluations until/)).toBeOnTheScreen();
  });

  it('hides the quota banner while the keyboard is open', async () => {
    const app = await openAttempt();
    app.api.stubResponse('GET /account', buildAccount({ ieltsEvaluations: 5 }));
    await app.restartApp();
    await screen.findByText(/^No free evaluations until/);

    mockKeyboardVisibility(true);
    await fillField('Your answer', 'My first sentence.');

    expect(screen.queryByText(/^No free evaluations until/)).not.toBeOnTheScreen();
  });

  it('disables Submit for an answer with no words', async () => {
    await openAttempt(buildWritingDraft({ responseText: ' - ' }));

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('keeps an over-long answer, and says why it cannot be submitted', async () => {
    const app = await openAttempt();

    await fillField('Your answer', 'a'.repeat(12_010));

    expect(screen.getByText(/Remove at least 10 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect((await app.readAttempt()).responseText).toHaveLength(12_010);
  });
});
