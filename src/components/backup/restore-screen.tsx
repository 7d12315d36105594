import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { ConfirmDialog, Dialog } from '@/components/common/dialog';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useDependencies, useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { getUserMessage } from '@/lib/errors';
import { formatDateTime } from '@/lib/format';
import type { UnlockedBackup } from '@/services/backup';

import { ProgressDialog } from './progress-dialog';
import { usePasswordFieldProps } from './use-password-field-props';

interface RestoreDialogsProps {
  backup: UnlockedBackup;
  onCancel(): void;
  onError(error: Error): void;
}

/** Asks for confirmation, shows the progress and then restarts the app. */
function RestoreDialogs({ backup, onCancel, onError }: RestoreDialogsProps) {
  const { t } = useTranslation();
  const { restartApp } = useDependencies().appLifecycle;
  const [progress, setProgress] = useState(0);
  const [isRestored, setIsRestored] = useState(false);
  const restoration = useCommand(() => backup.restore(setProgress), { onSuccess: () => setIsRestored(true), onError });
  const { scope, createdAt } = backup.manifest;

  if (isRestored) {
    return (
      <Dialog isOpen title={t('settings.backup.restoredTitle')} onClose={restartApp}>
        <Text className="text-muted">{t(`settings.backup.scopes.${scope}.restored`)}</Text>
        <Button label={t('settings.backup.restart')} onPress={restartApp} />
      </Dialog>
    );
  }
  return restoration.isPending ? (
    <ProgressDialog isOpen title={t('settings.backup.restoring')} fraction={progress} />
  ) : (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('settings.backup.confirmTitle', { time: formatDateTime(createdAt) })}
      message={t(`settings.backup.scopes.${scope}.warning`)}
      confirmLabel={t('settings.backup.replace')}
      onConfirm={restoration.run}
      onCancel={onCancel}
    />
  );
}

export function RestoreScreen() {
  const { t } = useTranslation();
  const { backup } = useServices();
  const passwordFieldProps = usePasswordFieldProps();
  const [fileName, setFileName] = useState<string | null>(null);
  const [password, setPassword] = useState('');
  const [unlockedBackup, setUnlockedBackup] = useState<UnlockedBackup | null>(null);
  const [error, setError] = useState<Error | null>(null);

  function handleError(cause: Error): void {
    setUnlockedBackup(null);
    setError(cause);
  }

  const selection = useCommand(
    () => {
      setError(null);
      setFileName(null);
      return backup.pickBackup();
    },
    { onSuccess: setFileName, onError: handleError },
  );
  const unlocking = useCommand(
    () => {
      setError(null);
      return backup.unlockPickedBackup(password);
    },
    { onSuccess: setUnlockedBackup, onError: handleError },
  );
  const continueButton = (
    <Button size="large" label={t('common.actions.continue')} isDisabled={password === ''} onPress={unlocking.run} />
  );

  return (
    <Screen title={t('settings.titles.restore')} footer={fileName ? continueButton : null}>
      {error ? <Banner tone="error" message={getUserMessage(error)} /> : null}
      {fileName ? (
        <>
          <ListGroup>
            <ListRow
              icon={FileLock}
              title={fileName}
              subtitle={t('settings.backup.pickOther')}
              onPress={selection.run}
            />
          </ListGroup>
          <TextField
            label={t('settings.backup.password')}
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={() => unlocking.run()}
            {...passwordFieldProps}
          />
        </>
      ) : (
        <EmptyState
          icon={ArchiveRestore}
          title={t('settings.backup.pickTitle')}
          message={t('settings.backup.pickMessage')}
          action={{ label: t('settings.backup.pick'), onPress: selection.run, isLoading: selection.isPending }}
        />
      )}
      <ProgressDialog
        isOpen={unlocking.isPending && !unlockedBackup && !error}
        title={t('settings.backup.unlocking')}
        fraction={null}
      />
      {unlockedBackup ? (
        <RestoreDialogs backup={unlockedBackup} onCancel={() => setUnlockedBackup(null)} onError={handleError} />
      ) : null}
    </Screen>
  );
}
