import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDistance } from '@/lib/format';
import type { Departure, StopDepartures } from '@/models/regions/departure';

import { type DepartureDescription, DepartureRow } from './departure-row';
import { TripSheet } from './trip-sheet';

const COLLAPSED_ROW_COUNT = 4;

interface StopListProps<Item extends Departure> {
  packId: string;
  stops: StopDepartures<Item>[];
  /** Shown for a stop without departures. */
  emptyMessage?: string;
  describeDeparture(departure: Item): DepartureDescription;
}

interface StopCardProps<Item extends Departure> extends Omit<StopListProps<Item>, 'packId' | 'stops'> {
  stop: StopDepartures<Item>;
  onSelect(departure: Departure): void;
}

function StopCard<Item extends Departure>({ stop, emptyMessage, describeDeparture, onSelect }: StopCardProps<Item>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, distanceMeters, departures } = stop;
  return (
    <Card className="py-0">
      <View className="min-h-14 flex-row items-center gap-3 py-2">
        <Text variant="heading" role="heading" className="flex-1">
          {name}
        </Text>
        <Text variant="secondary" isTabular>
          {formatDistance(distanceMeters)}
        </Text>
      </View>
      {departures.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((departure) => (
        <DepartureRow
          key={departure.key}
          departure={departure}
          {...describeDeparture(departure)}
          onPress={() => onSelect(departure)}
        />
      ))}
      {departures.length === 0 && emptyMessage ? (
        <Text variant="secondary" className="pb-4">
          {emptyMessage}
        </Text>
      ) : null}
      {departures.length > COLLAPSED_ROW_COUNT ? (
        <View className="border-t border-line">
          <Button
            variant="link"
            label={t(`regions.departures.${isExpanded ? 'showLess' : 'showMore'}`)}
            accessibilityLabel={isExpanded ? undefined : t('regions.departures.showMoreNamed', { name })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      ) : null}
    </Card>
  );
}

export function StopList<Item extends Departure>({ packId, stops, ...cardProps }: StopListProps<Item>) {
  const [selectedDeparture, setSelectedDeparture] = useState<Departure | null>(null);
  return (
    <>
      {stops.map((stop) => (
        <StopCard key={stop.id} stop={stop} onSelect={setSelectedDeparture} {...cardProps} />
      ))}
      {selectedDeparture ? (
        <TripSheet packId={packId} departure={selectedDeparture} onClose={() => setSelectedDeparture(null)} />
      ) : null}
    </>
  );
}
