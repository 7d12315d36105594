import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './dialog';

interface DiscardChangesDialogProps {
  /** Must be false by the time that a successful save navigates back. */
  hasChanges: boolean;
}

/** Asks before the user leaves a form with unsaved input, by the header, a swipe or Android's back button. */
export function DiscardChangesDialog({ hasChanges }: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return blockedAction ? (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.actions.discard')}
      cancelLabel={t('common.discardChanges.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  ) : null;
}
