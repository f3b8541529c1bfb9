import { SAMPLES_PER_MS } from '@/domain/voice/pcm';

import type { Segment } from './SpeechSegmenter';

/** The audio of one answer in memory, up to a fixed duration. */
export class SampleBuffer {
  private readonly samples: Int16Array;
  private sampleCount = 0;

  constructor(maxDurationMs: number) {
    this.samples = new Int16Array(maxDurationMs * SAMPLES_PER_MS);
  }

  get durationMs(): number {
    return this.sampleCount / SAMPLES_PER_MS;
  }

  get remainingMs(): number {
    return (this.samples.length - this.sampleCount) / SAMPLES_PER_MS;
  }

  /** Returns the part of `samples` that fitted. */
  appendSamples(samples: Int16Array): Int16Array {
    const acceptedSamples = samples.subarray(0, this.samples.length - this.sampleCount);
    this.samples.set(acceptedSamples, this.sampleCount);
    this.sampleCount += acceptedSamples.length;
    return acceptedSamples;
  }

  getSegmentSamples({ startMs, endMs }: Segment): Int16Array {
    return this.samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
  }
}
