import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PanelScrollView, PanelTextField, SubviewHeader } from '@/components/operations/active/panel-parts';
import { useOperationView } from '@/components/operations/active/view-state';
import { Button } from '@/components/ui/button';
import { ChipRow } from '@/components/ui/chip';
import { useDraft } from '@/hooks/operations/use-draft';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useServices } from '@/hooks/use-app';
import {
  completeCallSign,
  findUsualPrefix,
  formatCallSign,
  isSameCallSign,
  isValidCallSign,
} from '@/models/operations/call-sign';
import type { OperationRecord } from '@/models/operations/operation-record';
import { MAX_TEXT_LENGTHS } from '@/models/operations/text-limits';
import { getDeployedVehicles } from '@/models/operations/vehicle';

import { RecentCallSignChips } from './recent-call-sign-chips';

interface CallSignFormProps {
  record: OperationRecord;
}

export function CallSignForm({ record: { operation, vehicles } }: CallSignFormProps) {
  const { t } = useTranslation();
  const { collapsePanel } = useOperationView();
  const [text = '', setText] = useDraft('callSign');
  const recentCallSigns = useStore(useServices().operations.preferences, (state) => state.recentCallSigns);

  function handleClose(): void {
    setText(undefined);
    collapsePanel();
  }

  const addVehicle = useOperationCommand(
    (operations, callSign: string) => operations.addVehicle(operation.id, callSign),
    handleClose,
  );
  const isInHamburg = operation.address.precinctId !== null || operation.address.city === 'Hamburg';
  const prefix = findUsualPrefix(recentCallSigns) ?? (isInHamburg ? t('operations.vehicles.hamburgPrefix') : null);
  const typed = formatCallSign(text);
  const completed = completeCallSign(text, prefix);
  const deployed = getDeployedVehicles(vehicles);
  const duplicate = deployed.find(({ callSign }) => isSameCallSign(callSign, completed));
  const canAdd = isValidCallSign(completed) && duplicate === undefined;

  return (
    <PanelScrollView>
      <SubviewHeader
        title={t('operations.vehicles.add')}
        backLabel={t('operations.vehicles.showAll')}
        onBack={handleClose}
      />
      <PanelTextField
        autoFocus
        isLabelHidden
        label={t('operations.vehicles.callSign')}
        placeholder={
          prefix === null
            ? t('operations.vehicles.callSignPlaceholder')
            : t('operations.vehicles.callSignPlaceholderWithPrefix')
        }
        error={duplicate && t('operations.errors.duplicateVehicle', { callSign: duplicate.callSign })}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_TEXT_LENGTHS.callSign}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => canAdd && addVehicle.run(completed)}
      />
      {canAdd ? (
        <Button
          icon={Plus}
          label={t('operations.vehicles.addNamed', { callSign: completed })}
          onPress={() => addVehicle.run(completed)}
        />
      ) : null}
      {completed === typed ? null : (
        <Button
          variant="link"
          label={t('operations.vehicles.addAsTyped', { callSign: typed })}
          onPress={() => addVehicle.run(typed)}
        />
      )}
      <ChipRow>
        <RecentCallSignChips deployed={deployed} filterText={text} onAdd={addVehicle.run} />
      </ChipRow>
    </PanelScrollView>
  );
}
