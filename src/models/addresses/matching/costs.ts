/** A result's cost is the sum of these; the lowest cost ranks first. Only their proportions matter. */
export const COSTS = {
  // How a phrase matches a name.
  prefix: 0.4,
  streetTypePrefix: 0.05,
  soundAlike: 1.3,
  /** Added for a name that sounds alike but differs in more than one letter. */
  distantSpelling: 0.1,
  edit: 1.6,
  wordOrder: 0.4,

  // Words of a name that the query leaves out.
  omittedLeadingWord: 0.7,
  omittedInnerWord: 0.8,
  omittedTrailingWord: 0.3,
  omittedGenericWord: 0.1,

  // Words of the query that the result does not explain.
  unmatchedWord: 2.6,
  unmatchedLetter: 0.2,
  unmatchedStreetType: 1.7,
  unmatchedFiller: 0.5,
  unmatchedDetail: 0.3,

  // House numbers.
  numberApartFromName: 0.3,
  coveringRange: 0.05,
  partOfRange: 0.5,
  otherSuffix: 0.9,
  missingNumber: 1.2,
  /** For each number between a missing one and its substitute. */
  neighbourStep: 0.001,

  // The kind of result.
  motorway: -1,
  ambiguousMotorway: 0.6,
  district: 0.1,
  stop: 0.08,
  place: 0.2,
  poi: 0.35,
  pointOnStreet: 0.5,
  implicitIntersection: 0.5,
  streetInsteadOfIntersection: 1,
  otherSpelling: 0.02,
  otherPostcode: 0.2,
} as const;

/** People shorten the names of cities more freely than those of streets. */
export const AREA_COST_FACTOR = 0.5;

/** A result that costs this much more than the best one is not shown. */
export const MAX_COST_ABOVE_BEST = 2.5;

/** Grows slowly, so that an exact match 30 km away still beats a corrected name next door. */
export function getDistanceCost(distanceMeters: number | null): number {
  return distanceMeters === null ? 0 : 0.25 * Math.log2(1 + distanceMeters / 1000);
}

export function findCheapest<Candidate extends { cost: number }>(candidates: Candidate[]): Candidate | null {
  return candidates.reduce<Candidate | null>(
    (best, next) => (best === null || next.cost < best.cost ? next : best),
    null,
  );
}
