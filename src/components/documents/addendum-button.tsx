import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptDialog } from '@/components/common/prompt-dialog';
import { Button } from '@/components/ui/button';
import { useCommand } from '@/hooks/use-command';

interface AddendumButtonProps {
  hint: string;
  maxLength: number;
  addAddendum(text: string): Promise<unknown>;
}

export function AddendumButton({ hint, maxLength, addAddendum }: AddendumButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const addCommand = useCommand(addAddendum, { onSuccess: () => setIsOpen(false) });

  return (
    <>
      <Button variant="secondary" icon={Plus} label={t('documents.addendum.add')} onPress={() => setIsOpen(true)} />
      <PromptDialog
        isOpen={isOpen}
        title={t('documents.addendum.add')}
        field={{ label: t('documents.addendum.label'), hint, maxLength, multiline: true }}
        confirmLabel={t('common.actions.save')}
        findError={(text) => (text === '' ? t('documents.addendum.required') : null)}
        onSubmit={addCommand.run}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
