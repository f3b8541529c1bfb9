/** Runs `request` with the signal of `controller`, and aborts it after `timeoutMs`. */
export function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  controller: AbortController,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    controller.signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error(`Request was aborted or exceeded timeoutMs ${timeoutMs}`));
    });
    request(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
