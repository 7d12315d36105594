import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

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

/** Returns the installed packs that hold streets; undefined until they are open. */
export function useStreetPacks(): PackInfo[] | undefined {
  const { regions } = useServices();
  const queryFn = async () => (await regions.getOpenPacks()).map(({ info }) => info);
  return useQuery({ queryKey: ['street-packs'], queryFn }).data;
}

/** Reads from the packs, again only when `key` or the packs change. The previous result stays while the next loads. */
export function usePackLayer<Data>(key: unknown[], load: () => Promise<Data>, isEnabled: boolean): Data | undefined {
  const packs = useStreetPacks();
  const { data } = useQuery({
    queryKey: ['pack-layer', packs?.map(({ id, version }) => [id, version]), ...key],
    queryFn: load,
    enabled: isEnabled && packs !== undefined,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  return isEnabled ? data : undefined;
}
