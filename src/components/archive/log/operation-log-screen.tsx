import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Screen } from '@/components/common/screen';
import { AddendumButton } from '@/components/documents/addendum-button';
import { DocumentList, NewDocumentButtons } from '@/components/documents/document-list';
import { PendingScreen } from '@/components/documents/pending-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { useOperationLog } from '@/hooks/archive/use-archive';
import { useServices } from '@/hooks/use-app';
import { MAX_TEXT_LENGTHS } from '@/models/operations/text-limits';

import { LogMenu } from './log-menu';
import { NotesSection } from './notes-section';
import { SummaryCard } from './summary-card';
import { Timeline } from './timeline';

interface OperationLogScreenProps {
  operationId: string;
}

export function OperationLogScreen({ operationId }: OperationLogScreenProps) {
  const { t } = useTranslation();
  const { operations } = useServices();
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const query = useOperationLog(operationId);
  const log = query.data;
  if (!log) return <PendingScreen title={t('archive.log.title')} query={query} />;

  const headerActions = (
    <>
      <IconButton
        icon={Share}
        label={t('archive.report.title')}
        onPress={() => router.push(`/operations/${operationId}/report`)}
      />
      <LogMenu operation={log.operation} />
    </>
  );

  return (
    <Screen
      title={t('archive.log.title')}
      headerActions={headerActions}
      footer={isEditingNotes ? null : <NewDocumentButtons operationId={operationId} />}
    >
      {log.operation.status === 'closed' ? null : (
        <Banner
          tone="info"
          message={t('archive.log.stillActive')}
          action={{ label: t('archive.log.openActive'), onPress: () => router.navigate('/operations/active') }}
        />
      )}
      <SummaryCard log={log} />
      <DocumentList operationId={operationId} />
      <Section title={t('archive.log.timeline')}>
        <Timeline entries={log.timeline} />
        <AddendumButton
          hint={t('archive.log.addendumHint')}
          maxLength={MAX_TEXT_LENGTHS.notes}
          addAddendum={(text) => operations.addAddendum(operationId, text)}
        />
      </Section>
      <NotesSection operation={log.operation} isEditing={isEditingNotes} onEditingChange={setIsEditingNotes} />
    </Screen>
  );
}
