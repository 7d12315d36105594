import { useClockValue } from '@/hooks/use-clock-value';
import { useNow } from '@/hooks/use-now';
import { formatStopwatch } from '@/lib/format';

import { useTrackingStatus } from './use-operation';

/** Returns the time since `startedAt` on the active operation's log clock, such as "03:20". Re-renders every second. */
export function useStopwatchText(startedAt: string): string {
  const offsetMs = useTrackingStatus((status) => status.clockOffsetMs);
  return formatStopwatch(Math.max(0, useNow(1000).getTime() + offsetMs - Date.parse(startedAt)));
}

/** Whether the active operation's log clock has passed `deadlineMs`. Re-renders only when that changes. */
export function useHasDeadlinePassed(deadlineMs: number): boolean {
  const offsetMs = useTrackingStatus((status) => status.clockOffsetMs);
  return useClockValue((nowMs) => nowMs + offsetMs > deadlineMs);
}
