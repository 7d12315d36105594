import { useState } from 'react';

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
}: PromptFormProps) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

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
  return (
    <Dialog isOpen={isOpen} title={title} onClose={form.onCancel}>
      {message ? <Text className="text-muted">{message}</Text> : null}
      <PromptForm {...form} />
    </Dialog>
  );
}
