import { useClockValue } from '@/hooks/use-clock-value';
import { isFixStale, type LocationFix } from '@/models/operations/location-fix';

/** Re-renders only when the result changes. A null `fix` is not stale. */
export function useIsFixStale(fix: LocationFix | null): boolean {
  return useClockValue((nowMs) => fix !== null && isFixStale(fix.timestampMs, nowMs));
}
