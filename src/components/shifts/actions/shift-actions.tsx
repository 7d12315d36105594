import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useEditShift } from '@/hooks/shifts/use-edit-shift';
import { useSwapShift } from '@/hooks/shifts/use-swap-shift';
import { formatDate } from '@/lib/format';
import type { Shift } from '@/models/shifts/shift';
import { canMarkDayOff, canResetToPattern, resetToPattern } from '@/models/shifts/shift-edits';
import type { ShiftType } from '@/models/shifts/shift-type';

import { OvertimeSheet } from './overtime-sheet';
import { SwapSheet } from './swap-sheet';

interface ShiftActionsProps {
  shift: Shift;
  types: ShiftType[];
  /** Further chips. */
  children?: ReactNode;
}

export function ShiftActions({ shift, types, children }: ShiftActionsProps) {
  const { t } = useTranslation();
  const editShift = useEditShift();
  const swapShift = useSwapShift();
  const [openSheet, setOpenSheet] = useState<'swap' | 'overtime' | null>(null);

  function handleReset(): void {
    const undoMessage = t('shifts.actions.resetDone', { date: formatDate(shift.date) });
    editShift({ shiftId: shift.id, editKey: 'reset', edit: resetToPattern, undoMessage });
  }

  return (
    <>
      <ChipRow>
        {shift.absence ? null : <Chip label={t('shifts.actions.swap')} onPress={() => setOpenSheet('swap')} />}
        {canMarkDayOff(shift) ? <Chip label={t('shifts.actions.off')} onPress={() => swapShift(shift, null)} /> : null}
        <Chip label={t('shifts.actions.overtime')} onPress={() => setOpenSheet('overtime')} />
        {children}
        {canResetToPattern(shift) ? <Chip icon={Undo} label={t('shifts.actions.reset')} onPress={handleReset} /> : null}
      </ChipRow>
      {openSheet === 'swap' ? <SwapSheet shift={shift} types={types} onClose={() => setOpenSheet(null)} /> : null}
      {openSheet === 'overtime' ? <OvertimeSheet shift={shift} onClose={() => setOpenSheet(null)} /> : null}
    </>
  );
}
