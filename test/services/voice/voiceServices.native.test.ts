import { AppState } from 'react-native';

import { createPhoneVoiceServices } from '@/services/voice/phoneVoiceServices';
import {
  audioCallLog,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  players,
  requestRecordingPermissionsAsync,
  resetMockExpoAudio,
  setAudioModeAsync,
  streams,
} from '@test/support/voice/mockExpoAudio';

jest.mock('expo-audio', () => jest.requireActual('@test/support/voice/mockExpoAudio'));

const AUDIO_URL = 'https://api.example.test/question.wav';
const PLAYING_STATUS = { playing: true, timeControlStatus: 'playing', currentTime: 1, duration: 9 };
const PAUSED_STATUS = { ...PLAYING_STATUS, playing: false, timeControlStatus: 'paused' };

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

function createServices() {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const services = createPhoneVoiceServices();
  const listener = { onSamples: jest.fn(), onInterruption: jest.fn() };
  return {
    ...services,
    listener,
    enterBackground: () => addAppStateListener.mock.lastCall?.[1]('background'),
    startMicrophone: () => Promise.all([services.microphone.start(listener), flushTasks()]),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetMockExpoAudio();
});
afterEach(() => jest.useRealTimers());

describe('the audio session', () => {
  it('returns to playback mode before each playback', async () => {
    const { audioPlayer, microphone, startMicrophone } = createServices();

    void audioPlayer.play(AUDIO_URL);
    await flushTasks();
    await startMicrophone();
    microphone.stop();
    void audioPlayer.play(AUDIO_URL);
    await flushTasks();

    expect(audioCallLog).toEqual([
      'setAudioMode',
      'player.play',
      'player.pause',
      'stream.start',
      'stream.stop',
      'setAudioMode',
      'player.play',
    ]);
  });

  it('uses a playback mode without category options, and keeps the session active', async () => {
    void createServices().audioPlayer.play(AUDIO_URL);
    await flushTasks();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: 'doNotMix',
    });
    expect(createAudioPlayer).toHaveBeenLastCalledWith(
      { uri: AUDIO_URL },
      expect.objectContaining({ keepAudioSessionActive: true }),
    );
  });

  it('is left alone by a playback request during a recording', async () => {
    const { audioPlayer, startMicrophone } = createServices();
    await startMicrophone();

    const result = await audioPlayer.play(AUDIO_URL);

    expect(result).toBe('stopped');
    expect(audioCallLog).toEqual(['stream.start']);
  });

  it('never plays audio that was still being set up when a recording started', async () => {
    const { audioPlayer, startMicrophone } = createServices();

    void audioPlayer.play(AUDIO_URL);
    await startMicrophone();

    expect(audioCallLog).toEqual(['player.pause', 'setAudioMode', 'stream.start']);
  });

  it('closes a stream that was stopped while starting, before the next playback', async () => {
    const { audioPlayer, microphone, listener } = createServices();

    void microphone.start(listener);
    microphone.stop();
    void audioPlayer.play(AUDIO_URL);
    await flushTasks();

    expect(audioCallLog).toEqual(['stream.start', 'stream.stop', 'setAudioMode', 'player.play']);
  });
});

describe('the phone microphone', () => {
  it('reports a refused permission', async () => {
    getRecordingPermissionsAsync.mockResolvedValueOnce({ status: 'undetermined' });
    requestRecordingPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });

    expect(await createServices().microphone.requestPermission()).toBe('denied');
  });

  it('does not request a permission that is already granted', async () => {
    requestRecordingPermissionsAsync.mockClear();

    await createServices().microphone.requestPermission();

    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  });

  it('resamples by the sample rate of each buffer', async () => {
    const { listener, startMicrophone } = createServices();
    await startMicrophone();

    streams[0]?.emitSamples(new Int16Array(4800).fill(1000), 48_000);

    expect(listener.onSamples).toHaveBeenCalledWith(new Int16Array(1600).fill(1000));
  });

  it('reports an interruption when buffers stop for over a second', async () => {
    const { listener, startMicrophone } = createServices();
    await startMicrophone();

    await jest.advanceTimersByTimeAsync(5000);

    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
    expect(audioCallLog).toEqual(['stream.start', 'stream.stop']);
  });

  it('reports no interruption while buffers arrive', async () => {
    const { listener, startMicrophone } = createServices();
    await startMicrophone();

    await jest.advanceTimersByTimeAsync(900);
    streams[0]?.emitSamples(new Int16Array(1600));
    await jest.advanceTimersByTimeAsync(900);

    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  it('reports an interruption when the app enters the background', async () => {
    const { listener, startMicrophone, enterBackground } = createServices();
    await startMicrophone();

    enterBackground();

    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  });
});

describe('the phone audio player', () => {
  it('ends and releases the native player when the audio finishes', async () => {
    const result = createServices().audioPlayer.play(AUDIO_URL);
    await flushTasks();

    players[0]?.emitEvent({ didJustFinish: true });

    expect(await result).toBe('ended');
    expect(players[0]?.release).toHaveBeenCalledTimes(1);
  });

  it('reports progress in milliseconds, but not while buffering', async () => {
    const onProgress = jest.fn();
    void createServices().audioPlayer.play(AUDIO_URL, { onProgress });
    await flushTasks();

    players[0]?.emitEvent({ playing: true, isBuffering: true, currentTime: 0, duration: 0 });
    players[0]?.emitEvent({ playing: true, isBuffering: false, currentTime: 1.5, duration: 4 });

    expect(onProgress.mock.calls).toEqual([[{ positionMs: 1500, durationMs: 4000 }]]);
  });

  it('seeks once the source has loaded, and then plays', async () => {
    void createServices().audioPlayer.play(AUDIO_URL, { startPositionMs: 2500 });
    await flushTasks();

    players[0]?.emitEvent({ isLoaded: true });
    await flushTasks();

    expect(audioCallLog).toEqual(['setAudioMode', 'player.seekTo 2.5', 'player.play']);
  });

  it('fails when a preloaded source did not load', async () => {
    const { audioPlayer } = createServices();
    audioPlayer.preload(AUDIO_URL);
    players[0]?.emitEvent({ error: 'Source error' });

    expect(await audioPlayer.play(AUDIO_URL)).toBe('failed');
  });

  it('fails when playback makes no progress for 8 s', async () => {
    const result = createServices().audioPlayer.play(AUDIO_URL);

    await jest.advanceTimersByTimeAsync(8000);

    expect(await result).toBe('failed');
  });

  it('is interrupted when the system keeps it paused', async () => {
    const result = createServices().audioPlayer.play(AUDIO_URL);
    await flushTasks();
    players[0]?.emitEvent(PLAYING_STATUS);

    players[0]?.emitEvent(PAUSED_STATUS);
    await jest.advanceTimersByTimeAsync(3000);

    expect(await result).toBe('interrupted');
  });

  it('plays to the end when the system resumes it after a short pause', async () => {
    const result = createServices().audioPlayer.play(AUDIO_URL);
    await flushTasks();

    for (const status of [PLAYING_STATUS, PAUSED_STATUS, PLAYING_STATUS]) {
      players[0]?.emitEvent(status);
    }
    await jest.advanceTimersByTimeAsync(3000);
    players[0]?.emitEvent({ didJustFinish: true });

    expect(await result).toBe('ended');
  });

  it('is interrupted when the app enters the background', async () => {
    const { audioPlayer, enterBackground } = createServices();
    const result = audioPlayer.play(AUDIO_URL);

    enterBackground();

    expect(await result).toBe('interrupted');
  });
});
