import { offsetCoordinates } from '@/models/maps/coordinates';
import { rankNearbyPois } from '@/models/maps/poi';

const CENTER = { lat: 53.6, lng: 10 };
const buildStop = (name: string, eastMeters: number) => ({
  kind: 'transit' as const,
  name,
  detail: '',
  ...offsetCoordinates(CENTER, eastMeters, 0),
});
const getDistances = (pois: ReturnType<typeof buildStop>[]) =>
  rankNearbyPois(pois, CENTER).map(({ distanceMeters }) => Math.round(distanceMeters));

describe('rankNearbyPois', () => {
  it('sorts by distance', () => {
    expect(getDistances([buildStop('A', 300), buildStop('B', -100)])).toEqual([100, 300]);
  });

  it('drops what lies beyond the radius of its kind', () => {
    expect(getDistances([buildStop('A', 990), buildStop('B', 1010)])).toEqual([990]);
  });

  it('lists the two platforms of a stop once', () => {
    expect(getDistances([buildStop('A', 140), buildStop('A', 100)])).toEqual([100]);
  });

  it('keeps namesakes that are far apart', () => {
    expect(getDistances([buildStop('A', -400), buildStop('A', 500)])).toEqual([400, 500]);
  });

  it('returns at most ten', () => {
    expect(getDistances(Array.from({ length: 12 }, (_, index) => buildStop(`Stop ${index}`, index)))).toHaveLength(10);
  });
});
