import { useMemo } from 'react';

import type { MapViewProps } from '@/api/maps/map-view';
import { EMPTY_COLLECTION } from '@/lib/map-style/features';
import {
  createHeatmapSource,
  createPositionSource,
  createRouteSource,
  createShapeLabelSource,
  createShapeSource,
  type ShapeOverlays,
} from '@/lib/map-style/overlay-sources';
import type { Coordinates } from '@/models/maps/coordinates';
import type { MapPosition } from '@/models/maps/overlays';

export interface MapOverlays extends ShapeOverlays {
  position?: MapPosition | null;
  route?: readonly Coordinates[] | null;
  /** The recorded stretches of a track. The gaps between them are dashed. */
  trackSegments?: readonly (readonly Coordinates[])[];
  heatmapPoints?: readonly Coordinates[];
}

type OverlaySources = Pick<MapViewProps['sources'], 'shapes' | 'shape-labels' | 'route' | 'position' | 'heatmap'>;

/** Compares by value, so that the fixes of a parked car do not redraw the map. */
function usePositionSource(position: MapOverlays['position']): OverlaySources['position'] {
  const { lat, lng, headingDegrees, isStale } = position ?? {};
  return useMemo(
    () =>
      lat === undefined || lng === undefined
        ? EMPTY_COLLECTION
        : createPositionSource({ lat, lng, headingDegrees, isStale }),
    [lat, lng, headingDegrees, isStale],
  );
}

/** Each source keeps its identity until its own overlays change, so a new position does not resend a long track. */
export function useOverlaySources(overlays: MapOverlays): OverlaySources {
  const { incident, pins, shapes, draft, areas, position, route, trackSegments, heatmapPoints } = overlays;
  return {
    shapes: useMemo(
      () => createShapeSource({ incident, pins, shapes, draft, areas }),
      [incident, pins, shapes, draft, areas],
    ),
    'shape-labels': useMemo(() => createShapeLabelSource({ pins, shapes, areas }), [pins, shapes, areas]),
    route: useMemo(() => createRouteSource(route ?? [], trackSegments ?? []), [route, trackSegments]),
    position: usePositionSource(position),
    heatmap: useMemo(() => createHeatmapSource(heatmapPoints ?? []), [heatmapPoints]),
  };
}
