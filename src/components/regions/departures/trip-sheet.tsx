import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '@/components/common/query-state';
import { Sheet } from '@/components/common/sheet';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useOnwardStops, useOpenStop } from '@/hooks/regions/use-departures';
import { useNow } from '@/hooks/use-now';
import { formatTime } from '@/lib/format';
import type { Departure, OnwardStop } from '@/models/regions/departure';

const CLOCK_INTERVAL_MS = 15_000;

interface StopRowProps {
  stop: OnwardStop;
  isPassed: boolean;
  isNext: boolean;
  isLast: boolean;
  onPress(): void;
}

function StopRow({ stop, isPassed, isNext, isLast, onPress }: StopRowProps) {
  const { t } = useTranslation();
  const time = formatTime(stop.arrivalAt);
  const dotClassName = isNext
    ? 'h-4 w-4 bg-accent'
    : isPassed
      ? 'h-2.5 w-2.5 bg-line-strong'
      : 'h-2.5 w-2.5 bg-primary';
  return (
    <Pressable
      aria-label={t('regions.departures.stopLabel', { name: stop.name, time })}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3"
    >
      <Text isTabular className={isPassed ? 'text-muted' : 'font-semibold'}>
        {time}
      </Text>
      <View className="w-4 items-center self-stretch">
        <View className="w-0.5 flex-1 bg-line" />
        <View className={`rounded-full ${dotClassName}`} />
        <View className={isLast ? 'flex-1' : 'w-0.5 flex-1 bg-line'} />
      </View>
      <View className="flex-1 py-1">
        <Text className={isNext ? 'font-semibold' : isPassed ? 'text-muted' : undefined}>{stop.name}</Text>
        {isNext ? (
          <Text variant="label" className="text-accent">
            {t('regions.departures.nextStopBadge')}
          </Text>
        ) : null}
      </View>
      <Icon as={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
}

interface TripSheetProps {
  packId: string;
  departure: Departure;
  onClose(): void;
}

/** Lists where a trip stops after `departure`, so that a vehicle can be sent ahead. */
export function TripSheet({ packId, departure, onClose }: TripSheetProps) {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS).toISOString();
  const query = useOnwardStops(packId, departure);
  const openStop = useOpenStop(onClose);
  const nextStop = departure.scheduledAt < now ? query.data?.find(({ arrivalAt }) => arrivalAt >= now) : undefined;

  const { line, direction } = departure;
  return (
    <Sheet isOpen title={t('regions.departures.tripTitle', { line, direction })} onClose={onClose}>
      <Text variant="secondary">{t('regions.departures.tripNotice', { time: formatTime(departure.scheduledAt) })}</Text>
      <QueryState query={query}>
        {(stops) => (
          <View>
            {stops.map((stop, index) => (
              <StopRow
                key={index}
                stop={stop}
                isPassed={stop.arrivalAt < now}
                isNext={stop === nextStop}
                isLast={index === stops.length - 1}
                onPress={() => openStop.run(stop)}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Sheet>
  );
}
