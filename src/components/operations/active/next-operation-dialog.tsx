import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/common/dialog';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import type { Operation } from '@/models/operations/operation';
import type { OperationStart } from '@/services/operations/lifecycle-service';

interface NextOperationDialogProps {
  operation: Operation;
  next: OperationStart;
  onClose(): void;
}

/** Asks what to do with an address that was chosen for a new operation while `operation` is active. */
export function NextOperationDialog({ operation, next, onClose }: NextOperationDialogProps) {
  const { t } = useTranslation();
  const replaceOperation = useOperationCommand(async (operations) => {
    if (operations.activeStore.getState().operation !== null) {
      await operations.endOperation(operation.id);
    }
    await operations.startOperation(next);
  }, onClose);
  const addLocation = useOperationCommand(async (operations) => {
    await operations.addSecondaryLocation(operation.id, next.address);
    operations.drafts.setDraft('tab', 'locations');
  }, onClose);

  return (
    <Dialog isOpen title={t('operations.next.title')} onClose={onClose}>
      <Text className="text-muted">
        {t('operations.next.message', { current: operation.address.label, next: next.address.label })}
      </Text>
      <View className="gap-2">
        <Button
          label={t('operations.next.replace')}
          isLoading={replaceOperation.isPending}
          onPress={replaceOperation.run}
        />
        <Button variant="secondary" label={t('operations.next.addLocation')} onPress={addLocation.run} />
        <Button variant="secondary" label={t('common.actions.cancel')} onPress={onClose} />
      </View>
    </Dialog>
  );
}
