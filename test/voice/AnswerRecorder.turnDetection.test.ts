import { createNoise } from '@test/support/voice/audioSignals';
import { type RecorderHarness, startRecording } from '@test/support/voice/recorderHarness';

async function speakThenPause(): Promise<RecorderHarness> {
  const harness = await startRecording();
  await harness.emitSpeech(8000);
  await harness.emitSilence(1000);
  return harness;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('AnswerRecorder turn detection', () => {
  it('keeps 8 s of speech, a 4 s pause and 8 s more as one answer', async () => {
    const harness = await speakThenPause();

    await harness.emitSilence(3000);
    await harness.emitSpeech(8000);
    await harness.emitSilence(6000);

    expect(harness.results).toMatchObject([
      {
        status: 'answered',
        answer: { transcript: 'part 1 part 2', metrics: { durationSec: 20, longPauseCount: 1 } },
      },
    ]);
  });

  it('reports a pause that outlasts its transcription, once', async () => {
    const harness = await speakThenPause();

    await harness.emitSilence(1000);

    expect(harness.events).toMatchObject([
      { type: 'pause_transcribed', answer: { transcript: 'part 1' } },
    ]);
  });

  it('does not report a pause that ends before its transcription', async () => {
    const harness = await startRecording();

    harness.microphone.emitSpeech(3000);
    harness.microphone.emitSilence(500);
    await harness.emitSpeech(1000);

    expect(harness.events).toEqual([]);
  });

  it('reports speech that follows a reported pause', async () => {
    const harness = await speakThenPause();

    await harness.emitSpeech(1000);

    expect(harness.eventTypes).toEqual(['pause_transcribed', 'speech_resumed']);
  });

  it.each([
    [900, 'recording'],
    [1000, 'finished'],
  ])('is, %d ms after a 1 s pause in a complete answer, %s', async (silenceMs, expectedStatus) => {
    const harness = await speakThenPause();

    harness.recorder.markAnswerComplete();
    await harness.emitSilence(silenceMs);

    expect(harness.state.status).toBe(expectedStatus);
  });

  it('ignores a completion that arrives after speech has resumed', async () => {
    const harness = await speakThenPause();
    await harness.emitSpeech(1000);

    harness.recorder.markAnswerComplete();
    await harness.emitSilence(4000);

    expect(harness.state.status).toBe('recording');
  });

  it('counts down the last seconds of silence', async () => {
    const harness = await speakThenPause();

    await harness.emitSilence(3000);

    expect(harness.state.countdownSec).toBe(2);
  });

  it('cancels the countdown when speech resumes', async () => {
    const harness = await speakThenPause();
    await harness.emitSilence(3000);

    await harness.emitSpeech(400);

    expect(harness.state.countdownSec).toBeNull();
  });

  it('does not end a manual turn on silence', async () => {
    const harness = await speakThenPause();

    harness.recorder.setTurnDetectionMode('manual');
    await harness.emitSilence(30_000);

    expect(harness.state.status).toBe('recording');
  });

  it.each([30, 4000])('uploads nothing for 10 s of noise at amplitude %d', async (amplitude) => {
    const harness = await startRecording();

    harness.microphone.emitSamples(createNoise(10_000, amplitude));

    expect(harness.results).toEqual([{ status: 'no_speech' }]);
    expect(harness.transcribeAudio).not.toHaveBeenCalled();
  });

  it('flags missing speech in a manual turn', async () => {
    const harness = await startRecording({ turnDetectionMode: 'manual' });

    await harness.emitSilence(10_000);

    expect(harness.state).toMatchObject({ status: 'recording', isSpeechMissing: true });
  });

  it('warns 15 s before the maximum duration', async () => {
    const harness = await startRecording({ timings: { maxAnswerMs: 20_000 } });

    await harness.emitSpeech(5000);

    expect(harness.state.isNearMaxDuration).toBe(true);
  });

  it('stops at the maximum duration and keeps the answer', async () => {
    const harness = await startRecording({ timings: { maxAnswerMs: 20_000 } });

    await harness.emitSpeech(25_000);

    expect(harness.events).toMatchObject([
      { type: 'turn_ended', reason: 'max_duration' },
      {
        type: 'finished',
        result: { status: 'answered', answer: { metrics: { durationSec: 20 } } },
      },
    ]);
  });
});
