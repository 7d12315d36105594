import { useSyncExternalStore } from 'react';

import { useDependencies } from './use-app';

const POLLING_INTERVAL_MS = 1000;

function subscribeToPolling(onPoll: () => void): () => void {
  const timer = setInterval(onPoll, POLLING_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Evaluates `select` every second, and re-renders only when its result changes. It must change at most that often. */
export function useClockValue<Value extends boolean | number>(select: (nowMs: number) => Value): Value {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToPolling, () => select(clock.getNow().getTime()));
}
