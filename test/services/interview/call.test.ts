import { CallHarness, startCall } from '@test/support/interview/CallHarness';
import { buildTurn, SESSION_ID } from '@test/support/interview/sessionFactories';
import {
  answerTurnRequest,
  CLARIFICATION_TEXT,
  FOLLOW_UP_TEXT,
} from '@test/support/interview/turnResponses';

jest.useFakeTimers();

describe('the conversation', () => {
  it('greets the candidate by name, asks the first question and then listens', async () => {
    const call = await startCall();

    expect(call.audioPlayer.playedUris).toEqual([
      "Hello Amara, I'm Maya. I have 3 questions for you today. Ask me if anything is unclear.",
      'Question text 1?',
    ]);
    expect(call.microphone.isRecording).toBe(true);
  });

  it('states a design problem before its first question', async () => {
    const call = new CallHarness();
    call.fetchTurn.mockImplementation(async (request) => ({
      ...answerTurnRequest(request),
      problem: { title: 'A queue', statement: 'Design a queue.' },
    }));

    await call.joinCall();

    expect(call.audioPlayer.playedUris.slice(1)).toEqual(['Design a queue.', 'Question text 1?']);
  });

  it('acknowledges an answer and asks the next question after 2 s of silence', async () => {
    const call = await startCall();

    await call.speakAnswer('We shipped it.');

    expect(call.lastSpeech).toBe('Thank you. Question text 2?');
    expect(call.storedSession.turns[0]).toMatchObject({
      status: 'answered',
      answerText: 'We shipped it.',
      recordingId: `${SESSION_ID}/0-0`,
      metrics: { durationSec: 6, wordCount: 3 },
    });
  });

  it('keeps speech on both sides of a 4 s mid-sentence pause in one answer', async () => {
    const call = await startCall();

    await call.speakPhrase('We tested it and', 8000);
    await call.emitSilence(3200);
    await call.speakAnswer('then we shipped it.', 8000);

    expect(call.storedSession.turns[0].answerText).toBe('We tested it and then we shipped it.');
  });

  it('closes after the last answer and ends the session', async () => {
    const call = await startCall({ turns: [buildTurn(0), buildTurn(1)] });

    await call.speakAnswer('We shipped it.');
    await call.endSpeech();

    expect(call.lastSpeech).toMatch(/^That was my last question. Thank you, Amara./);
    expect(call.storedSession).toMatchObject({ status: 'in_progress', endedAt: expect.any(Date) });
  });

  it('answers a short spoken question and keeps it out of the answer', async () => {
    const call = await startCall();

    await call.speakAnswer('How many users?', 1200);
    await call.endSpeech();
    await call.speakAnswer('We shard by user.');

    expect(call.storedSession.turns[0]).toMatchObject({
      clarifications: [{ question: 'How many users?', answer: CLARIFICATION_TEXT }],
      answerText: 'We shard by user.',
      metrics: { durationSec: 6 },
    });
  });

  it('rejects an answer under 5 s, and lets the candidate add to it', async () => {
    const call = await startCall();

    await call.speakAnswer('Yes.', 4600);
    const { notice } = call.state;
    await call.dispatch({ type: 'recording_requested' });
    await call.speakAnswer('We shipped it.');

    expect(notice).toBe('too_short');
    expect(call.storedSession.turns[0].answerText).toBe('Yes. We shipped it.');
  });

  it('sends nothing for 10 s of silence', async () => {
    const call = await startCall();

    await call.emitSilence(10_100);

    expect(call.state.notice).toBe('no_speech');
    expect(call.transcribeAudio).not.toHaveBeenCalled();
    expect(call.getRequests('follow_up')).toEqual([]);
  });

  it('stops an answer at 180 s, which cannot be continued', async () => {
    const call = await startCall();

    for (let phraseIndex = 0; phraseIndex < 21; phraseIndex += 1)
      await call.speakPhrase('More.', 8000);

    expect(call.state).toMatchObject({ phase: 'speaking', continuableTurnIndex: null });
  });
});

describe('prefetching', () => {
  it('loads the first question and its audio before Join, without playing it', async () => {
    const call = new CallHarness();

    await jest.advanceTimersByTimeAsync(0);

    expect(call.audioPlayer.preloadedUris).toContain('Question text 1?');
    expect(call.audioPlayer.playedUris).toEqual([]);
  });

  it('loads the next question and its audio during the answer', async () => {
    const call = await startCall();

    expect(call.audioPlayer.preloadedUris).toContain('Thank you. Question text 2?');
  });

  it('loads the audio of a follow-up during the pause', async () => {
    const call = await startCall();

    await call.speakPhrase('I led the launch.');

    expect(call.state.phase).toBe('listening');
    expect(call.audioPlayer.preloadedUris).toContain(FOLLOW_UP_TEXT);
  });

  it('reuses the early follow-up when the turn ends', async () => {
    const call = await startCall();

    await call.speakAnswer('I led the launch.');

    expect(call.lastSpeech).toBe(FOLLOW_UP_TEXT);
    expect(call.getRequests('follow_up')).toHaveLength(1);
  });

  it('aborts the early follow-up when speech resumes', async () => {
    const call = await startCall();
    call.fetchTurn.mockReturnValue(new Promise(() => undefined));
    await call.speakPhrase('I led the launch.');

    await call.emitSpeech(1000);

    expect(call.getRequests('follow_up')[0].signal.aborted).toBe(true);
  });

  it('requests each main question once across a follow-up', async () => {
    const call = await startCall();

    await call.speakAnswer('I led the launch.');
    await call.endSpeech();
    await call.speakAnswer('The deadline.');

    expect(call.getRequests('question')).toHaveLength(2);
  });
});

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

    expect(call.lastSpeech).toBe('No problem. Question text 2?');
    expect((await call.recordingStore.getUsage()).recordingCount).toBe(0);
  });

  it('adds the words still being transcribed to the draft after a switch to typing', async () => {
    const call = await startCall();
    await call.speakPhrase('We tested it and');
    call.transcribeAudio.mockResolvedValue('shipped');
    await call.emitSpeech(1000);

    await call.dispatch({ type: 'typing_selected', transcript: 'We tested it and' });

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
