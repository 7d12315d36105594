import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PromptDialog } from '@/components/common/prompt-dialog';
import { Sheet } from '@/components/common/sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useEditShift } from '@/hooks/shifts/use-edit-shift';
import { MINUTE_MS } from '@/lib/berlin-time';
import { formatDuration } from '@/lib/format';
import { formatHoursWithUnit, formatOvertime } from '@/models/shifts/labels';
import type { Shift } from '@/models/shifts/shift';
import { addManualOvertime, parseOvertimeMinutes } from '@/models/shifts/shift-edits';

const PRESET_MINUTE_ROWS = [
  [15, 30, 45],
  [60, 90, 120],
];

interface OvertimeSheetProps {
  shift: Shift;
  onClose(): void;
}

export function OvertimeSheet({ shift, onClose }: OvertimeSheetProps) {
  const { t } = useTranslation();
  const editShift = useEditShift();
  const [isTyping, setIsTyping] = useState(false);
  const title = t('shifts.actions.overtimeTitle');

  function handleAdd(minutes: number): void {
    editShift({
      shiftId: shift.id,
      editKey: 'overtime',
      edit: (storedShift) => addManualOvertime(storedShift, minutes),
      undoMessage: t(minutes > 0 ? 'shifts.actions.overtimeSaved' : 'shifts.actions.overtimeCleared'),
    });
    onClose();
  }

  return isTyping ? (
    <PromptDialog
      isOpen
      title={title}
      field={{ label: t('shifts.actions.overtimeMinutes'), inputMode: 'numeric', maxLength: 12 }}
      confirmLabel={t('common.actions.add')}
      findError={(text) => (parseOvertimeMinutes(text) === null ? t('shifts.errors.minutesInvalid') : null)}
      onSubmit={(text) => handleAdd(parseOvertimeMinutes(text) ?? 0)}
      onCancel={onClose}
    />
  ) : (
    <Sheet isOpen title={title} onClose={onClose}>
      <Text variant="secondary">
        {t('shifts.actions.overtimeHint', { hours: formatHoursWithUnit(shift.manualOvertimeMinutes) })}
      </Text>
      {PRESET_MINUTE_ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-3">
          {row.map((minutes) => (
            <Button
              key={minutes}
              variant="secondary"
              size="large"
              className="flex-1 px-1"
              label={formatOvertime(minutes)}
              accessibilityLabel={`+${formatDuration(minutes * MINUTE_MS)}`}
              onPress={() => handleAdd(minutes)}
            />
          ))}
        </View>
      ))}
      <View className="flex-row flex-wrap justify-around">
        <Button variant="link" label={t('shifts.actions.overtimeOther')} onPress={() => setIsTyping(true)} />
        {shift.manualOvertimeMinutes > 0 ? (
          <Button
            variant="link"
            label={t('shifts.actions.overtimeClear')}
            onPress={() => handleAdd(-shift.manualOvertimeMinutes)}
          />
        ) : null}
      </View>
    </Sheet>
  );
}
