import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { findChromium } from './findChromium';

const LISTENING_PATTERN = /is listening on .*:(\d+)/;

const childProcesses: ChildProcess[] = [];

/** Ends the whole run when any child ends. */
function superviseProcess<Child extends ChildProcess>(child: Child): Child {
  childProcesses.push(child);
  return child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

/** Expo gets the terminal's input, so that its QR code and keyboard commands work. */
function startExpo(apiPort: string): void {
  const expoArguments = ['start', ...process.argv.slice(2), './dev'];
  superviseProcess(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: apiPort },
    }),
  );
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

process.on('exit', () => childProcesses.forEach((child) => child.kill()));
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

const envFileArguments = existsSync('server/.env') ? ['--env-file=.env'] : [];
const server = superviseProcess(
  spawn(process.execPath, [...envFileArguments, '--import=tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, CHROMIUM_PATH: findChromium() },
  }),
);

createInterface({ input: server.stdout }).on('line', (line) => {
  console.log(line);
  const apiPort = line.match(LISTENING_PATTERN)?.[1];
  if (apiPort) startExpo(apiPort);
});
