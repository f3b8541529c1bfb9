/**
 * `stopped`: by `stop`, another `play` or the microphone. `interrupted`: the app left the
 * foreground, or the system paused the audio. `failed`: the source did not load, or playback stalled.
 */
export type PlaybackResult = 'ended' | 'stopped' | 'interrupted' | 'failed';

export interface PlaybackProgress {
  positionMs: number;
  durationMs: number;
}

export interface PlaybackOptions {
  startPositionMs?: number;
  onStart?: () => void;
  onProgress?: (progress: PlaybackProgress) => void;
}

/** Plays one source at a time. A `uri` is a URL, or the result of `FileStore.getUri`. */
export interface AudioPlayer {
  /** Starts buffering `uri`, so that a later `play` starts at once. */
  preload(uri: string): void;
  /** Never rejects. Resolves to `stopped` without a sound while the microphone is recording. */
  play(uri: string, options?: PlaybackOptions): Promise<PlaybackResult>;
  stop(): void;
}
