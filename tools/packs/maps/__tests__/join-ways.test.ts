import { joinWays } from '../join-ways';

describe('joinWays', () => {
  it('extends a chain at both ends, reversing ways as needed', () => {
    expect(
      joinWays(
        [
          [2, 3],
          [4, 3],
          [1, 2],
        ],
        false,
      ),
    ).toEqual([[1, 2, 3, 4]]);
  });

  it('keeps opposing one-way streets apart', () => {
    expect(
      joinWays(
        [
          [2, 3],
          [4, 3],
          [1, 2],
        ],
        true,
      ),
    ).toEqual([
      [1, 2, 3],
      [4, 3],
    ]);
  });

  it('stops at a closed ring', () => {
    expect(
      joinWays(
        [
          [1, 2, 3],
          [3, 1],
          [1, 9],
        ],
        false,
      ),
    ).toEqual([
      [1, 2, 3, 1],
      [1, 9],
    ]);
  });
});
