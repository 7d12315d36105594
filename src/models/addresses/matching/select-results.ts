import type { AddressRef } from '@/models/addresses/address-ref';
import { MAX_COST_ABOVE_BEST } from '@/models/addresses/matching/costs';
import { transcribeText } from '@/models/addresses/matching/indexed-name';
import type { RankedResult } from '@/models/addresses/search-result';
import { getDistanceMeters } from '@/models/maps/coordinates';

const SAME_STREET_METERS = 1000;
const SAME_POINT_METERS = 75;

/** Overlapping packs, and spellings of one street, yield the same location more than once. */
function isDuplicate(first: RankedResult, second: RankedResult): boolean {
  const getKey = ({ label }: AddressRef) => transcribeText(label).replace(/[\s.-]/g, '');
  const maxDistanceMeters = first.address.kind === 'street' ? SAME_STREET_METERS : SAME_POINT_METERS;
  return (
    first.address.kind === second.address.kind &&
    getDistanceMeters(first.address, second.address) < maxDistanceMeters &&
    getKey(first.address) === getKey(second.address)
  );
}

/** Sorts the results of all sources, and drops duplicates and far worse matches. */
export function selectBestResults(results: RankedResult[], limit: number): RankedResult[] {
  const selected: RankedResult[] = [];
  for (const result of [...results].sort((first, second) => first.cost - second.cost)) {
    if (selected.length === limit || result.cost > (selected[0]?.cost ?? Infinity) + MAX_COST_ABOVE_BEST) {
      break;
    }
    if (!selected.some((other) => isDuplicate(other, result))) {
      selected.push(result);
    }
  }
  return selected;
}
