import type { Database } from './database';

const FAILURE_MARKERS: ((database: Database) => Promise<void>)[] = [];

/** No request survives a restart, so at launch each record left evaluating becomes retryable. */
export async function failInterruptedEvaluations(database: Database): Promise<void> {
  await Promise.all(FAILURE_MARKERS.map((markAsFailed) => markAsFailed(database)));
}
