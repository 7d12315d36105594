import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/dialog';
import { useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';

interface DeletePersonalDataDialogProps {
  operationId: string;
  isOpen: boolean;
  onClose(): void;
}

export function DeletePersonalDataDialog({ operationId, isOpen, onClose }: DeletePersonalDataDialogProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deletion = useCommand(useServices().settings.personalData.deletePersonalData, {
    onSuccess() {
      showToast({ message: t('settings.personalData.deleted') });
      onClose();
    },
  });

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      isLoading={deletion.isPending}
      title={t('settings.personalData.title')}
      message={t('settings.personalData.message')}
      confirmLabel={t('settings.personalData.confirm')}
      onConfirm={() => deletion.run([operationId])}
      onCancel={onClose}
    />
  );
}
