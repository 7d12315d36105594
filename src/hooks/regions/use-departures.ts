import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { openLocation } from '@/hooks/maps/use-open-location';
import { useServices } from '@/hooks/use-app';
import { type Command, useCommand } from '@/hooks/use-command';
import { MINUTE_MS } from '@/lib/berlin-time';
import { createAddressRef } from '@/models/addresses/address-ref';
import type { Coordinates } from '@/models/maps/coordinates';
import type { Departure, DepartureBoard, EscapeRide, OnwardStop, TimetableBoard } from '@/models/regions/departure';
import type { RealtimeFeed } from '@/models/regions/realtime';
import type { OnlineResult } from '@/services/online-lookup';

const ESCAPE_REFRESH_MS = 15_000;

export function useDepartures(point: Coordinates, radiusMeters?: number): UseQueryResult<DepartureBoard> {
  const { departures } = useServices().regions;
  return useQuery({
    queryKey: ['departures', 'upcoming', point, radiusMeters],
    queryFn: () => departures.findDepartures(point, radiusMeters),
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });
}

/** Separate from the timetable, which therefore never waits for the network. */
export function useDelays(board: TimetableBoard): UseQueryResult<OnlineResult<RealtimeFeed | null>> {
  const { departures } = useServices().regions;
  return useQuery({
    queryKey: ['departures', 'delays', board.packId, board.stops.map(({ id }) => id)],
    queryFn: () => departures.fetchDelays(board),
    refetchInterval: MINUTE_MS,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useEscapeRides(point: Coordinates, offenceTime: string): UseQueryResult<DepartureBoard<EscapeRide>> {
  const { departures } = useServices().regions;
  return useQuery({
    queryKey: ['departures', 'escape', point, offenceTime],
    queryFn: () => departures.findEscapeRides(point, offenceTime),
    refetchInterval: ESCAPE_REFRESH_MS,
    gcTime: 0,
  });
}

export function useOnwardStops(packId: string, departure: Departure): UseQueryResult<OnwardStop[]> {
  const { departures } = useServices().regions;
  return useQuery({
    queryKey: ['departures', 'onward', packId, departure.key],
    queryFn: () => departures.findOnwardStops(packId, departure),
  });
}

/** Opens the Location Preview of a stop, with its locality and precinct. */
export function useOpenStop(onOpen: () => void): Command<OnwardStop> {
  const { addresses } = useServices();
  return useCommand((stop: OnwardStop) => addresses.describePosition(stop), {
    onSuccess({ address: { postcode, city, district, precinctId } }, { name, lat, lng }) {
      onOpen();
      openLocation(createAddressRef({ kind: 'stop', label: name, lat, lng, postcode, city, district, precinctId }));
    },
  });
}
