import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useIsFixStale } from '@/hooks/operations/use-is-fix-stale';
import { usePosition } from '@/hooks/operations/use-position';
import type { LocationFix } from '@/models/operations/location-fix';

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
  const fix = useFocusedFix();
  const isStale = useIsFixStale(fix);
  return fix && { ...fix, isStale };
}
