import { getBerlinDate, type IsoDate } from '@/lib/berlin-time';

import { useClockSelector } from './use-clock-selector';

/** Returns the date in Berlin, and re-renders only when it changes. */
export function useToday(): IsoDate {
  return useClockSelector(getBerlinDate);
}
