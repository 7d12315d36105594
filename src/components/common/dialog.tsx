import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

import { Overlay, Scrim } from './overlay';

const styles = StyleSheet.create({ center: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' } });

export interface DialogProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** `children` render in a portal, one render late: keep the state of text inputs in a component inside them. */
export function Dialog({ isOpen, title, onClose, children }: DialogProps) {
  const { top } = useSafeAreaInsets();
  return isOpen ? (
    <Overlay title={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={[styles.center, { paddingTop: top }]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="max-h-[85%] w-[90%] max-w-md self-center rounded-3xl bg-card"
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-5">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  ) : null;
}

export interface DialogActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function DialogActions({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
}: DialogActionsProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.actions.cancel')} variant="secondary" onPress={onCancel} />
    </View>
  );
}

interface ConfirmDialogProps extends DialogActionsProps {
  isOpen: boolean;
  title: string;
  message: string;
}

export function ConfirmDialog({ isOpen, title, message, ...actions }: ConfirmDialogProps) {
  return (
    <Dialog isOpen={isOpen} title={title} onClose={actions.onCancel}>
      <Text className="text-muted">{message}</Text>
      <DialogActions {...actions} />
    </Dialog>
  );
}
