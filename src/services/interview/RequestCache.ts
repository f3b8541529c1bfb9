type Entry<Result> = { key: string; controller: AbortController; result: Promise<Result> };

/** Holds one request, so that a result fetched early is reused. A failed request is dropped. */
export class RequestCache<Result> {
  private entry: Entry<Result> | null = null;

  /** A different `key` aborts the held request. */
  fetchResult(key: string, sendRequest: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    if (this.entry?.key === key) return this.entry.result;

    this.abortRequest();
    const controller = new AbortController();
    const entry = { key, controller, result: sendRequest(controller.signal) };
    this.entry = entry;
    entry.result.catch(() => {
      if (this.entry === entry) this.entry = null;
    });
    return entry.result;
  }

  abortRequest(): void {
    this.entry?.controller.abort();
    this.entry = null;
  }
}
