export const SAMPLE_RATE_HZ = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
export const INT16_MAX = 32_767;

const TARGET_PEAK = 0.9 * INT16_MAX;
const MAX_GAIN = 40;

export function getDurationMs(samples: Int16Array): number {
  return samples.length / SAMPLES_PER_MS;
}

export function convertToInt16(samples: Float32Array): Int16Array {
  const output = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index += 1) {
    output[index] = Math.round(Math.max(-1, Math.min(1, samples[index] ?? 0)) * INT16_MAX);
  }
  return output;
}

export function concatenateSamples(chunks: Int16Array[]): Int16Array {
  const output = new Int16Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}

export function findPeak(samples: Int16Array, stride = 1): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index += stride) {
    peak = Math.max(peak, Math.abs(samples[index] ?? 0));
  }
  return peak;
}

/** iOS records without automatic gain control, which is too quiet to replay or transcribe. */
export function normalizeGain(samples: Int16Array): Int16Array {
  const gain = Math.min(MAX_GAIN, TARGET_PEAK / findPeak(samples));
  if (gain <= 1) return samples;
  const output = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index += 1) {
    output[index] = (samples[index] ?? 0) * gain;
  }
  return output;
}

/** Halves the sample rate by averaging each pair of samples. */
export function downsampleByTwo(samples: Int16Array): Int16Array {
  const output = new Int16Array(Math.floor(samples.length / 2));
  for (let index = 0; index < output.length; index += 1) {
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
