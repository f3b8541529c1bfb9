import { DEFAULT_VOICE_TIMINGS } from '@/domain/voice/voiceTimings';
import type { AudioPlayer, PlaybackResult } from '@/services/voice/AudioPlayer';

import { runWithTimeout } from './runWithTimeout';

const MAX_CACHED_TEXT_COUNT = 16;

/** Resolves to the URL of the audio for `text`. */
type SynthesizeSpeech = (text: string, signal: AbortSignal) => Promise<string>;

export interface SpeechPlayerDependencies {
  audioPlayer: AudioPlayer;
  synthesizeSpeech: SynthesizeSpeech;
}

interface Synthesis {
  controller: AbortController;
  /** Resolves to null when synthesis fails or times out. */
  audioUrl: Promise<string | null>;
}

/** Speaks text in one voice. When the result is `failed`, the caller shows the text only. */
export class SpeechPlayer {
  private readonly syntheses = new Map<string, Synthesis>();
  private resolveSpeech: ((result: PlaybackResult) => void) | null = null;

  constructor(
    private readonly dependencies: SpeechPlayerDependencies,
    private readonly synthesisTimeoutMs = DEFAULT_VOICE_TIMINGS.synthesisTimeoutMs,
  ) {}

  /** Synthesises and buffers `text`, so that a later `speak` starts at once. */
  prefetch(text: string): void {
    this.getSynthesis(text);
  }

  cancelPrefetch(text: string): void {
    this.syntheses.get(text)?.controller.abort();
    this.syntheses.delete(text);
  }

  /** Replaces any current speech, and never rejects. */
  speak(text: string, onStart?: () => void): Promise<PlaybackResult> {
    this.stop();
    return new Promise((resolve) => {
      this.resolveSpeech = resolve;
      void this.getSynthesis(text).audioUrl.then(async (audioUrl) => {
        if (this.resolveSpeech !== resolve) return;
        const result = audioUrl
          ? await this.dependencies.audioPlayer.play(audioUrl, { onStart })
          : 'failed';
        // The URL may have expired, so the next attempt synthesises again.
        if (result === 'failed') this.syntheses.delete(text);
        if (this.resolveSpeech === resolve) this.resolveSpeech = null;
        resolve(result);
      });
    });
  }

  /** Stops speech that is playing or still loading. */
  stop(): void {
    if (!this.resolveSpeech) return;
    this.resolveSpeech('stopped');
    this.resolveSpeech = null;
    this.dependencies.audioPlayer.stop();
  }

  /** Stops speech and aborts every request. */
  reset(): void {
    this.stop();
    for (const text of [...this.syntheses.keys()]) this.cancelPrefetch(text);
  }

  private getSynthesis(text: string): Synthesis {
    const cachedSynthesis = this.syntheses.get(text);
    if (cachedSynthesis) return cachedSynthesis;

    const [oldestText] = this.syntheses.keys();
    if (oldestText && this.syntheses.size >= MAX_CACHED_TEXT_COUNT) this.cancelPrefetch(oldestText);
    const controller = new AbortController();
    const synthesis = { controller, audioUrl: this.requestAudioUrl(text, controller) };
    this.syntheses.set(text, synthesis);
    return synthesis;
  }

  private async requestAudioUrl(text: string, controller: AbortController): Promise<string | null> {
    try {
      const audioUrl = await runWithTimeout(
        (signal) => this.dependencies.synthesizeSpeech(text, signal),
        this.synthesisTimeoutMs,
        controller,
      );
      this.dependencies.audioPlayer.preload(audioUrl);
      return audioUrl;
    } catch {
      if (this.syntheses.get(text)?.controller === controller) this.syntheses.delete(text);
      return null;
    }
  }
}
