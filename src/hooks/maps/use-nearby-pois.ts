import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/hooks/use-app';
import type { Coordinates } from '@/models/maps/coordinates';
import { type NearbyPoi, type PoiKind, rankNearbyPois } from '@/models/maps/poi';
import type { PackPois } from '@/services/maps/nearby-pois';

export interface NearbyPois {
  packQuery: UseQueryResult<PackPois>;
  /** The POIs of the packs at once, joined by the online ones when those arrive. */
  pois: NearbyPoi[];
  isOffline: boolean;
}

export function useNearbyPois({ lat, lng }: Coordinates, kind: PoiKind): NearbyPois {
  const { maps } = useServices();
  const packQuery = useQuery({
    queryKey: ['pois', 'pack', lat, lng, kind],
    queryFn: () => maps.findPackPois({ lat, lng }, kind),
  });
  const { data: online } = useQuery({
    queryKey: ['pois', 'online', lat, lng, kind],
    queryFn: () => maps.findOnlinePois({ lat, lng }, kind),
    staleTime: 'static',
    gcTime: 0,
  });
  const packPois = packQuery.data?.pois;
  const pois = useMemo(
    () => rankNearbyPois([...(packPois ?? []), ...(online?.isOffline === false ? online.value : [])], { lat, lng }),
    [packPois, online, lat, lng],
  );
  return { packQuery, pois, isOffline: online?.isOffline ?? false };
}
