import type { DateTimePicker, DateTimePickerProps } from '@/api/date-time-picker';

function Picker({ mode, label, value, onChange }: DateTimePickerProps) {
  return (
    <input
      className="date-time-picker"
      type={mode}
      aria-label={label}
      defaultValue={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { isInline: true, Picker };
