import { CallHarness, startCall } from '@test/support/interview/CallHarness';

jest.useFakeTimers();

describe('the controls', () => {
  it('never plays a question whose audio arrives after the recording has started', async () => {
    const call = new CallHarness();
    call.synthesizeSpeech.mockImplementation(
      (text) => new Promise((resolve) => setTimeout(resolve, 1000, text)),
    );
    await call.dispatch({ type: 'joined', inputMode: 'voice' });

    await call.dispatch({ type: 'recording_requested' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(call.audioPlayer.playedUris).toEqual([]);
    expect(call.microphone.isRecording).toBe(true);
  });

  it('ignores a join that arrives after the screen has closed', async () => {
    const call = new CallHarness();
    call.controller.stop();

    await call.joinCall();

    expect(call.audioPlayer.playedUris).toEqual([]);
    expect(call.microphone.isRecording).toBe(false);
  });

  it('repeats the question and then continues the same answer', async () => {
    const call = await startCall();
    await call.speakPhrase('We tested it and');

    await call.dispatch({ type: 'question_repeated' });
    await call.endSpeech();
    await call.speakAnswer('shipped it.');

    expect(call.audioPlayer.playedUris.slice(1, 3)).toEqual([
      'Question text 1?',
      'Question text 1?',
    ]);
    expect(call.storedSession.turns[0].answerText).toBe('We tested it and shipped it.');
  });

  it('starts an answer again without the earlier words', async () => {
    const call = await startCall();
    await call.speakPhrase('A false start and');

    call.controller.call.restartAnswer();
    await jest.advanceTimersByTimeAsync(0);
    await call.speakAnswer('We shipped it.');

    expect(call.storedSession.turns[0].answerText).toBe('We shipped it.');
  });

  it('continues an answer after the follow-up has begun, and withdraws the follow-up', async () => {
    const call = await startCall();
    await call.speakAnswer('I led the launch.');

    await call.dispatch({ type: 'answer_continued' });
    await call.speakPhrase('It went well.');

    expect(call.storedSession.turns).toHaveLength(1);
    expect(call.recorder.store.getState().transcript).toBe('I led the launch. It went well.');
  });

  it('deletes the recording of a skipped question', async () => {
    const call = await startCall();
    await call.speakPhrase('I am not sure and');

    await call.dispatch({ type: 'question_skipped' });

    expect(call.lastSpeech).toBe('Question text 2?');
    expect((await call.recordingStore.getUsage()).recordingCount).toBe(0);
  });

  it('adds the words still being transcribed to the draft after a switch to typing', async () => {
    const call = await startCall();
    await call.speakPhrase('We tested it and');
    call.transcribeAudio.mockResolvedValue('shipped');
    await call.emitSpeech(1000);

    call.controller.call.switchToTyping();
    await jest.advanceTimersByTimeAsync(0);

    expect(call.storedSession.turns[0].answerText).toBe('We tested it and shipped');
    expect(call.microphone.isRecording).toBe(false);
  });

  it('waits for a tap in manual mode', async () => {
    const call = await startCall();
    call.controller.call.recorders.setTurnDetectionMode('manual');

    await call.speakPhrase('We shipped it.');
    await call.emitSilence(20_000);

    expect(call.state.phase).toBe('listening');
  });
});

describe('after a turn has ended', () => {
  /** Resolves while the microphone is open for the second question. */
  async function startSecondAnswer() {
    const call = await startCall();
    await call.speakAnswer('We tested it.');
    await call.endSpeech();
    return call;
  }

  it('continues the answer even when the next question has been asked', async () => {
    const call = await startSecondAnswer();

    await call.dispatch({ type: 'answer_continued' });
    await call.speakAnswer('We shipped it.');

    expect(call.storedSession.turns).toMatchObject([
      { status: 'answered', answerText: 'We tested it. We shipped it.' },
      { status: 'open', question: 'Question text 2?' },
    ]);
  });

  it('stops offering to continue once the next answer has words', async () => {
    const call = await startSecondAnswer();

    await call.speakPhrase('In my next job and');

    expect(call.state.continuableTurnIndex).toBeNull();
  });

  it.each([
    [200, 'speaking'],
    [500, 'listening'],
  ])(
    'a tap on the record button %i ms later leaves the call %s',
    async (delayMs, expectedPhase) => {
      const call = await startCall();
      await call.speakAnswer('We shipped it.');
      await jest.advanceTimersByTimeAsync(delayMs);

      call.controller.call.requestRecording();

      expect(call.state.phase).toBe(expectedPhase);
    },
  );
});
