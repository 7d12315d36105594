import NativePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/api/date-time-picker';

const IS_IOS = Platform.OS === 'ios';

// The wheels have a fixed width, which is not that of the dialog.
const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

// The native picker works in the device's time zone. Only its wall-clock fields are read, so the zone cancels out.
function Picker({ mode, label, value, onChange, onCancel }: DateTimePickerProps) {
  const date = useMemo(() => parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-15T${value}`), [mode, value]);

  // On Android, a handler with a new identity resets the open dialog to `value`.
  const handlers = useRef({ onChange, onCancel });
  useEffect(() => {
    handlers.current = { onChange, onCancel };
  });
  const handleValueChange = useCallback(
    (_event: unknown, pickedDate: Date) =>
      handlers.current.onChange(lightFormat(pickedDate, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
    [mode],
  );
  const handleDismiss = useCallback(() => handlers.current.onCancel(), []);

  return (
    <NativePicker
      mode={mode}
      value={date}
      display={IS_IOS ? 'spinner' : 'default'}
      locale="de-DE"
      is24Hour
      style={styles.picker}
      accessibilityLabel={label}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

export const dateTimePicker: DateTimePicker = { isInline: IS_IOS, Picker };
