import type { LocatedPoint, NamedPoint } from './address-data';
import { createNeighbourLookup } from './point-index';

/** A point near the border of two districts is known by both. */
const DISTRICT_COUNT = 2;
const MAX_DISTANCE_METERS = 1500;

export type DistrictLookup = (point: LocatedPoint) => string[];

/**
 * Returns a function that names the suburbs and villages of a point's city that are nearest to it.
 * People use these names even where the official district is another: "Gohlis" for a street in "Leipzig-Nord".
 */
export function createInformalDistrictLookup(namedPoints: NamedPoint[]): DistrictLookup {
  const findPlaces = createNeighbourLookup(
    namedPoints.filter(({ category, name, city }) => category === 'place' && name !== city),
  );
  return (point) =>
    findPlaces(point, MAX_DISTANCE_METERS, DISTRICT_COUNT)
      .filter(({ city }) => city === point.city)
      .map(({ name }) => name);
}
