import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { LocationAccess } from '@/api/operations/location-provider';
import { useServices } from '@/hooks/use-app';
import type { LocationFix } from '@/models/operations/location-fix';

/**
 * While its screen is focused, keeps location updates running and re-renders with every fix.
 * Call it in the smallest component that needs it.
 */
export function usePosition(): LocationFix | null {
  const { position } = useServices().operations;
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = isFocused ? [position.watchPosition(), position.store.subscribe(onChange)] : [];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [position, isFocused],
  );
  return useSyncExternalStore(subscribe, () => position.store.getState().fix);
}

/** Returns null until the device has been asked. */
export function useLocationAccess(): LocationAccess | null {
  return useStore(useServices().operations.position.store, (state) => state.access);
}
