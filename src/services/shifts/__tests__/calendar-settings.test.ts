import { sumAmountCents } from '@/models/shifts/allowances/lines';
import { setActualEnd } from '@/models/shifts/shift-times';
import { toShiftTypeForm } from '@/models/shifts/shift-type-forms';

import { ADDITIVE_SCHEME, toTimestamp } from '../../../../dev/testing/shift-builders';
import { saveWeeklyCalendar } from '../../../../dev/testing/shift-calendar';
import { startTestApp } from '../../../../dev/testing/test-app';

let shifts;
let typeIds;

beforeEach(async () => {
  const { services } = await startTestApp();
  shifts = services.shifts;
  typeIds = await saveWeeklyCalendar(services);
});

async function getType(id) {
  return (await shifts.getSettings()).types.find((type) => type.id === id);
}

async function updateNightType(changes) {
  await shifts.updateShiftType(typeIds.night, {
    ...toShiftTypeForm(await getType(typeIds.night), '2027-01-10'),
    ...changes,
  });
}

async function getAllowanceCents(id) {
  return sumAmountCents((await shifts.getShiftDetail(id)).allowanceLines);
}

describe('dated changes', () => {
  it.each([
    [
      'pattern',
      () => shifts.savePattern({ validFrom: '2027-01-10', cycleStart: '2027-01-10', cycle: [[typeIds.late]] }),
    ],
    ['start time', () => updateNightType({ startTime: '22:00' })],
    ['night allowance setting', () => updateNightType({ hasNightAllowance: false })],
    [
      'rate',
      () => shifts.saveAllowanceSchedule({ validFrom: '2027-01-10', scheme: { ...ADDITIVE_SCHEME, nightCents: 300 } }),
    ],
  ])('a new %s changes later amounts but not earlier ones', async (_setting, saveChange) => {
    await saveChange();

    expect(await getAllowanceCents('2027-01-07')).toBe(1500);
    expect(await getAllowanceCents('2027-01-14')).not.toBe(1500);
  });

  it('keeps a shift with recorded times under a backdated pattern', async () => {
    await shifts.editShift('2027-01-07', (shift) => setActualEnd(shift, '06:30'));

    await shifts.savePattern({ validFrom: '2027-01-01', cycleStart: '2027-01-01', cycle: [[]] });

    expect((await shifts.getShiftDetail('2027-01-07')).shift.plan.start).toBe(toTimestamp('2027-01-07 20:00'));
  });

  it('lets a day that only has notes follow a new pattern', async () => {
    await shifts.editShift('2027-01-14', () => ({ notes: 'Schießtraining' }));

    await shifts.savePattern({ validFrom: '2027-01-10', cycleStart: '2027-01-10', cycle: [[typeIds.late]] });

    expect((await shifts.getShiftDetail('2027-01-14')).shift).toMatchObject({
      type: { id: typeIds.late },
      notes: 'Schießtraining',
    });
  });

  it('adds no version when only the name changes', async () => {
    await updateNightType({ name: 'Nachtschicht' });

    expect((await getType(typeIds.night)).versions).toHaveLength(1);
  });
});

describe('shift types', () => {
  it('rejects a name that differs only in case and spelling', async () => {
    await expect(updateNightType({ name: ' fruehdienst ' })).rejects.toThrow('belongs to another shift type');
  });

  it('refuses to archive a type of the current pattern', async () => {
    await expect(shifts.archiveShiftType(typeIds.night)).rejects.toThrow('current or future pattern');
  });

  it('keeps past shifts of an archived type', async () => {
    await shifts.savePattern({ validFrom: '2027-01-10', cycleStart: '2027-01-10', cycle: [[typeIds.late]] });

    await shifts.archiveShiftType(typeIds.night);

    expect(await getAllowanceCents('2027-01-07')).toBe(1500);
  });
});

describe('absences', () => {
  it('restores the pattern in the part of a range that is removed', async () => {
    await shifts.saveAbsence({ kind: 'leave', firstDate: '2027-01-11', lastDate: '2027-01-24' });

    await shifts.saveAbsence({ kind: 'none', firstDate: '2027-01-18', lastDate: '2027-01-31' });

    expect((await shifts.getMonth('2027-01')).totals.absences).toEqual([
      { kind: 'leave', dayCount: 7, cancelledShiftCount: 4 },
    ]);
  });

  it.each([
    ['2027-01-10', 'vor dem Beginn'],
    ['2029-01-01', 'höchstens 366 Tage'],
  ])('rejects a range from 2027-01-11 to %s', async (lastDate, expectedMessage) => {
    await expect(shifts.saveAbsence({ kind: 'leave', firstDate: '2027-01-11', lastDate })).rejects.toThrow(
      expectedMessage,
    );
  });
});

it('lists recent partners once each, latest first', async () => {
  for (const [date, partner] of [
    ['2027-01-05', 'Jansen'],
    ['2027-01-06', 'Yilmaz'],
    ['2027-01-07', 'Jansen'],
  ]) {
    await shifts.editShift(date, () => ({ partner }));
  }

  expect((await shifts.getShiftDetail('2027-01-08')).recentPartners).toEqual(['Jansen', 'Yilmaz']);
});

it('keeps the recorded count of a removed counter', async () => {
  await shifts.addCounter('Kontrollen');
  await shifts.editShift('2027-01-05', () => ({ counters: [{ key: 'Kontrollen', count: 2 }] }));

  await shifts.removeCounter('Kontrollen');

  expect((await shifts.getShiftDetail('2027-01-05')).counterKeys).toContain('Kontrollen');
});

it('refuses rates until a state is chosen', async () => {
  const { services } = await startTestApp();

  await expect(
    services.shifts.saveAllowanceSchedule({ validFrom: '2027-01-01', scheme: ADDITIVE_SCHEME }),
  ).rejects.toThrow('holidayRegions is empty');
});

it.each(['unknown', '2027-02-30', '2027-01-05_1'])('finds no shift with the id "%s"', async (id) => {
  expect(await shifts.getShiftDetail(id)).toBeNull();
});

it('gives a year the sum of its months', async () => {
  const { months, totals } = await shifts.getYear(2026);

  expect(totals.allowanceCents).toBe(months.reduce((sum, month) => sum + month.totals.allowanceCents, 0));
});
