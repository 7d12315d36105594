import { useNow } from '@/hooks/use-now';

import { useTrackingStatus } from './use-operation';

/** Returns the present on the active operation's log clock in epoch milliseconds, and re-renders every second. */
export function useLoggedNowMs(): number {
  // Whole seconds, so that the millisecond steps of the log clock cause no render.
  const offsetSeconds = useTrackingStatus((status) => Math.round(status.clockOffsetMs / 1000));
  return useNow(1000).getTime() + offsetSeconds * 1000;
}
