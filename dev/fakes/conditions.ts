import type { StoreApi } from 'zustand/vanilla';

import type { PermissionStatus, SettingsStorage } from '@/api/device';
import { createPersistedStore } from '@/stores/create-persisted-store';

/** The state of the simulated phone, which every fake follows. */
export interface Conditions {
  network: 'online' | 'offline' | 'hanging';
  locationPermission: PermissionStatus;
  microphonePermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  isStorageFull: boolean;
  /** Makes calls to the app's database fail or never answer, to show error and loading states. */
  database: 'working' | 'failing' | 'hanging';
  clockOffsetMs: number;
  frozenTimeMs: number | null;
  deviceAuthentication: 'unavailable' | 'succeeds' | 'fails';
  billing: 'unavailable' | 'grants' | 'refuses' | 'pending';
}

export type ConditionStore = StoreApi<Conditions>;

export function createConditionStore(storage: SettingsStorage): ConditionStore {
  return createPersistedStore<Conditions>(storage, 'conditions', {
    network: 'online',
    locationPermission: 'granted',
    microphonePermission: 'granted',
    cameraPermission: 'granted',
    notificationPermission: 'granted',
    isStorageFull: false,
    database: 'working',
    clockOffsetMs: 0,
    frozenTimeMs: null,
    deviceAuthentication: 'unavailable',
    billing: 'unavailable',
  });
}

export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** Resolves, rejects or never settles, as the simulated network demands. */
export async function simulateRequest(conditions: ConditionStore): Promise<void> {
  const { network } = conditions.getState();
  if (network === 'offline') {
    throw new Error('conditions.network is "offline"');
  }
  if (network === 'hanging') {
    await waitForever();
  }
}
