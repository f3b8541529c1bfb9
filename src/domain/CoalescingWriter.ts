type PendingWrite<Value> = {
  value: Value;
  result: Promise<void>;
  resolveResult(write: Promise<void>): void;
};

/**
 * Writes a value with no debounce. Values that arrive during a write share the next one, so fast
 * typing builds no backlog for a closing app to lose.
 */
export class CoalescingWriter<Value> {
  private activeWriteCount = 0;
  private pendingWrite: PendingWrite<Value> | null = null;

  /** By default a later value replaces an earlier one. Pass `mergeValues` for partial updates. */
  constructor(
    private readonly storeValue: (value: Value) => Promise<void>,
    private readonly mergeValues = (_earlierValue: Value, laterValue: Value): Value => laterValue,
  ) {}

  /** Settles with the write that includes `value`. */
  writeValue(value: Value): Promise<void> {
    if (this.activeWriteCount === 0) return this.startWrite(value);

    if (this.pendingWrite) {
      this.pendingWrite.value = this.mergeValues(this.pendingWrite.value, value);
    } else {
      let resolveResult!: PendingWrite<Value>['resolveResult'];
      const result = new Promise<void>((resolve) => (resolveResult = resolve));
      this.pendingWrite = { value, result, resolveResult };
    }
    return this.pendingWrite.result;
  }

  /** The database runs statements in call order, so a statement after this call sees the value. */
  flushPendingWrite(): void {
    if (!this.pendingWrite) return;
    const { value, resolveResult } = this.pendingWrite;
    this.pendingWrite = null;
    resolveResult(this.startWrite(value));
  }

  private async startWrite(value: Value): Promise<void> {
    this.activeWriteCount += 1;
    try {
      await this.storeValue(value);
    } finally {
      this.activeWriteCount -= 1;
      this.flushPendingWrite();
    }
  }
}
