import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PanelScrollView, PanelTextField, SubviewHeader, TimedRow } from '@/components/operations/active/panel-parts';
import { useOperationView } from '@/components/operations/active/view-state';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { useDraft } from '@/hooks/operations/use-draft';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useShowToast } from '@/hooks/use-app';
import { getBerlinTime } from '@/lib/berlin-time';
import type { OperationRecord } from '@/models/operations/operation-record';
import { getTaskSuggestions } from '@/models/operations/task-suggestions';
import { MAX_TEXT_LENGTHS } from '@/models/operations/text-limits';
import type { VehicleDeployment } from '@/models/operations/vehicle';

interface VehicleTasksProps {
  record: OperationRecord;
  vehicle: VehicleDeployment;
  onClose(): void;
}

export function VehicleTasks({ record, vehicle, onClose }: VehicleTasksProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { collapsePanel } = useOperationView();
  const { id, operationId, callSign, tasks } = vehicle;
  const [text = '', setText] = useDraft(`task:${id}`);

  function handleClose(): void {
    collapsePanel();
    onClose();
  }

  const assignTask = useOperationCommand(
    (operations, task: string) => operations.assignTask(operationId, id, task),
    (_task, assignedText) => {
      if (assignedText === text) {
        setText(undefined);
      }
      handleClose();
    },
  );
  const removeVehicle = useOperationCommand((operations) => operations.removeVehicle(operationId, id), handleClose);
  const undoRelease = useOperationCommand((operations) => operations.undoRelease(operationId, id));
  const releaseVehicle = useOperationCommand(
    (operations) => operations.releaseVehicle(operationId, id),
    () => {
      handleClose();
      showToast({
        message: t('operations.vehicles.releasedToast', { callSign }),
        action: { label: t('common.actions.undo'), onPress: undoRelease.run },
      });
    },
  );
  const hasText = text.trim() !== '';

  return (
    <PanelScrollView>
      <SubviewHeader
        title={callSign}
        subtitle={t('operations.vehicles.since', { time: getBerlinTime(vehicle.addedAt) })}
        backLabel={t('operations.vehicles.showAll')}
        onBack={handleClose}
        trailing={
          <Button
            variant="link"
            label={t('operations.vehicles.releaseShort')}
            accessibilityLabel={t('operations.vehicles.release')}
            onPress={releaseVehicle.run}
            className="-mr-2"
          />
        }
      />
      <PanelTextField
        isLabelHidden
        label={t('operations.vehicles.task')}
        placeholder={t('operations.vehicles.taskPlaceholder')}
        enterKeyHint="send"
        maxLength={MAX_TEXT_LENGTHS.task}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => hasText && assignTask.run(text)}
        trailing={
          <IconButton
            icon={SendHorizontal}
            color="accent"
            label={t('operations.vehicles.assignTask')}
            isDisabled={!hasText}
            onPress={() => assignTask.run(text)}
            className="-my-px -mr-3"
          />
        }
      />
      <ChipRow>
        {getTaskSuggestions(record).map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => assignTask.run(suggestion)} />
        ))}
      </ChipRow>
      {tasks.length > 0 ? (
        <View className="mt-2">
          <Section title={t('operations.vehicles.history')}>
            {tasks.toReversed().map((task) => (
              <TimedRow key={task.id} time={task.assignedAt} text={task.text} />
            ))}
          </Section>
        </View>
      ) : (
        <Button variant="link" label={t('operations.vehicles.remove')} onPress={removeVehicle.run} />
      )}
    </PanelScrollView>
  );
}
