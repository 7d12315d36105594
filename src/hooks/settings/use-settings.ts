import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Product } from '@/api/settings/dependencies';
import { useDependencies, useServices } from '@/hooks/use-app';
import type { PermissionEntry } from '@/services/settings/permissions';
import type { StorageUse } from '@/services/settings/storage-use';

export type LockStatus = 'checking' | 'locked' | 'unlocked';

export function useLockStatus(): LockStatus {
  const { store, preferences } = useServices().settings.appLock;
  const isEnabled = useStore(preferences, (state) => state.isEnabled);
  const isAvailable = useStore(store, (state) => state.isAvailable);
  const isAuthenticated = useStore(store, (state) => state.isAuthenticated);

  if (!isEnabled || isAuthenticated || isAvailable === false) {
    return 'unlocked';
  }
  return isAvailable ? 'locked' : 'checking';
}

/** Reads the permissions again when the user returns from the system settings. */
export function usePermissions(): UseQueryResult<PermissionEntry[]> {
  const { appLifecycle } = useDependencies();
  const query = useQuery({ queryKey: ['permissions'], queryFn: useServices().settings.listPermissions });
  const { refetch } = query;
  useEffect(() => appLifecycle.subscribe(() => void refetch()), [appLifecycle, refetch]);
  return query;
}

export function useStorageUse(): UseQueryResult<StorageUse> {
  return useQuery({ queryKey: ['storage-use'], queryFn: useServices().settings.measureStorageUse });
}

export function useSupporterProduct(): UseQueryResult<Product | null> {
  return useQuery({ queryKey: ['supporter-product'], queryFn: useServices().settings.purchases.getSupporterProduct });
}

export function useAreColorsLocked(): boolean {
  useSupporterProduct();
  return useStore(useServices().settings.purchases.store, (state) => state.areColorsLocked);
}

export function useExpiredOperationIds(): string[] {
  const { preferences, findExpiredOperationIds } = useServices().settings.personalData;
  const retention = useStore(preferences);
  return useQuery({ queryKey: ['expired-operations', retention], queryFn: findExpiredOperationIds }).data ?? [];
}
