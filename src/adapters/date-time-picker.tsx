import NativePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/api/date-time-picker';

const IS_IOS = Platform.OS === 'ios';

// The native picker works in the device's time zone. Only its wall-clock fields are read, so the zone cancels out.
function Picker({ mode, label, value, onChange, onCancel }: DateTimePickerProps) {
  const date = useMemo(() => parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-15T${value}`), [mode, value]);
  return (
    <NativePicker
      mode={mode}
      value={date}
      display={IS_IOS ? 'spinner' : 'default'}
      locale="de-DE"
      is24Hour
      accessibilityLabel={label}
      onValueChange={(_event, pickedDate) =>
        onChange(lightFormat(pickedDate, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'))
      }
      onDismiss={onCancel}
    />
  );
}

export const dateTimePicker: DateTimePicker = { isInline: IS_IOS, Picker };
