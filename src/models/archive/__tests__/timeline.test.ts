import type { OperationRecord } from '@/models/operations/operation-record';

import { buildOperation } from '../../../../dev/testing/operation-builders';
import { groupByDay } from '../archive-filter';
import { buildTimeline } from '../timeline';

function buildEntries(fields: Partial<OperationRecord>) {
  const lists = { vehicles: [], subjects: [], shapes: [], secondaryLocations: [], events: [], addenda: [], gaps: [] };
  return buildTimeline({ operation: buildOperation(), ...lists, ...fields }, []);
}

it('interleaves vehicle entries with status times', () => {
  const operation = buildOperation({ arrivedAt: '2027-01-10T09:02:00.000Z' });
  const task = { id: 'task', deploymentId: 'vehicle', text: 'Nord', assignedAt: '2027-01-10T09:03:00.000Z' };
  const vehicle = {
    id: 'vehicle',
    operationId: operation.id,
    callSign: 'Peter 14/1',
    addedAt: '2027-01-10T09:01:00.000Z',
    releasedAt: null,
    tasks: [task],
  };

  const entries = buildEntries({ operation, vehicles: [vehicle] });

  expect(entries.map(({ time, title, text }) => `${time} ${title} ${text}`.trim())).toEqual([
    '10:00:00 Einsatz gestartet',
    '10:01:00 Peter 14/1 eingesetzt',
    '10:02:00 Eingetroffen',
    '10:03:00 Peter 14/1 Auftrag: Nord',
  ]);
});

it('gives each description version the text of the one before', () => {
  const versions = ['schwarze Jacke', 'rote Jacke'].map((text, index) => ({
    id: text,
    number: index + 1,
    text,
    attributes: {},
    audio: null,
    savedAt: `2027-01-10T09:0${index + 1}:00.000Z`,
  }));

  const entries = buildEntries({ subjects: [{ kind: 'suspect', number: 1, versions }] });

  expect(entries.at(-1)).toMatchObject({
    title: 'Täter 1 · Stand 2',
    text: 'rote Jacke',
    previousText: 'schwarze Jacke',
  });
});

it('shows the time of the offence to the minute', () => {
  const [entry] = buildEntries({ operation: buildOperation({ offenceAt: '2027-01-10T08:55:31.000Z' }) });

  expect(entry).toMatchObject({ title: 'Tatzeit', time: '09:55' });
});

it('logs a GPS gap with both times', () => {
  const entries = buildEntries({
    gaps: [{ startedAt: '2027-01-10T09:01:00.000Z', endedAt: '2027-01-10T09:04:00.000Z' }],
  });

  expect(entries.at(-1)).toMatchObject({
    time: '10:01:00',
    title: 'Kein GPS-Empfang',
    text: 'bis 10:04:00 Uhr (3 Min.)',
  });
});

it('orders and labels the repeated hour at the end of summer time', () => {
  const entries = buildEntries({
    operation: buildOperation({ startedAt: '2026-10-25T00:50:00.000Z', endedAt: '2026-10-25T01:10:00.000Z' }),
  });

  expect(entries.map(({ time, timeZone }) => `${time} ${timeZone}`)).toEqual(['02:50:00 MESZ', '02:10:00 MEZ']);
});

it('marks each day of an operation that passes midnight', () => {
  const operation = buildOperation({
    startedAt: '2027-01-09T22:50:00.000Z',
    arrivedAt: '2027-01-09T22:55:00.000Z',
    endedAt: '2027-01-09T23:10:00.000Z',
  });

  expect(buildEntries({ operation }).map(({ newDate }) => newDate)).toEqual(['2027-01-09', null, '2027-01-10']);
});

it('groups the archive by Berlin days', () => {
  const operations = ['2027-01-10T09:00:00.000Z', '2027-01-09T23:30:00.000Z', '2027-01-09T22:30:00.000Z'].map(
    (startedAt) => buildOperation({ startedAt }),
  );

  const labels = groupByDay(operations).map((item) => (item.kind === 'day' ? item.date : item.kind));

  expect(labels).toEqual(['2027-01-10', 'operation', 'operation', '2027-01-09', 'operation']);
});
