import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/dialog';
import { navigateBack } from '@/components/common/navigate-back';
import { type MenuItem, OverflowMenu } from '@/components/documents/overflow-menu';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { Operation } from '@/models/operations/operation';

interface LogMenuProps {
  operation: Operation;
}

export function LogMenu({ operation }: LogMenuProps) {
  const { t } = useTranslation();
  const { operations } = useServices();
  const [openDialog, setOpenDialog] = useState<'deletion' | 'personalData' | null>(null);
  const deleteCommand = useCommand(() => operations.deleteOperation(operation.id), { onSuccess: navigateBack });

  const items: MenuItem[] = [
    {
      title: t('archive.report.title'),
      icon: FileText,
      onPress: () => router.push(`/operations/${operation.id}/report`),
    },
    { title: t('archive.log.delete'), icon: Trash2, isDestructive: true, onPress: () => setOpenDialog('deletion') },
  ];

  return (
    <>
      <OverflowMenu title={operation.address.label} items={items} />
      <ConfirmDialog
        isOpen={openDialog === 'deletion'}
        isDestructive
        title={t('archive.log.deleteTitle')}
        message={t('archive.log.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        isLoading={deleteCommand.isPending}
        onConfirm={deleteCommand.run}
        onCancel={() => setOpenDialog(null)}
      />
    </>
  );
}
