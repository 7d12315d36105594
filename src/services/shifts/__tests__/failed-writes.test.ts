import { addManualOvertime, addToCounter, markDayOff, swapShift } from '@/models/shifts/shift-edits';
import { endShift, startShift } from '@/models/shifts/shift-times';
import { createStarterTypeForms, toShiftTypeForm } from '@/models/shifts/shift-type-forms';

import { startFaultyApp } from '../../../../dev/testing/faulty-app';
import { ADDITIVE_SCHEME, toTimestamp } from '../../../../dev/testing/shift-builders';
import { saveWeeklyCalendar } from '../../../../dev/testing/shift-calendar';
import { readAllRows } from '../../../../dev/testing/stored-data';
import { startTestApp } from '../../../../dev/testing/test-app';

const FIRST_DATE = '2027-01-04';

/** One user action each, from the empty calendar to the exports. */
function listCalendarSteps({ services: { shifts } }) {
  let early, late, night, day, extraShiftId;
  const updateLateType = () =>
    shifts.updateShiftType(late.id, { ...toShiftTypeForm(late, '2027-01-20'), endTime: '21:00' });

  return [
    () => shifts.saveHolidayRegion({ validFrom: FIRST_DATE, state: 'HH', localHolidays: [] }),
    () => shifts.saveHolidayRegion({ validFrom: FIRST_DATE, state: 'BY', localHolidays: [] }),
    async () => {
      await shifts.createShiftTypes(createStarterTypeForms());
      [early, day, late, night] = (await shifts.getSettings()).types;
    },
    () => shifts.savePattern({ validFrom: FIRST_DATE, cycleStart: FIRST_DATE, cycle: [[early.id], [late.id], []] }),
    () => shifts.saveAllowanceSchedule({ validFrom: FIRST_DATE, scheme: ADDITIVE_SCHEME }),
    updateLateType,
    () => shifts.archiveShiftType(day.id),
    () => shifts.addCounter('Verwarnungen'),
    () => shifts.editShift('2027-01-05', (shift) => swapShift(shift, night)),
    () => shifts.editShift('2027-01-07', markDayOff),
    () => shifts.saveAbsence({ kind: 'leave', firstDate: '2027-01-18', lastDate: '2027-01-24' }),
    () => shifts.saveAbsence({ kind: 'none', firstDate: '2027-01-23', lastDate: '2027-01-24' }),
    () => shifts.addExtraShift('2027-01-09', late.id),
    async () => (extraShiftId = await shifts.addExtraShift('2027-01-12', late.id)),
    () => shifts.deleteExtraShift(extraShiftId),
    () => shifts.editShift('2027-01-10', (shift) => startShift(shift, toTimestamp('2027-01-10 05:55'))),
    () => shifts.editShift('2027-01-10', (shift) => addToCounter(shift, 'Verwarnungen', 1)),
    () => shifts.editShift('2027-01-10', (shift) => addManualOvertime(shift, 30)),
    () => shifts.editShift('2027-01-10', (shift) => endShift(shift, toTimestamp('2027-01-10 14:20'))),
    () => shifts.exportStatementCsv('2027-01'),
    () => shifts.exportStatementPdf('2027-01'),
    () => shifts.exportIcs({ firstDate: '2027-01-01', lastDate: '2027-01-31' }),
  ];
}

/** Runs every step, and repeats a failed one as the user would. Reports whether each failure changed any row. */
async function runCalendarFlow(app) {
  const failures = [];
  for (const runStep of listCalendarSteps(app)) {
    const rowsBefore = JSON.stringify(await readAllRows(app));
    try {
      await runStep();
    } catch {
      failures.push({ hasChangedRows: JSON.stringify(await readAllRows(app)) !== rowsBefore });
      await runStep();
    }
  }
  const { totals } = await app.services.shifts.getMonth('2027-01');
  return { failures, totals };
}

it('reports each failed write, stores nothing of it, and reaches the same totals after a retry', async () => {
  const { app: workingApp, counter } = await startFaultyApp(-1);
  const { totals } = await runCalendarFlow(workingApp);
  expect(counter.writeCount).toBeGreaterThan(40);

  for (let writeIndex = 0; writeIndex < counter.writeCount; writeIndex += 1) {
    const { app } = await startFaultyApp(writeIndex);

    const result = await runCalendarFlow(app);

    expect({ writeIndex, ...result }).toEqual({ writeIndex, failures: [{ hasChangedRows: false }], totals });
  }
});

it('reports a stored edit as saved although the location service then fails', async () => {
  const { fakes, services } = await startTestApp();
  await saveWeeklyCalendar(services);
  jest.spyOn(fakes.locationProvider, 'getAccess').mockRejectedValue(new Error('location service unavailable'));

  await services.shifts.editShift('2027-01-12', (shift) => startShift(shift, toTimestamp('2027-01-12 06:00')));

  expect((await services.shifts.getCurrentShift()).id).toBe('2027-01-12');
});
