import { chooseMapNotice } from '@/models/maps/tile-status';

it.each([
  ['available', false, false, null],
  ['tilesFailed', true, false, null],
  ['tilesFailed', true, true, 'satelliteUnavailable'],
  ['tilesFailed', false, false, 'noRegion'],
  ['styleFailed', true, false, 'offlineMap'],
  ['styleFailed', false, false, 'mapUnavailable'],
  ['tokenMissing', true, false, null],
] as const)(
  'status %s with hasPackInView %s and isSatellite %s gives the notice %s',
  (status, hasPackInView, isSatellite, expected) => {
    expect(chooseMapNotice({ status, hasPackInView, isSatellite })).toBe(expected);
  },
);
