import { applyTimeout } from '@/lib/timeout';

export const ONLINE_TIMEOUT_MS = 8000;

export type OnlineResult<Value> = { isOffline: false; value: Value } | { isOffline: true };

/** Runs a lookup that leaves the device. A slow, unreachable or refusing source counts as offline. */
export async function runOnlineLookup<Value>(lookup: () => Promise<Value>): Promise<OnlineResult<Value>> {
  try {
    return { isOffline: false, value: await applyTimeout(lookup(), ONLINE_TIMEOUT_MS) };
  } catch {
    return { isOffline: true };
  }
}
