import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** "YYYY-MM-DD" or "HH:mm". */
  value: string;
  onChange(value: string): void;
  onCancel(): void;
}

export interface DateTimePicker {
  /** An inline picker reports every change and needs a dialog around it; the other kind is its own dialog. */
  isInline: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}
