import { createStore } from 'zustand/vanilla';

import { calculateDeliveryMetrics } from '@/domain/voice/deliveryMetrics';
import type { AnswerResult, SpokenAnswer, TurnDetectionMode } from '@/domain/voice/spokenAnswer';
import { getCountdownSec, getRemainingSilenceMs } from '@/domain/voice/turnDetection';
import { DEFAULT_VOICE_TIMINGS, type VoiceTimings } from '@/domain/voice/voiceTimings';
import type { Microphone } from '@/services/voice/Microphone';

import {
  type AnswerRecorderEvent,
  type AnswerRecorderState,
  INITIAL_RECORDER_STATE,
  type TurnEndReason,
} from './answerRecorderState';
import type { RecordingStore } from './RecordingStore';
import { SampleBuffer } from './SampleBuffer';
import { SegmentTranscriber, type TranscribeAudio } from './SegmentTranscriber';
import { type Segment, SpeechSegmenter } from './SpeechSegmenter';

export interface AnswerRecorderDependencies {
  microphone: Pick<Microphone, 'start' | 'stop'>;
  recordingStore: Pick<RecordingStore, 'appendSamples' | 'readSamples' | 'deleteRecording'>;
  transcribeAudio: TranscribeAudio;
}

export interface AnswerRecorderOptions {
  recordingId: string;
  /** Defaults to `automatic`. */
  turnDetectionMode?: TurnDetectionMode;
  onEvent?: (event: AnswerRecorderEvent) => void;
  timings?: Partial<VoiceTimings>;
}

/** Records one answer to one file, transcribes it during the answer and detects its end. */
export class AnswerRecorder {
  readonly store = createStore(() => INITIAL_RECORDER_STATE);
  readonly timings: VoiceTimings;
  private readonly transcriber: SegmentTranscriber;
  private segmenter: SpeechSegmenter;
  private buffer: SampleBuffer;
  private turnDetectionMode: TurnDetectionMode;
  private onEvent: AnswerRecorderOptions['onEvent'];
  private isPauseReported = false;
  private isAnswerComplete = false;

  constructor(
    private readonly dependencies: AnswerRecorderDependencies,
    private readonly options: AnswerRecorderOptions,
  ) {
    this.timings = { ...DEFAULT_VOICE_TIMINGS, ...options.timings };
    this.turnDetectionMode = options.turnDetectionMode ?? 'automatic';
    this.onEvent = options.onEvent;
    this.segmenter = new SpeechSegmenter(this.timings);
    this.buffer = new SampleBuffer(this.timings.maxAnswerMs);
    this.transcriber = new SegmentTranscriber(dependencies.transcribeAudio, this.timings, () =>
      this.handleTranscriptionChange(),
    );
  }

  private get status(): AnswerRecorderState['status'] {
    return this.store.getState().status;
  }

  /** Loads the file that an earlier run left. With speech in it, the recorder becomes `paused`. */
  async restore(): Promise<boolean> {
    const { buffer } = this;
    const samples = await this.dependencies.recordingStore.readSamples(this.options.recordingId);
    const wasReset = buffer !== this.buffer;
    if (!samples || wasReset || this.status !== 'idle') return false;

    const { segments } = this.segmenter.processSamples(this.buffer.appendSamples(samples));
    if (!this.segmenter.hasSpeech) {
      this.discard();
      return false;
    }
    this.store.setState({ status: 'paused', elapsedSec: this.getElapsedSec() });
    this.transcribeSegments([...segments, ...this.segmenter.closeSegment()]);
    return true;
  }

  /** Starts, resumes, or continues a finished answer. Rejects when the microphone is unavailable. */
  async start(): Promise<void> {
    if (this.status === 'recording') return;
    this.isAnswerComplete = false;
    this.segmenter.markStreamStart();
    this.store.setState({ status: 'recording' });
    try {
      await this.dependencies.microphone.start({
        onSamples: (samples) => this.handleSamples(samples),
        onInterruption: () => {
          this.pause();
          this.onEvent?.({ type: 'interrupted' });
        },
      });
    } catch (error) {
      this.pause();
      throw error;
    }
  }

  pause(): void {
    if (this.status === 'recording') this.stopCapture('paused');
  }

  /** Ends the turn. The result arrives as a `finished` event. */
  finish(reason: TurnEndReason = 'manual'): void {
    if (this.status !== 'recording' && this.status !== 'paused') return;
    this.stopCapture('transcribing');
    this.onEvent?.({ type: 'turn_ended', reason });
    this.transcriber.retry();
  }

  /** Shortens the silence that ends the turn, until speech resumes. */
  markAnswerComplete(): void {
    this.isAnswerComplete = this.isPauseReported;
    if (this.status === 'recording') this.detectTurnEnd();
  }

  setTurnDetectionMode(mode: TurnDetectionMode): void {
    // Silence from before the switch must not end the turn at once.
    if (mode !== this.turnDetectionMode) this.segmenter.markStreamStart();
    this.turnDetectionMode = mode;
  }

  setEventListener(onEvent: AnswerRecorderOptions['onEvent']): void {
    this.onEvent = onEvent;
  }

  setOnline(isOnline: boolean): void {
    this.transcriber.setOnline(isOnline);
  }

  retryTranscription(): void {
    this.transcriber.retry();
  }

  /** Stops the microphone and the requests, and returns to `idle`. The file is kept. */
  reset(): void {
    if (this.status === 'recording') this.dependencies.microphone.stop();
    this.transcriber.clear();
    this.segmenter = new SpeechSegmenter(this.timings);
    this.buffer = new SampleBuffer(this.timings.maxAnswerMs);
    this.isPauseReported = false;
    this.store.setState(INITIAL_RECORDER_STATE);
  }

  /** Resets the recorder and deletes the file, so that `start` begins the answer again. */
  discard(): void {
    this.reset();
    this.reportWriteFailure(
      this.dependencies.recordingStore.deleteRecording(this.options.recordingId),
    );
  }

  private stopCapture(status: 'paused' | 'transcribing'): void {
    if (this.status === 'recording') this.dependencies.microphone.stop();
    this.store.setState({ status, countdownSec: null, levels: INITIAL_RECORDER_STATE.levels });
    this.transcribeSegments(this.segmenter.closeSegment());
  }

  private handleSamples(inputSamples: Int16Array): void {
    const { recordingId } = this.options;
    const samples = this.buffer.appendSamples(inputSamples);
    this.reportWriteFailure(this.dependencies.recordingStore.appendSamples(recordingId, samples));

    const { segments, containsSpeech, level } = this.segmenter.processSamples(samples);
    if (containsSpeech && this.isPauseReported) {
      this.isPauseReported = false;
      this.isAnswerComplete = false;
      this.onEvent?.({ type: 'speech_resumed' });
    }
    this.transcribeSegments(segments);
    this.store.setState(({ levels }) => ({
      levels: [...levels.slice(1), level],
      elapsedSec: this.getElapsedSec(),
      isNearMaxDuration: this.buffer.remainingMs <= this.timings.maxAnswerWarningMs,
      isNoisy: this.segmenter.isNoisy,
    }));
    this.detectTurnEnd();
  }

  private detectTurnEnd(): void {
    const { silenceMs, hasSpeech } = this.segmenter;
    const { turnDetectionMode: mode, isAnswerComplete, timings } = this;
    const input = { mode, silenceMs, hasSpeech, isAnswerComplete };
    this.store.setState({
      countdownSec: getCountdownSec(input, timings),
      isSpeechMissing: !hasSpeech && silenceMs >= timings.noSpeechTimeoutMs,
    });
    if (this.buffer.remainingMs === 0) this.finish('max_duration');
    else if ((getRemainingSilenceMs(input, timings) ?? Infinity) <= 0) this.finish('silence');
  }

  private transcribeSegments(segments: Segment[]): void {
    for (const segment of segments) {
      this.transcriber.enqueueSegment(this.buffer.getSegmentSamples(segment));
    }
    this.store.setState({ transcriptionStatus: this.transcriber.status });
  }

  private handleTranscriptionChange(): void {
    const { transcript, status: transcriptionStatus } = this.transcriber;
    this.store.setState({ transcript, transcriptionStatus });
    if (transcriptionStatus !== 'complete') return;

    if (this.status === 'transcribing') {
      this.reportResult();
      return;
    }
    const isPausing = this.status === 'recording' && !this.segmenter.hasOpenSegment;
    if (isPausing && transcript && !this.isPauseReported) {
      this.isPauseReported = true;
      this.onEvent?.({ type: 'pause_transcribed', answer: this.getAnswer() });
    }
  }

  private reportResult(): void {
    const answer = this.getAnswer();
    const isTooShort = this.segmenter.speechDurationMs < this.timings.minAnswerMs;
    const result: AnswerResult =
      answer.metrics.wordCount === 0
        ? { status: 'no_speech' }
        : { status: isTooShort ? 'too_short' : 'answered', answer };
    const cannotReachMinimum = isTooShort && this.buffer.remainingMs < this.timings.minAnswerMs;
    if (result.status === 'no_speech' || cannotReachMinimum) this.discard();
    else this.store.setState({ status: 'finished' });
    this.onEvent?.({ type: 'finished', result });
  }

  private getAnswer(): SpokenAnswer {
    const { transcript } = this.transcriber;
    const metrics = calculateDeliveryMetrics(transcript, this.segmenter.getTiming());
    return { recordingId: this.options.recordingId, transcript, metrics };
  }

  private getElapsedSec(): number {
    return Math.floor(this.buffer.durationMs / 1000);
  }

  private reportWriteFailure(write: Promise<void>): void {
    write.catch(() => this.store.setState({ hasStorageError: true }));
  }
}
