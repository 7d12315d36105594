import type { StoreApi } from 'zustand/vanilla';

import type { OperationServices } from '@/services/operations';
import type { ServiceContext } from '@/services/service-context';
import { createPersistedStore } from '@/stores/create-persisted-store';

import { type AppLockService, createAppLockService } from './app-lock';
import { listPermissions, type PermissionEntry } from './permissions';
import { createPersonalDataService, type PersonalDataService } from './personal-data';
import { createPurchaseService, type PurchaseService } from './purchases';
import { measureStorageUse, type StorageUse } from './storage-use';

export interface SettingsServices {
  firstRun: StoreApi<{ isComplete: boolean }>;
  appLock: AppLockService;
  personalData: PersonalDataService;
  purchases: PurchaseService;
  listPermissions(): Promise<PermissionEntry[]>;
  measureStorageUse(): Promise<StorageUse>;
}

export function createSettingsServices(context: ServiceContext & { operations: OperationServices }): SettingsServices {
  return {
    firstRun: createPersistedStore(context.settingsStorage, 'first-run', { isComplete: false }),
    appLock: createAppLockService(context),
    personalData: createPersonalDataService(context),
    purchases: createPurchaseService(context),
    listPermissions: () => listPermissions(context),
    measureStorageUse: () => measureStorageUse(context),
  };
}
