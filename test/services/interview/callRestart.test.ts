import {
  type CallHarness,
  createPendingPromise,
  startCall,
} from '@test/support/interview/CallHarness';
import { buildTurn } from '@test/support/interview/sessionFactories';
import { FOLLOW_UP_TEXT } from '@test/support/interview/turnResponses';

jest.useFakeTimers();

describe('a restart', () => {
  async function rejoinCall(call: CallHarness) {
    const restartedCall = call.restartApp();
    restartedCall.transcribeAudio.mockResolvedValue('I led the launch.');
    return restartedCall.joinCall();
  }

  it('during a question asks it again', async () => {
    const call = await startCall();
    await call.speakAnswer('We shipped it.');

    const restartedCall = await rejoinCall(call);

    expect(restartedCall.audioPlayer.playedUris).toEqual(['Welcome back. Question text 2?']);
  });

  it('during an answer restores its words and continues it', async () => {
    const call = await startCall();
    await call.emitSpeech(4000);

    const restartedCall = await rejoinCall(call);
    await restartedCall.speakAnswer('It went well.');

    expect(restartedCall.storedSession.turns[0].answerText).toBe('I led the launch. It went well.');
  });

  it('during an answer turns its words into the draft when the candidate rejoins to type', async () => {
    const call = await startCall();
    await call.emitSpeech(4000);
    const restartedCall = call.restartApp();

    await restartedCall.dispatch({ type: 'joined', inputMode: 'text' });

    expect(restartedCall.storedSession.turns[0].answerText).toBe('We shipped it.');
  });

  it('during transcription transcribes the recording again', async () => {
    const call = await startCall();
    call.transcribeAudio.mockImplementation(createPendingPromise);
    await call.emitSpeech(6000);
    await call.finishAnswer();

    const restartedCall = await rejoinCall(call);
    await restartedCall.finishAnswer();

    expect(restartedCall.storedSession.turns[0].answerText).toBe('I led the launch.');
  });

  it('before the response requests it for the stored answer', async () => {
    const call = await startCall();
    call.fetchTurn.mockImplementation(createPendingPromise);
    await call.speakPhrase('I led the launch.');
    await call.finishAnswer();

    const restartedCall = await rejoinCall(call);

    expect(restartedCall.audioPlayer.playedUris).toEqual([FOLLOW_UP_TEXT]);
  });

  it('before the next question requests that question', async () => {
    const call = await startCall({ turns: [buildTurn(0)] });

    expect(call.audioPlayer.playedUris).toEqual(['Question text 2?']);
  });

  it('during the closing ends the session with every answer', async () => {
    const call = await startCall({ turns: [buildTurn(0), buildTurn(1)] });
    await call.speakAnswer('We shipped it.');

    const { storedSession } = await rejoinCall(call);

    expect(storedSession.endedAt).toEqual(expect.any(Date));
    expect(storedSession.turns).toHaveLength(3);
  });
});
