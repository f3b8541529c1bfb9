import {
  concatenateSamples,
  downsampleByTwo,
  getDurationMs,
  normalizeGain,
  SAMPLE_RATE_HZ,
} from '@/domain/voice/pcm';
import type { VoiceTimings } from '@/domain/voice/voiceTimings';
import { encodeWav } from '@/domain/voice/wav';

import { runWithTimeout } from './runWithTimeout';

/** Two, so that the uplink sends one segment while the server transcribes the other. */
const MAX_CONCURRENT_UPLOAD_COUNT = 2;
const MAX_ATTEMPT_COUNT = 2;

export type TranscribeAudio = (wavBytes: Uint8Array, signal: AbortSignal) => Promise<string>;

/** `complete`: every segment so far has its text. `failed` lasts until `retry`. */
export type TranscriptionStatus = 'complete' | 'pending' | 'offline' | 'failed';

interface Upload {
  samples: Int16Array;
  status: 'queued' | 'sending' | 'failed' | 'transcribed';
  text: string;
  attemptCount: number;
  /** It waited behind other requests. */
  isBacklog: boolean;
  controller?: AbortController;
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** Transcribes segments as they are cut, and joins their text in segment order. */
export class SegmentTranscriber {
  private uploads: Upload[] = [];
  private isOnline = true;
  private isUplinkSlow = false;

  constructor(
    private readonly transcribeAudio: TranscribeAudio,
    private readonly timings: VoiceTimings,
    private readonly onChange: () => void,
  ) {}

  /** Stops at the first segment without text, so the transcript only ever grows at its end. */
  get transcript(): string {
    const gapIndex = this.uploads.findIndex((upload) => upload.status !== 'transcribed');
    return this.uploads
      .slice(0, gapIndex === -1 ? undefined : gapIndex)
      .map((upload) => upload.text)
      .filter(Boolean)
      .join(' ');
  }

  get status(): TranscriptionStatus {
    if (this.uploads.every((upload) => upload.status === 'transcribed')) return 'complete';
    if (!this.isOnline) return 'offline';
    return this.filterUploads('failed').length > 0 ? 'failed' : 'pending';
  }

  enqueueSegment(samples: Int16Array): void {
    const lastUpload = this.uploads.at(-1);
    const isMergeable =
      lastUpload?.status === 'queued' &&
      getDurationMs(lastUpload.samples) + getDurationMs(samples) <= this.timings.maxUploadMs;
    const isBacklog = this.filterUploads('sending').length >= MAX_CONCURRENT_UPLOAD_COUNT;
    if (isMergeable) lastUpload.samples = concatenateSamples([lastUpload.samples, samples]);
    else this.uploads.push({ samples, status: 'queued', text: '', attemptCount: 0, isBacklog });
    this.sendQueuedUploads();
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.retry();
  }

  retry(): void {
    for (const upload of this.filterUploads('failed')) {
      upload.status = 'queued';
      upload.attemptCount = 0;
    }
    this.sendQueuedUploads();
    this.onChange();
  }

  /** Aborts the requests and discards every segment. */
  clear(): void {
    const { uploads } = this;
    this.uploads = [];
    for (const upload of uploads) {
      clearTimeout(upload.retryTimer);
      upload.controller?.abort();
    }
  }

  private filterUploads(status: Upload['status']): Upload[] {
    return this.uploads.filter((upload) => upload.status === status);
  }

  private sendQueuedUploads(): void {
    if (!this.isOnline || this.filterUploads('failed').length > 0) return;
    const freeSlotCount = MAX_CONCURRENT_UPLOAD_COUNT - this.filterUploads('sending').length;
    for (const upload of this.filterUploads('queued').slice(0, freeSlotCount)) {
      void this.sendUpload(upload);
    }
  }

  private async sendUpload(upload: Upload): Promise<void> {
    upload.status = 'sending';
    upload.attemptCount += 1;
    const text = await this.requestText(upload);
    if (!this.uploads.includes(upload)) return;

    if (text !== null) {
      upload.text = text.trim();
      upload.status = 'transcribed';
    } else if (this.isOnline && upload.attemptCount < MAX_ATTEMPT_COUNT) {
      upload.retryTimer = setTimeout(
        () => void this.sendUpload(upload),
        this.timings.transcriptionRetryDelayMs,
      );
    } else {
      upload.status = 'failed';
    }
    this.sendQueuedUploads();
    this.onChange();
  }

  /** Resolves to null when the request fails or times out. */
  private async requestText(upload: Upload): Promise<string | null> {
    const durationMs = getDurationMs(upload.samples);
    const startTimeMs = Date.now();
    upload.controller = new AbortController();
    const text = await runWithTimeout(
      (signal) => this.transcribeAudio(this.encodeUpload(upload), signal),
      this.timings.transcriptionTimeoutMs + 2 * durationMs,
      upload.controller,
    ).catch(() => null);
    // 16 kHz PCM is 256 kbit/s: a request slower than its audio means that the queue would grow.
    if (durationMs >= this.timings.minSegmentSpeechMs && Date.now() - startTimeMs > durationMs) {
      this.isUplinkSlow = true;
    }
    return text;
  }

  private encodeUpload({ samples, isBacklog }: Upload): Uint8Array {
    const normalizedSamples = normalizeGain(samples);
    return this.isUplinkSlow && isBacklog
      ? encodeWav(downsampleByTwo(normalizedSamples), SAMPLE_RATE_HZ / 2)
      : encodeWav(normalizedSamples);
  }
}
