import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/dialog';
import { DiscardChangesDialog } from '@/components/common/discard-changes-dialog';
import { FormTextField } from '@/components/common/form-text-field';
import { navigateBack } from '@/components/common/navigate-back';
import { Screen } from '@/components/common/screen';
import { AddressField } from '@/components/templates/address-field';
import { StagingSection } from '@/components/templates/staging-section';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import {
  MAX_TEMPLATE_NAME_LENGTH,
  MAX_TEMPLATE_NOTES_LENGTH,
  templateFieldsSchema,
  type TemplateInput,
} from '@/models/templates/location-template';

interface TemplateFormScreenProps {
  /** Left out for a new template. */
  templateId?: string;
  initialValues: TemplateInput;
}

export function TemplateFormScreen({ templateId, initialValues }: TemplateFormScreenProps) {
  const { t } = useTranslation();
  const { templates } = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateFieldsSchema),
    defaultValues: initialValues,
  });
  const address = useController({ control, name: 'address' });
  const staging = useController({ control, name: 'stagingPositions' });
  const [isDeleting, setIsDeleting] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const finishOnSuccess = { onSuccess: () => setIsFinished(true) };
  const saveTemplate = useCommand((input: TemplateInput) => templates.saveTemplate(input, templateId), finishOnSuccess);
  const deleteTemplate = useCommand(templates.deleteTemplate, finishOnSuccess);

  // Navigates one render later, when DiscardChangesDialog no longer blocks it.
  useEffect(() => {
    if (isFinished) {
      navigateBack();
    }
  }, [isFinished]);

  return (
    <Screen
      title={t(templateId ? 'templates.edit' : 'templates.create')}
      headerActions={
        templateId ? (
          <IconButton icon={Trash} label={t('templates.delete.action')} onPress={() => setIsDeleting(true)} />
        ) : null
      }
      footer={
        <Button
          size="large"
          label={t('common.actions.save')}
          isLoading={saveTemplate.isPending || isFinished}
          onPress={handleSubmit(saveTemplate.run)}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('templates.form.name')}
        placeholder={t('templates.form.namePlaceholder')}
        maxLength={MAX_TEMPLATE_NAME_LENGTH}
      />
      <AddressField
        value={address.field.value}
        error={address.fieldState.error?.message}
        onChange={address.field.onChange}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('templates.form.notes')}
        placeholder={t('templates.form.notesPlaceholder')}
        hint={t('templates.form.notesHint')}
        maxLength={MAX_TEMPLATE_NOTES_LENGTH}
      />
      <StagingSection address={address.field.value} positions={staging.field.value} onChange={staging.field.onChange} />
      <DiscardChangesDialog hasChanges={formState.isDirty && !isFinished} />
      <ConfirmDialog
        isDestructive
        isOpen={isDeleting && !isFinished}
        title={t('templates.delete.title')}
        message={t('templates.delete.message', { name: initialValues.name })}
        confirmLabel={t('common.actions.delete')}
        onConfirm={() => templateId && deleteTemplate.run(templateId)}
        onCancel={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
