import { useDeferredValue, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-app';
import { isFilterActive, type OffenceFilter } from '@/models/offences/filter';
import type { Offence } from '@/models/offences/offence';
import type { OffenceSearchResult } from '@/models/offences/search/offence-search';
import type { OffencePreferences } from '@/services/offences';

/** Lets the tab's first frame appear before the index is built. */
const INDEX_BUILD_DELAY_MS = 100;

export interface CatalogueSearchResult extends OffenceSearchResult {
  /** The query has results, but the filter hides all of them. */
  isEmptyByFilter: boolean;
}

/** Returns null while there is neither a query nor a filter. The result may lag behind fast typing. */
export function useOffenceSearch(query: string, filter: OffenceFilter): CatalogueSearchResult | null {
  const { offences } = useServices();
  const deferredQuery = useDeferredValue(query);
  const deferredFilter = useDeferredValue(filter);

  useEffect(() => {
    const timer = setTimeout(offences.prepareSearch, INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [offences]);

  return useMemo(() => {
    const isFiltered = isFilterActive(deferredFilter);
    if (deferredQuery.trim() === '' && !isFiltered) {
      return null;
    }
    const result = offences.searchOffences(deferredQuery, deferredFilter);
    const isEmptyByFilter =
      isFiltered && result.offences.length === 0 && offences.searchOffences(deferredQuery).offences.length > 0;
    return { ...result, isEmptyByFilter };
  }, [offences, deferredQuery, deferredFilter]);
}

export function useSavedOffences(list: keyof OffencePreferences): Offence[] {
  const { offences } = useServices();
  const codes = useStore(offences.preferences, (state) => state[list]);
  return offences.findOffencesByCode(codes);
}

export function useIsFavourite(code: string): boolean {
  return useStore(useServices().offences.preferences, (state) => state.favouriteCodes.includes(code));
}
