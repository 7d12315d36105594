import { parse } from 'csv-parse/sync';

import { swapShift } from '@/models/shifts/shift-edits';

import { saveWeeklyCalendar } from '../../../../dev/testing/shift-calendar';
import { startTestApp } from '../../../../dev/testing/test-app';

let app;

beforeEach(async () => {
  app = await startTestApp();
  await saveWeeklyCalendar(app.services);
});

function getSharedText() {
  return Buffer.from(app.fakes.sharing.sharedFiles.at(-1).bytes).toString('utf8');
}

async function exportCsvRows(month) {
  await app.services.shifts.exportStatementCsv(month);
  return parse(getSharedText(), { delimiter: ';', bom: true, columns: true });
}

describe('CSV statement', () => {
  it('gives each month its part of the night from 31 December', async () => {
    const findRow = (rows) => rows.find((row) => row.Datum === '31.12.2026');

    expect(findRow(await exportCsvRows('2026-12'))).toMatchObject({ Stunden: '4,00', 'Zulage in €': '6,00' });
    expect(findRow(await exportCsvRows('2027-01'))).toMatchObject({ Stunden: '6,00', 'Zulage in €': '34,50' });
  });

  it.each([
    ['24.10.2026', 'Getauscht · Zeitumstellung'],
    ['31.10.2026', 'Getauscht · Anteil dieses Monats'],
  ])('explains why the hours of the night from %s differ from its clock times', async (date, expectedStatus) => {
    const nightType = (await app.services.shifts.getSettings()).types.at(-1);
    await app.services.shifts.editShift(date.split('.').reverse().join('-'), (shift) => swapShift(shift, nightType));

    expect((await exportCsvRows('2026-10')).find(({ Datum }) => Datum === date).Status).toBe(expectedStatus);
  });

  it('ends with the sum of the amounts', async () => {
    const amounts = (await exportCsvRows('2027-01')).map((row) => Number(row['Zulage in €'].replace(',', '')));

    expect(amounts.at(-1)).toBe(amounts.slice(0, -1).reduce((sum, cents) => sum + cents, 0));
  });

  it('keeps partner and notes from becoming formulas', async () => {
    await app.services.shifts.editShift('2027-01-05', () => ({ partner: '=1+1', notes: '@SUM(A1);"x"' }));

    const row = (await exportCsvRows('2027-01')).find(({ Datum }) => Datum === '05.01.2027');

    expect(row).toMatchObject({ 'Streifenpartner/in': "'=1+1", Notizen: `'@SUM(A1);"x"` });
  });

  it('has no amounts without confirmed rates', async () => {
    await app.services.shifts.deleteAllowanceSchedule('2026-01-05');

    expect(new Set((await exportCsvRows('2027-01')).map((row) => row['Zulage in €']))).toEqual(new Set(['']));
  });
});

it('leaves partner and notes out of the PDF statement', async () => {
  await app.services.shifts.editShift('2027-01-05', () => ({ partner: 'Jansen', notes: 'Vertraulich' }));

  await app.services.shifts.exportStatementPdf('2027-01');

  expect(getSharedText()).toContain('05.01.2027');
  expect(getSharedText()).not.toMatch(/Jansen|Vertraulich/);
});

describe('ICS', () => {
  it('shares one event for each shift in the range', async () => {
    await app.services.shifts.exportIcs({ firstDate: '2027-01-11', lastDate: '2027-01-17' });

    expect(getSharedText().match(/BEGIN:VEVENT/g)).toHaveLength(4);
  });

  it('refuses a range without shifts', async () => {
    await expect(app.services.shifts.exportIcs({ firstDate: '2025-01-01', lastDate: '2025-01-31' })).rejects.toThrow(
      'no shift',
    );
  });
});
