import fc from 'fast-check';

import { getBoundsAround, isInsideBounds, offsetCoordinates } from '@/models/maps/coordinates';
import { buildCellCondition, getCellBounds, getGridCell, getGridCells } from '@/models/maps/grid';

const pointArbitrary = fc.record({
  lat: fc.integer({ min: 47e6, max: 55e6 }).map((units) => units / 1e6),
  lng: fc.integer({ min: 6e6, max: 15e6 }).map((units) => units / 1e6),
});

describe('grid', () => {
  it('puts a point into a cell that contains it', () => {
    fc.assert(
      fc.property(pointArbitrary, fc.integer({ min: 6, max: 18 }), (center, level) =>
        isInsideBounds(center, getCellBounds(getGridCell(center, level), level)),
      ),
      { seed: 1 },
    );
  });

  it('lists the cell of every point inside the bounds', () => {
    const offsetArbitrary = fc.integer({ min: -900, max: 900 });

    fc.assert(
      fc.property(pointArbitrary, offsetArbitrary, offsetArbitrary, (center, east, north) =>
        getGridCells(getBoundsAround(center, 900)).includes(getGridCell(offsetCoordinates(center, east, north))),
      ),
      { seed: 1 },
    );
  });

  it('clamps the north-east corner of the globe to the last cell', () => {
    expect(getGridCell({ lat: 90, lng: 180 }, 2)).toBe(15);
  });

  it('builds one SQL term per row', () => {
    const bounds = { south: -10, west: -10, north: 10, east: 10 };

    expect(buildCellCondition('cell', bounds, 2)).toBe('(cell BETWEEN 5 AND 6 OR cell BETWEEN 9 AND 10)');
  });
});
