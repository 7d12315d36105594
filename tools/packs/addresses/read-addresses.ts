import { groupBy } from '@/lib/group-by';
import { normalizeHouseNumber } from '@/models/addresses/house-number';
import { getNameKey, getNameWords } from '@/models/addresses/matching/indexed-name';
import { getDistanceMeters } from '@/models/maps/coordinates';

import type { BuildContext } from '../build-context';
import type { OsmData } from '../osm/osm-data';
import type { AddressRecord } from './address-data';
import { findTaggedPoints, readTag, type TaggedPoint } from './tagged-points';

/** A building, its entrances and the shops in it often repeat one address. */
const DUPLICATE_METERS = 200;

/** Reads the `addr:` tags of a point. Addresses on squares and in Mannheim's blocks have `addr:place` for a street. */
export function readAddressTags({ tags, lat, lng }: TaggedPoint): AddressRecord {
  const postcode = readTag(tags, 'addr:postcode');
  return {
    street: readTag(tags, 'addr:street') || readTag(tags, 'addr:place'),
    houseNumber: readTag(tags, 'addr:housenumber'),
    postcode: /^\d{5}$/.test(postcode) ? postcode : '',
    city: readTag(tags, 'addr:city'),
    district: readTag(tags, 'addr:suburb'),
    precinctId: null,
    lat,
    lng,
  };
}

function readAssociatedStreets(osm: OsmData): Map<string, string> {
  const relations = osm.relations.filter(({ tags }) => tags.type === 'associatedStreet');
  return new Map(
    relations.flatMap(({ members, tags }) => members.map(({ type, ref }) => [`${type}/${ref}`, readTag(tags, 'name')])),
  );
}

/** Of duplicates, the one with the highest rank is kept: complete tags first, then the building before its tenants. */
function getRank({ tags }: TaggedPoint): number {
  return (tags['addr:postcode'] ? 2 : 0) + (tags['addr:city'] ? 2 : 0) + (tags.name === undefined ? 1 : 0);
}

function readOsmAddresses(osm: OsmData): AddressRecord[] {
  const associatedStreets = readAssociatedStreets(osm);
  return findTaggedPoints(osm, (tags) => tags['addr:housenumber'] !== undefined)
    .sort((first, second) => getRank(second) - getRank(first))
    .map((point) => {
      const address = readAddressTags(point);
      return { ...address, street: address.street || (associatedStreets.get(point.key) ?? '') };
    });
}

function removeDuplicates(addresses: AddressRecord[]): AddressRecord[] {
  const streetKeys = new Map(
    [...new Set(addresses.map(({ street }) => street))].map((street) => [street, getNameKey(getNameWords(street))]),
  );
  const groups = groupBy(
    addresses,
    ({ street, houseNumber }) => `${streetKeys.get(street)} ${normalizeHouseNumber(houseNumber)}`,
  );
  return [...groups.values()].flatMap((group) =>
    group.filter(
      (address, index) => group.findIndex((other) => getDistanceMeters(address, other) < DUPLICATE_METERS) === index,
    ),
  );
}

/** Returns each address once. An official address replaces the same address in OSM. */
export function readAddresses({ osm, officialAddresses }: BuildContext): AddressRecord[] {
  const addresses = [...officialAddresses, ...readOsmAddresses(osm)];
  return removeDuplicates(addresses.filter(({ street, houseNumber }) => street !== '' && houseNumber !== ''));
}
