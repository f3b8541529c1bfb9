import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string | undefined {
  const candidates = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => path !== null);
}
