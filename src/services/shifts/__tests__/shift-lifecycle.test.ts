import { getOvertime } from '@/models/shifts/shift';
import { addToCounter, markDayOff } from '@/models/shifts/shift-edits';
import { endShift, startShift } from '@/models/shifts/shift-times';

import { DEMO_ADDRESSES } from '../../../../dev/demo-region/locations';
import { flushTasks } from '../../../../dev/testing/guidance-app';
import { toTimestamp } from '../../../../dev/testing/shift-builders';
import { saveWeeklyCalendar } from '../../../../dev/testing/shift-calendar';
import { restartTestApp, startTestApp } from '../../../../dev/testing/test-app';

const FRIDAY = '2026-12-04';

let app;

beforeEach(async () => {
  app = await startTestApp();
  await saveWeeklyCalendar(app.services);
});

function setTime(berlinDateTime) {
  app.fakes.clock.freezeTime(toTimestamp(berlinDateTime));
}

function startShiftAt(id, berlinDateTime) {
  setTime(berlinDateTime);
  return app.services.shifts.editShift(id, (shift) => startShift(shift, app.fakes.clock.getNow()));
}

function endShiftAt(id, berlinDateTime) {
  setTime(berlinDateTime);
  return app.services.shifts.editShift(id, (shift) => endShift(shift, app.fakes.clock.getNow()));
}

async function getShift(id) {
  return (await app.services.shifts.getShiftDetail(id)).shift;
}

async function logOperation(berlinDateTime, path = []) {
  setTime(berlinDateTime);
  const { id } = await app.services.operations.startOperation({ address: DEMO_ADDRESSES.hauptstrasse12 });
  if (path.length > 0) {
    await app.fakes.locationProvider.drive(path, 50);
  }
  await app.services.operations.endOperation(id);
  return id;
}

async function getLockScreenText() {
  await flushTasks();
  return JSON.stringify(app.fakes.liveDisplay.store.getState().content);
}

describe('current shift', () => {
  it.each([
    ['2026-12-04 17:59', undefined],
    ['2026-12-04 18:00', FRIDAY],
    ['2026-12-05 02:00', FRIDAY],
    ['2026-12-05 06:00', undefined],
  ])('at %s is %s', async (berlinDateTime, expectedId) => {
    setTime(berlinDateTime);

    expect((await app.services.shifts.getCurrentShift())?.id).toBe(expectedId);
  });

  it('stays the running shift after its planned end and a restart', async () => {
    await startShiftAt(FRIDAY, '2026-12-04 20:00');
    setTime('2026-12-05 08:00');

    const { services } = await restartTestApp(app);

    expect((await services.shifts.getCurrentShift()).id).toBe(FRIDAY);
  });
});

describe('starting and ending', () => {
  it('computes overtime from the recorded times', async () => {
    await startShiftAt(FRIDAY, '2026-12-04 19:50');
    await endShiftAt(FRIDAY, '2026-12-05 06:35');

    expect(getOvertime(await getShift(FRIDAY)).computedMinutes).toBe(45);
  });

  it('refuses a second running shift and names the first', async () => {
    await startShiftAt('2026-12-03', '2026-12-03 20:00');

    await expect(startShiftAt(FRIDAY, '2026-12-04 20:00')).rejects.toMatchObject({
      userMessage: expect.stringContaining('03.12.2026'),
    });
  });

  it('refuses a day off once times are recorded', async () => {
    await startShiftAt(FRIDAY, '2026-12-04 20:00');

    await expect(app.services.shifts.editShift(FRIDAY, markDayOff)).rejects.toThrow('has an actualStart');
  });

  it('undoes an edit without reverting a later one', async () => {
    await startShiftAt(FRIDAY, '2026-12-04 20:00');
    const revertingEdit = await endShiftAt(FRIDAY, '2026-12-05 06:00');
    await app.services.shifts.editShift(FRIDAY, () => ({ notes: 'Übergabe' }));

    await app.services.shifts.editShift(FRIDAY, revertingEdit);

    expect(await getShift(FRIDAY)).toMatchObject({ actualEnd: null, notes: 'Übergabe' });
  });

  it('counts every one of several concurrent counter presses', async () => {
    const incrementCounter = () =>
      app.services.shifts.editShift(FRIDAY, (shift) => addToCounter(shift, 'identityCheck', 1));

    await Promise.all(Array.from({ length: 5 }, incrementCounter));

    expect((await getShift(FRIDAY)).counters).toEqual([{ key: 'identityCheck', count: 5 }]);
  });
});

describe('operations', () => {
  it('assigns an operation at 02:00 to the night shift of the day before', async () => {
    const operationId = await logOperation('2026-12-05 02:00');

    expect((await app.services.shifts.getShiftOperations(FRIDAY)).operations.map(({ id }) => id)).toEqual([
      operationId,
    ]);
    expect((await app.services.shifts.getShiftOperations('2026-12-05')).operations).toEqual([]);
  });

  it('includes an operation after the planned end while the shift runs', async () => {
    await startShiftAt(FRIDAY, '2026-12-04 20:00');
    await logOperation('2026-12-05 06:20');

    expect((await app.services.shifts.getShiftOperations(FRIDAY)).operations).toHaveLength(1);
  });

  it('adds up the distances driven', async () => {
    const kilometrePath = [
      { lat: 53.5, lng: 9.9 },
      { lat: 53.509, lng: 9.9 },
    ];
    await logOperation('2026-12-04 21:00', kilometrePath);
    await logOperation('2026-12-05 02:00', kilometrePath);

    expect((await app.services.shifts.getShiftOperations(FRIDAY)).distanceMeters).toBeCloseTo(2000, -2);
  });
});

describe('lock screen', () => {
  it('shows the running shift', async () => {
    await startShiftAt(FRIDAY, '2026-12-04 20:00');

    expect(await getLockScreenText()).toContain('Nachtdienst · bis 06:00');
  });

  it('is cleared at the first fix after a shift has been forgotten for 36 hours', async () => {
    await startShiftAt(FRIDAY, '2026-12-04 20:00');
    expect(await getLockScreenText()).toContain('Nachtdienst');
    setTime('2026-12-06 08:01');

    await app.fakes.locationProvider.emitFix({ lat: 53.5, lng: 9.9 });

    expect(await getLockScreenText()).toBe('null');
  });

  it('is cleared when the shift ends', async () => {
    await startShiftAt(FRIDAY, '2026-12-04 20:00');
    expect(await getLockScreenText()).toContain('Nachtdienst');
    await endShiftAt(FRIDAY, '2026-12-05 06:00');

    expect(await getLockScreenText()).toBe('null');
  });
});
