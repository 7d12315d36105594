import { useMemo } from 'react';

import { AppMap, type AppMapProps } from '@/components/maps/app-map';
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
  insets?: AppMapProps['insets'];
  /** Fits only the scene's drawings if there are any: on a small map of a whole track they would overlap. */
  isZoomedToDrawings?: boolean;
}

/** Shows the scene with everything placed on its map, and the track. */
export function OperationMap({ log, trackSegments, isZoomedToDrawings, ...mapProps }: OperationMapProps) {
  const { operation, shapes, secondaryLocations, vehicles, search } = log;
  const pins = useMemo(
    () => [...secondaryLocations.map(({ address }) => address), ...search.sightings.map(toSightingPin)],
    [secondaryLocations, search.sightings],
  );
  const areas = useMemo(() => getSectorStates(search.sectors, vehicles).map(toSectorArea), [search.sectors, vehicles]);
  const camera = useMemo(() => {
    const drawnPoints = [
      ...shapes.flatMap(({ points }) => points),
      ...areas.flatMap(({ polygons }) => polygons.flat(2)),
    ];
    const otherPoints = isZoomedToDrawings && drawnPoints.length > 0 ? [] : [...pins, ...trackSegments.flat()];
    return { bounds: getEnclosingBounds([operation.address, ...drawnPoints, ...otherPoints]), maxZoom: MAX_ZOOM };
  }, [operation.address, pins, shapes, areas, trackSegments, isZoomedToDrawings]);

  return (
    <AppMap
      camera={camera}
      incident={operation.address}
      shapes={shapes}
      areas={areas}
      pins={pins}
      trackSegments={trackSegments}
      {...mapProps}
    />
  );
}
