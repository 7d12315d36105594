import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/hooks/use-app';

const TICK_INTERVAL_MS = 10_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `select` of the current time, and re-renders only when that value changes. */
export function useClockSelector<Value extends string | boolean>(select: (now: Date) => Value): Value {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.getNow()));
}
