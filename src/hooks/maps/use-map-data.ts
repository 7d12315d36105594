import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { usePackRevision } from '@/hooks/regions/use-pack-revision';
import { useServices } from '@/hooks/use-app';
import type { MapShape } from '@/models/maps/map-shape';
import type { PackInfo } from '@/models/regions/pack-info';
import type { LayerSettings } from '@/services/maps';

export function useLayerSettings(): [LayerSettings, (changes: Partial<LayerSettings>) => void] {
  const { layerStore } = useServices().maps;
  return [useStore(layerStore), layerStore.setState];
}

export function useMarkers(): UseQueryResult<MapShape[]> {
  const { maps } = useServices();
  return useQuery({ queryKey: ['markers'], queryFn: () => maps.getMarkers() });
}

/** Reads from the packs, again only when `key` or the packs change. The previous result stays while the next loads. */
export function usePackQuery<Data>(key: unknown[], load: () => Promise<Data>, isEnabled = true): Data | undefined {
  const revision = usePackRevision();
  const { data } = useQuery({
    queryKey: ['maps', revision, ...key],
    queryFn: load,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  return isEnabled ? data : undefined;
}

/** Returns the installed packs that hold streets; undefined until they are open. */
export function useStreetPacks(): PackInfo[] | undefined {
  const { regions } = useServices();
  return usePackQuery(['street-packs'], async () => (await regions.getOpenPacks()).map(({ info }) => info));
}
