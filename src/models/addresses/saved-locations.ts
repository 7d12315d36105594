import type { AddressRef } from '@/models/addresses/address-ref';
import { createLocationMatcher } from '@/models/addresses/matching/match-known-locations';
import { createSearchResult, type SearchResult } from '@/models/addresses/search-result';
import type { Coordinates } from '@/models/maps/coordinates';
import type { LocationTemplate } from '@/models/templates/location-template';

const MAX_LISTED_COUNT = 6;
/** Matches stand above the results of the packs, which must stay visible above the keyboard. */
const MAX_MATCH_COUNT = 2;

export interface TemplateResult extends SearchResult {
  template: LocationTemplate;
}

export interface SavedLocations {
  templates: TemplateResult[];
  recentLocations: SearchResult[];
}

/** Returns the nearest matching templates and the latest matching locations. An empty `text` matches all. */
export function findSavedLocations(
  text: string,
  origin: Coordinates | null,
  templates: LocationTemplate[],
  recentLocations: AddressRef[],
): SavedLocations {
  const matchLocation = text === '' ? () => [] : createLocationMatcher(text);
  const limit = text === '' ? MAX_LISTED_COUNT : MAX_MATCH_COUNT;
  const templateResults = templates.flatMap((template) => {
    const deviations = matchLocation(template.address, template.name);
    return deviations ? [{ ...createSearchResult(template.address, origin), deviations, template }] : [];
  });
  return {
    templates: templateResults
      .sort(
        (first, second) =>
          first.deviations.length - second.deviations.length ||
          (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0),
      )
      .slice(0, limit),
    // A recent location that only resembles the text must not stand above the exact match in a pack.
    recentLocations: recentLocations
      .filter((address) => matchLocation(address)?.length === 0)
      .slice(0, limit)
      .map((address) => createSearchResult(address, origin)),
  };
}
