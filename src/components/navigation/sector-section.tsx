import ChartPie from 'lucide-react-native/icons/chart-pie';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/common/dialog';
import { DoubleTapBoundary } from '@/components/operations/double-tap-boundary';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useSectorStates } from '@/hooks/navigation/use-search-area';
import { useDependencies, useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { MAX_SECTOR_COUNT } from '@/models/navigation/search-area/divide-area';
import { createReachQuery, getEscapeSeconds, type SearchOrigin } from '@/models/navigation/search-area/search';
import { getDeployedVehicles } from '@/models/operations/vehicle';
import type { SearchOverview } from '@/services/navigation/search-service';

import { SectorRow } from './sector-row';

interface SectorSectionProps {
  operationId: string;
  overview: SearchOverview;
  origin: SearchOrigin;
}

export function SectorSection({ operationId, overview, origin }: SectorSectionProps) {
  const { t } = useTranslation();
  const { clock, haptics } = useDependencies();
  const { navigation } = useServices();
  const states = useSectorStates(overview);
  const vehicles = getDeployedVehicles(overview.vehicles);
  const [isConfirming, setIsConfirming] = useState(false);

  function divideArea(): Promise<void> {
    setIsConfirming(false);
    const elapsedSeconds = getEscapeSeconds(origin.time, clock.getNow().getTime());
    return navigation.divideSearchArea(operationId, createReachQuery(origin, overview.mode ?? 'foot', elapsedSeconds));
  }
  const divide = useCommand(divideArea);
  const assignAll = useCommand(() => navigation.assignOpenSectors(operationId), {
    onSuccess: () => haptics.playFeedback('success'),
  });

  if (states.length === 0) {
    return vehicles.length === 0 ? (
      <Text variant="secondary">{t('navigation.sectors.needsVehicles')}</Text>
    ) : (
      <Button
        variant="secondary"
        icon={ChartPie}
        label={t('navigation.sectors.divide', { count: Math.min(vehicles.length, MAX_SECTOR_COUNT) })}
        isLoading={divide.isPending}
        onPress={divide.run}
      />
    );
  }

  const hasProposals = states.some(({ status, vehicle }) => status === 'open' && vehicle !== null);
  return (
    <DoubleTapBoundary className="gap-2">
      {hasProposals ? (
        <Button
          icon={Send}
          label={t('navigation.sectors.assignAll')}
          isLoading={assignAll.isPending}
          onPress={assignAll.run}
        />
      ) : null}
      <View>
        {states.map((state) => (
          <SectorRow key={state.sector.id} operationId={operationId} state={state} vehicles={vehicles} />
        ))}
      </View>
      <Button
        variant="secondary"
        icon={ChartPie}
        label={t('navigation.sectors.divideAgain')}
        isDisabled={vehicles.length === 0}
        isLoading={divide.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('navigation.sectors.divideAgainTitle')}
        message={t('navigation.sectors.divideAgainMessage')}
        confirmLabel={t('navigation.sectors.divideAgain')}
        onConfirm={divide.run}
        onCancel={() => setIsConfirming(false)}
      />
    </DoubleTapBoundary>
  );
}
