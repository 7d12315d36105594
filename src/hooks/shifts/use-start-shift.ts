import { useTranslation } from 'react-i18next';

import { useDependencies, useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { startShift } from '@/models/shifts/shift-times';

import { useEditShift } from './use-edit-shift';

export function useStartShift(): (shiftId: string, options?: { isSilent: boolean }) => void {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const editShift = useEditShift();
  const { operations } = useServices();
  const requestAccess = useCommand(operations.position.requestAccess);

  return (shiftId, options) => {
    editShift({
      shiftId,
      editKey: 'start',
      edit: (shift) => startShift(shift, clock.getNow()),
      undoMessage: options?.isSilent ? undefined : t('shifts.actions.started'),
    });
    // The lock screen shows the current address during a shift.
    requestAccess.run();
  };
}
