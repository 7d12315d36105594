import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { usePackRevision } from '@/hooks/regions/use-pack-revision';
import { useServices } from '@/hooks/use-app';
import type { SearchResult } from '@/models/addresses/search-result';
import type { Coordinates } from '@/models/maps/coordinates';

/** Returns the position at which the search opened, or its first fix. Later fixes must not reorder rows under a finger. */
export function useSearchOrigin(): Coordinates | null {
  const { position } = useServices().operations;
  const [origin, setOrigin] = useState<Coordinates | null>(position.store.getState().fix);

  useEffect(() => {
    if (origin !== null) {
      return undefined;
    }
    const unsubscribe = position.subscribe(setOrigin);
    const stopWatching = position.watchPosition();
    return () => {
      unsubscribe();
      stopWatching();
    };
  }, [origin, position]);

  return origin;
}

/** Searches the region packs on every keystroke. The previous results stay until the next ones arrive. */
export function useOfflineSearch(text: string, origin: Coordinates | null): UseQueryResult<SearchResult[]> {
  const { addresses } = useServices();
  return useQuery({
    queryKey: ['addresses', 'offline', usePackRevision(), text, origin],
    queryFn: () => addresses.searchOffline(text, origin),
    placeholderData: keepPreviousData,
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
