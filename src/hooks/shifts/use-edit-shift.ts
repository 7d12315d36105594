import { useTranslation } from 'react-i18next';

import { useDependencies, useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { ShiftEdit } from '@/models/shifts/shift-edits';

interface EditRequest {
  shiftId: string;
  /** A request is ignored while another one with the same `shiftId` and `editKey` is pending. */
  editKey: string;
  edit: ShiftEdit;
  /** Shown in a toast that offers to undo the edit. */
  undoMessage?: string;
}

export function useEditShift(): (request: EditRequest) => void {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const { haptics } = useDependencies();
  const showToast = useShowToast();
  const applyRequest = ({ shiftId, edit }: EditRequest) => shifts.editShift(shiftId, edit);
  const undoCommand = useCommand(applyRequest);

  const editCommand = useCommand(applyRequest, {
    onSuccess(revertingEdit, { shiftId, undoMessage }) {
      if (undoMessage) {
        const undoEdit = () => undoCommand.run({ shiftId, editKey: 'undo', edit: revertingEdit });
        haptics.playFeedback('success');
        showToast({ message: undoMessage, action: { label: t('common.actions.undo'), onPress: undoEdit } });
      }
    },
  });
  return editCommand.run;
}
