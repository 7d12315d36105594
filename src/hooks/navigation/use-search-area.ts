import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { usePackRevision } from '@/hooks/regions/use-pack-revision';
import { useDependencies, useServices } from '@/hooks/use-app';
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

const CLOCK_POLL_INTERVAL_MS = 1000;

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

/** Re-renders only when the area grows by a step. */
function useEscapeSeconds(originTime: string): number {
  const { clock } = useDependencies();
  const [nowMs, setNowMs] = useState(() => clock.getNow().getTime());

  useEffect(() => {
    function pollClock(): void {
      const currentMs = clock.getNow().getTime();
      setNowMs((previousMs) =>
        getEscapeSeconds(originTime, previousMs) === getEscapeSeconds(originTime, currentMs) ? previousMs : currentMs,
      );
    }
    pollClock();
    const timer = setInterval(pollClock, CLOCK_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, originTime]);

  return getEscapeSeconds(originTime, nowMs);
}

/** Computes the area around `origin` and keeps it growing. Without a `mode`, nothing is computed. */
export function useSearchArea(origin: SearchOrigin, mode: TravelMode | null): UseQueryResult<SearchArea> {
  const { navigation } = useServices();
  const packRevision = usePackRevision();
  const elapsedSeconds = useEscapeSeconds(origin.time);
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
