import type { FeatureCollection } from 'geojson';

import { formatDecimal } from '@/lib/format';
import { t } from '@/lib/i18n';
import { createCollection, createLines, createPoint, createPolygon } from '@/lib/map-style/features';
import { formatPrecinct } from '@/models/addresses/format-address';
import type { BaseMap } from '@/models/maps/base-tile';
import type { Bounds, Coordinates } from '@/models/maps/coordinates';
import { getInteriorPoint } from '@/models/maps/polygon';
import type { KilometreMarker } from '@/models/regions/motorway';
import type { PrecinctArea } from '@/models/regions/precinct';

function getCorners({ south, west, north, east }: Bounds): Coordinates[] {
  return [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
}

/** The land polygons hide whatever tiles of the base style did load, so that nothing is drawn twice. */
export function createPackSources({
  tileBounds,
  features,
}: BaseMap): Record<'pack-geometry' | 'pack-labels', FeatureCollection> {
  const land = tileBounds.map((bounds) => createPolygon([getCorners(bounds)], { class: 'land' }));
  const labelled = features.filter(
    ({ geometry, properties }) => geometry.type === 'Point' || properties.name || properties.isOneWay,
  );
  return {
    'pack-geometry': createCollection([...land, ...features.filter(({ geometry }) => geometry.type !== 'Point')]),
    'pack-labels': createCollection(labelled),
  };
}

export function createHouseNumberSource(houseNumbers: (Coordinates & { houseNumber: string })[]): FeatureCollection {
  return createCollection(houseNumbers.map((point) => createPoint(point, { name: point.houseNumber })));
}

export function createKilometreSource(markers: KilometreMarker[]): FeatureCollection {
  const getName = ({ kilometre }: KilometreMarker) => t('maps.kilometre', { value: formatDecimal(kilometre, 1) });
  return createCollection(markers.map((marker) => createPoint(marker, { name: getName(marker) })));
}

export function createPrecinctSources(
  areas: PrecinctArea[],
): Record<'precincts' | 'precinct-labels', FeatureCollection> {
  const boundaries = createLines(
    areas.flatMap(({ rings }) => rings),
    { class: 'boundary', name: t('maps.precinctBoundary') },
  );
  const names = areas.map(({ id, rings }) =>
    createPoint(getInteriorPoint(rings), { class: 'name', name: formatPrecinct(id) }),
  );
  return { precincts: createCollection(boundaries), 'precinct-labels': createCollection([...names, ...boundaries]) };
}
