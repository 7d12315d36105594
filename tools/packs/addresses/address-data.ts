import type { FeatureCategory, Locality } from '@/models/addresses/search-feature';
import type { Coordinates } from '@/models/maps/coordinates';

export interface LocatedPoint extends Coordinates, Locality {}

export interface AddressRecord extends LocatedPoint {
  street: string;
  houseNumber: string;
}

/** A named way, located at its middle. */
export interface Road extends LocatedPoint {
  street: string;
  path: Coordinates[];
  isDrivable: boolean;
}

export interface Junction extends LocatedPoint {
  roads: Road[];
}

/** A stop or POI. */
export interface NamedPoint extends AddressRecord {
  name: string;
  /** Further names to find it by, such as an abbreviation or a former name. */
  aliases: string[];
  category: FeatureCategory;
  lines: string[];
}

/** Everything that the address tables hold, with complete localities. */
export interface AddressData {
  addresses: AddressRecord[];
  roads: Road[];
  junctions: Junction[];
  namedPoints: NamedPoint[];
}

export const UNKNOWN_LOCALITY: Locality = { postcode: '', city: '', district: '', precinctId: null };
