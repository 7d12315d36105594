import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/dialog';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

interface ProgressDialogProps {
  isOpen: boolean;
  title: string;
  /** Null while the key is derived from the password. */
  fraction: number | null;
}

/** Cannot be dismissed: the database is held until the task ends. */
export function ProgressDialog({ isOpen, title, fraction }: ProgressDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog isOpen={isOpen} title={title} onClose={() => undefined}>
      {fraction === null ? <Spinner /> : <ProgressBar label={title} fraction={fraction} />}
      <Text variant="secondary">
        {t(fraction === null ? 'settings.backup.derivingKey' : 'settings.backup.keepOpen')}
      </Text>
    </Dialog>
  );
}
