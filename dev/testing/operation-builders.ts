import { type Coordinates, offsetCoordinates } from '@/models/maps/coordinates';
import { startOperation } from '@/models/operations/lifecycle';
import type { LocationFix } from '@/models/operations/location-fix';
import type { Operation } from '@/models/operations/operation';

import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../demo-region/locations';
import { createRandom } from '../demo-region/plane';

const STARTED_AT = '2027-01-10T09:00:00.000Z';

/** Returns an operation en route to Hauptstraße 12. `insertOperation` stores it. */
export function buildOperation(fields: Partial<Operation> = {}): Operation {
  const startedAt = fields.startedAt ?? STARTED_AT;
  const draft = { id: 'operation-1', createdAt: startedAt, address: DEMO_ADDRESSES.hauptstrasse12, templateId: null };
  return { ...startOperation({ ...draft, status: 'draft' }, startedAt), ...fields };
}

/** Returns an operation that arrived after 5 minutes and ended after 45. */
export function buildClosedOperation(fields: Partial<Operation> = {}): Operation {
  const startedAtMs = Date.parse(fields.startedAt ?? STARTED_AT);
  return buildOperation({
    status: 'closed',
    arrivedAt: new Date(startedAtMs + 5 * 60_000).toISOString(),
    arrivalMode: 'manual',
    endedAt: new Date(startedAtMs + 45 * 60_000).toISOString(),
    ...fields,
  });
}

/** Returns an accurate fix that stands still at the demo start position, `seconds` after the operation's start. */
export function buildFix({ seconds = 0, ...fields }: Partial<LocationFix> & { seconds?: number } = {}): LocationFix {
  return {
    ...DEMO_START_POSITION,
    timestampMs: Date.parse(STARTED_AT) + seconds * 1000,
    accuracyMeters: 5,
    speedKmh: 0,
    headingDegrees: null,
    ...fields,
  };
}

interface StraightDriveOptions {
  fixCount: number;
  speedKmh: number;
  from?: Coordinates;
}

/** Returns one fix a second on a line due east. */
export function buildStraightDrive({
  fixCount,
  speedKmh,
  from = DEMO_START_POSITION,
}: StraightDriveOptions): LocationFix[] {
  return Array.from({ length: fixCount }, (_, seconds) =>
    buildFix({ ...offsetCoordinates(from, (seconds * speedKmh) / 3.6, 0), seconds, speedKmh, headingDegrees: 90 }),
  );
}

/** Adds seeded, normally distributed noise with the standard deviation `sigmaMeters` on each axis. */
export function addPositionNoise(fixes: LocationFix[], sigmaMeters: number, seed: number): LocationFix[] {
  const getRandom = createRandom(seed);
  return fixes.map((fix) => {
    const radiusMeters = sigmaMeters * Math.sqrt(-2 * Math.log(1 - getRandom()));
    const angle = 2 * Math.PI * getRandom();
    return { ...fix, ...offsetCoordinates(fix, radiusMeters * Math.cos(angle), radiusMeters * Math.sin(angle)) };
  });
}
