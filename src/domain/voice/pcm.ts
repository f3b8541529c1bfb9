import { calculateSum } from '../statistics';

export const SAMPLE_RATE_HZ = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
export const INT16_MAX = 32_767;

const TARGET_PEAK = 0.9 * INT16_MAX;
const MAX_GAIN = 40;
/** Reading every 23rd sample is enough to find loud passages, and is quick for a long recording. */
export const SCAN_STRIDE = 23;
const TRIM_THRESHOLD_RATIO = 0.03;
const TRIM_MARGIN_MS = 700;

export function getDurationMs(samples: Int16Array): number {
  return samples.length / SAMPLES_PER_MS;
}

// Hermes has no JIT, so these loops read `length` once and findPeak calls no Math function.
export function convertToInt16(samples: Float32Array): Int16Array {
  const { length } = samples;
  const output = new Int16Array(length);
  for (let index = 0; index < length; index += 1) {
    output[index] = Math.round(Math.max(-1, Math.min(1, samples[index] ?? 0)) * INT16_MAX);
  }
  return output;
}

export function concatenateSamples(chunks: Int16Array[]): Int16Array {
  const output = new Int16Array(calculateSum(chunks.map((chunk) => chunk.length)));
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}

export function findPeak(samples: Int16Array, stride = 1): number {
  const { length } = samples;
  let peak = 0;
  for (let index = 0; index < length; index += stride) {
    const sample = samples[index] ?? 0;
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return peak;
}

/** iOS records without automatic gain control, which is too quiet to replay or transcribe. */
export function normalizeGain(samples: Int16Array): Int16Array {
  const gain = Math.min(MAX_GAIN, TARGET_PEAK / findPeak(samples));
  if (gain <= 1) return samples;
  const { length } = samples;
  const output = new Int16Array(length);
  for (let index = 0; index < length; index += 1) {
    output[index] = (samples[index] ?? 0) * gain;
  }
  return output;
}

/** Removes the quiet start and end, such as the silence that ended a hands-free turn. */
export function trimSilence(samples: Int16Array): Int16Array {
  const threshold = findPeak(samples, SCAN_STRIDE) * TRIM_THRESHOLD_RATIO;
  const isQuiet = (index: number): boolean => Math.abs(samples[index] ?? Infinity) < threshold;
  let startIndex = 0;
  let endIndex = samples.length - 1;
  while (isQuiet(startIndex)) startIndex += SCAN_STRIDE;
  while (isQuiet(endIndex)) endIndex -= SCAN_STRIDE;
  const marginCount = TRIM_MARGIN_MS * SAMPLES_PER_MS;
  return startIndex < endIndex
    ? samples.subarray(Math.max(0, startIndex - marginCount), endIndex + marginCount)
    : samples;
}

/** Halves the sample rate by averaging each pair of samples. */
export function downsampleByTwo(samples: Int16Array): Int16Array {
  const length = Math.floor(samples.length / 2);
  const output = new Int16Array(length);
  for (let index = 0; index < length; index += 1) {
    output[index] = ((samples[2 * index] ?? 0) + (samples[2 * index + 1] ?? 0)) / 2;
  }
  return output;
}

/** The bytes are little-endian, the native order of every supported device. */
export function convertToBytes(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.slice().buffer);
}

/** Drops a trailing odd byte, which an interrupted write can leave. */
export function convertToSamples(bytes: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(bytes).buffer, 0, Math.floor(bytes.length / 2));
}
