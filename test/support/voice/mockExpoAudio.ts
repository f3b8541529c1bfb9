import type { AudioStatus, AudioStreamBuffer } from 'expo-audio';

/**
 * A stand-in for expo-audio that logs the calls which affect the audio session. Use it with
 * `jest.mock('expo-audio', () => require('@test/support/voice/mockExpoAudio'))`.
 */
export const audioCallLog: string[] = [];
export const streams: MockAudioStream[] = [];
export const players: MockAudioPlayer[] = [];

class MockSharedObject<Event> {
  private listener: ((event: Event) => void) | null = null;

  addListener(_eventName: string, listener: (event: Event) => void) {
    this.listener = listener;
    return { remove: () => (this.listener = null) };
  }

  emitEvent(event: Event): void {
    this.listener?.(event);
  }

  release = jest.fn();
}

class MockAudioStream extends MockSharedObject<AudioStreamBuffer> {
  private isStreaming = false;

  constructor(readonly options: object) {
    super();
    streams.push(this);
  }

  async start(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.isStreaming = true;
    audioCallLog.push('stream.start');
  }

  /** As on both platforms, this does nothing until `start` has completed. */
  stop(): void {
    if (this.isStreaming) audioCallLog.push('stream.stop');
    this.isStreaming = false;
  }

  emitSamples(samples: Int16Array, sampleRate = 16_000): void {
    const data = Float32Array.from(samples, (sample) => sample / 32_767).buffer;
    this.emitEvent({ data, sampleRate, channels: 1, timestamp: 0 });
  }
}

class MockAudioPlayer extends MockSharedObject<Partial<AudioStatus>> {
  isLoaded = false;
  play = (): number => audioCallLog.push('player.play');
  pause = (): number => audioCallLog.push('player.pause');
  remove = jest.fn();
  seekTo = async (seconds: number): Promise<number> =>
    audioCallLog.push(`player.seekTo ${seconds}`);
}

export const AudioModule = { AudioStream: MockAudioStream };

export const createAudioPlayer = jest.fn(() => {
  const player = new MockAudioPlayer();
  players.push(player);
  return player;
});

export const setAudioModeAsync = jest.fn(async () => audioCallLog.push('setAudioMode'));
export const getRecordingPermissionsAsync = jest.fn(async () => ({ status: 'granted' }));
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ status: 'granted' }));

export function resetMockExpoAudio(): void {
  for (const list of [audioCallLog, streams, players]) list.length = 0;
}
