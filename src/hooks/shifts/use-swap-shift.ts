import { useTranslation } from 'react-i18next';

import { formatDate } from '@/lib/format';
import type { Shift } from '@/models/shifts/shift';
import { markDayOff, swapShift } from '@/models/shifts/shift-edits';
import type { ShiftType } from '@/models/shifts/shift-type';

import { useEditShift } from './use-edit-shift';

/** Returns a function that changes a shift to `type`, or to a day off for null. */
export function useSwapShift(): (shift: Shift, type: ShiftType | null, options?: { isSilent: boolean }) => void {
  const { t } = useTranslation();
  const editShift = useEditShift();

  return ({ id, date }, type, options) =>
    editShift({
      shiftId: id,
      editKey: `swap/${type?.id}`,
      edit: (shift) => (type ? swapShift(shift, type) : markDayOff(shift)),
      undoMessage: options?.isSilent
        ? undefined
        : t('shifts.actions.swapped', { name: type?.name ?? t('shifts.kinds.off'), date: formatDate(date) }),
    });
}
