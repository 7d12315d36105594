import fc from 'fast-check';

import { getDeletionVariants, getEditDistance } from '@/lib/text/edit-distance';

function getMatrixDistance(first: string, second: string) {
  const rows = Array.from({ length: first.length + 1 }, (_, row) =>
    Array.from({ length: second.length + 1 }, (_, column) => row + column),
  );
  for (let row = 1; row <= first.length; row += 1) {
    for (let column = 1; column <= second.length; column += 1) {
      const isTransposition =
        row > 1 && column > 1 && first[row - 1] === second[column - 2] && first[row - 2] === second[column - 1];
      rows[row][column] = Math.min(
        rows[row - 1][column] + 1,
        rows[row][column - 1] + 1,
        rows[row - 1][column - 1] + (first[row - 1] === second[column - 1] ? 0 : 1),
        isTransposition ? rows[row - 2][column - 2] + 1 : Infinity,
      );
    }
  }
  return rows[first.length][second.length];
}

describe('getEditDistance', () => {
  it('counts a transposition as one edit', () => {
    expect(getEditDistance('konrad', 'kornad', 2)).toBe(1);
  });

  it('returns maxDistance + 1 beyond the limit', () => {
    expect(getEditDistance('parken', 'ampel', 2)).toBe(3);
  });

  it('agrees with the full matrix', () => {
    const word = fc.string({ unit: fc.constantFrom(...'abc'), maxLength: 7 });

    fc.assert(
      fc.property(word, word, fc.integer({ min: 0, max: 3 }), (first, second, maxDistance) => {
        expect(getEditDistance(first, second, maxDistance)).toBe(
          Math.min(getMatrixDistance(first, second), maxDistance + 1),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('getDeletionVariants', () => {
  it('lists each variant once', () => {
    expect(getDeletionVariants('alle')).toEqual(['lle', 'ale', 'all']);
  });
});
