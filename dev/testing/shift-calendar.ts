import { createStarterTypeForms } from '@/models/shifts/shift-type-forms';
import { EARLIEST_DATE } from '@/models/shifts/versions';
import type { Services } from '@/services/create-services';

import { ADDITIVE_SCHEME } from './shift-builders';

/**
 * Saves Hamburg, additive rates and the starter types with a night shift from 20:00 to 06:00.
 * From `cycleStart`, a Monday by default, every week is: off, early, late, night, night, off, off.
 */
export async function saveWeeklyCalendar(
  { shifts }: Services,
  cycleStart = '2026-01-05',
): Promise<Record<'early' | 'late' | 'night', string>> {
  const [earlyForm, lateForm, nightForm] = createStarterTypeForms();
  const [early, late, night] = await shifts.createShiftTypes([
    earlyForm,
    lateForm,
    { ...nightForm, startTime: '20:00' },
  ]);
  await shifts.savePattern({
    validFrom: cycleStart,
    cycleStart: cycleStart,
    cycle: [[], [early], [late], [night], [night], [], []],
  });
  await shifts.saveHolidayRegion({ validFrom: EARLIEST_DATE, state: 'HH', localHolidays: [] });
  await shifts.saveAllowanceSchedule({ validFrom: cycleStart, scheme: ADDITIVE_SCHEME });
  return { early, late, night };
}
