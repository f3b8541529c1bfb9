import type { Response } from 'express';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';

export const providerFaultSchema = z.object({
  kind: z.enum([
    'delay',
    'hang',
    'stalled_body',
    'disconnect',
    'rate_limit',
    'server_error',
    'malformed',
    'refusal',
    'truncated',
  ]),
  /** A prompt name, `transcription` or `speech`. Defaults to every operation. */
  operation: z.string().optional(),
  /** Restricts the fault to requests whose input contains this text. */
  inputText: z.string().optional(),
  /** The number of requests to affect. Defaults to all. */
  remainingCount: z.int().optional(),
  delayMs: z.int().optional(),
});
export type ProviderFault = z.infer<typeof providerFaultSchema>;

/** Returns the first fault that applies to the request and counts one use of it. */
export function takeFault(
  faults: ProviderFault[],
  operation: string,
  inputText: string,
): ProviderFault | undefined {
  const fault = faults.find(
    (candidate) =>
      candidate.remainingCount !== 0 &&
      (candidate.operation ?? operation) === operation &&
      inputText.includes(candidate.inputText ?? ''),
  );
  if (fault?.remainingCount) fault.remainingCount -= 1;
  return fault;
}

/** Applies `fault`, and returns whether it has taken over the response. */
export async function applyFault(fault: ProviderFault, response: Response): Promise<boolean> {
  switch (fault.kind) {
    case 'delay':
      await delay(fault.delayMs);
      return false;
    case 'hang':
      return true;
    case 'stalled_body':
      response.type('json').write('{"choices":');
      return true;
    case 'disconnect':
      response.destroy();
      return true;
    case 'rate_limit':
      response.status(429).json({ error: { message: 'Rate limit reached' } });
      return true;
    case 'server_error':
      response.status(500).json({ error: { message: 'Internal error' } });
      return true;
    case 'malformed':
      response.type('json').send('{"choices": [');
      return true;
    case 'refusal':
      response.json({ choices: [{ finish_reason: 'stop', message: { refusal: 'Refused' } }] });
      return true;
    case 'truncated':
      response.json({ choices: [{ finish_reason: 'length', message: { content: '{"te' } }] });
      return true;
  }
}
