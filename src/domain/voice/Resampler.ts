import { convertToInt16, SAMPLE_RATE_HZ } from './pcm';

export interface InputBuffer {
  /** Interleaved when `channelCount` is above 1. */
  samples: Float32Array;
  sampleRateHz: number;
  channelCount: number;
}

/**
 * Converts a stream of buffers to 16 kHz mono. Each output sample is the mean of the input that it
 * spans, which is also the anti-aliasing filter. The remainder carries over to the next buffer.
 */
export class Resampler {
  private phase = 0;
  private sum = 0;
  private summedCount = 0;

  convertBuffer({ samples, sampleRateHz, channelCount }: InputBuffer): Int16Array {
    if (sampleRateHz === SAMPLE_RATE_HZ && channelCount === 1) return convertToInt16(samples);

    const output: number[] = [];
    for (let index = 0; index < samples.length; index += 1) {
      this.sum += samples[index] ?? 0;
      this.summedCount += 1;
      if ((index + 1) % channelCount !== 0) continue;

      this.phase += SAMPLE_RATE_HZ;
      if (this.phase < sampleRateHz) continue;

      for (; this.phase >= sampleRateHz; this.phase -= sampleRateHz) {
        output.push(this.sum / this.summedCount);
      }
      this.sum = 0;
      this.summedCount = 0;
    }
    return convertToInt16(Float32Array.from(output));
  }
}
