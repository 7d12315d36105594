import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/sheet';
import { Section } from '@/components/ui/section';
import { useDependencies } from '@/hooks/use-app';
import type { PhotoFolder, PhotoFolderDraft } from '@/models/documents/photo-folder';

import { type IndexedPhoto, PhotoCard } from './photo-card';

function EnlargedPhoto({ photo, index, onClose }: IndexedPhoto & { onClose(): void }) {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  const title = t('documents.photoFolder.photoNumber', { number: index + 1 });
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Image
        source={fileStore.getUri(photo.path)}
        cachePolicy="none"
        accessibilityLabel={title}
        style={{ width: '100%', aspectRatio: photo.widthPx / photo.heightPx, borderRadius: 12 }}
      />
    </Sheet>
  );
}

interface PhotoListProps {
  photoFolder: PhotoFolder;
  control: Control<PhotoFolderDraft>;
}

export function PhotoList({ photoFolder, control }: PhotoListProps) {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState<IndexedPhoto | null>(null);
  const photoFolderRef = useMemo(
    () => ({ id: photoFolder.id, operationId: photoFolder.operationId }),
    [photoFolder.id, photoFolder.operationId],
  );

  return (
    <Section title={t('documents.photoFolder.photoCount', { count: photoFolder.photos.length })}>
      {photoFolder.photos.map((photo, index) => (
        <PhotoCard
          key={photo.id}
          control={control}
          photo={photo}
          photoFolderRef={photoFolderRef}
          index={index}
          isLast={index === photoFolder.photos.length - 1}
          onEnlarge={setEnlarged}
        />
      ))}
      {enlarged ? <EnlargedPhoto {...enlarged} onClose={() => setEnlarged(null)} /> : null}
    </Section>
  );
}
