/**
 * Returns the number of insertions, deletions, substitutions and adjacent transpositions between two strings
 * (optimal string alignment). Stops early and returns `maxDistance + 1` when the distance exceeds `maxDistance`.
 */
export function getEditDistance(first: string, second: string, maxDistance: number): number {
  if (Math.abs(first.length - second.length) > maxDistance) {
    return maxDistance + 1;
  }
  let firstEnd = first.length;
  let secondEnd = second.length;
  while (firstEnd > 0 && secondEnd > 0 && first[firstEnd - 1] === second[secondEnd - 1]) {
    firstEnd -= 1;
    secondEnd -= 1;
  }

  // Branches only at a mismatch, which is quicker than a full matrix for the small limits that searches use.
  function countEdits(firstStart: number, secondStart: number, limit: number): number {
    let firstIndex = firstStart;
    let secondIndex = secondStart;
    while (firstIndex < firstEnd && secondIndex < secondEnd && first[firstIndex] === second[secondIndex]) {
      firstIndex += 1;
      secondIndex += 1;
    }
    const firstRemainder = firstEnd - firstIndex;
    const secondRemainder = secondEnd - secondIndex;
    if (firstRemainder === 0 || secondRemainder === 0) {
      return Math.min(firstRemainder + secondRemainder, limit + 1);
    }
    if (limit === 0 || Math.abs(firstRemainder - secondRemainder) > limit) {
      return limit + 1;
    }
    const isTransposition =
      firstRemainder > 1 &&
      secondRemainder > 1 &&
      first[firstIndex] === second[secondIndex + 1] &&
      first[firstIndex + 1] === second[secondIndex];
    return (
      1 +
      Math.min(
        countEdits(firstIndex + 1, secondIndex + 1, limit - 1),
        countEdits(firstIndex + 1, secondIndex, limit - 1),
        countEdits(firstIndex, secondIndex + 1, limit - 1),
        isTransposition ? countEdits(firstIndex + 2, secondIndex + 2, limit - 1) : limit,
      )
    );
  }

  return countEdits(0, 0, maxDistance);
}

/** Returns every string that results from deleting one character. Two words within one edit share such a variant or equal one. */
export function getDeletionVariants(word: string): string[] {
  return [...new Set(Array.from({ length: word.length }, (_, index) => word.slice(0, index) + word.slice(index + 1)))];
}
