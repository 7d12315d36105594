import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { usePackRevision } from '@/hooks/regions/use-pack-revision';
import { useDependencies, useServices } from '@/hooks/use-app';
import type { SearchResult } from '@/models/addresses/search-result';
import type { Coordinates } from '@/models/maps/coordinates';
import { isFixStale } from '@/models/operations/location-fix';

/** Returns the position at which the search opened, or the first current fix. Later fixes must not reorder rows under a finger. */
export function useSearchOrigin(): Coordinates | null {
  const { position } = useServices().operations;
  const { clock } = useDependencies();
  const [{ origin, isCurrent }, setState] = useState(() => {
    const { fix } = position.store.getState();
    return { origin: fix, isCurrent: fix !== null && !isFixStale(fix.timestampMs, clock.getNow().getTime()) };
  });

  useEffect(() => {
    if (isCurrent) {
      return undefined;
    }
    const unsubscribe = position.subscribe((fix) => setState({ origin: fix, isCurrent: true }));
    const stopWatching = position.watchPosition();
    return () => {
      unsubscribe();
      stopWatching();
    };
  }, [isCurrent, position]);

  return origin;
}

/** Searches the region packs on every keystroke. The previous results stay until the next ones arrive. */
export function useOfflineSearch(text: string, origin: Coordinates | null): UseQueryResult<SearchResult[]> {
  const { addresses } = useServices();
  return useQuery({
    queryKey: ['addresses', 'offline', usePackRevision(), origin, text],
    queryFn: () => addresses.searchOffline(text, origin),
    // The empty field has no results to keep, so the first search shows the skeleton.
    placeholderData: (results, previousQuery) => (previousQuery?.queryKey.at(-1) === '' ? undefined : results),
    gcTime: 0,
  });
}

/** Returns undefined while the installed packs are not known yet. */
export function useHasRegionPack(): boolean | undefined {
  const { regions } = useServices();
  return useQuery({
    queryKey: ['addresses', 'hasPack', usePackRevision()],
    queryFn: async () => (await regions.getOpenPacks()).length > 0,
  }).data;
}
