// Field numbers follow gtfs-realtime.proto: https://gtfs.org/documentation/realtime/proto/
import { PbfReader } from 'pbf';

import type { RealtimeFeed, StopUpdate, TripUpdate } from '@/models/regions/realtime';

const TRIP_CANCELLED = 3;
const TRIP_DELETED = 7;
const STOP_STATUSES = ['scheduled', 'skipped', 'noData'] as const;

function readStopEvent(field: number, update: StopUpdate, reader: PbfReader): void {
  if (field === 1) {
    update.delaySeconds = reader.readVarint(true);
  } else if (field === 2) {
    update.timeMs = reader.readVarint(true) * 1000;
  }
}

function readStopUpdate(field: number, update: StopUpdate, reader: PbfReader): void {
  if (field === 1) {
    update.stopSequence = reader.readVarint();
  } else if (field === 2) {
    // The arrival's delay stands in for a missing departure, but its time is not the departure time.
    const arrival = reader.readMessage(readStopEvent, { ...update });
    update.delaySeconds ??= arrival.delaySeconds;
  } else if (field === 3) {
    reader.readMessage(readStopEvent, update);
  } else if (field === 4) {
    update.stopId = reader.readString();
  } else if (field === 5) {
    update.status = STOP_STATUSES[reader.readVarint()] ?? 'noData';
  }
}

function readTripDescriptor(field: number, trip: TripUpdate, reader: PbfReader): void {
  if (field === 1) {
    trip.tripId = reader.readString();
  } else if (field === 3) {
    trip.serviceDate = reader.readString().replace(/^(\d{4})(\d{2})/, '$1-$2-') || null;
  } else if (field === 4) {
    trip.isCancelled = [TRIP_CANCELLED, TRIP_DELETED].includes(reader.readVarint());
  }
}

/** Decodes the updates of `tripIds` and skips the others, because a feed can cover the whole country. */
export function decodeRealtimeFeed(bytes: Uint8Array, tripIds: ReadonlySet<string>): RealtimeFeed {
  function readTripUpdate(field: number, trip: TripUpdate, reader: PbfReader): void {
    if (field === 1) {
      reader.readMessage(readTripDescriptor, trip);
    } else if (field === 2 && (trip.tripId === '' || tripIds.has(trip.tripId))) {
      const update = { stopSequence: null, stopId: null, status: STOP_STATUSES[0], delaySeconds: null, timeMs: null };
      trip.stopUpdates.push(reader.readMessage(readStopUpdate, update));
    } else if (field === 5) {
      trip.delaySeconds = reader.readVarint(true);
    }
  }

  function readEntity(field: number, feed: RealtimeFeed, reader: PbfReader): void {
    if (field === 3) {
      const emptyTrip = { tripId: '', serviceDate: null, isCancelled: false, delaySeconds: null, stopUpdates: [] };
      const trip = reader.readMessage<TripUpdate>(readTripUpdate, emptyTrip);
      if (tripIds.has(trip.tripId)) {
        feed.tripUpdates.push(trip);
      }
    }
  }

  function readHeader(field: number, feed: RealtimeFeed, reader: PbfReader): void {
    if (field === 3) {
      feed.createdMs = reader.readVarint() * 1000;
    }
  }

  function readFeed(field: number, feed: RealtimeFeed, reader: PbfReader): void {
    if (field === 1) {
      reader.readMessage(readHeader, feed);
    } else if (field === 2) {
      reader.readMessage(readEntity, feed);
    }
  }

  return new PbfReader(bytes).readFields<RealtimeFeed>(readFeed, { createdMs: 0, tripUpdates: [] });
}
