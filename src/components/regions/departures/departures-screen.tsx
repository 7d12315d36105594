import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { Coordinates } from '@/models/maps/coordinates';

import { EscapeRides } from './escape-rides';
import { UpcomingDepartures } from './upcoming-departures';

const VIEWS = ['upcoming', 'escape'] as const;

interface DeparturesScreenProps {
  point: Coordinates;
  /** The name of the location at `point`. */
  label?: string;
  /** Opens the rides since this instant. */
  offenceTime?: string;
}

export function DeparturesScreen({ point, label, offenceTime }: DeparturesScreenProps) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>(offenceTime ? 'escape' : 'upcoming');
  return (
    <Screen title={t('regions.departures.title')}>
      <View className="grow gap-3">
        {label ? (
          <View className="flex-row items-center gap-2">
            <Icon as={MapPin} size={18} color="muted" />
            <Text variant="strong" className="flex-1">
              {label}
            </Text>
          </View>
        ) : null}
        <SegmentedControl
          label={t('regions.departures.view')}
          options={VIEWS.map((value) => ({ value, label: t(`regions.departures.${value}`) }))}
          value={view}
          onChange={(value) => setView(value)}
        />
        {view === 'upcoming' ? (
          <UpcomingDepartures point={point} />
        ) : (
          <EscapeRides point={point} offenceTime={offenceTime} />
        )}
      </View>
    </Screen>
  );
}
