import { ConnectionError } from 'sequelize';

import { ConfigError } from './config.js';

function describeStartupError(error: unknown): unknown {
  if (error instanceof ConfigError) return error.message;
  if (error instanceof ConnectionError) {
    return `Cannot connect to PostgreSQL (${error.message || error.name}). Start it, or correct DATABASE_URL.`;
  }
  return error;
}

/** Runs `main`. A mistake that the operator can correct is printed without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeStartupError(error));
    process.exit(1);
  }
}
