import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/dialog';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

interface ProgressDialogProps {
  isOpen: boolean;
  title: string;
  fraction: number;
}

/** Cannot be dismissed: the database is held until the task ends. */
export function ProgressDialog({ isOpen, title, fraction }: ProgressDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog isOpen={isOpen} title={title} onClose={() => undefined}>
      <ProgressBar label={title} fraction={fraction} />
      <Text variant="secondary">{t('settings.backup.keepOpen')}</Text>
    </Dialog>
  );
}
