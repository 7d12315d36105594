import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/dialog';
import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { getPatternShiftId, type Shift } from '@/models/shifts/shift';

interface DeleteExtraShiftButtonProps {
  shift: Shift;
}

export function DeleteExtraShiftButton({ shift }: DeleteExtraShiftButtonProps) {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteCommand = useCommand(shifts.deleteExtraShift, {
    onSuccess: () => router.setParams({ id: getPatternShiftId(shift.date, 0) }),
  });

  return (
    <>
      <Button
        variant="destructive"
        icon={Trash}
        label={t('shifts.actions.deleteExtra')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('shifts.actions.deleteExtra')}
        message={t('shifts.actions.deleteExtraMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => deleteCommand.run(shift.id)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
