const MAX_BLOCKING_MS = 100;

/** Awaited between the steps of a long task, with the share that is done, from 0 to 1. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Reports at most every 100 ms, and then yields to the event loop so that the screen can draw. */
export function createProgressReporter(onProgress: (fraction: number) => void): ReportProgress {
  let lastReportMs = performance.now();
  return async (fraction) => {
    if (performance.now() - lastReportMs > MAX_BLOCKING_MS) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastReportMs = performance.now();
    }
  };
}
