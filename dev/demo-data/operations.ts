import { DAY_MS, MINUTE_MS } from '@/lib/berlin-time';
import type { AddressRef } from '@/models/addresses/address-ref';
import type { Coordinates } from '@/models/maps/coordinates';
import { applyFixes, INITIAL_TRACKING_STATE } from '@/models/operations/fix-batch';
import { endOperation } from '@/models/operations/lifecycle';
import type { LocationFix } from '@/models/operations/location-fix';
import { insertOperation } from '@/repositories/operations/operations';
import { insertTrackGap, insertTrackPoints } from '@/repositories/operations/tracks';
import { createPackRouter } from '@/services/navigation/pack-router';

import { DEMO_ADDRESSES, DEMO_LANDMARKS, DEMO_START_POSITION } from '../demo-region/locations';
import type { FakeApp } from '../fake-app';
import { FIX_INTERVAL_MS, simulateDrive } from '../fakes/operations/simulate-drive';
import { buildOperation } from '../testing/operation-builders';
import { insertRobberyEntries } from './robbery';

interface DemoOperation {
  address: AddressRef;
  origin: Coordinates;
  reason: string;
  minutesAgo: number;
  durationMinutes: number;
  fileRef?: string;
  notes?: string;
}

const { hauptstrasse12, osterstrasse12, osterstrasse40, lindenallee20, steindamm71 } = DEMO_ADDRESSES;
const { roundabout } = DEMO_LANDMARKS;
const DAY_MINUTES = DAY_MS / MINUTE_MS;

/** The first one has every kind of entry and a gap in its track. */
const OPERATIONS: DemoOperation[] = [
  {
    address: osterstrasse12,
    origin: steindamm71,
    reason: 'Raub',
    minutesAgo: 95,
    durationMinutes: 48,
    fileRef: '023/1K/0412',
    notes: 'Kiosk, Beute ca. 400 € Bargeld. Videoaufzeichnung gesichert.',
  },
  {
    address: lindenallee20,
    origin: DEMO_START_POSITION,
    reason: 'Alarmauslösung',
    minutesAgo: 190,
    durationMinutes: 16,
    notes: 'Fehlalarm.',
  },
  {
    address: steindamm71,
    origin: lindenallee20,
    reason: 'Verkehrsunfall',
    minutesAgo: 290,
    durationMinutes: 55,
    fileRef: '041/1V/0087',
  },
  {
    address: hauptstrasse12,
    origin: roundabout,
    reason: 'Ruhestörung',
    minutesAgo: DAY_MINUTES + 60,
    durationMinutes: 21,
  },
  {
    address: osterstrasse40,
    origin: hauptstrasse12,
    reason: 'Diebstahl',
    minutesAgo: DAY_MINUTES + 240,
    durationMinutes: 38,
    fileRef: '023/1K/0398',
  },
  {
    address: osterstrasse40,
    origin: roundabout,
    reason: 'Diebstahl',
    minutesAgo: 4 * DAY_MINUTES,
    durationMinutes: 42,
    fileRef: '023/1K/0371',
  },
  {
    address: steindamm71,
    origin: DEMO_START_POSITION,
    reason: 'Hilflose Person',
    minutesAgo: 9 * DAY_MINUTES,
    durationMinutes: 27,
  },
];

const STANDING_INTERVAL_MS = 5000;

/** Drives `path` with a speed that rises and falls, then stands at `scene` until `endedAtMs`. */
function simulateFixes(path: Coordinates[], scene: Coordinates, startedAtMs: number, endedAtMs: number): LocationFix[] {
  const steps = simulateDrive(path, (seconds) =>
    Math.min(8 + 6 * seconds, 42 + 14 * Math.sin(seconds / 9) + 8 * Math.sin(seconds / 23)),
  );
  const fixes = steps.map((step, index) => ({
    ...step,
    accuracyMeters: 5,
    timestampMs: startedAtMs + index * FIX_INTERVAL_MS,
  }));
  const stoppedAtMs = startedAtMs + steps.length * FIX_INTERVAL_MS;
  for (
    let timestampMs = stoppedAtMs + STANDING_INTERVAL_MS;
    timestampMs < endedAtMs;
    timestampMs += STANDING_INTERVAL_MS
  ) {
    fixes.push({ lat: scene.lat, lng: scene.lng, speedKmh: 0, headingDegrees: null, accuracyMeters: 8, timestampMs });
  }
  return fixes;
}

async function insertDemoOperation(app: FakeApp, demo: DemoOperation, id: string): Promise<void> {
  const { address, origin, minutesAgo, durationMinutes, ...fields } = demo;
  const isRobbery = demo === OPERATIONS[0];
  const startedAtMs = app.fakes.clock.getNow().getTime() - minutesAgo * MINUTE_MS + 4000;
  const endedAtMs = startedAtMs + durationMinutes * MINUTE_MS + 7000;
  const route = await createPackRouter(await app.services.regions.getOpenPacks()).calculateRoute(origin, address);
  const fixes = simulateFixes(route?.points ?? [origin, address], address, startedAtMs, endedAtMs);
  const receivedFixes = isRobbery ? fixes.filter((_fix, index) => index < 50 || index > 85) : fixes;
  const started = buildOperation({
    ...fields,
    id,
    address,
    startedAt: new Date(startedAtMs).toISOString(),
    offenceAt: isRobbery ? new Date(startedAtMs - 2 * MINUTE_MS).toISOString() : null,
  });
  const { operation, points, gaps } = applyFixes(started, INITIAL_TRACKING_STATE, receivedFixes);

  await app.services.database.runTransaction(async (transaction) => {
    await insertOperation(transaction, endOperation(operation, new Date(endedAtMs).toISOString()));
    await insertTrackPoints(transaction, id, points);
    for (const gap of gaps) {
      await insertTrackGap(transaction, id, gap);
    }
    if (isRobbery) {
      await insertRobberyEntries(app, transaction, operation);
    }
  });
}

export async function loadOperationDemoData(app: FakeApp): Promise<void> {
  for (const [index, demo] of OPERATIONS.entries()) {
    const id = `demo-operation-${index}`;
    if ((await app.services.operations.getOperation(id)) === null) {
      await insertDemoOperation(app, demo, id);
    }
  }
}
