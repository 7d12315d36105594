import type { IsoDate } from '@/lib/berlin-time';
import type { Coordinates } from '@/models/maps/coordinates';
import type { TimetableInfo } from '@/models/regions/timetable';
import type { TransitMode } from '@/models/regions/transit-stop';

export interface Departure {
  /** Unique within one timetable. */
  key: string;
  stopId: number;
  line: string;
  mode: TransitMode;
  direction: string;
  scheduledAt: string;
  serviceDate: IsoDate;
  /** The position of this departure in the pack's tables. */
  patternId: number;
  timingId: number;
  stopIndex: number;
  tripStartMs: number;
  /** The identifiers that a GTFS-Realtime feed refers to. */
  gtfsTripId: string;
  gtfsStopId: string;
  gtfsStopSequence: number;
}

/** A stop that a trip reaches after a departure. */
export interface OnwardStop extends Coordinates {
  name: string;
  arrivalAt: string;
}

/** A departure that a suspect could have caught. */
export interface EscapeRide extends Departure {
  /** The next stop by the timetable, or the last one once the trip has ended. */
  currentStop: OnwardStop;
  hasEnded: boolean;
}

export interface NearbyStop extends Coordinates {
  id: number;
  name: string;
  distanceMeters: number;
}

export interface StopDepartures<Item extends Departure = Departure> extends NearbyStop {
  /** In order of time. */
  departures: Item[];
}

export interface TimetableBoard<Item extends Departure = Departure> {
  status: 'valid' | 'expired' | 'notYetValid';
  packId: string;
  timetable: TimetableInfo;
  radiusMeters: number;
  /** The nearest first. */
  stops: StopDepartures<Item>[];
}

export type DepartureBoard<Item extends Departure = Departure> = TimetableBoard<Item> | { status: 'noTimetable' };
