import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useSwapShift } from '@/hooks/shifts/use-swap-shift';
import type { Shift } from '@/models/shifts/shift';
import { canMarkDayOff } from '@/models/shifts/shift-edits';
import type { ShiftType } from '@/models/shifts/shift-type';

import { TypeSheet } from './type-sheet';

interface SwapSheetProps {
  shift: Shift;
  types: ShiftType[];
  onClose(): void;
}

export function SwapSheet({ shift, types, onClose }: SwapSheetProps) {
  const { t } = useTranslation();
  const swapShift = useSwapShift();

  function handleSelect(type: ShiftType | null): void {
    swapShift(shift, type);
    onClose();
  }

  return (
    <TypeSheet
      title={t('shifts.actions.swapTitle')}
      date={shift.date}
      types={types}
      currentTypeId={shift.type?.id}
      onSelect={handleSelect}
      onClose={onClose}
    >
      {canMarkDayOff(shift) ? (
        <Button variant="secondary" label={t('shifts.actions.markOff')} onPress={() => handleSelect(null)} />
      ) : null}
    </TypeSheet>
  );
}
