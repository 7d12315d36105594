import { t } from '@/lib/i18n';
import type { AddressRef } from '@/models/addresses/address-ref';
import type { FeatureCategory } from '@/models/addresses/search-feature';
import { type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';

/** A way in which a result differs from the query. `text` is what the user typed. */
export interface SearchDeviation {
  kind: 'correctedName' | 'missingHouseNumber' | 'unmatchedText' | 'approximateMatch';
  text: string;
}

export interface SearchResult {
  address: AddressRef;
  /** The kind of POI or stop; null for other results. */
  category: FeatureCategory | null;
  /** The lines that serve a stop, or the motorways of a junction, separated by commas. */
  lines: string;
  deviations: SearchDeviation[];
  distanceMeters: number | null;
}

export interface RankedResult extends SearchResult {
  cost: number;
}

export function createSearchResult(address: AddressRef, origin: Coordinates | null): SearchResult {
  return {
    address,
    category: null,
    lines: '',
    deviations: [],
    distanceMeters: origin && getDistanceMeters(origin, address),
  };
}

/** Returns the address to use for a chosen result. What was typed but not found stays with it as a detail. */
export function getSelectedAddress({ address, deviations }: SearchResult): AddressRef {
  const keptTexts = deviations.map(({ kind, text }) => {
    if (kind === 'missingHouseNumber') {
      return t('addresses.reportedHouseNumber', { text });
    }
    return kind === 'unmatchedText' ? text : '';
  });
  return { ...address, detail: [...keptTexts, address.detail].filter(Boolean).join(', ') };
}
