import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/dialog';
import { navigateBack } from '@/components/common/navigate-back';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';

import { type MenuItem, OverflowMenu } from './overflow-menu';

interface DocumentMenuProps {
  kind: 'statement' | 'photoFolder';
  pdfPath: string | null;
  deleteDocument(): Promise<void>;
  leadingItems?: MenuItem[];
}

export function DocumentMenu({ kind, pdfPath, deleteDocument, leadingItems = [] }: DocumentMenuProps) {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const shareCommand = useCommand(useServices().documents.sharePdf);
  const deleteCommand = useCommand(deleteDocument, { onSuccess: navigateBack });

  const items: MenuItem[] = [
    ...leadingItems,
    {
      title: t('documents.pdf.shareLast'),
      icon: Share,
      isHidden: pdfPath === null,
      onPress: () => pdfPath && shareCommand.run(pdfPath),
    },
    {
      title: t(`documents.${kind}.delete`),
      icon: Trash2,
      isDestructive: true,
      onPress: () => setIsConfirmingDeletion(true),
    },
  ];

  return (
    <>
      <OverflowMenu title={t(`documents.${kind}.title`)} items={items} />
      <ConfirmDialog
        isOpen={isConfirmingDeletion}
        isDestructive
        title={t(`documents.${kind}.deleteTitle`)}
        message={t(`documents.${kind}.deleteMessage`)}
        confirmLabel={t('common.actions.delete')}
        isLoading={deleteCommand.isPending}
        onConfirm={deleteCommand.run}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
