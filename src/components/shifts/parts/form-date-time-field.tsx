import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { DateTimeField } from '@/components/common/date-time-field';
import type { FieldProps } from '@/components/ui/field';

interface FormDateTimeFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  mode: 'date' | 'time';
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormDateTimeFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return <DateTimeField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
}
