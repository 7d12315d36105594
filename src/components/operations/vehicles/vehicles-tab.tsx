import Car from 'lucide-react-native/icons/car';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { PanelHint, PanelList, PanelScrollView } from '@/components/operations/active/panel-parts';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list';
import { useDraft } from '@/hooks/operations/use-draft';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { getBerlinTime } from '@/lib/berlin-time';
import type { OperationRecord } from '@/models/operations/operation-record';
import { getDeployedVehicles, type VehicleDeployment } from '@/models/operations/vehicle';

import { CallSignForm } from './call-sign-form';
import { RecentCallSignChips } from './recent-call-sign-chips';
import { VehicleTasks } from './vehicle-tasks';

/** On a narrower phone, a long task word needs the chevron's width. */
const MIN_WIDTH_FOR_CHEVRON = 360;

interface VehicleRowProps {
  vehicle: VehicleDeployment;
  onPress(): void;
}

function VehicleRow({ vehicle, onPress }: VehicleRowProps) {
  const { t } = useTranslation();
  const hasChevron = useSafeAreaFrame().width >= MIN_WIDTH_FOR_CHEVRON;
  const task = vehicle.tasks.at(-1);
  return vehicle.releasedAt === null ? (
    <ListRow
      icon={Car}
      title={vehicle.callSign}
      subtitle={task?.text ?? t('operations.vehicles.noTask')}
      value={getBerlinTime(task?.assignedAt ?? vehicle.addedAt)}
      hasChevron={hasChevron}
      onPress={onPress}
    />
  ) : (
    <ListRow
      icon={LogOut}
      title={vehicle.callSign}
      subtitle={t('operations.vehicles.released')}
      value={getBerlinTime(vehicle.releasedAt)}
    />
  );
}

interface VehiclesTabProps {
  record: OperationRecord;
}

export function VehiclesTab({ record }: VehiclesTabProps) {
  const { t } = useTranslation();
  const [callSignDraft, setCallSignDraft] = useDraft('callSign');
  const [deploymentId, setDeploymentId] = useDraft('deploymentId');
  const addVehicle = useOperationCommand((operations, callSign: string) =>
    operations.addVehicle(record.operation.id, callSign),
  );
  const deployed = getDeployedVehicles(record.vehicles);
  const released = record.vehicles.filter(({ releasedAt }) => releasedAt !== null);
  const selected = deployed.find(({ id }) => id === deploymentId);

  if (selected !== undefined) {
    return <VehicleTasks record={record} vehicle={selected} onClose={() => setDeploymentId(undefined)} />;
  }
  if (callSignDraft !== undefined) {
    return <CallSignForm record={record} />;
  }
  return (
    <PanelScrollView>
      <ChipRow isScrollable>
        <Chip
          isAccent
          icon={Plus}
          label={t('operations.vehicles.addShort')}
          accessibilityLabel={t('operations.vehicles.add')}
          onPress={() => setCallSignDraft('')}
        />
        <RecentCallSignChips deployed={deployed} onAdd={addVehicle.run} />
      </ChipRow>
      {record.vehicles.length === 0 ? <PanelHint icon={Car} message={t('operations.vehicles.empty')} /> : null}
      <PanelList>
        {[...deployed, ...released].map((vehicle) => (
          <VehicleRow key={vehicle.id} vehicle={vehicle} onPress={() => setDeploymentId(vehicle.id)} />
        ))}
      </PanelList>
    </PanelScrollView>
  );
}
