import fc from 'fast-check';
import ICAL from 'ical.js';

import {
  buildCalendarSettings,
  buildEntries,
  buildShiftRecord,
  buildShiftType,
} from '../../../../dev/testing/shift-builders';
import { resolveDays } from '../calendar';
import { formatIcs } from '../ics';

const THURSDAY = '2027-01-14';

function exportThursday(entries = buildEntries(), settings = buildCalendarSettings()) {
  const [day] = resolveDays({ firstDate: THURSDAY, lastDate: THURSDAY }, settings, entries);
  return formatIcs(day.shifts, '2027-01-10T12:00:00.000Z');
}

function parseEvents(text) {
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

it('writes the name and the planned times in UTC', () => {
  const [event] = parseEvents(exportThursday());

  expect([event.summary, event.startDate.toString(), event.endDate.toString()]).toEqual([
    'Nachtdienst',
    '2027-01-14T19:00:00Z',
    '2027-01-15T05:00:00Z',
  ]);
});

it('leaves out partner and notes', () => {
  const record = buildShiftRecord(THURSDAY, { partner: 'PK Jansen', notes: 'Az. 023/1K' });

  expect(exportThursday(buildEntries([record]))).toBe(exportThursday());
});

it('writes no event for a day of sickness', () => {
  expect(parseEvents(exportThursday(buildEntries([], { [THURSDAY]: 'sickLeave' })))).toEqual([]);
});

it('keeps any name within one property and lines within 75 bytes', () => {
  const nameArbitrary = fc.string({
    unit: fc.constantFrom('ä', '🚓', ';', ',', '\\', 'n', '\r\nEND:VEVENT'),
    minLength: 1,
    size: 'medium',
  });

  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const types = [buildShiftType('night', name, '20:00', '06:00')];
      const text = exportThursday(buildEntries(), buildCalendarSettings({ types }));

      expect(parseEvents(text).map((event) => event.summary)).toEqual([name.replaceAll('\r\n', ' ')]);
      expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
    }),
    { seed: 6 },
  );
});
