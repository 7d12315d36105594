import type { Coordinates } from '@/models/maps/coordinates';

export type FeatureCategory =
  | 'street'
  | 'stop'
  | 'hospital'
  | 'school'
  | 'police'
  | 'fuel'
  | 'parking'
  | 'park'
  | 'shop'
  | 'restaurant'
  | 'hotel'
  | 'junction'
  | 'place'
  | 'other';

/** Unknown text fields are empty strings. */
export interface Locality {
  postcode: string;
  city: string;
  district: string;
  precinctId: string | null;
}

export type AreaKind = 'city' | 'postcode' | 'district';

/** A city, postcode or district by which a query can narrow its results. */
export interface SearchArea {
  id: number;
  kind: AreaKind;
  /** The result of `getNameWords`. */
  words: string;
}

/** What ranking needs to know about a street, stop or POI. */
export interface SearchFeature extends Coordinates {
  id: number;
  category: FeatureCategory;
  /** The result of `getNameWords`. */
  words: string;
  areaIds: number[];
}

/** A position with its locality, ready to become a result. */
export interface FeatureLocation extends Coordinates, Locality {
  featureId: number;
  name: string;
}

/** The feature itself, or one of its house numbers. */
export interface FeatureAddress extends FeatureLocation {
  /** The street of a POI, or the name of the feature if that is a street. */
  street: string;
  houseNumber: string;
  /** The lines that serve a stop, or the motorways of a junction, separated by commas. */
  lines: string;
  /** The indexed number that `houseNumber` covers; null for the feature itself. */
  number: number | null;
  suffix: string;
}

/** A stop or POI on the street `streetId`. Without an address of its own, it has the name of that street as `street`. */
export interface StreetPoint extends FeatureAddress, Pick<SearchFeature, 'category' | 'words'> {
  streetId: number;
}

export interface Intersection extends FeatureLocation {
  crossStreet: string;
  /** The result of `getNameWords` for `crossStreet`. */
  crossWords: string;
}
