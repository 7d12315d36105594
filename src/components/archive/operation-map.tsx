import { useMemo } from 'react';

import { AppMap } from '@/components/maps/app-map';
import { toSectorArea, toSightingPin } from '@/hooks/navigation/use-search-area-overlay';
import type { OperationLog } from '@/models/archive/operation-log';
import { type Coordinates, getEnclosingBounds } from '@/models/maps/coordinates';
import type { MapPosition } from '@/models/maps/overlays';
import { getSectorStates } from '@/models/navigation/search-area/search';

const MAX_ZOOM = 16;

interface OperationMapProps {
  log: OperationLog;
  trackSegments: Coordinates[][];
  position?: MapPosition;
  isInteractive?: boolean;
  /** Leaves out drawings, sectors and pins, which overlap on a small map of a whole track. */
  areOverlaysHidden?: boolean;
}

/** Fits the scene, the drawings and the track. */
export function OperationMap({ log, trackSegments, areOverlaysHidden, ...mapProps }: OperationMapProps) {
  const { operation, shapes, secondaryLocations, vehicles, search } = log;
  const pins = useMemo(
    () => [...secondaryLocations.map(({ address }) => address), ...search.sightings.map(toSightingPin)],
    [secondaryLocations, search.sightings],
  );
  const areas = useMemo(() => getSectorStates(search.sectors, vehicles).map(toSectorArea), [search.sectors, vehicles]);
  const camera = useMemo(() => {
    const points = [operation.address, ...pins, ...shapes.flatMap((shape) => shape.points), ...trackSegments.flat()];
    return { bounds: getEnclosingBounds(points), maxZoom: MAX_ZOOM };
  }, [operation.address, pins, shapes, trackSegments]);

  return (
    <AppMap
      camera={camera}
      incident={operation.address}
      shapes={areOverlaysHidden ? undefined : shapes}
      areas={areOverlaysHidden ? undefined : areas}
      pins={areOverlaysHidden ? undefined : pins}
      trackSegments={trackSegments}
      {...mapProps}
    />
  );
}
