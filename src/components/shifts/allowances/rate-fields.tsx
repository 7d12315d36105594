import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/form-text-field';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/format';
import { formatRateInput } from '@/models/shifts/allowances/rate-input';
import { type AllowanceSchedule, STATUTORY_RATES_DATE } from '@/models/shifts/allowances/schemes';
import type { ScheduleForm } from '@/models/shifts/forms';

export interface ScheduleFieldsProps {
  control: Control<ScheduleForm, unknown, AllowanceSchedule>;
}

interface RateFieldProps extends ScheduleFieldsProps {
  name: FieldPath<ScheduleForm>;
  label: string;
  hint?: string;
  placeholder?: string;
}

export function RateField(props: RateFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      inputMode="decimal"
      maxLength={12}
      trailing={<Text variant="secondary">{t('shifts.allowances.rateUnit')}</Text>}
      {...props}
    />
  );
}

export function AdditiveRateFields({ control }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const placeholder = formatRateInput(0);
  return (
    <Section title={t('shifts.allowances.rates')}>
      <Card className="gap-4">
        <RateField
          control={control}
          name="scheme.nightCents"
          label={t('shifts.allowances.nightRate')}
          placeholder={placeholder}
        />
        <RateField
          control={control}
          name="scheme.sundayCents"
          label={t('shifts.categories.sunday')}
          placeholder={placeholder}
        />
        <RateField
          control={control}
          name="scheme.holidayCents"
          label={t('shifts.categories.holiday')}
          placeholder={placeholder}
        />
      </Card>
    </Section>
  );
}

export function FederalRateFields({ control }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('shifts.allowances.rates')}
      footnote={t('shifts.allowances.statutoryHint', { date: formatDate(STATUTORY_RATES_DATE) })}
    >
      <Card className="gap-4">
        <RateField
          control={control}
          name="scheme.sundayOrHolidayCents"
          label={t('shifts.categories.sundayOrHoliday')}
          hint={t('shifts.allowances.sundayOrHolidayHint')}
        />
        <RateField control={control} name="scheme.saturdayCents" label={t('shifts.categories.saturday')} />
        <RateField control={control} name="scheme.nightCents" label={t('shifts.allowances.nightRate')} />
      </Card>
    </Section>
  );
}
