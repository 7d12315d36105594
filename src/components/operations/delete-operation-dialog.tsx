import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/dialog';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { useShowToast } from '@/hooks/use-app';

interface DeleteOperationDialogProps {
  operationId: string;
  isOpen: boolean;
  onClose(): void;
  onDeleted(): void;
}

export function DeleteOperationDialog({ operationId, isOpen, onClose, onDeleted }: DeleteOperationDialogProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deleteOperation = useOperationCommand(
    (operations) => operations.deleteOperation(operationId),
    () => {
      showToast({ message: t('operations.lifecycle.deleted') });
      onDeleted();
    },
  );

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      isLoading={deleteOperation.isPending}
      title={t('operations.lifecycle.deleteTitle')}
      message={t('operations.lifecycle.deleteMessage')}
      confirmLabel={t('operations.lifecycle.deleteConfirm')}
      onConfirm={deleteOperation.run}
      onCancel={onClose}
    />
  );
}
