import { createHash, createHmac } from 'node:crypto';

export function calculateSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** The parts are JSON-encoded, so `['ab', 'c']` and `['a', 'bc']` give different digests. */
export function calculateHmac(secret: string, parts: unknown[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
