import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { DiscardChangesDialog } from '@/components/common/discard-changes-dialog';
import type { Autosave } from '@/hooks/documents/use-autosave';
import { useCommand } from '@/hooks/use-command';
import { getUserMessage } from '@/lib/errors';

interface AutosaveNoticeProps {
  autosave: Autosave;
}

/** Shows a failed save, and asks before the unsaved input is left behind. */
export function AutosaveNotice({ autosave }: AutosaveNoticeProps) {
  const { t } = useTranslation();
  const retryCommand = useCommand(autosave.flush);

  return autosave.error ? (
    <>
      <Banner
        tone="error"
        message={getUserMessage(autosave.error)}
        action={{ label: t('common.actions.retry'), onPress: retryCommand.run }}
      />
      <DiscardChangesDialog hasChanges />
    </>
  ) : null;
}
