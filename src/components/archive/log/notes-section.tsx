import Pencil from 'lucide-react-native/icons/pencil';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DialogActions } from '@/components/common/dialog';
import { DiscardChangesDialog } from '@/components/common/discard-changes-dialog';
import { FormTextField } from '@/components/common/form-text-field';
import { FieldList } from '@/components/documents/text-blocks';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { Operation, OperationNotes } from '@/models/operations/operation';
import { MAX_TEXT_LENGTHS } from '@/models/operations/text-limits';

const NOTE_FIELDS = ['fileRef', 'caseNumber', 'notes'] as const;

function NotesForm({ operation, onClose }: { operation: Operation; onClose(): void }) {
  const { t } = useTranslation();
  const { operations } = useServices();
  const { id, fileRef, caseNumber, notes } = operation;
  const { control, handleSubmit, formState } = useForm<OperationNotes>({
    defaultValues: { fileRef, caseNumber, notes },
  });
  const saveCommand = useCommand((values: OperationNotes) => operations.updateNotes(id, values), {
    onSuccess: onClose,
  });
  const referenceProps = {
    control,
    maxLength: MAX_TEXT_LENGTHS.reference,
    autoCapitalize: 'characters',
    autoCorrect: false,
  } as const;

  return (
    <Card className="gap-4">
      <FormTextField {...referenceProps} autoFocus name="fileRef" label={t('archive.fields.fileRef')} />
      <FormTextField {...referenceProps} name="caseNumber" label={t('archive.fields.caseNumber')} />
      <FormTextField
        control={control}
        multiline
        name="notes"
        maxLength={MAX_TEXT_LENGTHS.notes}
        label={t('archive.fields.notes')}
      />
      <DialogActions
        confirmLabel={t('common.actions.save')}
        isLoading={saveCommand.isPending}
        onConfirm={handleSubmit((values) => saveCommand.run(values))}
        onCancel={onClose}
      />
      <DiscardChangesDialog hasChanges={formState.isDirty} />
    </Card>
  );
}

interface NotesSectionProps {
  operation: Operation;
  isEditing: boolean;
  onEditingChange(isEditing: boolean): void;
}

export function NotesSection({ operation, isEditing, onEditingChange }: NotesSectionProps) {
  const { t } = useTranslation();

  return (
    <Section title={t('archive.log.notesTitle')}>
      {isEditing ? (
        <NotesForm operation={operation} onClose={() => onEditingChange(false)} />
      ) : (
        <Card className="flex-row items-start">
          <View className="flex-1 gap-2">
            <FieldList
              fields={NOTE_FIELDS.map((name) => ({
                label: t(`archive.fields.${name}`),
                value: operation[name] || '–',
              }))}
            />
          </View>
          <IconButton
            icon={Pencil}
            color="accent"
            label={t('archive.log.editNotes')}
            className="-mt-2 -mr-2"
            onPress={() => onEditingChange(true)}
          />
        </Card>
      )}
    </Section>
  );
}
