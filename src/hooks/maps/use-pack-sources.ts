import { useMemo } from 'react';

import type { MapViewProps } from '@/api/maps/map-view';
import { useLayerSettings, usePackQuery } from '@/hooks/maps/use-map-data';
import { useServices } from '@/hooks/use-app';
import {
  createHouseNumberSource,
  createKilometreSource,
  createPackSources,
  createPrecinctSources,
} from '@/lib/map-style/base-sources';
import { HOUSE_NUMBER_MIN_ZOOM, KILOMETRE_MARKER_MIN_ZOOM, PRECINCT_MIN_ZOOM } from '@/lib/map-style/reference-layers';
import type { Viewport } from '@/models/maps/camera';
import { getTileWindow } from '@/models/maps/tile-window';

type PackSourceId =
  'pack-geometry' | 'pack-labels' | 'house-numbers' | 'kilometre-markers' | 'precincts' | 'precinct-labels';

interface PackSourceOptions {
  showsBaseMap: boolean;
  showsReferenceLayers: boolean;
}

interface PackSources {
  sources: Pick<MapViewProps['sources'], PackSourceId>;
  /** Undefined while the base map is not shown or not loaded. */
  hasPackInView: boolean | undefined;
  /** Independent of the layer's switch. */
  hasPrecinctsInView: boolean;
}

/** Loads what the packs hold for `viewport`. Each source keeps its identity until its content changes. */
export function usePackSources(
  viewport: Viewport,
  { showsBaseMap, showsReferenceLayers }: PackSourceOptions,
): PackSources {
  const { maps, addresses, regions } = useServices();
  const [{ showsHouseNumbers, showsKilometreMarkers, showsPrecincts }] = useLayerSettings();
  const tileWindow = getTileWindow(viewport);
  // Kilometre markers and precincts are sparse, so a coarse window saves reloading them during a drive.
  const coarseBounds = getTileWindow({ ...viewport, zoom: Math.min(viewport.zoom, KILOMETRE_MARKER_MIN_ZOOM) }).bounds;
  const isVisibleFrom = (minZoom: number) => showsReferenceLayers && viewport.zoom >= minZoom;

  const baseMap = usePackQuery(['base', tileWindow], () => maps.loadBaseMap(tileWindow), showsBaseMap);
  const houseNumbers = usePackQuery(
    ['house-numbers', tileWindow.bounds],
    () => addresses.findHouseNumbers(tileWindow.bounds),
    showsHouseNumbers && isVisibleFrom(HOUSE_NUMBER_MIN_ZOOM),
  );
  const kilometres = usePackQuery(
    ['kilometres', coarseBounds],
    () => regions.findKilometreMarkers(coarseBounds),
    showsKilometreMarkers && isVisibleFrom(KILOMETRE_MARKER_MIN_ZOOM),
  );
  const precincts = usePackQuery(
    ['precincts', coarseBounds],
    () => regions.findPrecinctAreas(coarseBounds),
    isVisibleFrom(PRECINCT_MIN_ZOOM),
  );

  const baseSources = useMemo(() => createPackSources(baseMap ?? { tileBounds: [], features: [] }), [baseMap]);
  const houseNumberSource = useMemo(() => createHouseNumberSource(houseNumbers ?? []), [houseNumbers]);
  const kilometreSource = useMemo(() => createKilometreSource(kilometres ?? []), [kilometres]);
  const precinctSources = useMemo(
    () => createPrecinctSources(showsPrecincts ? (precincts ?? []) : []),
    [precincts, showsPrecincts],
  );

  return {
    sources: {
      ...baseSources,
      ...precinctSources,
      'house-numbers': houseNumberSource,
      'kilometre-markers': kilometreSource,
    },
    hasPackInView: baseMap && baseMap.tileBounds.length > 0,
    hasPrecinctsInView: precincts !== undefined && precincts.length > 0,
  };
}
