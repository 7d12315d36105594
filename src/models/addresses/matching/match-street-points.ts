import { findCheapest } from '@/models/addresses/matching/costs';
import {
  interpretAsPair,
  type Interpretation,
  interpretQuery,
  type QueryContext,
} from '@/models/addresses/matching/interpret-query';
import { hasIndex } from '@/models/addresses/query/token-mask';
import { CATEGORY_WORDS } from '@/models/addresses/query/vocabulary';
import type { StreetPoint } from '@/models/addresses/search-feature';

/** A long street has hundreds of POIs; only those that share this many letters with a word of the query are aligned. */
const FILTER_LENGTH = 3;

/**
 * Reads the words that `street` leaves unmatched as the name or the category of `point`, as in "aldi osterstr" and
 * "tankstelle osterstr". Returns null unless that explains all of them.
 */
export function interpretAsStreetPoint(
  context: QueryContext,
  street: Interpretation,
  { featureId, category, words, lat, lng }: StreetPoint,
): Interpretation | null {
  const isCandidate = context.query.tokens.some(
    ({ text }, index) =>
      hasIndex(street.unmatchedMask, index) &&
      (CATEGORY_WORDS[category].has(text) || words.includes(text.slice(0, FILTER_LENGTH))),
  );
  if (!isCandidate) {
    return null;
  }
  const feature = { id: featureId, category, words, lat, lng, areaIds: street.feature.areaIds };
  const readings = [
    interpretAsPair(context, feature, street.feature.words),
    interpretQuery(context, { ...street, feature }),
  ];
  return findCheapest(readings.filter((reading): reading is Interpretation => reading?.unmatchedMask === 0));
}
