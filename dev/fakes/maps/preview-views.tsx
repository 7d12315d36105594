import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { MapViewDependencies } from '@/api/maps/dependencies';
import type { MapViewProps } from '@/api/maps/map-view';

import { type MapFakes, TILE_STATUS_BY_TOKEN } from '.';
import { MapLibreView } from './maplibre-view';

export function createPreviewMapViews({ mapConditions }: MapFakes): MapViewDependencies {
  function PreviewMapView(props: MapViewProps) {
    const { onTileStatusChange } = props;
    const token = useStore(mapConditions, (state) => state.token);
    useEffect(() => onTileStatusChange(TILE_STATUS_BY_TOKEN[token]), [token, onTileStatusChange]);
    return token === 'missing' ? null : <MapLibreView {...props} />;
  }
  return { MapView: PreviewMapView };
}
