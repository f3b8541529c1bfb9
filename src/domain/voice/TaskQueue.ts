/** Runs asynchronous tasks one at a time, in order. A rejection reaches only its own caller. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => Promise<Result> | Result): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
