import { isUsableFix } from '@/models/operations/tracker';

import { toLocationAccess, toLocationFix } from '../location-conversion';

const convertCoords = (coords) =>
  toLocationFix({
    timestamp: 1000.4,
    coords: { latitude: 53.6, longitude: 10, accuracy: 5, speed: 10, heading: 90, ...coords },
  });

it('converts the speed to km/h and the timestamp to whole milliseconds', () => {
  expect(convertCoords({})).toMatchObject({ speedKmh: 36, timestampMs: 1000 });
});

it('stores a negative speed as null', () => {
  expect(convertCoords({ speed: -1 }).speedKmh).toBeNull();
});

it('drops the heading of a device that stands still', () => {
  expect(convertCoords({ speed: 0, heading: 0 }).headingDegrees).toBeNull();
});

it.each([null, -1])('makes a fix with accuracy %s unusable', (accuracy) => {
  expect(isUsableFix(convertCoords({ accuracy }))).toBe(false);
});

it.each([
  ['granted', { granted: true, ios: { accuracy: 'full' } }, true],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }, true],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }, true],
  ['servicesDisabled', { granted: true }, false],
  ['denied', { granted: false, status: 'denied', canAskAgain: false }, true],
  ['undetermined', { granted: false, status: 'undetermined', canAskAgain: true }, true],
])('reports access "%s" for %j', (expected, permission, areServicesEnabled) => {
  expect(toLocationAccess(permission, areServicesEnabled)).toBe(expected);
});

it('asks again after a one-time permission has expired on Android', () => {
  expect(toLocationAccess({ granted: false, status: 'denied', canAskAgain: true }, true)).toBe('undetermined');
});
