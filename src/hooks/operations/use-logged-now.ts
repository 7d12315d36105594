import { useNow } from '@/hooks/use-now';

import { useTrackingStatus } from './use-operation';

/** Returns the present on the active operation's log clock in epoch milliseconds, and re-renders every second. */
export function useLoggedNowMs(): number {
  const offsetMs = useTrackingStatus((status) => status.clockOffsetMs);
  return useNow(1000).getTime() + offsetMs;
}
