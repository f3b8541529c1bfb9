import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Piscina } from 'piscina';

import type { ParsedPdf, ParseReply } from './analysisWorker.js';
import { ApiError } from '../../../domain/ApiError.js';
import type { CvScores, scoreCv } from '../../../domain/cv/analysis/scoreCv.js';

type ParserLimits = { timeoutMs: number; maxMemoryGrowthBytes: number };

const DEFAULT_LIMITS: ParserLimits = { timeoutMs: 10_000, maxMemoryGrowthBytes: 768 * 1024 * 1024 };
/** Only a backstop behind `maxMemoryGrowthBytes`: under a lower limit V8 collects far more often. */
const MAX_HEAP_MB = 2048;
const POLL_INTERVAL_MS = 100;
const IDLE_TIMEOUT_MS = 10 * 60_000;
const MAX_QUEUE_LENGTH = 32;
/** Leaves a core for the event loop. */
const THREAD_COUNT = Math.min(Math.max(availableParallelism() - 1, 1), 4);

// Threads start on first use, and idle ones do not keep the process alive.
const pool = new Piscina({
  // The worker is TypeScript or compiled JavaScript, as this file is.
  filename: new URL(`analysisWorker${path.extname(import.meta.url)}`, import.meta.url).href,
  name: 'runParseTask',
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
});

// A thread that fails between tasks emits this event, which would otherwise end the process.
pool.on('error', (error: Error) =>
  process.emitWarning(`An idle CV worker failed with ${error.name}`),
);

let pendingCount = 0;

/**
 * Aborts at the timeout, or once the process has grown past the limit. The worker's heap limit
 * does not cover the buffers that a compressed stream inflates into.
 */
function watchLimits(limits: ParserLimits): { signal: AbortSignal; stop(): void } {
  const controller = new AbortController();
  const deadlineMs = performance.now() + limits.timeoutMs;
  const maxMemoryBytes = process.memoryUsage.rss() + limits.maxMemoryGrowthBytes;
  const timer = setInterval(() => {
    if (performance.now() > deadlineMs || process.memoryUsage.rss() > maxMemoryBytes)
      controller.abort();
  }, POLL_INTERVAL_MS);
  return { signal: controller.signal, stop: () => clearInterval(timer) };
}

function isOutOfMemory(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** Parses a PDF in a worker thread, which is terminated on a limit or when `signal` aborts. */
export async function parsePdfInWorker(
  fileBytes: Uint8Array,
  signal: AbortSignal,
  limits = DEFAULT_LIMITS,
): Promise<ParsedPdf> {
  const busyError = new ApiError('service_unavailable', 'Every CV parser thread is busy');
  if (pendingCount >= THREAD_COUNT + MAX_QUEUE_LENGTH) throw busyError;

  const isQueued = pendingCount >= THREAD_COUNT;
  const limitWatch = watchLimits(limits);
  pendingCount += 1;
  try {
    // The copy has its own buffer, which PDF.js requires.
    const reply: ParseReply = await pool.run(new Uint8Array(fileBytes), {
      signal: AbortSignal.any([signal, limitWatch.signal]),
    });
    if ('refusal' in reply) throw new ApiError(reply.refusal.code, reply.refusal.message);
    return reply;
  } catch (error) {
    if (!limitWatch.signal.aborted && !isOutOfMemory(error)) throw error;
    // Time spent in the queue is not the file's fault.
    if (isQueued) throw busyError;
    throw new ApiError(
      'cv_too_complex',
      `Parsing exceeded ${limits.timeoutMs} ms or the memory limit`,
    );
  } finally {
    pendingCount -= 1;
    limitWatch.stop();
  }
}

/** Scoring twenty pages would hold the event loop for tens of milliseconds. */
export function scoreCvInWorker(...scoreArguments: Parameters<typeof scoreCv>): Promise<CvScores> {
  return pool.run(scoreArguments, { name: 'runScoreTask' });
}
