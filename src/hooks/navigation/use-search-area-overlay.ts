import { useMemo } from 'react';

import { formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { statusColors } from '@/lib/theme/colors';
import { type Bounds, getEnclosingBounds } from '@/models/maps/coordinates';
import type { MapArea, MapPin } from '@/models/maps/overlays';
import { getSearchOrigin, type SectorState, type Sighting } from '@/models/navigation/search-area/search';
import type { SearchArea } from '@/models/navigation/search-area/search-area';
import type { Operation } from '@/models/operations/operation';

import { useSearchArea, useSearchOverview, useSectorStates } from './use-search-area';

export interface SearchAreaOverlay {
  areas: MapArea[];
  pins: MapPin[];
  /** Encloses all areas; null without any. */
  bounds: Bounds | null;
}

const SECTOR_VARIANTS = { open: 'sectorOpen', assigned: 'sectorAssigned', searched: 'sectorSearched' } as const;

export function toSectorArea({ sector, status, vehicle }: SectorState): MapArea {
  // The last word of "Peter 23/2" tells the vehicles apart and fits into a sector.
  const detail =
    status === 'assigned'
      ? vehicle?.callSign.split(' ').at(-1)
      : status === 'searched' && t('navigation.sectors.status.searched');
  const { id, polygons, labelPosition } = sector;
  const label = detail ? `${sector.title}\n${detail}` : sector.title;
  return { id, variant: SECTOR_VARIANTS[status], polygons, label, labelPosition };
}

function toRadiusArea({ basis, polygons }: SearchArea, hasLabel: boolean): MapArea {
  const northernmost = polygons.flat(2).reduce((best, point) => (point.lat > best.lat ? point : best));
  const label = hasLabel ? t(`navigation.searchArea.basis.${basis}`) : undefined;
  return { id: 'radius', variant: 'radius', polygons, label, labelPosition: northernmost };
}

export function toSightingPin({ lat, lng, seenAt }: Sighting): MapPin {
  return {
    lat,
    lng,
    label: t('navigation.sightings.pin', { time: formatTime(seenAt) }),
    color: statusColors.searchArea,
  };
}

/** Returns the radius, the sectors and the sightings of `operation` for the map. */
export function useSearchAreaOverlay(operation: Operation): SearchAreaOverlay {
  const overview = useSearchOverview(operation.id).data;
  const mode = overview?.mode ?? null;
  const sightings = overview?.sightings;
  const sectorStates = useSectorStates(overview);
  const { data } = useSearchArea(getSearchOrigin(operation, sightings ?? []), mode);
  const area = mode === null ? undefined : data;

  return useMemo(() => {
    const radiusAreas = area?.polygons.length ? [toRadiusArea(area, sectorStates.length === 0)] : [];
    const areas = [...radiusAreas, ...sectorStates.map(toSectorArea)];
    const points = areas.flatMap(({ polygons }) => polygons.flat(2));
    return {
      areas,
      pins: sightings?.map(toSightingPin) ?? [],
      bounds: points.length > 0 ? getEnclosingBounds(points) : null,
    };
  }, [area, sectorStates, sightings]);
}
