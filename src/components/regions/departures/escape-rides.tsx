import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-state';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { useEscapeRides } from '@/hooks/regions/use-departures';
import { useDependencies } from '@/hooks/use-app';
import { useNow } from '@/hooks/use-now';
import { MINUTE_MS } from '@/lib/berlin-time';
import { formatDistance, formatTime } from '@/lib/format';
import type { Coordinates } from '@/models/maps/coordinates';
import type { EscapeRide, TimetableBoard } from '@/models/regions/departure';
import { getEscapeWindowEndMs } from '@/models/regions/escape';

import { describeEscapeRide } from './describe-departure';
import { StopList } from './stop-list';
import { NoTimetableState, ValidityBanner } from './timetable-notices';

const CLOCK_INTERVAL_MS = 15_000;
const MINUTES_AGO_OPTIONS = [2, 5, 10, 20];
const DEFAULT_MINUTES_AGO = 10;

interface EscapeBoardProps {
  board: TimetableBoard<EscapeRide>;
  offenceTime: string;
}

function EscapeBoard({ board, offenceTime }: EscapeBoardProps) {
  const { t } = useTranslation();
  const nowMs = useNow(CLOCK_INTERVAL_MS).getTime();
  const stops = board.stops.filter(({ departures }) => departures.length > 0);
  const period = {
    from: formatTime(offenceTime),
    to: formatTime(getEscapeWindowEndMs(Date.parse(offenceTime), nowMs)),
    distance: formatDistance(board.radiusMeters),
  };
  return (
    <>
      <ValidityBanner board={board} />
      {board.status === 'valid' && stops.length === 0 ? (
        <EmptyState
          icon={Footprints}
          title={t('regions.departures.noRidesTitle')}
          message={t('regions.departures.noRidesMessage', period)}
        />
      ) : null}
      {stops.length > 0 ? (
        <Banner tone="info" icon={Footprints} message={t('regions.departures.escapeNotice', period)} />
      ) : null}
      <StopList packId={board.packId} stops={stops} describeDeparture={(ride) => describeEscapeRide(ride, nowMs)} />
    </>
  );
}

interface EscapeRidesProps {
  point: Coordinates;
  /** Without it, the user chooses how long ago the offence was. */
  offenceTime?: string;
}

export function EscapeRides(props: EscapeRidesProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const createChoice = (minutesAgo: number) => ({
    minutesAgo,
    time: new Date(clock.getNow().getTime() - minutesAgo * MINUTE_MS).toISOString(),
  });
  const [choice, setChoice] = useState(() => createChoice(DEFAULT_MINUTES_AGO));
  const offenceTime = props.offenceTime ?? choice.time;
  const query = useEscapeRides(props.point, offenceTime);

  return query.data?.status === 'noTimetable' ? (
    <NoTimetableState />
  ) : (
    <>
      {props.offenceTime ? null : (
        <Section title={t('regions.departures.offenceTime')}>
          <ChipRow>
            {MINUTES_AGO_OPTIONS.map((count) => (
              <Chip
                key={count}
                label={t('regions.departures.minutes', { count })}
                accessibilityLabel={t('regions.departures.offenceMinutesAgo', { count })}
                isSelected={count === choice.minutesAgo}
                onPress={() => setChoice(createChoice(count))}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      <QueryState query={query}>
        {(board) => (board.status === 'noTimetable' ? null : <EscapeBoard board={board} offenceTime={offenceTime} />)}
      </QueryState>
    </>
  );
}
