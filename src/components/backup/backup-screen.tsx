import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/form-text-field';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { RadioRow } from '@/components/ui/toggle-rows';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { type BackupForm, backupFormSchema, MIN_PASSWORD_LENGTH } from '@/models/backup/backup-form';
import { backupScopeSchema } from '@/models/backup/backup-record';

import { ProgressDialog } from './progress-dialog';
import { usePasswordFieldProps } from './use-password-field-props';

export function BackupScreen() {
  const { t } = useTranslation();
  const { backup } = useServices();
  const passwordFieldProps = usePasswordFieldProps();
  const [progress, setProgress] = useState<number | null>(null);
  const { control, handleSubmit } = useForm<BackupForm>({
    resolver: zodResolver(backupFormSchema),
    defaultValues: { scope: 'everything', password: '', repeatedPassword: '' },
  });
  const scopeField = useController({ control, name: 'scope' }).field;

  const creation = useCommand(({ scope, password }: BackupForm) => {
    setProgress(null);
    return backup.shareBackup(scope, password, setProgress);
  });

  return (
    <Screen
      title={t('settings.titles.backup')}
      footer={
        <Button size="large" icon={Share} label={t('settings.backup.create')} onPress={handleSubmit(creation.run)} />
      }
    >
      <Text className="text-muted">{t('settings.backup.intro')}</Text>
      <Section title={t('settings.backup.scopeTitle')}>
        <ListGroup>
          {backupScopeSchema.options.map((scope) => (
            <RadioRow
              key={scope}
              title={t(`settings.backup.scopes.${scope}.title`)}
              subtitle={t(`settings.backup.scopes.${scope}.text`)}
              value={scopeField.value === scope}
              onChange={() => scopeField.onChange(scope)}
            />
          ))}
        </ListGroup>
      </Section>
      <FormTextField
        control={control}
        name="password"
        label={t('settings.backup.password')}
        hint={t('settings.backup.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        {...passwordFieldProps}
      />
      <FormTextField
        control={control}
        name="repeatedPassword"
        label={t('settings.backup.repeatPassword')}
        {...passwordFieldProps}
        trailing={null}
      />
      <ListGroup>
        <ListRow
          icon={ArchiveRestore}
          title={t('settings.titles.restore')}
          onPress={() => router.navigate('/settings/restore')}
        />
      </ListGroup>
      <ProgressDialog isOpen={creation.isPending} title={t('settings.backup.creating')} fraction={progress} />
    </Screen>
  );
}
