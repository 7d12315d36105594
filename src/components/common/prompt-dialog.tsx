import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

import { Dialog, DialogActions } from './dialog';

interface PromptFormProps {
  field: TextFieldProps;
  initialText?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Returns the error to show, or null for valid text. */
  findError?(text: string): string | null;
  /** Receives the trimmed text. Close the dialog only once it is saved, so that a failure keeps the input. */
  onSubmit(text: string): void;
  onCancel(): void;
}

function PromptForm({
  field,
  initialText = '',
  confirmLabel,
  isDestructive,
  findError,
  onSubmit,
  onCancel,
  onChangeIsDirty,
}: PromptFormProps & { onChangeIsDirty(isDirty: boolean): void }) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const isDirty = text !== initialText;

  useEffect(() => onChangeIsDirty(isDirty), [isDirty, onChangeIsDirty]);

  function handleSubmit(): void {
    const foundError = findError?.(text.trim()) ?? null;
    setError(foundError);
    if (foundError === null) {
      onSubmit(text.trim());
    }
  }

  return (
    <>
      <TextField
        autoFocus
        {...field}
        value={text}
        error={error ?? undefined}
        onChangeText={setText}
        onSubmitEditing={field.multiline ? undefined : handleSubmit}
      />
      <DialogActions
        confirmLabel={confirmLabel}
        isDestructive={isDestructive}
        onConfirm={handleSubmit}
        onCancel={onCancel}
      />
    </>
  );
}

interface PromptDialogProps extends PromptFormProps {
  isOpen: boolean;
  title: string;
  message?: string;
}

export function PromptDialog({ isOpen, title, message, ...form }: PromptDialogProps) {
  const [isDirty, setIsDirty] = useState(false);

  // Only "Abbrechen" discards typed text. A tap beside the dialog is usually meant for the keyboard.
  return (
    <Dialog isOpen={isOpen} title={title} onClose={isDirty ? () => Keyboard.dismiss() : form.onCancel}>
      {message ? <Text className="text-muted">{message}</Text> : null}
      <PromptForm {...form} onChangeIsDirty={setIsDirty} />
    </Dialog>
  );
}
