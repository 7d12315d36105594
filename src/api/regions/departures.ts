import type { Coordinates } from '@/models/maps/coordinates';
import type { DepartureBoard } from '@/models/regions/departure';

export interface Departures {
  /** Returns the stops within `radiusMeters` (500 by default), each with its next departures by the timetable. */
  findDepartures(point: Coordinates, radiusMeters?: number): Promise<DepartureBoard>;
}
