import type { Database } from 'better-sqlite3-multiple-ciphers';

import type { Coordinates } from '@/models/maps/coordinates';
import type { TransitStop } from '@/models/regions/transit-stop';

import type { OsmData } from './osm/osm-data';

/** A record of Hamburg's address service. Unknown text fields are empty strings. */
export interface OfficialAddress extends Coordinates {
  street: string;
  /** With its suffix, such as "13b". */
  houseNumber: string;
  postcode: string;
  city: string;
  district: string;
  precinctId: string | null;
}

/** The input of a build step. All steps run inside one transaction. */
export interface BuildContext {
  database: Database;
  osm: OsmData;
  /** Empty without that source. These take precedence over OSM addresses with the same street and number. */
  officialAddresses: OfficialAddress[];
  /** The stops of the timetable; empty without one. */
  stops: TransitStop[];
  /** Looks `point` up in the precinct polygons; null outside them or without that source. */
  findPrecinctId(point: Coordinates): string | null;
  reportProgress(message: string): void;
}
