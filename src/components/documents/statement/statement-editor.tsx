import { zodResolver } from '@hookform/resolvers/zod';
import Printer from 'lucide-react-native/icons/printer';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/common/dialog';
import { Screen } from '@/components/common/screen';
import { AutosaveNotice } from '@/components/documents/autosave-notice';
import { MissingProfileBanner } from '@/components/documents/missing-profile-banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAutosave } from '@/hooks/documents/use-autosave';
import { useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { completeStatementSchema, type Statement, type StatementContent } from '@/models/documents/statement';

import { CautionSection } from './caution-section';
import { SigningFlow } from './signing-flow';
import { InterviewSection, PersonSection, TextSection } from './statement-fields';
import { StatementMenu } from './statement-menu';

type EditorMode = 'editing' | 'confirmingMissingCaution' | 'signing';

interface StatementEditorProps {
  statement: Statement;
}

export function StatementEditor({ statement }: StatementEditorProps) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const [mode, setMode] = useState<EditorMode>('editing');
  const form = useForm<StatementContent>({
    defaultValues: statement.content,
    resolver: zodResolver(completeStatementSchema),
  });
  const autosave = useAutosave(form, (content) => documents.saveStatementDraft(statement, content));

  const presentCommand = useCommand(autosave.flush, {
    onSuccess() {
      Keyboard.dismiss();
      setMode(form.getValues('cautionedAt') ? 'signing' : 'confirmingMissingCaution');
    },
  });
  const exportCommand = useCommand(async () => {
    await autosave.flush();
    await documents.exportStatement(statement);
  });

  if (mode === 'signing') {
    return <SigningFlow statement={{ ...statement, content: form.getValues() }} onCancel={() => setMode('editing')} />;
  }

  const exportItem = {
    title: t('documents.statement.exportUnsigned'),
    icon: Printer,
    onPress: form.handleSubmit(() => exportCommand.run()),
  };
  const footer = (
    <>
      <AutosaveNotice autosave={autosave} />
      <Button
        size="large"
        icon={Signature}
        label={t('documents.statement.present')}
        isLoading={presentCommand.isPending || exportCommand.isPending}
        onPress={form.handleSubmit(() => presentCommand.run())}
      />
    </>
  );

  return (
    <Screen
      title={t('documents.statement.title')}
      headerActions={<StatementMenu statement={statement} leadingItems={[exportItem]} />}
      footer={footer}
    >
      <MissingProfileBanner />
      <Text variant="secondary">{t('documents.statement.optionalHint')}</Text>
      <PersonSection control={form.control} />
      <InterviewSection control={form.control} />
      <CautionSection control={form.control} />
      <TextSection control={form.control} />
      <ConfirmDialog
        isOpen={mode === 'confirmingMissingCaution'}
        title={t('documents.statement.caution.missingTitle')}
        message={t('documents.statement.caution.missingMessage')}
        confirmLabel={t('documents.statement.caution.continueWithout')}
        isDestructive
        onConfirm={() => setMode('signing')}
        onCancel={() => setMode('editing')}
      />
    </Screen>
  );
}
