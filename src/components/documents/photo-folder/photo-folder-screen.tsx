import { useTranslation } from 'react-i18next';

import { PendingScreen } from '@/components/documents/pending-screen';
import { usePhotoFolder } from '@/hooks/documents/use-documents';

import { PhotoFolderBuilder } from './photo-folder-builder';

interface PhotoFolderScreenProps {
  operationId: string;
  photoFolderId: string;
}

export function PhotoFolderScreen({ operationId, photoFolderId }: PhotoFolderScreenProps) {
  const { t } = useTranslation();
  const query = usePhotoFolder({ id: photoFolderId, operationId });
  return query.data ? (
    <PhotoFolderBuilder photoFolder={query.data} />
  ) : (
    <PendingScreen title={t('documents.photoFolder.title')} query={query} />
  );
}
