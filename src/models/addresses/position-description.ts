import CheapRuler from 'cheap-ruler';

import { formatDistance } from '@/lib/format';
import { t } from '@/lib/i18n';
import { type AddressRef, createAddressRef } from '@/models/addresses/address-ref';
import { formatCoordinates, formatPrecinct } from '@/models/addresses/format-address';
import { findCheapest } from '@/models/addresses/matching/costs';
import type { Intersection, Locality } from '@/models/addresses/search-feature';
import {
  type Coordinates,
  getBearingDegrees,
  getBearingDifference,
  getDistanceMeters,
} from '@/models/maps/coordinates';
import { fromLngLat, toLngLat } from '@/models/maps/geometry-encoding';

/** Streets and house numbers further away than this do not describe a position. */
export const DESCRIPTION_RADIUS_METERS = 150;
const HOUSE_NUMBER_METERS = 60;
const CORNER_METERS = 35;
const CROSS_STREET_METERS = 400;
const OFF_STREET_METERS = 60;
const ON_STREET_METERS = 12;
/** Added to the distance of a street, so that GPS noise does not put a car on a footpath or on the street that it crosses. */
const FOOTPATH_PENALTY_METERS = 15;
const CROSSWISE_PENALTY_METERS = 15;

export interface Position extends Coordinates {
  headingDegrees?: number | null;
}

export interface PositionDescription {
  /** Lies at the described position itself, not at the nearest building. */
  address: AddressRef;
  /** Such as "Ecke Heußweg" or "80 m von Ecke Heußweg"; null without a near intersection. */
  crossStreetText: string | null;
  /** One line to read into the radio, such as "Osterstraße Höhe 112, Ecke Heußweg, PK 23". */
  radioLine: string;
}

export interface NearbyStreet extends Locality {
  featureId: number;
  name: string;
  words: string;
}

export interface NearbyRoad extends NearbyStreet {
  isDrivable: boolean;
  paths: Coordinates[][];
}

export interface NearbyAddress extends NearbyStreet, Coordinates {
  houseNumber: string;
}

export interface StreetPosition {
  street: NearbyStreet;
  houseNumber: string;
  distanceMeters: number;
  /** True on the street itself and heading along it, which rules out a motorway beside or below it. */
  isOnStreet: boolean;
}

function measureRoads(position: Position, roads: NearbyRoad[]) {
  const ruler = new CheapRuler(position.lat, 'meters');
  const { headingDegrees = null } = position;
  return roads.flatMap((road) =>
    road.paths.map((path) => {
      const { point, index } = ruler.pointOnLine(path.map(toLngLat), toLngLat(position));
      const distanceMeters = getDistanceMeters(position, fromLngLat(point));
      const angle =
        headingDegrees === null
          ? 0
          : getBearingDifference(headingDegrees, getBearingDegrees(path[index], path[index + 1]));
      const penalty =
        (road.isDrivable ? 0 : FOOTPATH_PENALTY_METERS) + CROSSWISE_PENALTY_METERS * Math.sin((angle * Math.PI) / 180);
      return { street: road, distanceMeters, cost: distanceMeters + penalty };
    }),
  );
}

function findNearest<Point extends Coordinates>(position: Position, points: Point[]) {
  return findCheapest(points.map((point) => ({ point, cost: getDistanceMeters(position, point) })));
}

/** Returns the street that `position` is on, with the nearest house number of that street, or null away from all streets. */
export function findStreetPosition(
  position: Position,
  roads: NearbyRoad[],
  addresses: NearbyAddress[],
): StreetPosition | null {
  const road = findCheapest(measureRoads(position, roads));
  const building = findNearest(position, addresses);
  // In a yard or a building, the address counts, even if another street passes closer behind it.
  const isAtBuilding =
    building !== null && (road === null || 2 * building.cost < road.cost - FOOTPATH_PENALTY_METERS / 2);
  const nearest = isAtBuilding ? { ...building, street: building.point, distanceMeters: building.cost } : road;
  if (nearest === null || nearest.distanceMeters > DESCRIPTION_RADIUS_METERS) {
    return null;
  }
  const address = findNearest(
    position,
    addresses.filter(({ words }) => words === nearest.street.words),
  );
  const { street, distanceMeters } = nearest;
  const isOnStreet = nearest.cost <= ON_STREET_METERS;
  if (address === null || (address.cost > HOUSE_NUMBER_METERS && !isAtBuilding)) {
    return { street, houseNumber: '', distanceMeters, isOnStreet };
  }
  // The address knows its postcode and district better than the street, which may cross their boundaries.
  const { houseNumber, ...locatedStreet } = address.point;
  return { street: { ...locatedStreet, featureId: street.featureId }, houseNumber, distanceMeters, isOnStreet };
}

function createDescription(address: AddressRef, crossStreetText: string | null): PositionDescription {
  const precinctText = address.precinctId === null ? null : formatPrecinct(address.precinctId);
  return {
    address,
    crossStreetText,
    radioLine: [address.label, crossStreetText, precinctText].filter(Boolean).join(', '),
  };
}

/** Describes a position that is a complete location already, such as a motorway kilometre. */
export function describeAddress(address: AddressRef): PositionDescription {
  return createDescription(address, null);
}

export function describeCoordinates({ lat, lng }: Coordinates, precinctId: string | null): PositionDescription {
  return describeAddress(
    createAddressRef({ kind: 'point', label: formatCoordinates({ lat, lng }), lat, lng, precinctId }),
  );
}

export function describeStreetPosition(
  position: Position,
  { street, houseNumber, distanceMeters }: StreetPosition,
  intersections: Intersection[],
  precinctId: string | null,
): PositionDescription {
  const { name, postcode, city, district } = street;
  const streetText = houseNumber === '' ? name : t('addresses.position.atNumber', { street: name, houseNumber });
  const label =
    distanceMeters > OFF_STREET_METERS
      ? t('addresses.position.near', { location: `${name} ${houseNumber}`.trim() })
      : streetText;
  const { lat, lng } = position;
  const fields = { label, street: name, houseNumber, postcode, city, district, lat, lng };
  const address = createAddressRef({ ...fields, kind: 'point', precinctId: precinctId ?? street.precinctId });

  const crossing = findNearest(position, intersections);
  if (crossing === null || crossing.cost > CROSS_STREET_METERS) {
    return describeAddress(address);
  }
  const { crossStreet } = crossing.point;
  const crossStreetText =
    crossing.cost <= CORNER_METERS
      ? t('addresses.position.atCorner', { crossStreet })
      : t('addresses.position.fromCorner', { crossStreet, distance: formatDistance(crossing.cost) });
  return createDescription(address, crossStreetText);
}
