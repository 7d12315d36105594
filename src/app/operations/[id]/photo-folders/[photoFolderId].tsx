import { useLocalSearchParams } from 'expo-router';

import { PhotoFolderScreen } from '@/components/documents/photo-folder/photo-folder-screen';

export { ErrorBoundary } from '@/components/common/route-error-boundary';

export default function PhotoFolderRoute() {
  const { id, photoFolderId } = useLocalSearchParams<{ id: string; photoFolderId: string }>();
  return <PhotoFolderScreen operationId={id} photoFolderId={photoFolderId} />;
}
