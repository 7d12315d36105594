import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/common/sheet';
import { Badge, type BadgeTone } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Divider, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { formatTime, joinDetails } from '@/lib/format';
import {
  findLaterTask,
  getSectorName,
  type SectorState,
  type SectorStatus,
} from '@/models/navigation/search-area/search';
import type { VehicleDeployment } from '@/models/operations/vehicle';

const STATUS_TONES: Record<SectorStatus, BadgeTone> = { open: 'warning', assigned: 'accent', searched: 'success' };

interface SectorRowProps {
  operationId: string;
  state: SectorState;
  /** The vehicles that can be assigned. */
  vehicles: readonly VehicleDeployment[];
}

function SectorSheet({ operationId, state, vehicles, onClose }: SectorRowProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { navigation } = useServices();
  const { sector, status } = state;
  const options = { onSuccess: onClose };
  const assign = useCommand(
    (deploymentId: string) => navigation.assignSector(operationId, sector.id, deploymentId),
    options,
  );
  const setStatus = useCommand(
    (next: 'open' | 'searched') => navigation.setSectorStatus(operationId, sector.id, next),
    options,
  );

  return (
    <Sheet isOpen title={getSectorName(sector)} onClose={onClose}>
      {vehicles.length === 0 ? null : (
        <Section title={t('navigation.sectors.assignTo')}>
          <ChipRow>
            {vehicles.map(({ id, callSign }) => (
              <Chip
                key={id}
                label={callSign}
                isSelected={status === 'assigned' && id === state.vehicle?.id}
                onPress={() => assign.run(id)}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      {status === 'searched' ? null : (
        <Button
          size="large"
          icon={Check}
          label={t('navigation.sectors.markSearched')}
          onPress={() => setStatus.run('searched')}
        />
      )}
      {status === 'open' ? null : (
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('navigation.sectors.reopen')}
          onPress={() => setStatus.run('open')}
        />
      )}
    </Sheet>
  );
}

export function SectorRow(props: SectorRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sector, status, vehicle } = props.state;
  const changedAt = sector.changes.at(-1)?.changedAt;
  const statusLabel = t(`navigation.sectors.status.${status}`);
  const proposal =
    vehicle === null
      ? t('navigation.sectors.noFreeVehicle')
      : t('navigation.sectors.proposal', { callSign: vehicle.callSign });
  const laterTask = findLaterTask(props.state);
  const detail = laterTask
    ? t('navigation.sectors.laterTask', { task: laterTask.text })
    : changedAt && t('common.units.clockTime', { value: formatTime(changedAt) });
  const subtitle = status === 'open' ? proposal : joinDetails(vehicle?.callSign, detail);

  return (
    <View>
      <Divider />
      <ListRow
        title={getSectorName(sector)}
        subtitle={subtitle}
        trailing={<Badge label={statusLabel} tone={STATUS_TONES[status]} />}
        accessibilityLabel={t('navigation.sectors.rowLabel', {
          name: getSectorName(sector),
          status: statusLabel,
          subtitle,
        })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? <SectorSheet {...props} onClose={() => setIsSheetOpen(false)} /> : null}
    </View>
  );
}
