class TimeoutError extends Error {}

/** Settles like `promise`, or rejects with a TimeoutError after `timeoutMs`. */
export function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(`No result within timeoutMs ${timeoutMs}`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
