import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { RadioRow } from '@/components/ui/toggle-rows';
import { useToday } from '@/hooks/shifts/use-today';
import { useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { formatDate } from '@/lib/format';
import { createScheduleForm, createSchemeForm } from '@/models/shifts/allowances/scheme-forms';
import type { AllowanceSchedule, SchemeKind } from '@/models/shifts/allowances/schemes';
import type { CalendarSettings } from '@/models/shifts/calendar';
import { type ScheduleForm, scheduleFormSchema, type SchemeForm } from '@/models/shifts/forms';
import { describeSchedule } from '@/models/shifts/labels';

import { FederalStateField } from '../federal-state-field';
import { FormDateTimeField } from '../parts/form-date-time-field';
import { FormExit } from '../parts/form-exit';
import { SettingsGate } from '../parts/settings-gate';
import { VersionHistory } from '../parts/version-history';
import { CustomRuleFields } from './custom-rule-fields';
import { AdditiveRateFields, FederalRateFields } from './rate-fields';

const SCHEME_FIELDS = { additive: AdditiveRateFields, federal: FederalRateFields, custom: CustomRuleFields };
const SCHEME_KINDS: SchemeKind[] = ['additive', 'federal', 'custom'];

function ScheduleEditor({ settings }: { settings: CalendarSettings }) {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const showToast = useShowToast();
  const today = useToday();
  const [isSaved, setIsSaved] = useState(false);
  // Keeps what was typed for each scheme while the user compares them.
  const [schemeDrafts, setSchemeDrafts] = useState<Partial<Record<SchemeKind, SchemeForm>>>({});
  const { control, handleSubmit, getValues, reset, formState } = useForm<ScheduleForm, unknown, AllowanceSchedule>({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: createScheduleForm(settings, today),
  });
  const [kind, validFrom] = useWatch({ control, name: ['scheme.kind', 'validFrom'] });
  const saveCommand = useCommand(shifts.saveAllowanceSchedule, {
    onSuccess(_result, schedule) {
      showToast({ message: t('shifts.allowances.confirmed', { date: formatDate(schedule.validFrom) }) });
      setIsSaved(true);
    },
  });
  const isFirstSchedule = settings.allowanceSchedules.length === 0;
  const isStateMissing = saveCommand.error !== null && settings.holidayRegions.length === 0;
  const SchemeFields = SCHEME_FIELDS[kind];

  function handleKindChange(nextKind: SchemeKind): void {
    const drafts = { ...schemeDrafts, [kind]: getValues('scheme') };
    setSchemeDrafts(drafts);
    reset({ validFrom, scheme: drafts[nextKind] ?? createSchemeForm(nextKind) }, { keepDefaultValues: true });
  }

  const confirmButton = (
    <Button
      size="large"
      label={t('shifts.allowances.confirm')}
      isLoading={saveCommand.isPending}
      onPress={handleSubmit((schedule) => saveCommand.run(schedule))}
    />
  );

  return (
    <Screen title={t('shifts.allowances.title')} footer={confirmButton}>
      <FederalStateField error={isStateMissing ? t('shifts.errors.stateMissing') : undefined} />
      <Section title={t('shifts.allowances.scheme')}>
        <ListGroup>
          {SCHEME_KINDS.map((option) => (
            <RadioRow
              key={option}
              title={t(`shifts.allowances.schemes.${option}.name`)}
              subtitle={t(`shifts.allowances.schemes.${option}.description`)}
              value={option === kind}
              onChange={() => handleKindChange(option)}
            />
          ))}
        </ListGroup>
      </Section>
      <SchemeFields control={control} />
      <FormDateTimeField
        control={control}
        name="validFrom"
        mode="date"
        label={t('shifts.fields.validFrom')}
        hint={t(isFirstSchedule ? 'shifts.allowances.firstValidFromHint' : 'shifts.allowances.validFromHint')}
      />
      {!isFirstSchedule && validFrom < today && !isSaved ? (
        <Banner message={t('shifts.allowances.backdated', { date: formatDate(validFrom) })} />
      ) : null}
      <VersionHistory
        versions={settings.allowanceSchedules}
        describeVersion={describeSchedule}
        deleteVersion={shifts.deleteAllowanceSchedule}
      />
      <FormExit hasChanges={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}

export function AllowanceSettingsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsGate title={t('shifts.allowances.title')}>
      {(settings) => <ScheduleEditor settings={settings} />}
    </SettingsGate>
  );
}
