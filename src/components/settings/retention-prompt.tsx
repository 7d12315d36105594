import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/dialog';
import { useExpiredOperationIds } from '@/hooks/settings/use-settings';
import { useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';

/** Asks to delete personal data that is older than the user's retention period. */
export function RetentionPrompt() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { deletePersonalData, postponeReminder } = useServices().settings.personalData;
  const operationIds = useExpiredOperationIds();
  const deletion = useCommand(deletePersonalData, {
    onSuccess: () => showToast({ message: t('settings.personalData.deleted') }),
  });

  return (
    <ConfirmDialog
      isOpen={operationIds.length > 0}
      isDestructive
      isLoading={deletion.isPending}
      title={t('settings.retention.promptTitle', { count: operationIds.length })}
      message={t('settings.personalData.message')}
      confirmLabel={t('settings.personalData.delete')}
      cancelLabel={t('settings.retention.postpone')}
      onConfirm={() => deletion.run(operationIds)}
      onCancel={postponeReminder}
    />
  );
}
