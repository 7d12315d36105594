import { formatDecimal } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type AddressRef, createAddressRef } from '@/models/addresses/address-ref';
import { type Coordinates, getBearingDifference, getDistanceMeters } from '@/models/maps/coordinates';
import type { KilometreMarker, MotorwaySection } from '@/models/regions/motorway';
import { getDirectionName, matchDirection } from '@/models/regions/motorway-direction';
import { findNearestPathPosition, getPathPositionAt } from '@/models/regions/path-geometry';

export interface MotorwayQuery {
  road: string;
  kilometre: number;
  /** A city or compass point as typed, or "". */
  direction: string;
}

export const MAX_MOTORWAY_DISTANCE_METERS = 40;
const MAX_HEADING_DIFFERENCE_DEGREES = 45;

/** Two packs, or two adjoining sections, give the same position within this distance. */
const SAME_POSITION_METERS = 300;

function formatKilometre(kilometre: number): string {
  return formatDecimal(kilometre, Number.isInteger(Math.round(kilometre * 100) / 10) ? 1 : 2);
}

/** For a marker without neighbours, whose carriageways are unknown. */
export function describeMarker({ road, kilometre, lat, lng }: KilometreMarker): AddressRef {
  const label = t('regions.motorway.position', { road, kilometre: formatKilometre(kilometre) });
  return createAddressRef({ kind: 'motorway', label, street: road, lat, lng });
}

function locateKilometre(section: MotorwaySection, kilometre: number) {
  const { startKilometre, endKilometre, path } = section;
  return { section, ...getPathPositionAt(path, (kilometre - startKilometre) / (endKilometre - startKilometre)) };
}

function describePosition(section: MotorwaySection, kilometre: number, direction: string): AddressRef {
  const { point, bearingDegrees } = locateKilometre(section, kilometre);
  const marker = describeMarker({ ...point, road: section.road, kilometre });
  const label = t('regions.motorway.directedPosition', { position: marker.label, direction });
  return { ...marker, label, headingDegrees: Math.round(bearingDegrees) % 360 };
}

/** Keeps one section per carriageway and location, preferring real geometry. */
function removeDuplicates(sections: MotorwaySection[], kilometre: number): MotorwaySection[] {
  const positions = [...sections]
    .sort((first, second) => Number(first.isApproximate) - Number(second.isApproximate))
    .map((section) => locateKilometre(section, kilometre));
  return positions
    .filter(
      (position) =>
        position ===
        positions.find(
          (other) =>
            getDistanceMeters(position.point, other.point) < SAME_POSITION_METERS &&
            getBearingDifference(position.bearingDegrees, other.bearingDegrees) < 90,
        ),
    )
    .map(({ section }) => section);
}

/** `sections` contain the queried kilometre. An absent or unknown direction gives every carriageway, with the typed text as its detail. */
export function resolveMotorwayQuery(query: MotorwayQuery, sections: MotorwaySection[]): AddressRef[] {
  const candidates = removeDuplicates(sections, query.kilometre).map((section) => ({
    section,
    match: matchDirection(section, query.direction),
  }));
  const bestRank = Math.min(...candidates.map(({ match }) => match?.rank ?? Infinity));
  return candidates
    .filter(({ match }) => (match?.rank ?? Infinity) === bestRank)
    .map(({ section, match }) => ({
      ...describePosition(section, query.kilometre, match?.name ?? getDirectionName(section)),
      detail: match ? '' : query.direction,
    }));
}

/**
 * Returns the position on the carriageway at `point`, to 100 m. Without a heading, the direction is named only
 * where the pack has real geometry, since a curve through the markers cannot tell the carriageways apart.
 */
export function findMotorwayPosition(
  point: Coordinates,
  headingDegrees: number | null,
  sections: MotorwaySection[],
): AddressRef | null {
  const [nearest] = sections
    .map((section) => {
      const position = findNearestPathPosition(section.path, point);
      return { section, ...position, distanceMeters: getDistanceMeters(point, position.point) };
    })
    .filter(({ distanceMeters }) => distanceMeters <= MAX_MOTORWAY_DISTANCE_METERS)
    .filter(
      ({ bearingDegrees }) =>
        getBearingDifference(bearingDegrees, headingDegrees ?? bearingDegrees) <= MAX_HEADING_DIFFERENCE_DEGREES,
    )
    .sort(
      (first, second) =>
        Number(first.section.isApproximate) - Number(second.section.isApproximate) ||
        first.distanceMeters - second.distanceMeters,
    );
  if (!nearest) {
    return null;
  }
  const { section, fraction } = nearest;
  const exactKilometre = section.startKilometre + fraction * (section.endKilometre - section.startKilometre);
  const kilometre = Math.round(exactKilometre * 10) / 10;
  const position =
    section.isApproximate && headingDegrees === null
      ? describeMarker({ ...point, road: section.road, kilometre })
      : describePosition(section, kilometre, getDirectionName(section));
  return { ...position, lat: point.lat, lng: point.lng };
}
