import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState, SkeletonList } from '@/components/common/query-state';
import { SubviewHeader } from '@/components/operations/active/panel-parts';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSearchOverview } from '@/hooks/navigation/use-search-area';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { getSearchOrigin } from '@/models/navigation/search-area/search';
import { TRAVEL_MODES, type TravelMode } from '@/models/navigation/search-area/travel-mode';
import type { Operation } from '@/models/operations/operation';

import { AddSightingButton } from './add-sighting-button';
import { RadiusSummary } from './radius-summary';
import { SectorSection } from './sector-section';
import { SightingList } from './sighting-list';

const MODE_OPTIONS = ['off', ...TRAVEL_MODES] as const;

interface SearchAreaPanelProps {
  operation: Operation;
  onBack(): void;
}

/** The controls of a close-range search: radius, sightings and sectors. */
export function SearchAreaPanel({ operation, onBack }: SearchAreaPanelProps) {
  const { t } = useTranslation();
  const { navigation } = useServices();
  const { data: overview, error, refetch } = useSearchOverview(operation.id);
  const setMode = useCommand((mode: TravelMode | null) => navigation.setTravelMode(operation.id, mode));

  if (overview === undefined) {
    return (
      <>
        <SubviewHeader
          title={t('navigation.searchArea.title')}
          backLabel={t('navigation.searchArea.back')}
          onBack={onBack}
        />
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={2} />}
      </>
    );
  }

  const origin = getSearchOrigin(operation, overview.sightings);
  return (
    <View className="gap-2">
      <RadiusSummary
        origin={origin}
        mode={overview.mode}
        action={<AddSightingButton operationId={operation.id} />}
        onBack={onBack}
      >
        <SegmentedControl
          label={t('navigation.searchArea.modeLabel')}
          options={MODE_OPTIONS.map((value) => ({ value, label: t(`navigation.searchArea.modes.${value}`) }))}
          value={overview.mode ?? 'off'}
          onChange={(value) => setMode.run(value === 'off' ? null : value)}
        />
      </RadiusSummary>
      <SectorSection operationId={operation.id} overview={overview} origin={origin} />
      <SightingList operationId={operation.id} sightings={overview.sightings} />
    </View>
  );
}
