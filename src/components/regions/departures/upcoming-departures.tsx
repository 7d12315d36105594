import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/common/banner';
import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-state';
import { Text } from '@/components/ui/text';
import { useDelays, useDepartures } from '@/hooks/regions/use-departures';
import { useNow } from '@/hooks/use-now';
import { formatDistance, joinDetails } from '@/lib/format';
import type { Coordinates } from '@/models/maps/coordinates';
import type { TimetableBoard } from '@/models/regions/departure';
import { ESCAPE_RADIUS_METERS } from '@/models/regions/escape';
import { selectUpcoming } from '@/models/regions/realtime';

import { describeLiveDeparture } from './describe-departure';
import { StopList } from './stop-list';
import { NoTimetableState, ValidityBanner } from './timetable-notices';

const CLOCK_INTERVAL_MS = 15_000;

/** The largest radius for which a pack has all stops. */
const WIDE_RADIUS_METERS = ESCAPE_RADIUS_METERS;

interface LiveBoardProps {
  board: TimetableBoard;
}

function LiveBoard({ board }: LiveBoardProps) {
  const { t } = useTranslation();
  const nowMs = useNow(CLOCK_INTERVAL_MS).getTime();
  const { data: delays } = useDelays(board);
  const feed = delays?.isOffline === false ? delays.value : null;
  const isLoadingDelays = board.timetable.realtimeUrl !== null && delays === undefined;
  return (
    <>
      <ValidityBanner board={board} />
      {delays?.isOffline ? <OfflineBanner /> : null}
      <Text variant="section">
        {joinDetails(
          t('regions.departures.radius', { distance: formatDistance(board.radiusMeters) }),
          t(`regions.departures.${feed ? 'withRealtime' : isLoadingDelays ? 'loadingDelays' : 'byTimetable'}`),
        )}
      </Text>
      <StopList
        packId={board.packId}
        stops={board.stops.map((stop) => ({ ...stop, departures: selectUpcoming(stop.departures, feed, nowMs) }))}
        emptyMessage={board.status === 'valid' ? t('regions.departures.noDepartures') : undefined}
        describeDeparture={(departure) => describeLiveDeparture(departure, nowMs)}
      />
    </>
  );
}

interface UpcomingDeparturesProps {
  point: Coordinates;
}

export function UpcomingDepartures({ point }: UpcomingDeparturesProps) {
  const { t } = useTranslation();
  const [isWide, setIsWide] = useState(false);
  const query = useDepartures(point, isWide ? WIDE_RADIUS_METERS : undefined);
  return (
    <QueryState query={query}>
      {(board) => {
        if (board.status === 'noTimetable') {
          return <NoTimetableState />;
        }
        return board.stops.length > 0 ? (
          <LiveBoard board={board} />
        ) : (
          <EmptyState
            icon={MapPinOff}
            title={t('regions.departures.noStopsTitle')}
            message={t('regions.departures.noStopsMessage', { distance: formatDistance(board.radiusMeters) })}
            action={isWide ? undefined : { label: t('regions.departures.widenRadius'), onPress: () => setIsWide(true) }}
          />
        );
      }}
    </QueryState>
  );
}
