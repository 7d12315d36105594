import { createHolidayLookup } from '../holidays';

function findHoliday(date, state, localHolidays = []) {
  return createHolidayLookup([{ validFrom: '2020-01-01', state, localHolidays }])(date);
}

it('observes Reformation Day in Hamburg but not in Bavaria', () => {
  expect(findHoliday('2026-10-31', 'HH')).toBe('REFORMATIONSTAG');
  expect(findHoliday('2026-10-31', 'BY')).toBeNull();
});

it.each(['2025-05-08', '2028-06-17'])('observes the one-off holiday on %s only in Berlin', (date) => {
  expect(findHoliday(date, 'BE')).not.toBeNull();
  expect(findHoliday(date, 'BB')).toBeNull();
});

it.each([
  ['MARIAHIMMELFAHRT', 'BY', '2027-08-15'],
  ['AUGSBURGER_FRIEDENSFEST', 'BY', '2027-08-08'],
  ['FRONLEICHNAM', 'SN', '2027-05-27'],
])('observes %s in %s only when it is selected', (holidayId, state, date) => {
  expect(findHoliday(date, state)).toBeNull();
  expect(findHoliday(date, state, [holidayId])).toBe(holidayId);
});

it('observes 15 August in all of Saarland', () => {
  expect(findHoliday('2027-08-15', 'SL')).toBe('MARIAHIMMELFAHRT');
});

it('observes only nationwide holidays without a state', () => {
  expect(['2027-10-03', '2027-10-31'].map(createHolidayLookup([]))).toEqual(['DEUTSCHEEINHEIT', null]);
});

it('keeps the former state for dates before a transfer', () => {
  const lookup = createHolidayLookup([
    { validFrom: '2026-01-01', state: 'HH', localHolidays: [] },
    { validFrom: '2027-01-01', state: 'BY', localHolidays: [] },
  ]);

  expect(['2026-10-31', '2027-10-31'].map(lookup)).toEqual(['REFORMATIONSTAG', null]);
});
