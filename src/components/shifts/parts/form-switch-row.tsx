import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from '@/components/ui/toggle-rows';

interface FormSwitchRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  title: string;
  subtitle: string;
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormSwitchRowProps<Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}
