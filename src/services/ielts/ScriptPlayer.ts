import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioPlayer, PlaybackResult } from '../voice/AudioPlayer';

const SLOW_LOAD_THRESHOLD_MS = 3000;

/** `slow` is `loading` that has lasted long enough to need an explanation. */
export type ScriptPlayerStatus = 'paused' | 'loading' | 'slow' | 'playing' | 'ended' | 'failed';

type ScriptPlayerState = {
  status: ScriptPlayerStatus;
  lineIndex: number;
  /** How much of the current line has played, from 0 to 1. */
  lineFraction: number;
};

type ScriptPlayerDependencies = {
  audioPlayer: AudioPlayer;
  lineCount: number;
  loadLineUri(lineIndex: number): Promise<string>;
  /** Called when a line's file did not play, since the file may be damaged. */
  onPlaybackFailure(lineIndex: number): void;
};

export function isPlaybackActive(status: ScriptPlayerStatus): boolean {
  return status === 'playing' || status === 'loading' || status === 'slow';
}

/** Plays a script's lines in order, and waits only for the line that is due. */
export class ScriptPlayer {
  readonly store: StoreApi<ScriptPlayerState>;
  private controller: AbortController | null = null;
  private positionMs = 0;

  constructor(
    private readonly dependencies: ScriptPlayerDependencies,
    lineIndex: number,
  ) {
    this.store = createStore<ScriptPlayerState>(() => ({
      status: 'paused',
      lineIndex,
      lineFraction: 0,
    }));
  }

  /** Resumes, or starts again once the script has ended. */
  play(): void {
    if (this.store.getState().status === 'ended') this.seekToLine(0);
    void this.playThroughLine(this.dependencies.lineCount - 1);
  }

  playSingleLine(lineIndex: number): void {
    this.seekToLine(lineIndex);
    void this.playThroughLine(lineIndex);
  }

  playPreviousLine(): void {
    const { status, lineIndex } = this.store.getState();
    this.seekToLine(status === 'ended' ? lineIndex : Math.max(0, lineIndex - 1));
    void this.playThroughLine(this.dependencies.lineCount - 1);
  }

  pause(): void {
    if (!isPlaybackActive(this.store.getState().status)) return;
    this.controller?.abort();
    this.dependencies.audioPlayer.stop();
    this.store.setState({ status: 'paused' });
  }

  private seekToLine(lineIndex: number): void {
    this.positionMs = 0;
    this.store.setState({ lineIndex, lineFraction: 0 });
  }

  private async playThroughLine(lastLineIndex: number): Promise<void> {
    this.pause();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.store.setState({ status: 'loading' });

    let result = await this.playCurrentLine(signal);
    while (!signal.aborted && result === 'ended' && this.getLineIndex() < lastLineIndex) {
      this.seekToLine(this.getLineIndex() + 1);
      result = await this.playCurrentLine(signal);
    }
    if (signal.aborted) return;
    this.store.setState({ status: result === 'ended' || result === 'failed' ? result : 'paused' });
  }

  private getLineIndex(): number {
    return this.store.getState().lineIndex;
  }

  private async playCurrentLine(signal: AbortSignal): Promise<PlaybackResult> {
    const lineIndex = this.getLineIndex();
    const uri = await this.loadLineUri(lineIndex, signal);
    if (signal.aborted) return 'stopped';
    if (uri === null) return 'failed';

    const result = await this.dependencies.audioPlayer.play(uri, {
      startPositionMs: this.positionMs,
      onStart: () => this.store.setState({ status: 'playing' }),
      onProgress: ({ positionMs, durationMs }) => {
        this.positionMs = positionMs;
        this.store.setState({ lineFraction: durationMs > 0 ? positionMs / durationMs : 0 });
      },
    });
    if (result === 'failed') this.dependencies.onPlaybackFailure(lineIndex);
    return result;
  }

  private loadLineUri(lineIndex: number, signal: AbortSignal): Promise<string | null> {
    const timeoutId = setTimeout(() => {
      if (!signal.aborted) this.store.setState({ status: 'slow' });
    }, SLOW_LOAD_THRESHOLD_MS);
    return this.dependencies
      .loadLineUri(lineIndex)
      .catch(() => null)
      .finally(() => clearTimeout(timeoutId));
  }
}
