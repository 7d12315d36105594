import type { StoreApi } from 'zustand/vanilla';

import type { AddressRef } from '@/models/addresses/address-ref';
import { findOnlineDeviations, findTrailingDetail } from '@/models/addresses/matching/match-known-locations';
import { createSearchResult, type SearchResult } from '@/models/addresses/search-result';
import type { Coordinates } from '@/models/maps/coordinates';
import {
  deleteRecentLocation,
  deleteRecentLocations,
  getRecentLocations,
  insertRecentLocation,
} from '@/repositories/addresses/recent-locations';
import { type OnlineResult, runOnlineLookup } from '@/services/online-lookup';
import type { ServiceContext } from '@/services/service-context';
import { createPersistedStore } from '@/stores/create-persisted-store';

import { createOfflineGeocoder, type OfflineGeocoder, type RegionSource } from './offline-geocoder';

interface AddressSettings {
  /** True once the user has been told who receives an online query. */
  hasAcceptedOnlineNotice: boolean;
}

export interface AddressServices extends OfflineGeocoder {
  settingsStore: StoreApi<AddressSettings>;
  /** Sends `text` to the system geocoder. Call it on submit only, after the user has accepted the notice. */
  searchOnline(text: string, origin: Coordinates | null): Promise<OnlineResult<SearchResult[]>>;
  getRecentLocations(): Promise<AddressRef[]>;
  addRecentLocation(address: AddressRef): Promise<void>;
  removeRecentLocation(address: AddressRef): Promise<void>;
  clearRecentLocations(): Promise<void>;
}

export function createAddressServices(context: ServiceContext & { regions: RegionSource }): AddressServices {
  const { database, geocoder, regions, settingsStorage } = context;

  async function searchOnline(text: string, origin: Coordinates | null): Promise<OnlineResult<SearchResult[]>> {
    const response = await runOnlineLookup(() => geocoder.searchAddresses(text));
    if (response.isOffline) {
      return response;
    }
    const detail = findTrailingDetail(text);
    const results = response.value.map(async (address) => ({
      ...createSearchResult({ ...address, detail, precinctId: await regions.findPrecinctId(address) }, origin),
      deviations: findOnlineDeviations(text, address),
    }));
    return { isOffline: false, value: await Promise.all(results) };
  }

  return {
    ...createOfflineGeocoder(regions),
    settingsStore: createPersistedStore<AddressSettings>(settingsStorage, 'addresses', {
      hasAcceptedOnlineNotice: false,
    }),
    searchOnline,
    getRecentLocations: () => getRecentLocations(database),
    addRecentLocation: (address) =>
      database.runTransaction((transaction) => insertRecentLocation(transaction, address)),
    removeRecentLocation: (address) => deleteRecentLocation(database, address),
    clearRecentLocations: () => deleteRecentLocations(database),
  };
}
