import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePosition } from '@/hooks/operations/use-position';
import { useDependencies } from '@/hooks/use-app';
import { isFixStale } from '@/models/addresses/position-description';
import type { LocationFix } from '@/models/operations/location-fix';

const STALENESS_CHECK_INTERVAL_MS = 2000;

export interface OwnPosition extends LocationFix {
  isStale: boolean;
}

/** Holds the last fix while another screen covers this one, so that a hidden map does not follow the drive. */
function useFocusedFix(): LocationFix | null {
  const latestFix = usePosition();
  const [fix, setFix] = useState(latestFix);
  if (useIsFocused() && fix !== latestFix) {
    setFix(latestFix);
  }
  return fix;
}

/** Re-renders with every fix, and once more when the latest one becomes stale. */
export function useOwnPosition(): OwnPosition | null {
  const { clock } = useDependencies();
  const fix = useFocusedFix();
  const [staleFix, setStaleFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    const checkFix = () => setStaleFix(fix && isFixStale(fix, clock.getNow().getTime()) ? fix : null);
    checkFix();
    const timer = setInterval(checkFix, STALENESS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, fix]);

  return fix && { ...fix, isStale: staleFix === fix };
}
