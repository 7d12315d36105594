export interface LatestValueWriter<Value> {
  /** Starts writing `value`. While a write runs, only the newest value waits. */
  write(value: Value): Promise<void>;
  /** Resolves once the newest value is written, and retries it after a failure. */
  flush(): Promise<void>;
}

export function createLatestValueWriter<Value>(save: (value: Value) => Promise<void>): LatestValueWriter<Value> {
  let pending: { value: Value } | null = null;
  let runningWrite: Promise<void> | null = null;

  async function writePending(): Promise<void> {
    while (pending) {
      const written = pending;
      await save(written.value);
      if (pending === written) pending = null;
    }
  }

  async function flush(): Promise<void> {
    while (pending) {
      runningWrite ??= writePending().finally(() => (runningWrite = null));
      await runningWrite;
    }
  }

  return {
    write(value) {
      pending = { value };
      return flush();
    },
    flush,
  };
}
