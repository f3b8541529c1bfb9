import { RecorderHarness, startRecording } from '@test/support/voice/recorderHarness';

async function recordSpeech(durationMs: number): Promise<RecorderHarness> {
  const harness = await startRecording();
  await harness.emitSpeech(durationMs);
  return harness;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('AnswerRecorder', () => {
  it('rejects under 5 s of speech however long the silence around it', async () => {
    const harness = await recordSpeech(4000);

    await harness.emitSilence(6000);

    expect(harness.results).toMatchObject([
      { status: 'too_short', answer: { transcript: 'part 1' } },
    ]);
  });

  it('reports no speech when the transcriber hears no words', async () => {
    const harness = await recordSpeech(6000);
    harness.transcribeAudio.mockResolvedValue(' ... ');

    await harness.finishTurn();

    expect(harness.results).toEqual([{ status: 'no_speech' }]);
  });

  it('discards a short answer that has no time left to continue', async () => {
    const harness = await startRecording({
      turnDetectionMode: 'manual',
      timings: { maxAnswerMs: 20_000 },
    });

    await harness.emitSpeech(2000);
    await harness.emitSilence(18_000);

    expect(harness.results).toMatchObject([{ status: 'too_short' }]);
    expect(harness.state).toMatchObject({ status: 'idle', elapsedSec: 0 });
  });

  it('finishes once on a double tap', async () => {
    const harness = await recordSpeech(6000);

    harness.recorder.finish();
    await harness.finishTurn();

    expect(harness.eventTypes).toEqual(['turn_ended', 'finished']);
  });

  it('continues a finished answer in the same file', async () => {
    const harness = await recordSpeech(6000);
    await harness.finishTurn();

    await harness.recorder.start();
    await harness.emitSpeech(3000);
    await harness.finishTurn();

    expect(harness.results[1]).toMatchObject({ answer: { transcript: 'part 1 part 2' } });
    expect(await harness.recordingStore.getSummary('session/0')).toMatchObject({
      durationMs: 9000,
    });
  });

  it('gives a continued answer the full silence timeout again', async () => {
    const harness = await recordSpeech(6000);
    await harness.emitSilence(6000);

    await harness.recorder.start();
    await harness.emitSilence(5000);

    expect(harness.state.status).toBe('recording');
  });

  it('does not count the silence before a continuation as a pause', async () => {
    const harness = await recordSpeech(6000);
    await harness.emitSilence(6000);

    await harness.recorder.start();
    await harness.emitSpeech(3000);
    await harness.finishTurn();

    expect(harness.results[1]).toMatchObject({
      answer: { metrics: { durationSec: 9, longPauseCount: 0 } },
    });
  });

  it('pauses on an interruption and keeps what was said', async () => {
    const harness = await recordSpeech(3000);

    harness.microphone.interrupt();
    await jest.runAllTimersAsync();

    expect(harness.eventTypes).toEqual(['interrupted']);
    expect(harness.state).toMatchObject({ status: 'paused', transcript: 'part 1' });
  });

  it('starts an empty answer after a discard', async () => {
    const harness = await recordSpeech(12_000);

    harness.recorder.discard();

    expect(harness.state).toMatchObject({ status: 'idle', transcript: '', elapsedSec: 0 });
    expect(await harness.recordingStore.readSamples('session/0')).toBeNull();
  });

  it('keeps the recording when transcription times out', async () => {
    const harness = await recordSpeech(6000);
    harness.transcribeAudio.mockReturnValue(new Promise(() => undefined));

    await harness.finishTurn();

    expect(harness.state).toMatchObject({ status: 'transcribing', transcriptionStatus: 'failed' });
    expect(await harness.recordingStore.getSummary('session/0')).toMatchObject({
      durationMs: 6000,
    });
  });

  it('finishes when a failed transcription is retried', async () => {
    const harness = await recordSpeech(6000);
    harness.transcribeAudio.mockRejectedValue(new Error('502'));
    await harness.finishTurn();

    harness.transcribeAudio.mockResolvedValue('Recovered');
    harness.recorder.retryTranscription();
    await jest.runAllTimersAsync();

    expect(harness.results).toMatchObject([{ answer: { transcript: 'Recovered' } }]);
  });

  it('finishes an answer that went offline when the connection returns', async () => {
    const harness = await recordSpeech(3000);
    await harness.emitSilence(500);
    harness.recorder.setOnline(false);
    await harness.emitSpeech(3000);
    await harness.finishTurn();

    harness.recorder.setOnline(true);
    await jest.runAllTimersAsync();

    expect(harness.results).toMatchObject([{ answer: { transcript: 'part 1 part 2' } }]);
  });

  it('recovers the transcript and metrics from the file after a restart', async () => {
    const previousRun = await recordSpeech(4000);
    await previousRun.emitSilence(3000);
    await previousRun.emitSpeech(4000);
    const harness = new RecorderHarness({}, previousRun.fileStore);

    await harness.recorder.restore();
    await harness.finishTurn();

    expect(harness.results).toMatchObject([
      { answer: { transcript: 'part 1 part 2', metrics: { durationSec: 11, longPauseCount: 1 } } },
    ]);
  });

  it('restores nothing when it is discarded while the file loads', async () => {
    const previousRun = await recordSpeech(6000);
    const { recorder } = new RecorderHarness({}, previousRun.fileStore);

    const isRestored = recorder.restore();
    recorder.discard();

    expect(await isRestored).toBe(false);
  });

  it('restores nothing from a file of silence', async () => {
    const previousRun = await startRecording();
    await previousRun.emitSilence(3000);

    const isRestored = await new RecorderHarness({}, previousRun.fileStore).recorder.restore();

    expect(isRestored).toBe(false);
  });

  it('keeps transcribing when the file cannot be written', async () => {
    const harness = await startRecording();
    jest.spyOn(harness.fileStore, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

    await harness.emitSpeech(6000);
    await harness.finishTurn();

    expect(harness.state).toMatchObject({ hasStorageError: true, transcript: 'part 1' });
  });

  it('is paused when the microphone does not start', async () => {
    const harness = new RecorderHarness();
    harness.microphone.permission = 'denied';

    await expect(harness.recorder.start()).rejects.toThrow('permission is denied');

    expect(harness.state.status).toBe('paused');
  });
});
