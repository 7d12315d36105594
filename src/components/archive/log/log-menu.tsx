import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/common/navigate-back';
import { type MenuItem, OverflowMenu } from '@/components/documents/overflow-menu';
import { DeleteOperationDialog } from '@/components/operations/delete-operation-dialog';
import { DeletePersonalDataDialog } from '@/components/settings/delete-personal-data-dialog';
import type { Operation } from '@/models/operations/operation';

interface LogMenuProps {
  operation: Operation;
}

export function LogMenu({ operation }: LogMenuProps) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'deletion' | 'personalData' | null>(null);

  const items: MenuItem[] = [
    {
      title: t('archive.report.title'),
      icon: FileText,
      onPress: () => router.push(`/operations/${operation.id}/report`),
    },
    {
      title: t('settings.personalData.delete'),
      icon: UserX,
      isDestructive: true,
      isHidden: operation.status !== 'closed',
      onPress: () => setOpenDialog('personalData'),
    },
    { title: t('archive.log.delete'), icon: Trash2, isDestructive: true, onPress: () => setOpenDialog('deletion') },
  ];

  return (
    <>
      <OverflowMenu title={operation.address.label} items={items} />
      <DeleteOperationDialog
        operationId={operation.id}
        isOpen={openDialog === 'deletion'}
        onClose={() => setOpenDialog(null)}
        onDeleted={navigateBack}
      />
      <DeletePersonalDataDialog
        operationId={operation.id}
        isOpen={openDialog === 'personalData'}
        onClose={() => setOpenDialog(null)}
      />
    </>
  );
}
