import { fireEvent, screen } from '@testing-library/react-native';

import { createSpeakingApp } from '@test/support/ielts/speakingApp';
import { buildSpeakingEvaluation, LAST_STEP_INDEX } from '@test/support/ielts/speakingFactories';
import { doubleTapButton, pressButton, selectOption } from '@test/support/testApp';

const createFinishedApp = () => createSpeakingApp(LAST_STEP_INDEX + 1);

describe('the speaking result', () => {
  it('follows the last answer, and is stored with its bands', async () => {
    const app = await createSpeakingApp(LAST_STEP_INDEX);
    await app.startTest();
    await app.finishExaminerSpeech();

    await app.emitSpeech(6000);
    await pressButton('Finish answer');

    expect(await screen.findByLabelText('6.5 Estimated band')).toBeOnTheScreen();
    expect(await app.readAttempt()).toMatchObject({
      status: 'scored',
      overallBand: 6.5,
      progressCount: 11,
    });
  });

  it('is requested with WAV audio and the measured delivery', async () => {
    const app = await createFinishedApp();

    await app.openAttempt();
    await screen.findByLabelText('6.5 Estimated band');

    const [request] = app.api.getRequestBodies('POST /ielts/evaluate');
    expect(Buffer.from(request.audioWavBase64, 'base64').toString('ascii', 0, 4)).toBe('RIFF');
    expect(request.answers[6].delivery).toMatchObject({
      wordsPerMinute: 100,
      longestPauseSec: 1.2,
    });
  });

  it('highlights an annotation in the answer that its offsets point to', async () => {
    const app = await createFinishedApp();
    const annotation = {
      startIndex: 62,
      endIndex: 71,
      originalText: 'have bake',
      suggestedText: 'have baked',
      category: 'grammar' as const,
      explanation: 'Use the past participle.',
    };
    app.api.stubResponse(
      'POST /ielts/evaluate',
      buildSpeakingEvaluation({ annotations: [annotation] }),
    );
    await app.openAttempt();

    fireEvent.press(await screen.findByRole('link', { name: 'have bake' }));

    expect(screen.getByText('Use the past participle.')).toBeOnTheScreen();
  });

  it('shows the next steps', async () => {
    await (await createFinishedApp()).openAttempt();

    await selectOption('Reach band 7');

    expect(screen.getByText('Follow each opinion with a reason.')).toBeOnTheScreen();
  });

  it('resumes a paused replay where it stopped', async () => {
    const app = await createFinishedApp();
    await app.openAttempt();
    await pressButton('Play recording');
    await app.runAction(() =>
      app.audioPlayer.playbackOptions.onProgress({ positionMs: 400, durationMs: 1000 }),
    );

    await pressButton('Pause recording');
    await pressButton('Play recording');

    expect(app.audioPlayer.playbackOptions.startPositionMs).toBe(400);
  });

  it('says so when a recording is no longer stored', async () => {
    await (await createFinishedApp()).openAttempt();

    expect(await screen.findAllByText('Recording no longer on this phone')).toHaveLength(10);
  });

  it('retries a failed evaluation with the same request', async () => {
    const app = await createFinishedApp();
    app.api.stubFailure('POST /ielts/evaluate', 'provider_timeout');
    await app.openAttempt();
    await screen.findByText("We couldn't mark this yet");

    app.api.stubResponse('POST /ielts/evaluate', buildSpeakingEvaluation());
    await pressButton('Try again');

    expect(await screen.findByLabelText('6.5 Estimated band')).toBeOnTheScreen();
    const [firstRequest, secondRequest] = app.api.getRequestBodies('POST /ielts/evaluate');
    expect(secondRequest).toEqual(firstRequest);
  });

  it('is retried once by a double tap, after a restart during evaluation', async () => {
    const app = await createFinishedApp();
    app.api.stubPendingResponse('POST /ielts/evaluate');
    await app.openAttempt();
    await screen.findByText('Marking your speaking');
    await app.openAttempt();
    app.api.stubResponse('POST /ielts/evaluate', buildSpeakingEvaluation());

    await doubleTapButton('Try again');

    await screen.findByLabelText('6.5 Estimated band');
    expect(app.api.getRequestBodies('POST /ielts/evaluate')).toHaveLength(2);
  });

  it('reopens after a restart, with no second request', async () => {
    const app = await createFinishedApp();
    await app.openAttempt();
    await screen.findByLabelText('6.5 Estimated band');

    await app.openAttempt();

    expect(await screen.findByLabelText('6.5 Estimated band')).toBeOnTheScreen();
    expect(app.api.getRequestBodies('POST /ielts/evaluate')).toHaveLength(1);
  });

  it('is never requested without audio', async () => {
    const app = await createFinishedApp();
    await app.recordingStore.deleteAllRecordings();

    await app.openAttempt();

    expect(await screen.findByText('The recordings are gone')).toBeOnTheScreen();
    expect(app.api.getRequestBodies('POST /ielts/evaluate')).toEqual([]);
  });

  it('offers a retry when the server replies not_found', async () => {
    const app = await createFinishedApp();
    app.api.stubFailure('POST /ielts/evaluate', 'not_found');

    await app.openAttempt();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(screen.queryByText('The recordings are gone')).toBeNull();
  });
});

describe('the voice settings', () => {
  it('remembers tap-to-finish after a restart', async () => {
    const app = await createSpeakingApp();
    await app.launch('/settings/voice');
    await selectOption(/^Tap to finish/);

    await app.startTest();
    await app.finishExaminerSpeech();

    expect(screen.getByText('Listening. Tap when you finish.')).toBeOnTheScreen();
  });

  it('deletes the recordings after a confirmation', async () => {
    const app = await createFinishedApp();
    await app.launch('/settings/voice');

    await pressButton('Delete recordings');
    await pressButton('Yes, delete them');

    expect(await screen.findByText('No recordings')).toBeOnTheScreen();
    expect(app.fileStore.files.size).toBe(0);
  });
});
