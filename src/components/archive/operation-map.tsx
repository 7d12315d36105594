import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppMap } from '@/components/maps/app-map';
import { formatTime } from '@/lib/format';
import { statusColors } from '@/lib/theme/colors';
import type { OperationLog } from '@/models/archive/operation-log';
import { type Coordinates, getEnclosingBounds } from '@/models/maps/coordinates';
import type { MapPosition } from '@/models/maps/overlays';

const MAX_ZOOM = 16;

interface OperationMapProps {
  log: OperationLog;
  trackSegments: Coordinates[][];
  position?: MapPosition;
  isInteractive?: boolean;
  /** Leaves out drawings and pins, which overlap on a small map of a whole track. */
  areOverlaysHidden?: boolean;
}

/** Fits the scene, the drawings and the track. */
export function OperationMap({ log, trackSegments, areOverlaysHidden, ...mapProps }: OperationMapProps) {
  const { t } = useTranslation();
  const { operation, shapes, secondaryLocations, search } = log;
  const pins = useMemo(
    () => [
      ...secondaryLocations.map(({ address }) => address),
      ...search.sightings.map(({ lat, lng, seenAt }) => ({
        lat,
        lng,
        label: t('navigation.sightings.pin', { time: formatTime(seenAt) }),
        color: statusColors.searchArea,
      })),
    ],
    [secondaryLocations, search.sightings, t],
  );
  const camera = useMemo(() => {
    const points = [operation.address, ...pins, ...shapes.flatMap((shape) => shape.points), ...trackSegments.flat()];
    return { bounds: getEnclosingBounds(points), maxZoom: MAX_ZOOM };
  }, [operation.address, pins, shapes, trackSegments]);

  return (
    <AppMap
      camera={camera}
      incident={operation.address}
      shapes={areOverlaysHidden ? undefined : shapes}
      pins={areOverlaysHidden ? undefined : pins}
      trackSegments={trackSegments}
      {...mapProps}
    />
  );
}
