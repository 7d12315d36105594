import { setTimeout as delay } from 'node:timers/promises';

export interface HttpOptions {
  /** The wait before the second attempt; it doubles for each further one. */
  retryDelayMs: number;
  timeoutMs: number;
  reportProgress(message: string): void;
}

const MAX_ATTEMPT_COUNT = 3;
const TOO_MANY_REQUESTS = 429;

class RefusalError extends Error {}

async function fetchBytes(url: string, timeoutMs: number): Promise<Buffer> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok) {
    await response.body?.cancel();
    const isFinal = response.status < 500 && response.status !== TOO_MANY_REQUESTS;
    throw new (isFinal ? RefusalError : Error)(`status ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Fetches and parses `url`. A server error, a timeout and a reply that is cut off or unparsable are tried again. */
export async function fetchWithRetries<Result>(
  url: string,
  parseBody: (bytes: Buffer) => Result,
  options: HttpOptions,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return parseBody(await fetchBytes(url, options.timeoutMs));
    } catch (error) {
      const { message, cause } = error as Error;
      const reason = cause instanceof Error ? `${message} (${cause.message})` : message;
      if (error instanceof RefusalError || attempt === MAX_ATTEMPT_COUNT) {
        throw new Error(`Cannot download ${url}: ${reason}`, { cause: error });
      }
      options.reportProgress(`Attempt ${attempt} failed: ${reason}`);
      await delay(options.retryDelayMs * 2 ** (attempt - 1));
    }
  }
}
