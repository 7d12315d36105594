const MAX_BLOCKING_MS = 50;

/** Awaited between the steps of a long task. Resolves with true when it has yielded. */
export type YieldIfDue = () => Promise<boolean>;

/** Awaited between the steps of a long task, with the share that is done, from 0 to 1. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Yields to the event loop after `MAX_BLOCKING_MS` of work, so that the screen can draw and take touches. */
export function createYielder(): YieldIfDue {
  let lastYieldMs = performance.now();
  return async () => {
    const isDue = performance.now() - lastYieldMs > MAX_BLOCKING_MS;
    if (isDue) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = performance.now();
    }
    return isDue;
  };
}

/** Calls `onProgress` only when the task yields, because the screen cannot draw in between. */
export function createProgressReporter(onProgress: (fraction: number) => void): ReportProgress {
  const yieldIfDue = createYielder();
  return async (fraction) => {
    if (await yieldIfDue()) {
      onProgress(fraction);
    }
  };
}
