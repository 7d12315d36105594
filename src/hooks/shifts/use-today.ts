import { useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/use-app';
import { getBerlinDate, type IsoDate } from '@/lib/berlin-time';

const CHECK_INTERVAL_MS = 10_000;

/** Returns the date in Berlin, and re-renders only when it changes. */
export function useToday(): IsoDate {
  const { clock } = useDependencies();
  const [today, setToday] = useState(() => getBerlinDate(clock.getNow()));

  useEffect(() => {
    const timer = setInterval(() => setToday(getBerlinDate(clock.getNow())), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return today;
}
