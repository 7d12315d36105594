import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { DeleteAllDataDialog } from '@/components/settings/delete-all-data-dialog';
import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { StartupFailure } from '@/services/startup/startup-service';

interface RecoveryScreenProps {
  failure: StartupFailure;
}

/** Shown when the database does not open. The file stays untouched unless the user deletes it here. */
export function RecoveryScreen({ failure }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const retry = useCommand(useServices().startup.start);
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen
      hasNoBackButton
      title={t('settings.about.appName')}
      footer={
        <>
          <Button size="large" label={t('common.actions.retry')} isLoading={retry.isPending} onPress={retry.run} />
          <Button variant="secondary" label={t('settings.recovery.startOver')} onPress={() => setIsDeleting(true)} />
        </>
      }
    >
      <EmptyState
        icon={DatabaseZap}
        title={t(`settings.recovery.${failure}.title`)}
        message={t(`settings.recovery.${failure}.message`)}
      />
      <DeleteAllDataDialog isOpen={isDeleting} onClose={() => setIsDeleting(false)} />
    </Screen>
  );
}
