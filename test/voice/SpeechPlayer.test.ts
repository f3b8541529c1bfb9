import { SpeechPlayer } from '@/voice/SpeechPlayer';
import { createFakeVoiceServices } from '@test/support/voice/fakeVoiceServices';

const AUDIO_URL = 'https://api.example.test/question.wav';

function createSpeechPlayer(synthesisDelayMs = 500) {
  const { audioPlayer, microphone } = createFakeVoiceServices();
  const synthesizeSpeech = jest.fn(
    (_text: string, _signal: AbortSignal) =>
      new Promise<string>((resolve) => setTimeout(() => resolve(AUDIO_URL), synthesisDelayMs)),
  );
  const speechPlayer = new SpeechPlayer({ audioPlayer, synthesizeSpeech });
  return { speechPlayer, audioPlayer, microphone, synthesizeSpeech };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SpeechPlayer', () => {
  it('resolves when the audio ends', async () => {
    const { speechPlayer, audioPlayer } = createSpeechPlayer();
    const result = speechPlayer.speak('Why this role?');
    await jest.advanceTimersByTimeAsync(500);

    audioPlayer.endPlayback();

    expect(await result).toBe('ended');
  });

  it('plays prefetched text without a second request', async () => {
    const { speechPlayer, audioPlayer, synthesizeSpeech } = createSpeechPlayer();
    speechPlayer.prefetch('Why this role?');
    await jest.advanceTimersByTimeAsync(500);

    void speechPlayer.speak('Why this role?');
    await jest.advanceTimersByTimeAsync(0);

    expect(audioPlayer.playedUris).toEqual([AUDIO_URL]);
    expect(synthesizeSpeech).toHaveBeenCalledTimes(1);
  });

  it('fails without playing when synthesis takes over 5 s', async () => {
    const { speechPlayer, audioPlayer } = createSpeechPlayer(6000);

    const result = speechPlayer.speak('Why this role?');
    await jest.runAllTimersAsync();

    expect(await result).toBe('failed');
    expect(audioPlayer.playedUris).toEqual([]);
  });

  it('requests the audio again after a failed prefetch', async () => {
    const { speechPlayer, audioPlayer, synthesizeSpeech } = createSpeechPlayer();
    synthesizeSpeech.mockRejectedValueOnce(new Error('502'));
    speechPlayer.prefetch('Why this role?');
    await jest.advanceTimersByTimeAsync(0);

    void speechPlayer.speak('Why this role?');
    await jest.advanceTimersByTimeAsync(500);

    expect(audioPlayer.playedUris).toEqual([AUDIO_URL]);
  });

  it('does not play when a recording starts while the audio loads', async () => {
    const { speechPlayer, audioPlayer, microphone } = createSpeechPlayer();
    const result = speechPlayer.speak('Why this role?');

    await microphone.start({ onSamples: jest.fn(), onInterruption: jest.fn() });
    await jest.runAllTimersAsync();

    expect(await result).toBe('stopped');
    expect(audioPlayer.playedUris).toEqual([]);
  });

  it('does not play when stopped while the audio loads', async () => {
    const { speechPlayer, audioPlayer } = createSpeechPlayer();
    void speechPlayer.speak('Why this role?');

    speechPlayer.stop();
    await jest.runAllTimersAsync();

    expect(audioPlayer.playedUris).toEqual([]);
  });

  it('aborts a cancelled prefetch', () => {
    const { speechPlayer, synthesizeSpeech } = createSpeechPlayer();
    speechPlayer.prefetch('Why this role?');

    speechPlayer.cancelPrefetch('Why this role?');

    expect(synthesizeSpeech.mock.calls[0]?.[1].aborted).toBe(true);
  });
});
