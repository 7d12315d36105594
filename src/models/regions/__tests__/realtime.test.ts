import { PbfWriter } from 'pbf';

import { applyRealtime, selectUpcoming, type StopUpdate, type TripUpdate } from '../realtime';
import { decodeRealtimeFeed } from '../realtime-decoding';

const SCHEDULED_MS = Date.parse('2027-01-10T09:05:00Z');
const departure = {
  scheduledAt: new Date(SCHEDULED_MS).toISOString(),
  serviceDate: '2027-01-10',
  gtfsTripId: 'trip',
  gtfsStopId: 'stop',
  gtfsStopSequence: 5,
};

function buildFeed(stopUpdates: Partial<StopUpdate>[], trip: Partial<TripUpdate> = {}) {
  const emptyUpdate = { stopSequence: null, stopId: null, status: 'scheduled', delaySeconds: null, timeMs: null };
  const emptyTrip = { tripId: 'trip', serviceDate: '2027-01-10', isCancelled: false, delaySeconds: null };
  const updates = stopUpdates.map((update) => ({ ...emptyUpdate, ...update }));
  return { createdMs: SCHEDULED_MS, tripUpdates: [{ ...emptyTrip, stopUpdates: updates, ...trip }] };
}

it.each([
  ['a delay at the stop', buildFeed([{ stopSequence: 5, delaySeconds: 150 }]), 2],
  ['an update that names the stop by its id', buildFeed([{ stopId: 'stop', delaySeconds: 60 }]), 1],
  ['an absolute time', buildFeed([{ stopSequence: 5, timeMs: SCHEDULED_MS + 180_000 }]), 3],
  [
    'a delay at an earlier stop',
    buildFeed([
      { stopSequence: 1, delaySeconds: 60 },
      { stopSequence: 3, delaySeconds: 240 },
    ]),
    4,
  ],
  [
    'a delay before a skipped stop',
    buildFeed([
      { stopSequence: 1, delaySeconds: 60 },
      { stopSequence: 3, status: 'skipped' },
    ]),
    1,
  ],
  ['a delay of the whole trip', buildFeed([], { delaySeconds: 300 }), 5],
  ['a departure a few seconds early', buildFeed([{ stopSequence: 5, delaySeconds: -20 }]), 0],
  ['no feed', null, null],
  ['another trip', buildFeed([], { tripId: 'other', delaySeconds: 60 }), null],
  ['the same trip on another day', buildFeed([], { serviceDate: '2027-01-09', delaySeconds: 60 }), null],
  [
    'an undated update from the day before',
    { ...buildFeed([], { serviceDate: null, delaySeconds: 60 }), createdMs: 0 },
    null,
  ],
  ['a delay at a later stop only', buildFeed([{ stopSequence: 6, delaySeconds: 60 }]), null],
  [
    'a stop without data after a delay',
    buildFeed([
      { stopSequence: 1, delaySeconds: 60 },
      { stopSequence: 3, status: 'noData' },
    ]),
    null,
  ],
])('derives the delay from %s', (_, feed, expectedMinutes) => {
  expect(applyRealtime(departure, feed).delayMinutes).toBe(expectedMinutes);
});

it.each([
  ['a cancelled trip', buildFeed([], { isCancelled: true })],
  ['a skipped stop', buildFeed([{ stopSequence: 5, status: 'skipped' }])],
])('marks the departure as cancelled for %s', (_, feed) => {
  expect(applyRealtime(departure, feed).isCancelled).toBe(true);
});

it('keeps a late departure after its scheduled time', () => {
  const feeds = [null, buildFeed([], { delaySeconds: 300 })];

  expect(feeds.map((feed) => selectUpcoming([departure], feed, SCHEDULED_MS + 120_000).length)).toEqual([0, 1]);
});

describe('decoding', () => {
  /** Encodes `{ fieldNumber: value }`; an array is a repeated field. */
  function writeFields(fields: object, writer: PbfWriter) {
    for (const [field, values] of Object.entries(fields)) {
      for (const value of [values].flat()) {
        if (typeof value === 'number') {
          writer.writeVarintField(Number(field), value);
        } else if (typeof value === 'string') {
          writer.writeStringField(Number(field), value);
        } else {
          writer.writeMessage(Number(field), writeFields, value);
        }
      }
    }
  }

  function decodeTrips(...trips: object[]) {
    const writer = new PbfWriter();
    writeFields({ 1: { 1: '2.0', 3: SCHEDULED_MS / 1000 }, 2: trips.map((trip) => ({ 1: 'id', 3: trip })) }, writer);
    return decodeRealtimeFeed(writer.finish(), new Set(['trip']));
  }

  it('reads the requested trips only', () => {
    const feed = decodeTrips({ 1: { 1: 'other' } }, { 1: { 1: 'trip', 3: '20270110' } });

    expect(feed).toEqual(buildFeed([]));
  });

  it('reads a negative delay', () => {
    const feed = decodeTrips({ 1: { 1: 'trip', 3: '20270110' }, 2: { 1: 5, 3: { 1: -90 } } });

    expect(feed).toEqual(buildFeed([{ stopSequence: 5, delaySeconds: -90 }]));
  });

  it('reads an absent delay as unknown', () => {
    const feed = decodeTrips({ 1: { 1: 'trip' }, 2: { 1: 5, 3: { 3: 30 } } });

    expect(applyRealtime(departure, feed).delayMinutes).toBeNull();
  });

  it('uses the delay of the arrival when the departure has none', () => {
    const feed = decodeTrips({ 1: { 1: 'trip' }, 2: { 1: 5, 2: { 1: 120 } } });

    expect(applyRealtime(departure, feed).delayMinutes).toBe(2);
  });

  it('reads a cancellation', () => {
    expect(decodeTrips({ 1: { 1: 'trip', 4: 3 } }).tripUpdates[0].isCancelled).toBe(true);
  });
});
