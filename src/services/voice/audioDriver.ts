import type { InputBuffer } from '@/domain/voice/Resampler';

import type { PlaybackProgress } from './AudioPlayer';
import type { Microphone } from './Microphone';

export interface AudioInputDriver extends Pick<Microphone, 'getPermission' | 'requestPermission'> {
  /** Resolves to the function that closes the stream. */
  openStream(onBuffer: (buffer: InputBuffer) => void): Promise<() => void>;
}

export interface AudioTrackListener {
  onProgress: (progress: PlaybackProgress) => void;
  /** The system paused the track: a phone call, another app's audio or unplugged headphones. */
  onPause: () => void;
  onEnd: () => void;
  onError: () => void;
}

/** One source, which starts loading when created and is played at most once. */
export interface AudioTrack {
  play(startPositionMs: number, listener: AudioTrackListener): void;
  release(): void;
}

export interface AudioOutputDriver {
  configurePlaybackSession(): Promise<void>;
  createTrack(uri: string): AudioTrack;
}
