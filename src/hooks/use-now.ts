import { useEffect, useState } from 'react';

import { useDependencies } from './use-app';

/** Returns the time and re-renders every `intervalMs`. Call it in the smallest component that shows the time. */
export function useNow(intervalMs: number): Date {
  const { clock } = useDependencies();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}
