import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useOperationDocuments } from '@/hooks/documents/use-documents';
import { useDependencies } from '@/hooks/use-app';
import { joinDetails } from '@/lib/format';
import { formatWitnessName, getStatementStatus } from '@/models/documents/statement';

interface OperationProps {
  operationId: string;
}

function openStatement(operationId: string, statementId: string): void {
  router.push(`/operations/${operationId}/statements/${statementId}`);
}

function openPhotoFolder(operationId: string, photoFolderId: string): void {
  router.push(`/operations/${operationId}/photo-folders/${photoFolderId}`);
}

export function DocumentList({ operationId }: OperationProps) {
  const { t } = useTranslation();
  const { statements = [], photoFolders = [] } = useOperationDocuments(operationId).data ?? {};

  return statements.length + photoFolders.length > 0 ? (
    <Section title={t('documents.list.title')}>
      <ListGroup>
        {statements.map((statement) => (
          <ListRow
            key={statement.id}
            icon={Signature}
            title={formatWitnessName(statement.content) || t('documents.list.unnamedWitness')}
            subtitle={joinDetails(
              t('documents.statement.createShort'),
              t(`documents.statement.status.${getStatementStatus(statement)}`),
            )}
            onPress={() => openStatement(operationId, statement.id)}
          />
        ))}
        {photoFolders.map((photoFolder) => (
          <ListRow
            key={photoFolder.id}
            icon={Images}
            title={t('documents.photoFolder.title')}
            subtitle={joinDetails(
              t('documents.photoFolder.photoCount', { count: photoFolder.photos.length }),
              photoFolder.subject,
              photoFolder.pdfPath && t('documents.list.pdfCreated'),
            )}
            onPress={() => openPhotoFolder(operationId, photoFolder.id)}
          />
        ))}
      </ListGroup>
    </Section>
  ) : null;
}

export function NewDocumentButtons({ operationId }: OperationProps) {
  const { t } = useTranslation();
  const { random } = useDependencies();

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon={Signature}
        label={t('documents.statement.createShort')}
        accessibilityLabel={t('documents.statement.create')}
        className="grow px-3"
        onPress={() => openStatement(operationId, random.createId())}
      />
      <Button
        variant="secondary"
        icon={Images}
        label={t('documents.photoFolder.title')}
        accessibilityLabel={t('documents.photoFolder.create')}
        className="grow px-3"
        onPress={() => openPhotoFolder(operationId, random.createId())}
      />
    </View>
  );
}
