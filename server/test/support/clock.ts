import { onTestFinished, vi } from 'vitest';

/** Moves the date for the rest of the test. Timers stay real, because sockets need them. */
export function setClock(date: Date | string | number) {
  vi.setSystemTime(date);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

export function advanceClock({ days = 0, minutes = 0, seconds = 0 }) {
  setClock(Date.now() + ((days * 24 * 60 + minutes) * 60 + seconds) * 1000);
}
