import type { AreaKind } from '@/models/addresses/search-feature';

import type { BuildContext } from '../build-context';
import type { AddressRecord, LocatedPoint } from './address-data';
import { createBoundaryLookup } from './boundaries';
import { createNearestLookup } from './point-index';
import { readTag } from './tagged-points';

const SAME_STREET_METERS = 200;
const NEIGHBOUR_METERS: Record<AreaKind, number> = { postcode: 1500, city: 3000, district: 300 };
const SETTLEMENT_METERS: Record<AreaKind, number> = { postcode: 0, city: 5000, district: 1200 };
const SETTLEMENT_TYPES: Record<AreaKind, string[]> = {
  postcode: [],
  city: ['city', 'town', 'village'],
  district: ['suburb', 'village', 'town'],
};

type IncompletePoint = LocatedPoint & { street?: string };

export type LocalityCompleter = <Point extends IncompletePoint>(point: Point) => Point;

/** Tries a close address on the same street, the boundary around the point, any near address, then the nearest settlement. */
function createAreaLookup({ osm }: BuildContext, addresses: AddressRecord[], kind: AreaKind) {
  const findBoundary = createBoundaryLookup(osm, kind);
  const findNeighbour = createNearestLookup(addresses.filter((address) => address[kind] !== ''));
  const findSettlement = createNearestLookup(
    osm.nodes.filter(({ tags }) => SETTLEMENT_TYPES[kind].includes(tags.place ?? '')),
  );
  return (point: IncompletePoint): string => {
    const closeNeighbour = findNeighbour(point, SAME_STREET_METERS);
    if (closeNeighbour !== undefined && closeNeighbour.street === point.street) {
      return closeNeighbour[kind];
    }
    return (
      findBoundary(point) ??
      findNeighbour(point, NEIGHBOUR_METERS[kind])?.[kind] ??
      readTag(findSettlement(point, SETTLEMENT_METERS[kind])?.tags ?? {}, 'name')
    );
  };
}

/** Returns a function that fills in the empty locality fields of a point, using `addresses` as neighbours. */
export function createLocalityCompleter(context: BuildContext, addresses: AddressRecord[]): LocalityCompleter {
  const findPostcode = createAreaLookup(context, addresses, 'postcode');
  const findCity = createAreaLookup(context, addresses, 'city');
  const findDistrict = createAreaLookup(context, addresses, 'district');
  // Without polygons, the precinct of a close official address is the best evidence.
  const findOfficialNeighbour = createNearestLookup(
    context.officialAddresses.filter(({ precinctId }) => precinctId !== null),
  );
  return (point) => {
    const city = point.city || findCity(point);
    const district = point.district || findDistrict(point);
    const officialNeighbour = city === 'Hamburg' ? findOfficialNeighbour(point, SAME_STREET_METERS) : undefined;
    return {
      ...point,
      postcode: point.postcode || findPostcode(point),
      city,
      district: district === city ? '' : district,
      precinctId: point.precinctId ?? context.findPrecinctId(point) ?? officialNeighbour?.precinctId ?? null,
    };
  };
}
