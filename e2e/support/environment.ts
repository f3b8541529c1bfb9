import { findChromium } from '../../dev/scripts/findChromium';

// These ports differ from those of `npm run dev`, so that both can run at once.
export const API_URL = 'http://127.0.0.1:4100';
export const PREVIEW_URL = 'http://127.0.0.1:8181';

/** End-to-end tests use their own database, named after the one in DATABASE_URL. */
export function buildServerEnvironment(): Record<string, string> {
  if (!process.env.DATABASE_URL) throw new Error('Set DATABASE_URL to run the end-to-end tests');
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname += '_e2e';

  return {
    DATABASE_URL: databaseUrl.href,
    PORT: new URL(API_URL).port,
    FAKE_SPEECH_ENGINE: process.env.FAKE_SPEECH_ENGINE ?? 'fixed',
    CHROMIUM_PATH: findChromium() ?? '',
  };
}
