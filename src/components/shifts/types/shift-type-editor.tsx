import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/common/dialog';
import { FormTextField } from '@/components/common/form-text-field';
import { Screen } from '@/components/common/screen';
import { ColorPicker } from '@/components/settings/color-picker';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { useIsShiftTypeUsed } from '@/hooks/shifts/use-shift-queries';
import { useToday } from '@/hooks/shifts/use-today';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { MAX_NAME_LENGTH, type ShiftTypeForm, shiftTypeFormSchema } from '@/models/shifts/forms';
import { describeTypeVersion } from '@/models/shifts/labels';
import { deriveShortName, MAX_SHORT_NAME_LENGTH, type ShiftType } from '@/models/shifts/shift-type';
import { createShiftTypeForm, toShiftTypeForm } from '@/models/shifts/shift-type-forms';

import { FormDateTimeField } from '../parts/form-date-time-field';
import { FormExit } from '../parts/form-exit';
import { FormSwitchRow } from '../parts/form-switch-row';
import { VersionHistory } from '../parts/version-history';

interface ShiftTypeEditorProps {
  title: string;
  /** Null creates a type. */
  type: ShiftType | null;
  types: ShiftType[];
}

export function ShiftTypeEditor({ title, type, types }: ShiftTypeEditorProps) {
  const { t } = useTranslation();
  const { shifts } = useServices();
  const today = useToday();
  const isUsed = useIsShiftTypeUsed(type?.id ?? '').data;
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, handleSubmit, setValue, formState } = useForm<ShiftTypeForm>({
    resolver: zodResolver(shiftTypeFormSchema),
    defaultValues: type ? toShiftTypeForm(type, today) : createShiftTypeForm(types),
  });
  const [name, color, startTime, endTime] = useWatch({ control, name: ['name', 'color', 'startTime', 'endTime'] });
  const { dirtyFields, isDirty } = formState;
  const hasNewTerms = dirtyFields.startTime || dirtyFields.endTime || dirtyFields.hasNightAllowance;

  const saveCommand = useCommand(
    async (form: ShiftTypeForm) => {
      await (type ? shifts.updateShiftType(type.id, form) : shifts.createShiftTypes([form]));
    },
    { onSuccess: () => setIsSaved(true) },
  );
  const archiveCommand = useCommand(shifts.archiveShiftType, { onSuccess: () => setIsSaved(true) });

  function handleConfirmRemoval(typeId: string): void {
    setIsConfirmingRemoval(false);
    archiveCommand.run(typeId);
  }

  const saveButton = (
    <Button
      size="large"
      label={t('common.actions.save')}
      isLoading={saveCommand.isPending}
      onPress={handleSubmit((form) => saveCommand.run(form))}
    />
  );

  return (
    <Screen title={title} footer={saveButton}>
      <FormTextField control={control} name="name" label={t('shifts.fields.name')} maxLength={MAX_NAME_LENGTH} />
      <FormTextField
        control={control}
        name="shortName"
        label={t('shifts.types.shortName')}
        placeholder={deriveShortName(name)}
        maxLength={MAX_SHORT_NAME_LENGTH}
        autoCorrect={false}
      />
      <ColorPicker value={color} onChange={(value) => setValue('color', value, { shouldDirty: true })} />
      <View className="flex-row gap-3">
        <FormDateTimeField
          className="flex-1"
          control={control}
          name="startTime"
          mode="time"
          label={t('shifts.fields.start')}
        />
        <FormDateTimeField
          className="flex-1"
          control={control}
          name="endTime"
          mode="time"
          label={t('shifts.fields.end')}
          hint={endTime <= startTime ? t('shifts.types.endsNextDay') : undefined}
        />
      </View>
      <ListGroup>
        <FormSwitchRow
          control={control}
          name="hasNightAllowance"
          title={t('shifts.types.nightAllowance')}
          subtitle={t('shifts.types.nightAllowanceHint')}
        />
      </ListGroup>
      {isUsed && hasNewTerms ? (
        <FormDateTimeField
          control={control}
          name="validFrom"
          mode="date"
          label={t('shifts.fields.validFrom')}
          hint={t('shifts.types.validFromHint')}
        />
      ) : null}
      {type && type.versions.length > 1 ? (
        <VersionHistory
          versions={type.versions}
          describeVersion={describeTypeVersion}
          deleteVersion={(validFrom) => shifts.deleteShiftTypeVersion(type.id, validFrom)}
        />
      ) : null}
      {type ? (
        <>
          <Button variant="destructive" label={t('shifts.types.remove')} onPress={() => setIsConfirmingRemoval(true)} />
          <ConfirmDialog
            isOpen={isConfirmingRemoval}
            isDestructive
            title={t('shifts.types.remove')}
            message={t('shifts.types.removeMessage')}
            confirmLabel={t('common.actions.remove')}
            onConfirm={() => handleConfirmRemoval(type.id)}
            onCancel={() => setIsConfirmingRemoval(false)}
          />
        </>
      ) : null}
      <FormExit hasChanges={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
