import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildAccount } from '@test/support/account/factories';
import { createSpeakingApp } from '@test/support/ielts/speakingApp';
import { PART_2_STEP_INDEX } from '@test/support/ielts/speakingFactories';
import {
  advanceTime,
  createTestApp,
  doubleTapButton,
  fillField,
  pressButton,
  setOnline,
} from '@test/support/testApp';

const FIRST_QUESTION = 'Where did you grow up, and what is it like there?';
const SECOND_QUESTION = 'What do visitors enjoy most about your home town?';

async function startListening(answeredCount = 0) {
  const app = await createSpeakingApp(answeredCount);
  await app.startTest();
  await app.finishExaminerSpeech();
  return app;
}

describe('starting a speaking test', () => {
  it('opens the examiner from the list', async () => {
    await (await createTestApp()).launch('/ielts/speaking');

    await pressButton(/^A journey that went wrong/);

    expect(await screen.findByRole('button', { name: 'Start the test' })).toBeEnabled();
  });

  it('opens the paywall before the test when no evaluation is left', async () => {
    const app = await createTestApp();
    app.api.stubResponse('GET /account', buildAccount({ ieltsEvaluations: 5 }));
    await app.launch('/ielts/speaking');

    await pressButton(/^A journey that went wrong/);

    expect(app.getPathname()).toBe('/paywall');
  });

  it('says before a draft is continued that no free evaluation is left', async () => {
    const app = await createSpeakingApp(1);
    app.api.stubResponse('GET /account', buildAccount({ ieltsEvaluations: 5 }));

    await app.openAttempt();

    expect(await screen.findByText(/^No free evaluations until/)).toBeOnTheScreen();
  });

  it('explains why speaking needs the microphone when it is refused', async () => {
    const app = await createSpeakingApp();
    app.microphone.permission = 'denied';

    await app.openAttempt();

    expect(await screen.findByText('Speaking needs your microphone')).toBeOnTheScreen();
  });

  it('greets once after a double tap', async () => {
    const app = await createSpeakingApp();
    await app.openAttempt();

    await doubleTapButton('Start the test');

    expect(app.audioPlayer.playedUris).toHaveLength(1);
  });

  it('is disabled offline', async () => {
    await (await createSpeakingApp()).openAttempt();

    await setOnline(false);

    expect(await screen.findByRole('button', { name: 'Start the test' })).toBeDisabled();
  });
});

describe('Part 1', () => {
  it('speaks the introduction and the question, then listens', async () => {
    const app = await startListening();

    expect(app.audioPlayer.playedUris).toEqual([
      expect.stringContaining("Let's talk about your home town."),
      expect.stringContaining(FIRST_QUESTION),
    ]);
    expect(app.microphone.isRecording).toBe(true);
  });

  it('shows the question as text and listens when speech synthesis fails', async () => {
    const app = await createSpeakingApp();
    app.api.stubFailure('POST /media/tts', 'provider_unavailable');

    await app.startTest();

    expect(screen.getByText(FIRST_QUESTION)).toBeOnTheScreen();
    expect(app.microphone.isRecording).toBe(true);
  });

  it('moves on with no tap, and stores the answer', async () => {
    const app = await startListening();

    await app.emitSpeech(6000);
    await app.emitSilence(6000);

    expect(await screen.findByText(SECOND_QUESTION)).toBeOnTheScreen();
    expect(await app.readAttempt()).toMatchObject({ responseText: 'I grew up by the sea.' });
  });

  it('stores one answer for a double tap', async () => {
    const app = await startListening();
    await app.emitSpeech(6000);

    await doubleTapButton('Finish answer');

    expect((await app.readAttempt()).progress.turns).toHaveLength(1);
  });

  it('continues at the next question after a restart between answers', async () => {
    const app = await startListening();
    await app.emitSpeech(6000);
    await pressButton('Finish answer');

    await app.startTest();

    expect(screen.getByText(SECOND_QUESTION)).toBeOnTheScreen();
  });

  it('asks for a reason or an example after a short answer', async () => {
    const app = await startListening();

    await app.emitSpeech(2000);
    await pressButton('Finish answer');

    expect(
      await screen.findByText('Answer too short. Add a reason or an example.'),
    ).toBeOnTheScreen();
  });

  it('offers a retry that completes the answer after transcription fails', async () => {
    const app = await startListening();
    app.api.stubFailure('POST /media/speech', 'provider_timeout');
    await app.emitSpeech(6000);
    await pressButton('Finish answer');
    await advanceTime(1500);

    app.api.stubResponse('POST /media/speech', { text: 'By the sea.' });
    await pressButton('Retry');

    expect(await screen.findByText(SECOND_QUESTION)).toBeOnTheScreen();
  });

  it('hides the recording meter once the turn has ended', async () => {
    const app = await startListening();
    app.api.stubFailure('POST /media/speech', 'provider_timeout');
    await app.emitSpeech(6000);
    await screen.findByRole('timer');

    await pressButton('Finish answer');

    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  it('suggests tap-to-finish in continuous noise', async () => {
    const app = await startListening();

    await app.emitSpeech(21_000);
    await pressButton('Switch to tap');

    expect(await screen.findByText('Listening. Tap when you finish.')).toBeOnTheScreen();
  });

  it('pauses for a phone call and continues the same answer', async () => {
    const app = await startListening();
    await app.emitSpeech(3000);

    await app.runAction(() => app.microphone.interrupt());
    await pressButton('Continue the test');
    await app.emitSpeech(3000);
    await pressButton('Finish answer');

    expect(await screen.findByText(SECOND_QUESTION)).toBeOnTheScreen();
  });

  it('recovers a half-finished answer after a restart', async () => {
    const app = await startListening(1);
    await app.emitSpeech(6000);

    await app.startTest();

    expect(await screen.findByText(/I grew up by the sea/)).toBeOnTheScreen();
    expect(screen.getByText(SECOND_QUESTION)).toBeOnTheScreen();
  });
});

describe('skipping a question', () => {
  async function pressSkipButton() {
    await advanceTime(500);
    await pressButton('Skip this question');
  }

  it('skips one question for a double tap', async () => {
    await startListening();

    await pressSkipButton();
    await pressButton('Skip this question');

    expect(screen.getByText(SECOND_QUESTION)).toBeOnTheScreen();
  });

  it('keeps a started answer when the confirmation is declined', async () => {
    const app = await startListening();
    await app.emitSpeech(6000);
    await app.emitSilence(1000);

    await pressSkipButton();
    await pressButton('Keep my answer');

    expect(screen.getByText(/I grew up by the sea/)).toBeOnTheScreen();
  });

  it('discards a started answer once, after a double tap on the confirmation', async () => {
    const app = await startListening();
    await app.emitSpeech(6000);
    await app.emitSilence(1000);
    await pressSkipButton();

    await doubleTapButton('Skip question');

    expect((await app.readAttempt()).progress.turns).toMatchObject([{ answer: null }]);
  });
});

describe('Part 2', () => {
  it('starts recording when the minute of preparation ends', async () => {
    const app = await startListening(PART_2_STEP_INDEX);

    await advanceTime(60_000);

    expect(app.microphone.isRecording).toBe(true);
  });

  it('shows the preparation time in the header, which the keyboard does not cover', async () => {
    await startListening(PART_2_STEP_INDEX);

    await advanceTime(18_000);

    expect(screen.getByText('0:42 to prepare')).toBeOnTheScreen();
  });

  it('reopens with the notes and the remaining preparation time', async () => {
    const app = await startListening(PART_2_STEP_INDEX);
    await fillField('Your notes', 'bread, winter');
    await advanceTime(18_000);

    await app.startTest();

    expect(screen.getByText('0:42')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your notes')).toHaveDisplayValue('bread, winter');
  });

  it('pauses the preparation in the background', async () => {
    const app = await startListening(PART_2_STEP_INDEX);

    await app.runAction(() => focusManager.setFocused(false));
    await advanceTime(60_000);
    await app.runAction(() => focusManager.setFocused(true));
    await pressButton('Continue the test');

    expect(screen.getByText('1:00 to prepare')).toBeOnTheScreen();
  });

  it('continues the long turn after a restart', async () => {
    const app = await startListening(PART_2_STEP_INDEX);
    await pressButton('Start speaking');
    await app.emitSpeech(6000);

    await app.startTest();

    expect(await screen.findByRole('timer', { name: '0:06 of 2:00' })).toBeOnTheScreen();
  });

  it('does not end on silence', async () => {
    const app = await startListening(PART_2_STEP_INDEX);
    await pressButton('Start speaking');

    await app.emitSpeech(6000);
    await app.emitSilence(20_000);

    expect(app.microphone.isRecording).toBe(true);
  });

  it('is not complete when its 120 s end with no speech', async () => {
    const app = await startListening(PART_2_STEP_INDEX);
    await pressButton('Start speaking');

    await app.emitSilence(120_000);

    expect(screen.getByText(/We couldn't hear you/)).toBeOnTheScreen();
    expect((await app.readAttempt()).progressCount).toBe(6);
  });
});

describe('Part 3', () => {
  it('asks a question that the server based on the long turn', async () => {
    const app = await startListening(PART_2_STEP_INDEX + 1);

    expect(screen.getByText('Why do people bake bread?')).toBeOnTheScreen();
    expect(app.api.getRequestBodies('POST /ielts/speaking/question')).toMatchObject([
      {
        theme: 'how people learn',
        answers: [{ part: 2, answerText: expect.stringContaining('bread') }],
      },
    ]);
  });

  it('repeats the adapted question after a restart', async () => {
    const app = await startListening(PART_2_STEP_INDEX + 1);
    app.api.stubResponse('POST /ielts/speaking/question', { text: 'Another question?' });

    await app.startTest();

    expect(screen.getByText('Why do people bake bread?')).toBeOnTheScreen();
  });

  it('asks the prepared question when the server fails', async () => {
    const app = await createSpeakingApp(PART_2_STEP_INDEX + 1);
    app.api.stubFailure('POST /ielts/speaking/question', 'provider_timeout');

    await app.startTest();

    expect(await screen.findByText(/^What kinds of skills do people/)).toBeOnTheScreen();
  });
});
