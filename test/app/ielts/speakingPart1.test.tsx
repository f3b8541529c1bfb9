import { screen } from '@testing-library/react-native';

import { emitAppState } from '@test/support/appState';
import { createSpeakingApp, startListening } from '@test/support/ielts/speakingApp';
import { advanceTime, doubleTapButton, pressButton } from '@test/support/testApp';

const FIRST_QUESTION = 'Where did you grow up, and what is it like there?';
const SECOND_QUESTION = 'What do visitors enjoy most about your home town?';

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

  it('keeps listening under Control Centre', async () => {
    const app = await startListening();

    await emitAppState('inactive');
    await emitAppState('active');

    expect(app.microphone.isRecording).toBe(true);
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
