import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DateTimePickerProps } from '@/api/date-time-picker';
import { Field, fieldBoxStyle, type FieldProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDependencies } from '@/hooks/use-app';
import { getBerlinDate } from '@/lib/berlin-time';
import { formatDate, formatTime } from '@/lib/format';

import { Dialog, DialogActions } from './dialog';

/** Asks for a date or time. Render it only while it is open; `onChange` reports the confirmed value. */
export function DateTimeDialog(props: DateTimePickerProps) {
  const { t } = useTranslation();
  const { isInline, Picker } = useDependencies().dateTimePicker;
  const [pendingValue, setPendingValue] = useState(props.value);

  return isInline ? (
    <Dialog isOpen title={props.label} onClose={props.onCancel}>
      <Picker {...props} value={pendingValue} onChange={setPendingValue} />
      <DialogActions
        confirmLabel={t('common.actions.apply')}
        onConfirm={() => props.onChange(pendingValue)}
        onCancel={props.onCancel}
      />
    </Dialog>
  ) : (
    <Picker {...props} />
  );
}

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" or "HH:mm"; empty or null while nothing is chosen. */
  value: string | null;
  onChange(value: string): void;
}

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const [initialValue, setInitialValue] = useState<string | null>(null);
  const isDate = mode === 'date';
  const displayText = value ? (isDate ? formatDate(value) : value) : t('common.calendar.choose');

  function handleOpen(): void {
    Keyboard.dismiss();
    setInitialValue(value || (isDate ? getBerlinDate(clock.getNow()) : formatTime(clock.getNow())));
  }

  function handleChange(pickedValue: string): void {
    setInitialValue(null);
    onChange(pickedValue);
  }

  return (
    <Field {...fieldProps}>
      <Pressable
        aria-label={`${fieldProps.label}: ${displayText}`}
        onPress={handleOpen}
        className={fieldBoxStyle({ isInvalid: Boolean(fieldProps.error) })}
      >
        <Icon as={isDate ? Calendar : Clock} size={18} color="muted" />
        <Text isTabular className={value ? 'shrink' : 'shrink text-muted'}>
          {displayText}
        </Text>
      </Pressable>
      {initialValue === null ? null : (
        <DateTimeDialog
          mode={mode}
          label={fieldProps.label}
          value={initialValue}
          onChange={handleChange}
          onCancel={() => setInitialValue(null)}
        />
      )}
    </Field>
  );
}
