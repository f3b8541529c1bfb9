import { SAMPLE_RATE_HZ, SAMPLES_PER_MS } from '@/domain/voice/pcm';

const BUFFER_SAMPLE_COUNT = 100 * SAMPLES_PER_MS;
const PITCH_HZ = 220;
const SYLLABLES_PER_SECOND = 5;

/** Deterministic white noise; the default amplitude is that of a quiet room. */
export function createNoise(durationMs: number, amplitude = 30): Int16Array {
  let state = 1;
  return new Int16Array(durationMs * SAMPLES_PER_MS).map(() => {
    state = (state * 48_271) % 2_147_483_647;
    return (state / 1_073_741_824 - 1) * amplitude;
  });
}

/** A tone whose loudness rises and falls like syllables. A steady tone is detected as noise. */
export function createSpeech(durationMs: number, amplitude = 6000): Int16Array {
  return createNoise(durationMs, amplitude / 200).map((noise, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const envelope = Math.sin(Math.PI * SYLLABLES_PER_SECOND * timeSec) ** 2;
    return noise + amplitude * envelope * Math.sin(2 * Math.PI * PITCH_HZ * timeSec);
  });
}

/** Splits `samples` into the 100 ms buffers that a microphone delivers. */
export function splitIntoBuffers(samples: Int16Array): Int16Array[] {
  return Array.from({ length: Math.ceil(samples.length / BUFFER_SAMPLE_COUNT) }, (_, index) =>
    samples.subarray(index * BUFFER_SAMPLE_COUNT, (index + 1) * BUFFER_SAMPLE_COUNT),
  );
}
