import { CallHarness, createPendingPromise, startCall } from '@test/support/interview/CallHarness';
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

  it('asks the next question after 2 s of silence', async () => {
    const call = await startCall();

    await call.speakAnswer('We shipped it.');

    expect(call.lastSpeech).toBe('Question text 2?');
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

    expect(call.audioPlayer.preloadedUris).toContain('Question text 2?');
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
    call.fetchTurn.mockImplementation(createPendingPromise);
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

describe('the acknowledgement', () => {
  const delayResult = <Result>(result: Result, delayMs: number) =>
    new Promise<Result>((resolve) => setTimeout(resolve, delayMs, result));

  /** Resolves while "Okay." plays and the follow-up's audio is `synthesisMs` away. */
  async function startAcknowledgement(synthesisMs: number) {
    const call = await startCall();
    call.synthesizeSpeech.mockImplementation((text) => delayResult(text, synthesisMs));
    await call.speakAnswer('I led the launch.');
    return call;
  }

  it('is not spoken when the next question is ready', async () => {
    const call = await startCall();

    await call.speakAnswer('We shipped it.');
    await jest.advanceTimersByTimeAsync(1000);

    expect(call.audioPlayer.playedUris.slice(2)).toEqual(['Question text 2?']);
  });

  it('is spoken while the response is pending', async () => {
    const call = await startCall();
    call.fetchTurn.mockImplementation((request) => delayResult(answerTurnRequest(request), 1000));
    await call.emitSpeech(6000);

    await call.finishAnswer();
    await jest.advanceTimersByTimeAsync(1000);

    expect(call.audioPlayer.playedUris.slice(2)).toEqual(['Okay.', 'Question text 2?']);
  });

  it('is not cut off by a question that becomes ready during it', async () => {
    const call = await startAcknowledgement(100);

    await jest.advanceTimersByTimeAsync(600);

    expect(call.lastSpeech).toBe('Okay.');
  });

  it('delays a question by at most 700 ms', async () => {
    const call = await startAcknowledgement(100);

    await jest.advanceTimersByTimeAsync(700);

    expect(call.lastSpeech).toBe(FOLLOW_UP_TEXT);
  });

  it('is followed by no speech once the call is paused', async () => {
    const call = await startAcknowledgement(100);

    await call.dispatch({ type: 'paused' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(call.lastSpeech).toBe('Okay.');
    expect(call.audioPlayer.isPlaying).toBe(false);
  });
});
