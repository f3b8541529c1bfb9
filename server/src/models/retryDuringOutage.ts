import { setTimeout as delay } from 'node:timers/promises';

import { isDatabaseOutage } from './isDatabaseOutage.js';

const RETRY_INTERVAL_MS = 250;

/** Repeats `runQuery`, which must be idempotent, while PostgreSQL is down, for up to `timeoutMs`. */
export async function retryDuringOutage(
  timeoutMs: number,
  runQuery: () => Promise<unknown>,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    try {
      await runQuery();
      return;
    } catch (error) {
      if (!isDatabaseOutage(error) || performance.now() >= deadlineMs) throw error;
      await delay(RETRY_INTERVAL_MS);
    }
  }
}
