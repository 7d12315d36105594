import type { Database } from 'better-sqlite3-multiple-ciphers';

import { getDistanceMeters, getEnclosingBounds } from '@/models/maps/coordinates';
import { encodePath } from '@/models/maps/geometry-encoding';
import type { KilometreMarker, MotorwaySection } from '@/models/regions/motorway';
import { getPathPositionAt } from '@/models/regions/path-geometry';

import type { OsmData } from '../osm/osm-data';
import { findCarriageways, findMilestones } from './carriageways';
import { createSections } from './motorway-sections';

const DUPLICATE_DISTANCE_METERS = 300;

/** Keeps one of the signs that show the same value on the two carriageways. */
function removeDuplicates(markers: KilometreMarker[]): KilometreMarker[] {
  return markers.filter(
    (marker, index) =>
      index ===
      markers.findIndex(
        (other) => other.kilometre === marker.kilometre && getDistanceMeters(marker, other) < DUPLICATE_DISTANCE_METERS,
      ),
  );
}

/** The official points mark whole kilometres, while the signs stand every 500 m. */
function getHalfKilometreMarkers(sections: MotorwaySection[]): KilometreMarker[] {
  return sections
    .filter(({ startKilometre, endKilometre }) => endKilometre - startKilometre === 1)
    .map(({ road, startKilometre, path }) => ({
      ...getPathPositionAt(path, 0.5).point,
      road,
      kilometre: startKilometre + 0.5,
    }));
}

/** OSM milestones are used for the roads that have no official points. */
export function writeMotorways(database: Database, officialPoints: KilometreMarker[], osm: OsmData): void {
  const insertMarker = database.prepare('INSERT INTO kilometre_markers VALUES (:lat, :lng, :road, :kilometre)');
  const insertSection = database.prepare(`
    INSERT INTO motorway_sections VALUES (:road, :startKilometre, :endKilometre, :south, :west, :north, :east,
      :isApproximate, :courseDegrees, :signedDestinations, :path)`);
  const carriageways = findCarriageways(osm);
  const milestones = findMilestones(osm, carriageways);

  for (const road of new Set([...officialPoints, ...milestones].map((marker) => marker.road))) {
    const isOnRoad = (item: { road: string }) => item.road === road;
    const markers = removeDuplicates((officialPoints.some(isOnRoad) ? officialPoints : milestones).filter(isOnRoad));
    const sections = createSections(markers, carriageways.filter(isOnRoad));
    removeDuplicates([...markers, ...getHalfKilometreMarkers(sections)]).forEach((marker) => insertMarker.run(marker));
    for (const section of sections) {
      insertSection.run({
        ...section,
        ...getEnclosingBounds(section.path),
        isApproximate: Number(section.isApproximate),
        signedDestinations: JSON.stringify(section.signedDestinations),
        path: encodePath(section.path),
      });
    }
  }
}
