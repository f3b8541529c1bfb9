import { screen } from '@testing-library/react-native';

import { emitAppState } from '@test/support/appState';
import { createSpeakingApp, startListening } from '@test/support/ielts/speakingApp';
import { PART_2_STEP_INDEX } from '@test/support/ielts/speakingFactories';
import { advanceTime, fillField, pressButton } from '@test/support/testApp';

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
    await startListening(PART_2_STEP_INDEX);

    await emitAppState('background');
    await advanceTime(60_000);
    await emitAppState('active');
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
