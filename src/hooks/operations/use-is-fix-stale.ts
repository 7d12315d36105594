import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/hooks/use-app';
import { isFixStale, type LocationFix } from '@/models/operations/location-fix';

const POLLING_INTERVAL_MS = 2000;

function subscribeToPolling(onPoll: () => void): () => void {
  const timer = setInterval(onPoll, POLLING_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Re-renders only when the result changes. A null `fix` is not stale. */
export function useIsFixStale(fix: LocationFix | null): boolean {
  const { clock } = useDependencies();
  return useSyncExternalStore(
    subscribeToPolling,
    () => fix !== null && isFixStale(fix.timestampMs, clock.getNow().getTime()),
  );
}
