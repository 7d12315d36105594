import fc from 'fast-check';

import { findTouchedItem, getViewport, resolveCamera } from '@/models/maps/camera';
import { getEnclosingBounds, isInsideBounds, offsetCoordinates } from '@/models/maps/coordinates';
import { getTileWindow } from '@/models/maps/tile-window';

const PHONE = { width: 390, height: 600 };
const CENTER = { lat: 53.6, lng: 10 };

describe('resolveCamera', () => {
  it('shows all of the bounds', () => {
    const offset = fc.integer({ min: -50_000, max: 50_000 });

    fc.assert(
      fc.property(offset, offset, (east, north) => {
        const points = [CENTER, offsetCoordinates(CENTER, east, north)];
        const { bounds } = getViewport(resolveCamera({ bounds: getEnclosingBounds(points) }, PHONE), PHONE);
        return points.every((point) => isInsideBounds(point, bounds));
      }),
      { seed: 1 },
    );
  });

  it('stops at maxZoom for a single point', () => {
    expect(resolveCamera({ bounds: getEnclosingBounds([CENTER]), maxZoom: 15 }, PHONE).zoom).toBe(15);
  });

  it('gives a finite zoom when the insets leave no room', () => {
    const bounds = getEnclosingBounds([CENTER, offsetCoordinates(CENTER, 500, 500)]);

    expect(resolveCamera({ bounds }, { width: 390, height: -20 }).zoom).toBeGreaterThan(10);
  });
});

describe('findTouchedItem', () => {
  const points = [offsetCoordinates(CENTER, 15, 0), offsetCoordinates(CENTER, 5, 0)];

  it('returns the nearest item', () => {
    expect(findTouchedItem(points, (point) => point, CENTER, 16)).toBe(points[1]);
  });

  it('ignores items beyond a fingertip', () => {
    expect(findTouchedItem(points, (point) => point, CENTER, 19)).toBeUndefined();
  });
});

describe('getTileWindow', () => {
  it('stays equal after a movement of one metre', () => {
    const getWindow = (east: number) =>
      getTileWindow(getViewport({ center: offsetCoordinates(CENTER, east, 0), zoom: 16 }, PHONE));

    expect(getWindow(1)).toEqual(getWindow(0));
  });
});
