import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/dialog';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useEditShift } from '@/hooks/shifts/use-edit-shift';
import { useDependencies } from '@/hooks/use-app';
import type { RunUnlessDoubleTap } from '@/hooks/use-double-tap-guard';
import type { Instant } from '@/lib/berlin-time';
import { formatTime } from '@/lib/format';
import type { Shift } from '@/models/shifts/shift';
import { endShift, isShiftOverdue } from '@/models/shifts/shift-times';
import type { ShiftPlan } from '@/models/shifts/shift-type';

interface EndShiftButtonProps {
  shift: Shift;
  plan: ShiftPlan;
  guardPress: RunUnlessDoubleTap;
}

export function EndShiftButton({ shift, plan, guardPress }: EndShiftButtonProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const editShift = useEditShift();
  const [isAskingForTime, setIsAskingForTime] = useState(false);

  function handleEnd(endedAt: Instant): void {
    setIsAskingForTime(false);
    editShift({
      shiftId: shift.id,
      editKey: 'end',
      edit: (stored) => endShift(stored, endedAt),
      undoMessage: t('shifts.actions.ended'),
    });
  }

  function handlePress(): void {
    if (isShiftOverdue(shift, clock.getNow())) {
      setIsAskingForTime(true);
    } else {
      handleEnd(clock.getNow());
    }
  }

  return (
    <>
      <Button size="large" icon={Flag} label={t('shifts.actions.end')} onPress={() => guardPress(handlePress)} />
      <Dialog
        isOpen={isAskingForTime}
        title={t('shifts.actions.overdueTitle')}
        onClose={() => setIsAskingForTime(false)}
      >
        <Text className="text-muted">{t('shifts.actions.overdueMessage')}</Text>
        <Button
          label={t('shifts.actions.endAsPlanned', { time: formatTime(plan.end) })}
          onPress={() => handleEnd(plan.end)}
        />
        <Button variant="secondary" label={t('shifts.actions.endNow')} onPress={() => handleEnd(clock.getNow())} />
        <Button variant="link" label={t('common.actions.cancel')} onPress={() => setIsAskingForTime(false)} />
      </Dialog>
    </>
  );
}
