import { RequestError } from '@/domain/errors';
import { createPendingPromise, startCall } from '@test/support/interview/CallHarness';
import { buildTurn } from '@test/support/interview/sessionFactories';
import { answerTurnRequest, FOLLOW_UP_TEXT } from '@test/support/interview/turnResponses';

jest.useFakeTimers();

describe('a poor connection', () => {
  it('sends the words spoken offline after reconnecting', async () => {
    const call = await startCall();
    await call.speakPhrase('We tested it and');
    call.controller.setOnline(false);
    await call.speakPhrase('shipped it.');
    await call.finishAnswer();

    call.controller.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(call.storedSession.turns[0]).toMatchObject({
      status: 'answered',
      answerText: 'We tested it and shipped it.',
    });
  });

  it('retries a request that the network failed after reconnecting', async () => {
    const call = await startCall();
    call.fetchTurn.mockRejectedValue(new RequestError('network'));
    await call.speakPhrase('I led the launch.');
    await call.finishAnswer();
    call.fetchTurn.mockImplementation(async (request) => answerTurnRequest(request));

    call.controller.setOnline(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(call.lastSpeech).toBe(FOLLOW_UP_TEXT);
  });

  it('uploads every phrase of a 119 s answer over a 256 kbit/s uplink', async () => {
    const call = await startCall();
    let uplinkFreeAtMs = 0;
    let uploadedSpeechMs = 0;
    call.transcribeAudio.mockImplementation(async (wavBytes) => {
      uplinkFreeAtMs = Math.max(uplinkFreeAtMs, Date.now()) + (wavBytes.length * 8) / 256;
      await new Promise((resolve) => setTimeout(resolve, uplinkFreeAtMs + 500 - Date.now()));
      const samples = new Int16Array(wavBytes.slice(44).buffer);
      const samplesPerMs = new DataView(wavBytes.buffer).getUint32(24, true) / 1000;
      uploadedSpeechMs += samples.length / samplesPerMs;
      return 'Words and';
    });

    await call.emitSpeech(600);
    for (let phraseIndex = 0; phraseIndex < 34; phraseIndex += 1) {
      await call.emitSpeech(3000);
      await jest.advanceTimersByTimeAsync(3000);
      await call.emitSilence(500);
      await jest.advanceTimersByTimeAsync(500);
    }
    await call.finishAnswer();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(call.storedSession.turns[0]).toMatchObject({
      status: 'answered',
      metrics: { durationSec: 119 },
    });
    expect(uploadedSpeechMs).toBeGreaterThanOrEqual(34 * 3000);
  });
});

describe('a failing provider', () => {
  it('shows a question as text and leaves the microphone off when synthesis is slow', async () => {
    const call = await startCall();
    call.synthesizeSpeech.mockImplementation(createPendingPromise);
    await call.speakAnswer('I led the launch.');

    await jest.advanceTimersByTimeAsync(5000);

    expect(call.state).toMatchObject({ phase: 'awaiting_answer', notice: 'speech_failed' });
    expect(call.microphone.isRecording).toBe(false);
  });

  it('keeps the recording when transcription times out, and sends it on a retry', async () => {
    const call = await startCall();
    call.transcribeAudio.mockImplementation(createPendingPromise);
    await call.emitSpeech(6000);
    await call.finishAnswer();
    await jest.advanceTimersByTimeAsync(60_000);
    call.transcribeAudio.mockResolvedValue('We shipped it.');

    call.recorder.retryTranscription();
    await jest.advanceTimersByTimeAsync(0);

    expect(call.storedSession.turns[0].answerText).toBe('We shipped it.');
  });

  it('requests a question again when its prefetch failed', async () => {
    const call = await startCall();
    await call.speakAnswer('We shipped it.');
    call.fetchTurn.mockRejectedValueOnce(new RequestError('provider_timeout'));
    await call.endSpeech();

    await call.speakAnswer('We shipped that too.');
    await jest.advanceTimersByTimeAsync(1000);

    expect(call.lastSpeech).toBe('Question text 3?');
  });
});

describe('the device', () => {
  it('pauses when the microphone is interrupted, and resumes the same answer', async () => {
    const call = await startCall();
    await call.speakPhrase('We tested it and');

    call.microphone.interrupt();
    const { isPaused } = call.state;
    await call.dispatch({ type: 'resumed' });
    await call.speakAnswer('shipped it.');

    expect(isPaused).toBe(true);
    expect(call.storedSession.turns[0].answerText).toBe('We tested it and shipped it.');
  });

  it('holds a question that arrives while the call is paused', async () => {
    const call = await startCall();
    await call.emitSpeech(6000);
    call.recorder.finish();

    await call.dispatch({ type: 'paused' });

    expect(call.state.phase).toBe('speaking');
    expect(call.audioPlayer.isPlaying).toBe(false);
  });

  it('reports a microphone that cannot start', async () => {
    const call = await startCall();
    await call.speakAnswer('We shipped it.');
    call.microphone.permission = 'denied';

    await call.endSpeech();

    expect(call.state).toMatchObject({ phase: 'awaiting_answer', notice: 'microphone_failed' });
  });

  it('writes every turn again after a failed write', async () => {
    const call = await startCall({ turns: [buildTurn(0)] });
    call.saveSession.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await call.dispatch({ type: 'question_skipped' });

    expect(call.onSaveError).toHaveBeenCalledTimes(1);
    expect(call.saveSession.mock.lastCall[1]).toHaveLength(3);
  });
});
