import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OpenPack } from '@/api/regions/open-pack';
import type { InstalledPack } from '@/models/regions/installed-pack';
import { hasSource } from '@/models/regions/pack-info';
import type { BackgroundService, ServiceContext } from '@/services/service-context';

import { createDepartureService, type DepartureService } from './departure-service';
import { createPackManager, type PackManager } from './pack-manager';
import { createPackRegistry } from './pack-registry';
import { createRegionLookup, type RegionLookup } from './region-lookup';

export interface RegionServices extends BackgroundService, RegionLookup, PackManager {
  /** Returns the usable packs that have streets; a pack of kilometre markers has no address, map or road tables. */
  getOpenPacks(): Promise<OpenPack[]>;
  listInstalledPacks(): Promise<InstalledPack[]>;
  /** `revision` increases whenever a pack is installed, replaced or deleted. */
  packStore: StoreApi<{ revision: number }>;
  departures: DepartureService;
}

export function createRegionServices(context: ServiceContext): RegionServices {
  const packStore = createStore(() => ({ revision: 0 }));
  const registry = createPackRegistry(context, () => {
    packStore.setState(({ revision }) => ({ revision: revision + 1 }));
    context.notifyDataChanged();
  });
  const manager = createPackManager(context, registry);
  const getOpenPacks = async () => (await registry.getAllOpenPacks()).filter(({ info }) => hasSource(info, 'osm'));

  return {
    ...manager,
    ...createRegionLookup(registry.getAllOpenPacks),
    getOpenPacks,
    listInstalledPacks: registry.listInstalledPacks,
    packStore,
    departures: createDepartureService({ ...context, getPacks: getOpenPacks }),
    async start() {
      await registry.getAllOpenPacks();
    },
    stop: manager.cancelDownloads,
  };
}
