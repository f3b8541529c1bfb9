import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const ENV_FILE_URL = new URL('../../.env', import.meta.url);

function readDatabaseUrlFromEnvFile() {
  if (!existsSync(ENV_FILE_URL)) return undefined;
  return parseEnv(readFileSync(ENV_FILE_URL, 'utf8')).DATABASE_URL;
}

/** Tests use their own database, named after the one in DATABASE_URL. */
export function getTestDatabaseUrl() {
  const databaseUrl = process.env.DATABASE_URL ?? readDatabaseUrlFromEnvFile();
  if (!databaseUrl) throw new Error('Set DATABASE_URL in the environment or in server/.env');
  const url = new URL(databaseUrl);
  url.pathname += '_test';
  return url.href;
}
