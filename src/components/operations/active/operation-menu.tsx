import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/common/navigate-back';
import { Sheet } from '@/components/common/sheet';
import { DeleteOperationDialog } from '@/components/operations/delete-operation-dialog';
import { ListGroup, ListRow } from '@/components/ui/list';
import { useOperationCommand } from '@/hooks/operations/use-operation-command';
import { getBerlinTime } from '@/lib/berlin-time';
import type { Operation } from '@/models/operations/operation';

interface OperationMenuProps {
  operation: Operation;
  onClose(): void;
}

export function OperationMenu({ operation, onClose }: OperationMenuProps) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const undoArrival = useOperationCommand((operations) => operations.undoArrival(operation.id), onClose);

  function handleOpenLog(): void {
    onClose();
    router.push(`/operations/${operation.id}/log`);
  }

  function handleDeleted(): void {
    onClose();
    navigateBack();
  }

  return isDeleting ? (
    <DeleteOperationDialog isOpen operationId={operation.id} onClose={onClose} onDeleted={handleDeleted} />
  ) : (
    <Sheet isOpen title={t('operations.screen.title')} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={ScrollText}
          title={t('operations.menu.log')}
          subtitle={t('operations.menu.logHint')}
          onPress={handleOpenLog}
        />
        {operation.arrivedAt !== null ? (
          <ListRow
            icon={Undo2}
            title={t('operations.lifecycle.undoArrival')}
            subtitle={t('operations.lifecycle.undoArrivalHint', { time: getBerlinTime(operation.arrivedAt) })}
            hasChevron={false}
            onPress={undoArrival.run}
          />
        ) : null}
        <ListRow
          isDestructive
          icon={Trash2}
          title={t('operations.lifecycle.delete')}
          hasChevron={false}
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
    </Sheet>
  );
}
