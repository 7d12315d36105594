import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePackRevision } from '@/hooks/regions/use-pack-revision';
import { useServices } from '@/hooks/use-app';
import { useClockValue } from '@/hooks/use-clock-value';
import {
  createReachQuery,
  getEscapeSeconds,
  getSectorStates,
  type SearchOrigin,
  type SectorState,
} from '@/models/navigation/search-area/search';
import type { SearchArea } from '@/models/navigation/search-area/search-area';
import type { TravelMode } from '@/models/navigation/search-area/travel-mode';
import type { SearchOverview } from '@/services/navigation/search-service';

export function useSearchOverview(operationId: string): UseQueryResult<SearchOverview> {
  const { navigation } = useServices();
  return useQuery({
    queryKey: ['navigation', 'search', operationId],
    queryFn: () => navigation.getSearchOverview(operationId),
  });
}

export function useSectorStates(overview: SearchOverview | undefined): SectorState[] {
  return useMemo(() => (overview ? getSectorStates(overview.sectors, overview.vehicles) : []), [overview]);
}

/** Computes the area around `origin` and keeps it growing. Without a `mode`, nothing is computed. */
export function useSearchArea(origin: SearchOrigin, mode: TravelMode | null): UseQueryResult<SearchArea> {
  const { navigation } = useServices();
  const packRevision = usePackRevision();
  const elapsedSeconds = useClockValue((nowMs) => getEscapeSeconds(origin.time, nowMs));
  const query = mode === null ? null : createReachQuery(origin, mode, elapsedSeconds);
  return useQuery({
    queryKey: ['navigation', 'searchArea', packRevision, query],
    queryFn: query === null ? skipToken : () => navigation.getSearchArea(query),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: 'static',
    gcTime: 0,
  });
}
