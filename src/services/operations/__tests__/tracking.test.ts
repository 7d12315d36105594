import { HOUR_MS, MINUTE_MS } from '@/lib/berlin-time';
import { offsetCoordinates } from '@/models/maps/coordinates';

import { DEMO_ADDRESSES, DEMO_START_POSITION } from '../../../../dev/demo-region/locations';
import { buildStraightDrive } from '../../../../dev/testing/operation-builders';
import { startTestOperation } from '../../../../dev/testing/start-test-operation';
import { createFakes, restartTestApp } from '../../../../dev/testing/test-app';

const scene = DEMO_ADDRESSES.hauptstrasse12;
const getEastwardPoint = (meters) => offsetCoordinates(DEMO_START_POSITION, meters, 0);

it('stores the distance on the operation', async () => {
  const { operations, fakes, id } = await startTestOperation();

  await fakes.locationProvider.drive([DEMO_START_POSITION, getEastwardPoint(500)]);

  expect((await operations.getOperation(id)).distanceMeters).toBeCloseTo(500, -2);
});

it('records a late, unordered batch with the screen off', async () => {
  const { operations, fakes, id } = await startTestOperation();
  fakes.appLifecycle.setInForeground(false);
  fakes.clock.advanceTime(MINUTE_MS);
  const fixes = buildStraightDrive({ fixCount: 10, speedKmh: 50 });

  await fakes.locationProvider.emitBatch(fixes.toReversed());

  expect((await operations.getTrack(id)).map(({ timestampMs }) => timestampMs)).toEqual(
    fixes.map(({ timestampMs }) => timestampMs),
  );
});

it('continues the track after process death and logs the gap', async () => {
  const app = await startTestOperation();
  await app.fakes.locationProvider.drive([DEMO_START_POSITION, getEastwardPoint(100)]);
  const earlierPoints = await app.operations.getTrack(app.id);
  app.fakes.clock.advanceTime(4 * MINUTE_MS);
  const { operations } = (await restartTestApp(app)).services;

  await app.fakes.locationProvider.emitFix(getEastwardPoint(2000));

  expect((await operations.getTrack(app.id)).slice(0, -1)).toEqual(earlierPoints);
  expect((await operations.getOperationRecord(app.id)).gaps).toHaveLength(1);
});

it('logs a gap that lasts until the end', async () => {
  const { operations, fakes, id, getRecord } = await startTestOperation();
  await fakes.locationProvider.emitFix(DEMO_START_POSITION);
  fakes.clock.advanceTime(3 * MINUTE_MS);

  await operations.endOperation(id);

  expect((await getRecord()).gaps).toEqual([
    { startedAt: '2027-01-10T09:00:00.000Z', endedAt: '2027-01-10T09:03:00.000Z' },
  ]);
});

it('keeps recording after the device clock was set back', async () => {
  const { operations, fakes, id } = await startTestOperation();
  await fakes.locationProvider.drive([DEMO_START_POSITION, getEastwardPoint(500)]);
  fakes.clock.advanceTime(-HOUR_MS);

  await fakes.locationProvider.drive([getEastwardPoint(500), getEastwardPoint(1000)]);

  expect((await operations.getOperation(id)).distanceMeters).toBeCloseTo(1000, -2);
});

it('writes the fixes of a failed batch with the next one', async () => {
  const { operations, fakes, id } = await startTestOperation();
  fakes.clock.advanceTime(10_000);
  const fixes = buildStraightDrive({ fixCount: 6, speedKmh: 50 });
  fakes.conditions.setState({ database: 'failing' });
  await fakes.locationProvider.emitBatch(fixes.slice(0, 3));
  fakes.conditions.setState({ database: 'working' });

  await fakes.locationProvider.emitBatch(fixes.slice(3));

  expect(await operations.getTrack(id)).toHaveLength(6);
});

it('stores no speeds when speed logging is off', async () => {
  const { operations, fakes, id } = await startTestOperation();
  operations.preferences.setState({ isSpeedLoggingEnabled: false });

  await fakes.locationProvider.drive([DEMO_START_POSITION, getEastwardPoint(100)]);

  expect(new Set((await operations.getTrack(id)).map(({ speedKmh }) => speedKmh))).toEqual(new Set([null]));
});

it('assigns the phase by the time of arrival', async () => {
  const { operations, fakes, id } = await startTestOperation();

  await fakes.locationProvider.drive([offsetCoordinates(scene, 74, 0), offsetCoordinates(scene, 30, 0)], 54);

  expect((await operations.getTrack(id)).map(({ phase }) => phase)).toEqual([
    'approach',
    'approach',
    'onScene',
    'onScene',
  ]);
});

describe('an undone automatic arrival', () => {
  async function undoDetectedArrival() {
    const app = await startTestOperation();
    await app.fakes.locationProvider.emitFix(scene);
    await app.operations.undoArrival(app.id);
    return app;
  }

  it('is logged', async () => {
    const { getRecord } = await undoDetectedArrival();

    expect(await getRecord()).toMatchObject({ operation: { arrivedAt: null }, events: [{ kind: 'arrivalUndone' }] });
  });

  it('is not detected again', async () => {
    const { fakes, operations } = await undoDetectedArrival();
    fakes.clock.advanceTime(MINUTE_MS);

    await fakes.locationProvider.emitFix(scene);

    expect(operations.activeStore.getState().operation.status).toBe('enRoute');
  });
});

describe('background updates', () => {
  it('stop with the operation', async () => {
    const { operations, fakes, id } = await startTestOperation();

    await operations.endOperation(id);

    expect(fakes.locationProvider.isBackgroundRunning()).toBe(false);
  });

  it('continue for a shift', async () => {
    const { operations, fakes, id } = await startTestOperation();
    await operations.position.requestBackgroundUpdates('shift');

    await operations.endOperation(id);

    expect(fakes.locationProvider.isBackgroundRunning()).toBe(true);
  });

  it('restart when the app returns to the foreground', async () => {
    const { fakes } = await startTestOperation();
    await fakes.locationProvider.stopBackgroundUpdates();

    fakes.appLifecycle.setInForeground(true);
    await new Promise(setImmediate);

    expect(fakes.locationProvider.isBackgroundRunning()).toBe(true);
  });

  it('start once a denied permission is granted', async () => {
    const fakes = createFakes();
    fakes.conditions.setState({ locationPermission: 'denied' });
    await startTestOperation(fakes);
    expect(fakes.locationProvider.isBackgroundRunning()).toBe(false);

    fakes.conditions.setState({ locationPermission: 'granted' });
    await new Promise(setImmediate);

    expect(fakes.locationProvider.isBackgroundRunning()).toBe(true);
  });

  it('are replaced by foreground updates when they fail to start', async () => {
    const fakes = createFakes();
    fakes.locationProvider.startBackgroundUpdates = () => Promise.reject(new Error('Foreground service not allowed'));
    const { operations, id } = await startTestOperation(fakes);

    await fakes.locationProvider.emitFix(DEMO_START_POSITION);
    await new Promise(setImmediate);

    expect(await operations.getTrack(id)).toHaveLength(1);
  });
});

it('writes the fixes that arrive during a write in one transaction', async () => {
  const { operations, fakes, services } = await startTestOperation();
  fakes.clock.advanceTime(MINUTE_MS);
  const runTransaction = jest.spyOn(services.database, 'runTransaction');

  await Promise.all(
    buildStraightDrive({ fixCount: 20, speedKmh: 50 }).map((fix) => operations.tracking.recordFixes([fix])),
  );

  expect(runTransaction).toHaveBeenCalledTimes(1);
});
