import { LONG_PAUSE_SEC, type SpeechTiming } from '@/domain/voice/deliveryMetrics';
import type { VoiceTimings } from '@/domain/voice/voiceTimings';

import {
  type AudioFrame,
  FRAME_MS,
  isSteadyNoise,
  VoiceActivityDetector,
} from './VoiceActivityDetector';

/** Transcription servers refuse shorter audio, and one refused segment blocks the transcript. */
const MIN_SEGMENT_MS = 120;

export interface Segment {
  startMs: number;
  endMs: number;
}

interface SegmenterOutput {
  segments: Segment[];
  containsSpeech: boolean;
  level: number;
}

/** Cuts one recording into segments of speech and measures its pauses. Times are audio time. */
export class SpeechSegmenter {
  private readonly detector = new VoiceActivityDetector();
  private readonly frameEnergiesDb: number[] = [];
  private openSegment: { startMs: number; speechStartMs: number } | null = null;
  private lastSegmentEndMs = 0;
  private streamStartMs = 0;
  private firstSpeechStartMs: number | null = null;
  private lastSpeechEndMs = 0;
  private lastPauseEndMs = 0;
  private excludedSilenceMs = 0;
  private longPauseCount = 0;
  private longestPauseMs = 0;

  constructor(private readonly timings: VoiceTimings) {}

  get hasSpeech(): boolean {
    return this.firstSpeechStartMs !== null;
  }

  get hasOpenSegment(): boolean {
    return this.openSegment !== null;
  }

  /** Counted from the last word, or from `markStreamStart` if that is later. */
  get silenceMs(): number {
    return this.positionMs - Math.max(this.lastSpeechEndMs, this.streamStartMs);
  }

  get speechDurationMs(): number {
    return this.lastSpeechEndMs - (this.firstSpeechStartMs ?? 0) - this.excludedSilenceMs;
  }

  get isNoisy(): boolean {
    return this.lastSpeechEndMs - this.lastPauseEndMs >= this.timings.continuousNoiseMs;
  }

  private get positionMs(): number {
    return this.frameEnergiesDb.length * FRAME_MS;
  }

  getTiming(): SpeechTiming {
    return {
      durationSec: Math.round(this.speechDurationMs / 1000),
      longPauseCount: this.longPauseCount,
      longestPauseSec: Math.round(this.longestPauseMs / 100) / 10,
    };
  }

  markStreamStart(): void {
    this.streamStartMs = this.positionMs;
  }

  processSamples(samples: Int16Array): SegmenterOutput {
    const frames = this.detector.processSamples(samples);
    return {
      segments: frames.flatMap((frame) => this.processFrame(frame)),
      containsSpeech: frames.some((frame) => frame.isSpeech),
      level: frames.at(-1)?.level ?? 0,
    };
  }

  /** Ends the open segment, if there is one. */
  closeSegment(): Segment[] {
    return this.cutSegment(
      Math.min(this.positionMs, this.lastSpeechEndMs + this.timings.postRollMs),
    );
  }

  private processFrame(frame: AudioFrame): Segment[] {
    const frameStartMs = this.positionMs;
    this.frameEnergiesDb.push(frame.energyDb);
    if (frame.isSpeech) this.recordSpeech(frameStartMs);
    if (!this.openSegment) return [];

    const { minSegmentSpeechMs, segmentPauseMs, shortSegmentPauseMs, maxSegmentMs } = this.timings;
    const speechMs = this.lastSpeechEndMs - this.openSegment.speechStartMs;
    const pauseMs = speechMs >= minSegmentSpeechMs ? segmentPauseMs : shortSegmentPauseMs;
    if (this.silenceMs >= pauseMs) return this.closeSegment();
    if (this.positionMs - this.openSegment.startMs >= maxSegmentMs) {
      return this.cutSegment(this.findQuietestPositionMs());
    }
    return [];
  }

  private recordSpeech(frameStartMs: number): void {
    if (this.hasSpeech) this.recordPause(frameStartMs);
    else this.lastPauseEndMs = frameStartMs;
    this.firstSpeechStartMs ??= frameStartMs;
    this.lastSpeechEndMs = this.positionMs;
    this.openSegment ??= {
      startMs: this.getSegmentStartMs(frameStartMs),
      speechStartMs: frameStartMs,
    };
  }

  private recordPause(pauseEndMs: number): void {
    const pauseMs = pauseEndMs - this.lastSpeechEndMs;
    if (pauseMs >= this.timings.segmentPauseMs) this.lastPauseEndMs = pauseEndMs;
    // Silence around a restart of the stream is time spent on the app's controls, not hesitation.
    if (this.streamStartMs >= this.lastSpeechEndMs) {
      this.excludedSilenceMs += pauseMs;
      return;
    }
    if (pauseMs >= LONG_PAUSE_SEC * 1000) this.longPauseCount += 1;
    this.longestPauseMs = Math.max(this.longestPauseMs, pauseMs);
  }

  private getSegmentStartMs(speechStartMs: number): number {
    const isCalibrating = speechStartMs - this.streamStartMs < this.timings.calibrationMs;
    const startMs = isCalibrating ? this.streamStartMs : speechStartMs - this.timings.preRollMs;
    return Math.max(startMs, this.lastSegmentEndMs);
  }

  private findQuietestPositionMs(): number {
    const recentDb = this.frameEnergiesDb.slice(-this.timings.forcedCutWindowMs / FRAME_MS);
    const quietestIndex = recentDb.lastIndexOf(Math.min(...recentDb));
    return this.positionMs - (recentDb.length - 1 - quietestIndex) * FRAME_MS;
  }

  private cutSegment(endMs: number): Segment[] {
    if (!this.openSegment) return [];
    const { startMs, speechStartMs } = this.openSegment;
    this.lastSegmentEndMs = endMs;
    this.openSegment =
      this.lastSpeechEndMs > endMs ? { startMs: endMs, speechStartMs: endMs } : null;

    const speechDb = this.frameEnergiesDb.slice(
      speechStartMs / FRAME_MS,
      this.lastSpeechEndMs / FRAME_MS,
    );
    if (isSteadyNoise(speechDb)) {
      if (this.firstSpeechStartMs === speechStartMs) this.firstSpeechStartMs = null;
      return [];
    }
    return endMs - startMs < MIN_SEGMENT_MS ? [] : [{ startMs, endMs }];
  }
}
