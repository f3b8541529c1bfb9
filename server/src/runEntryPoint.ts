import { ConnectionError } from 'sequelize';

import { ConfigError } from './config.js';
import { ApiError } from './domain/ApiError.js';

function describeFatalError(error: unknown): unknown {
  if (error instanceof ConfigError || error instanceof ApiError) return error.message;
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
    console.error(describeFatalError(error));
    process.exit(1);
  }
}
