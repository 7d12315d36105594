import type { Database } from 'better-sqlite3-multiple-ciphers';

import { expandHouseNumber } from '@/models/addresses/house-number';
import { getGridCell } from '@/models/maps/grid';
import { ADDRESS_PACK_SCHEMA } from '@/repositories/addresses/pack-schema';

import type { AddressData, NamedPoint } from './address-data';
import { getStreetCenter, groupStreets, type Street } from './group-streets';
import { createInformalDistrictLookup, type DistrictLookup } from './informal-districts';
import { createLocalityWriter, type LocalityIdLookup } from './locality-writer';
import { type FeatureRecord, writeNameIndex } from './write-name-index';
import { writeIntersections, writeStreetPaths } from './write-street-geometry';
import { writeStreetPoints } from './write-street-points';

function writeHouseNumbers(database: Database, streets: Street[], getLocalityId: LocalityIdLookup) {
  const insertAddress = database.prepare('INSERT INTO addresses VALUES (NULL, ?, ?, ?, ?, ?, ?)');
  const insertNumber = database.prepare('INSERT OR IGNORE INTO house_numbers VALUES (?, ?, ?, ?)');
  for (const [streetId, { addresses }] of streets.entries()) {
    for (const address of addresses) {
      const { houseNumber, lat, lng } = address;
      const { lastInsertRowid } = insertAddress.run(
        getGridCell(address),
        streetId,
        houseNumber,
        lat,
        lng,
        getLocalityId(address),
      );
      expandHouseNumber(houseNumber).forEach(({ number, suffix }) =>
        insertNumber.run(streetId, number, suffix, lastInsertRowid),
      );
    }
  }
}

function createStreetFeature(street: Street, id: number, findDistricts: DistrictLookup): FeatureRecord {
  const { name, addresses, roads } = street;
  const center = getStreetCenter(street);
  return {
    ...center,
    id,
    name,
    street: name,
    houseNumber: '',
    category: 'street',
    aliases: [],
    lines: [],
    parts: [...addresses, ...roads],
    informalDistricts: [center, ...roads].flatMap(findDistricts),
  };
}

/** An alias becomes a feature of its own that shows both names, such as "UKE (Universitätsklinikum Eppendorf)". */
function expandAliases(point: NamedPoint): NamedPoint[] {
  return [point, ...point.aliases.map((alias) => ({ ...point, name: `${alias} (${point.name})` }))];
}

/** Creates and fills the tables of `ADDRESS_PACK_SCHEMA`. The id of a street is its index among the streets. */
export function writeAddressTables(
  database: Database,
  { addresses, roads, junctions, namedPoints }: AddressData,
): void {
  database.exec(ADDRESS_PACK_SCHEMA);
  const getLocalityId = createLocalityWriter(database);
  const streets = groupStreets(addresses, roads);
  const findDistricts = createInformalDistrictLookup(namedPoints);
  const streetFeatures = streets.map((street, id) => createStreetFeature(street, id, findDistricts));
  const pointFeatures = namedPoints.flatMap(expandAliases).map((point, index) => ({
    ...point,
    id: streets.length + index,
    parts: [point],
    informalDistricts: findDistricts(point),
  }));
  const streetIds = new Map(streets.flatMap((street, streetId) => street.roads.map((road) => [road, streetId])));

  writeNameIndex(database, [...streetFeatures, ...pointFeatures], getLocalityId);
  writeHouseNumbers(database, streets, getLocalityId);
  writeIntersections(database, junctions, streetIds, getLocalityId);
  writeStreetPoints(database, pointFeatures, streetIds);
  writeStreetPaths(database, streetIds, getLocalityId);
}
