import type { TaskQueue } from '@/domain/voice/TaskQueue';

import type { AudioOutputDriver, AudioTrack } from './audioDriver';
import type { AudioPlayer, PlaybackOptions, PlaybackResult } from './AudioPlayer';

const MAX_PRELOADED_TRACK_COUNT = 4;
const STALL_TIMEOUT_MS = 8000;
const PAUSE_TIMEOUT_MS = 3000;

interface Playback {
  track: AudioTrack;
  resolve: (result: PlaybackResult) => void;
  stallTimer?: ReturnType<typeof setTimeout>;
}

/** Adds preloading, a stall timeout and exclusion of the microphone to an output driver. */
export class TrackAudioPlayer implements AudioPlayer {
  private readonly preloadedTracks = new Map<string, AudioTrack>();
  private playback: Playback | null = null;

  constructor(
    private readonly driver: AudioOutputDriver,
    private readonly sessionQueue: TaskQueue,
    private readonly isRecording: () => boolean,
  ) {}

  preload(uri: string): void {
    if (this.preloadedTracks.has(uri)) return;
    const [oldestUri] = this.preloadedTracks.keys();
    if (oldestUri && this.preloadedTracks.size >= MAX_PRELOADED_TRACK_COUNT) {
      this.takeTrack(oldestUri).release();
    }
    this.preloadedTracks.set(uri, this.driver.createTrack(uri));
  }

  play(uri: string, options: PlaybackOptions = {}): Promise<PlaybackResult> {
    this.stop();
    if (this.isRecording()) return Promise.resolve('stopped');

    return new Promise((resolve) => {
      const playback: Playback = { track: this.takeTrack(uri), resolve };
      this.playback = playback;
      this.restartStallTimer(playback, 'failed', STALL_TIMEOUT_MS);
      this.sessionQueue
        .enqueueTask(() => this.startPlayback(playback, options))
        .catch(() => this.endPlayback(playback, 'failed'));
    });
  }

  stop(): void {
    if (this.playback) this.endPlayback(this.playback, 'stopped');
  }

  interrupt(): void {
    if (this.playback) this.endPlayback(this.playback, 'interrupted');
  }

  private takeTrack(uri: string): AudioTrack {
    const track = this.preloadedTracks.get(uri) ?? this.driver.createTrack(uri);
    this.preloadedTracks.delete(uri);
    return track;
  }

  private async startPlayback(playback: Playback, options: PlaybackOptions): Promise<void> {
    await this.driver.configurePlaybackSession();
    if (this.playback !== playback) return;

    let hasStarted = false;
    playback.track.play(options.startPositionMs ?? 0, {
      onProgress: (progress) => {
        if (this.playback !== playback) return;
        this.restartStallTimer(playback, 'failed', STALL_TIMEOUT_MS);
        if (!hasStarted) options.onStart?.();
        hasStarted = true;
        options.onProgress?.(progress);
      },
      onPause: () => {
        // Android resumes by itself after a notification sound, so only a long pause interrupts.
        if (hasStarted) this.restartStallTimer(playback, 'interrupted', PAUSE_TIMEOUT_MS);
      },
      onEnd: () => this.endPlayback(playback, 'ended'),
      onError: () => this.endPlayback(playback, 'failed'),
    });
  }

  private restartStallTimer(playback: Playback, result: PlaybackResult, timeoutMs: number): void {
    clearTimeout(playback.stallTimer);
    playback.stallTimer = setTimeout(() => this.endPlayback(playback, result), timeoutMs);
  }

  private endPlayback(playback: Playback, result: PlaybackResult): void {
    if (this.playback !== playback) return;
    this.playback = null;
    clearTimeout(playback.stallTimer);
    playback.track.release();
    playback.resolve(result);
  }
}
