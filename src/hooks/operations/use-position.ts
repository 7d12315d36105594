import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LocationAccess } from '@/api/operations/location-provider';
import { useServices } from '@/hooks/use-app';
import type { LocationFix } from '@/models/operations/location-fix';

/** Keeps location updates running and re-renders with every fix. Call it in the smallest component that needs it. */
export function usePosition(): LocationFix | null {
  const { position } = useServices().operations;
  useEffect(() => position.watchPosition(), [position]);
  return useStore(position.store, (state) => state.fix);
}

/** Returns null until the device has been asked. */
export function useLocationAccess(): LocationAccess | null {
  return useStore(useServices().operations.position.store, (state) => state.access);
}
