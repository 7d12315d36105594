import { useTranslation } from 'react-i18next';

import { PendingScreen } from '@/components/documents/pending-screen';
import { usePhotoFolder } from '@/hooks/documents/use-documents';

import { PhotoFolderBuilder } from './photo-folder-builder';

interface PhotoFolderScreenProps {
  operationId: string;
  folderId: string;
}

export function PhotoFolderScreen({ operationId, folderId }: PhotoFolderScreenProps) {
  const { t } = useTranslation();
  const query = usePhotoFolder({ id: folderId, operationId });
  return query.data ? (
    <PhotoFolderBuilder folder={query.data} />
  ) : (
    <PendingScreen title={t('documents.photoFolder.title')} query={query} />
  );
}
