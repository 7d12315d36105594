import { useTranslation } from 'react-i18next';

import { PromptDialog } from '@/components/common/prompt-dialog';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { normalizeText } from '@/lib/text/normalize-text';

interface DeleteAllDataDialogProps {
  isOpen: boolean;
  onClose(): void;
}

export function DeleteAllDataDialog({ isOpen, onClose }: DeleteAllDataDialogProps) {
  const { t } = useTranslation();
  const deletion = useCommand(useServices().deleteAllData);
  const word = t('settings.deleteAll.word');

  return (
    <PromptDialog
      isOpen={isOpen}
      isDestructive
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      field={{ label: t('settings.deleteAll.fieldLabel', { word }), autoCapitalize: 'characters', autoCorrect: false }}
      confirmLabel={t('settings.personalData.confirm')}
      findError={(text) =>
        normalizeText(text) === normalizeText(word) ? null : t('settings.deleteAll.mismatch', { word })
      }
      onSubmit={() => deletion.run()}
      onCancel={onClose}
    />
  );
}
