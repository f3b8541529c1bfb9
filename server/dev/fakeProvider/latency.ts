import { setTimeout as delay } from 'node:timers/promises';

type OperationLatency = { baseMs: number; perUnitMs: number };

export type ProviderLatency = {
  roundTripMs: number;
  /** The unit is an output token. */
  model: OperationLatency;
  /** The unit is a second of audio. */
  transcription: OperationLatency;
  /** The unit is a character. */
  speech: OperationLatency;
};

/** The delays that the benchmarks assume for a hosted provider. */
export const BENCHMARK_LATENCY: ProviderLatency = {
  roundTripMs: 80,
  model: { baseMs: 650, perUnitMs: 15 },
  transcription: { baseMs: 300, perUnitMs: 30 },
  speech: { baseMs: 120, perUnitMs: 3 },
};

const CHARACTERS_PER_TOKEN = 4;

export function estimateTokenCount(text: string): number {
  return Math.ceil(text.length / CHARACTERS_PER_TOKEN);
}

export async function simulateLatency(
  latency: ProviderLatency | null,
  operation: 'model' | 'transcription' | 'speech',
  unitCount: number,
): Promise<void> {
  if (!latency) return;
  const { baseMs, perUnitMs } = latency[operation];
  await delay(latency.roundTripMs + baseMs + perUnitMs * unitCount);
}
