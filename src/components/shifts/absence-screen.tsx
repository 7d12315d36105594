import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/common/date-time-field';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { RadioRow } from '@/components/ui/toggle-rows';
import { useToday } from '@/hooks/shifts/use-today';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { IsoDate } from '@/lib/berlin-time';
import { countDays } from '@/models/shifts/date-range';
import { type AbsenceForm, absenceFormSchema } from '@/models/shifts/forms';
import { ABSENCE_KINDS } from '@/models/shifts/shift';

import { FormDateTimeField } from './parts/form-date-time-field';
import { FormExit } from './parts/form-exit';

interface AbsenceScreenProps {
  initialDate?: IsoDate;
}

export function AbsenceScreen({ initialDate }: AbsenceScreenProps) {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const today = useToday();
  const [isSaved, setIsSaved] = useState(false);
  const saveCommand = useCommand(shifts.saveAbsence, { onSuccess: () => setIsSaved(true) });
  const { control, handleSubmit, setValue, formState } = useForm<AbsenceForm>({
    resolver: zodResolver(absenceFormSchema),
    defaultValues: { kind: 'leave', firstDate: initialDate ?? today, lastDate: initialDate ?? today },
  });
  const [kind, firstDate, lastDate] = useWatch({ control, name: ['kind', 'firstDate', 'lastDate'] });
  const dayCount = countDays({ firstDate, lastDate });

  function handleFirstDateChange(date: IsoDate): void {
    setValue('firstDate', date, { shouldDirty: true });
    setValue('lastDate', date > lastDate ? date : lastDate, { shouldValidate: formState.isSubmitted });
  }

  const saveButton = (
    <Button
      size="large"
      label={t('common.actions.save')}
      isLoading={saveCommand.isPending}
      onPress={handleSubmit((absence) => saveCommand.run(absence))}
    />
  );

  return (
    <Screen title={t('shifts.absence.title')} footer={saveButton}>
      <Section title={t('shifts.absence.kind')}>
        <ListGroup>
          {ABSENCE_KINDS.map((option) => (
            <RadioRow
              key={option}
              title={t(`shifts.absences.${option}.name`)}
              value={kind === option}
              onChange={() => setValue('kind', option, { shouldDirty: true })}
            />
          ))}
          <RadioRow
            title={t('shifts.absence.none')}
            subtitle={t('shifts.absence.noneHint')}
            value={kind === 'none'}
            onChange={() => setValue('kind', 'none', { shouldDirty: true })}
          />
        </ListGroup>
      </Section>
      <Section title={t('shifts.absence.range')} footnote={kind === 'none' ? undefined : t('shifts.absence.hint')}>
        <View className="flex-row flex-wrap gap-3">
          <DateTimeField
            className="min-w-36 flex-1"
            mode="date"
            label={t('shifts.absence.firstDate')}
            value={firstDate}
            onChange={handleFirstDateChange}
          />
          <FormDateTimeField
            className="min-w-36 flex-1"
            control={control}
            name="lastDate"
            mode="date"
            label={t('shifts.absence.lastDate')}
            hint={dayCount > 0 ? t('shifts.absence.dayCount', { count: dayCount }) : undefined}
          />
        </View>
      </Section>
      <FormExit hasChanges={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
