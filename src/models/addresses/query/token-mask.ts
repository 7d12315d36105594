/** A set of tokens or words as a bit mask: bit n stands for index n. Indexes must be below 31. */
export type TokenMask = number;

/** Returns the mask of the indexes from `first` to `last`, both included. */
export function getRangeMask(first: number, last: number): TokenMask {
  return ((1 << (last - first + 1)) - 1) << first;
}

export function hasIndex(mask: TokenMask, index: number): boolean {
  return (mask & (1 << index)) !== 0;
}

export function doMasksOverlap(first: TokenMask, second: TokenMask): boolean {
  return (first & second) !== 0;
}
