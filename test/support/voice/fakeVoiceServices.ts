import type { AudioPlayer, PlaybackOptions, PlaybackResult } from '@/services/voice/AudioPlayer';
import type {
  Microphone,
  MicrophoneListener,
  MicrophonePermission,
} from '@/services/voice/Microphone';

import { createNoise, createSpeech, splitIntoBuffers } from './audioSignals';

/** Delivers audio synchronously. The pipeline measures time in samples, so no clock is needed. */
export class FakeMicrophone implements Microphone {
  permission: MicrophonePermission = 'granted';
  private listener: MicrophoneListener | null = null;

  constructor(private readonly stopPlayback: () => void) {}

  get isRecording(): boolean {
    return this.listener !== null;
  }

  async getPermission(): Promise<MicrophonePermission> {
    return this.permission;
  }

  async requestPermission(): Promise<MicrophonePermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async start(listener: MicrophoneListener): Promise<void> {
    if (this.permission !== 'granted') throw new Error(`permission is ${this.permission}`);
    this.stopPlayback();
    this.listener = listener;
  }

  stop(): void {
    this.listener = null;
  }

  emitSamples(samples: Int16Array): void {
    const { listener } = this;
    for (const buffer of splitIntoBuffers(samples)) {
      if (this.listener === listener) listener?.onSamples(buffer);
    }
  }

  emitSpeech(durationMs: number): void {
    this.emitSamples(createSpeech(durationMs));
  }

  emitSilence(durationMs: number): void {
    this.emitSamples(createNoise(durationMs));
  }

  interrupt(): void {
    const { listener } = this;
    this.stop();
    listener?.onInterruption();
  }
}

/** A playback starts at once and lasts until `endPlayback`. */
export class FakeAudioPlayer implements AudioPlayer {
  readonly preloadedUris: string[] = [];
  readonly playedUris: string[] = [];
  /** The options of the current playback, or null when nothing is playing. */
  playbackOptions: PlaybackOptions | null = null;
  private resolvePlayback: ((result: PlaybackResult) => void) | null = null;

  constructor(private readonly isRecording: () => boolean) {}

  get isPlaying(): boolean {
    return this.playbackOptions !== null;
  }

  preload(uri: string): void {
    this.preloadedUris.push(uri);
  }

  play(uri: string, options: PlaybackOptions = {}): Promise<PlaybackResult> {
    this.stop();
    if (this.isRecording()) return Promise.resolve('stopped');
    this.playedUris.push(uri);
    this.playbackOptions = options;
    return new Promise((resolve) => {
      this.resolvePlayback = resolve;
      options.onStart?.();
    });
  }

  stop(): void {
    this.endPlayback('stopped');
  }

  endPlayback(result: PlaybackResult = 'ended'): void {
    this.resolvePlayback?.(result);
    this.resolvePlayback = null;
    this.playbackOptions = null;
  }
}

interface FakeVoiceServices {
  microphone: FakeMicrophone;
  audioPlayer: FakeAudioPlayer;
}

export function createFakeVoiceServices(): FakeVoiceServices {
  const microphone: FakeMicrophone = new FakeMicrophone(() => audioPlayer.stop());
  const audioPlayer = new FakeAudioPlayer(() => microphone.isRecording);
  return { microphone, audioPlayer };
}
