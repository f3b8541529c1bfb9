import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { Environment } from '../src/config.js';

export type ServerProcess = {
  url: string;
  child: ChildProcess;
  /** Sends `signal` and returns the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

export const SERVER_DIRECTORY = new URL('..', import.meta.url);

/** Matches the production entry's log line and the dev entry's address. */
const PORT_PATTERN = /(?:"port":|localhost:)(\d+)/;

/** Runs `node ...nodeArguments` on a free port with only `environment`, and waits until it listens. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Environment,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  let port: string | undefined;
  for await (const line of createInterface({ input: child.stdout })) {
    port = line.match(PORT_PATTERN)?.[1];
    if (port) break;
  }
  if (!port) throw new Error(`node ${nodeArguments.join(' ')} exited before it listened`);
  // A full pipe would block the server's logger.
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
