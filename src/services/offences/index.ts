import type { StoreApi } from 'zustand';

import { createGroupDefinitions } from '@/data/offences/groups';
import { getBerlinDate } from '@/lib/berlin-time';
import { buildCatalogue, type OffenceCatalogue } from '@/models/offences/catalogue';
import type { Offence } from '@/models/offences/offence';
import { createOffenceSearch, type OffenceSearch } from '@/models/offences/search/offence-search';
import type { ServiceContext } from '@/services/service-context';
import { createPersistedStore } from '@/stores/create-persisted-store';

const MAX_RECENT_COUNT = 5;

export interface OffencePreferences {
  favouriteCodes: string[];
  /** The latest first, at most one for each group. */
  recentCodes: string[];
}

export interface OffenceServices {
  preferences: StoreApi<OffencePreferences>;
  getCatalogue(): OffenceCatalogue;
  /** Skips the codes that the catalogue does not have, such as favourites that a new edition repealed. */
  findOffencesByCode(codes: string[]): Offence[];
  /** Builds the search index ahead of the first search. */
  prepareSearch(): void;
  searchOffences: OffenceSearch;
  toggleFavourite(code: string): void;
  recordViewedOffence(offence: Offence): void;
  clearRecentOffences(): void;
}

/** The catalogue and the index are built on first use, not at app start. */
export function createOffenceServices({
  settingsStorage,
  clock,
}: Pick<ServiceContext, 'settingsStorage' | 'clock'>): OffenceServices {
  const preferences = createPersistedStore<OffencePreferences>(settingsStorage, 'offence-preferences', {
    favouriteCodes: [],
    recentCodes: [],
  });
  let catalogue: OffenceCatalogue | undefined;
  let search: OffenceSearch | undefined;

  function getCatalogue(): OffenceCatalogue {
    catalogue ??= buildCatalogue(createGroupDefinitions());
    return catalogue;
  }

  function getSearch(): OffenceSearch {
    search ??= createOffenceSearch(getCatalogue(), () => getBerlinDate(clock.getNow()));
    return search;
  }

  return {
    preferences,
    getCatalogue,
    findOffencesByCode: (codes) => codes.flatMap((code) => getCatalogue().offencesByCode.get(code) ?? []),
    prepareSearch: getSearch,
    searchOffences: (query, filter) => getSearch()(query, filter),
    toggleFavourite(code) {
      preferences.setState(({ favouriteCodes }) => ({
        favouriteCodes: favouriteCodes.includes(code)
          ? favouriteCodes.filter((other) => other !== code)
          : [...favouriteCodes, code],
      }));
    },
    recordViewedOffence({ code, group }) {
      const isInOtherGroup = (otherCode: string) => group.offences.every((offence) => offence.code !== otherCode);
      preferences.setState(({ recentCodes }) => ({
        recentCodes: [code, ...recentCodes.filter(isInOtherGroup)].slice(0, MAX_RECENT_COUNT),
      }));
    },
    clearRecentOffences: () => preferences.setState({ recentCodes: [] }),
  };
}
