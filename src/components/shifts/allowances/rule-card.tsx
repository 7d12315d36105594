import Trash from 'lucide-react-native/icons/trash';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/common/form-text-field';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { formatWeekday } from '@/lib/format';
import { type DayKind, SPECIAL_DAY_KINDS, WEEKDAYS } from '@/models/shifts/allowances/schemes';
import { MAX_NAME_LENGTH } from '@/models/shifts/forms';

import { FormDateTimeField } from '../parts/form-date-time-field';
import { FormSwitchRow } from '../parts/form-switch-row';
import { RateField, type ScheduleFieldsProps } from './rate-fields';

interface RuleFieldsProps extends ScheduleFieldsProps {
  index: number;
}

function RuleDaysField({ control, index }: RuleFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `scheme.rules.${index}.days` });

  function getToggleProps(kind: DayKind) {
    const isSelected = field.value.includes(kind);
    const toggledDays = isSelected ? field.value.filter((day) => day !== kind) : [...field.value, kind];
    return { isSelected, onPress: () => field.onChange(toggledDays) };
  }

  return (
    <Field label={t('shifts.rules.days')} error={fieldState.error?.message}>
      <ChipRow>
        {WEEKDAYS.map((kind, weekdayIndex) => (
          <Chip
            key={kind}
            label={formatWeekday(weekdayIndex + 1)}
            accessibilityLabel={formatWeekday(weekdayIndex + 1, 'long')}
            {...getToggleProps(kind)}
          />
        ))}
        {SPECIAL_DAY_KINDS.map((kind) => (
          <Chip key={kind} label={t(`shifts.rules.dayKinds.${kind}`)} {...getToggleProps(kind)} />
        ))}
      </ChipRow>
    </Field>
  );
}

export function RuleCard({ control, index, onRemove }: RuleFieldsProps & { onRemove(): void }) {
  const { t } = useTranslation();
  const path = `scheme.rules.${index}` as const;
  const [startTime, endTime] = useWatch({ control, name: [`${path}.startTime`, `${path}.endTime`] });
  const title = t('shifts.rules.ruleTitle', { number: index + 1 });
  const nextDayHint = t(
    startTime === '00:00' && endTime === '00:00' ? 'shifts.rules.wholeDay' : 'shifts.types.endsNextDay',
  );

  return (
    <Card className="pt-1 pb-2">
      <View role="group" aria-label={title} className="gap-4">
        <View className="-mr-3 -mb-3 flex-row items-center">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          <IconButton
            icon={Trash}
            color="muted"
            label={t('shifts.rules.remove', { number: index + 1 })}
            onPress={onRemove}
          />
        </View>
        <FormTextField
          control={control}
          name={`${path}.name`}
          label={t('shifts.fields.name')}
          maxLength={MAX_NAME_LENGTH}
        />
        <RateField control={control} name={`${path}.centsPerHour`} label={t('shifts.rules.rate')} />
        <RuleDaysField control={control} index={index} />
        <View className="flex-row gap-3">
          <FormDateTimeField
            className="flex-1"
            control={control}
            name={`${path}.startTime`}
            mode="time"
            label={t('shifts.fields.start')}
          />
          <FormDateTimeField
            className="flex-1"
            control={control}
            name={`${path}.endTime`}
            mode="time"
            label={t('shifts.fields.end')}
            hint={endTime <= startTime ? nextDayHint : undefined}
          />
        </View>
      </View>
      <FormSwitchRow
        control={control}
        name={`${path}.isNightRule`}
        title={t('shifts.rules.isNightRule')}
        subtitle={t('shifts.rules.isNightRuleHint')}
      />
    </Card>
  );
}
