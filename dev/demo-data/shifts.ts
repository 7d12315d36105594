import { addCalendarDays, getBerlinDate, MINUTE_MS } from '@/lib/berlin-time';
import { STATUTORY_FEDERAL_SCHEME } from '@/models/shifts/allowances/schemes';
import { swapShift } from '@/models/shifts/shift-edits';
import { createStarterTypeForms } from '@/models/shifts/shift-type-forms';
import { truncateToMinute } from '@/models/shifts/time-range';
import { EARLIEST_DATE } from '@/models/shifts/versions';

import type { FakeApp } from '../fake-app';

const CYCLE_DAYS = 8;
const PAST_CYCLE_COUNT = 12;

/** Days before today, minutes worked longer than planned, and partner. */
const WORKED_SHIFTS = [
  [1, 0, 'PKin Yilmaz'],
  [2, 45, 'PKin Yilmaz'],
  [7, 0, 'POM Jansen'],
  [8, 80, 'PKin Yilmaz'],
  [9, 0, 'PHM Krüger'],
] as const;

/** An eight-day pattern with a night shift today. An existing calendar is left alone. */
export async function loadShiftDemoData({ services: { shifts }, fakes: { clock } }: FakeApp): Promise<void> {
  if ((await shifts.getSettings()).types.length > 0) {
    return;
  }
  const getDate = (dayOffset: number) => addCalendarDays(getBerlinDate(clock.getNow()), dayOffset);
  const [early, late, night, day] = await shifts.createShiftTypes(createStarterTypeForms());
  const cycleStart = getDate(-2 - PAST_CYCLE_COUNT * CYCLE_DAYS);
  await shifts.savePattern({
    validFrom: cycleStart,
    cycleStart,
    cycle: [[early], [late], [night], [night], [], [], [], []],
  });
  await shifts.saveHolidayRegion({ validFrom: EARLIEST_DATE, state: 'HH', localHolidays: [] });
  await shifts.saveAllowanceSchedule({ validFrom: cycleStart, scheme: STATUTORY_FEDERAL_SCHEME });
  await shifts.addCounter('Verkehrskontrollen');

  for (const [dayCount, extraMinutes, partner] of WORKED_SHIFTS) {
    await shifts.editShift(getDate(-dayCount), ({ plan }) => ({
      fixedPlan: plan,
      actualStart: plan && plan.start,
      actualEnd: plan && truncateToMinute(Date.parse(plan.end) + extraMinutes * MINUTE_MS),
      partner,
      counters: [
        { key: 'identityCheck', count: 2 + (dayCount % 4) },
        { key: 'fileReference', count: 1 + (dayCount % 2) },
      ],
    }));
  }

  const { types } = await shifts.getSettings();
  const [lateType] = types.filter(({ id }) => id === late);
  await shifts.editShift(getDate(6), (shift) => ({
    ...swapShift(shift, lateType),
    notes: 'Getauscht mit POM Jansen.',
  }));
  await shifts.addExtraShift(getDate(11), day);
  await shifts.saveAbsence({ kind: 'leave', firstDate: getDate(15), lastDate: getDate(18) });
}
