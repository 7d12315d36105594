import { Image } from 'expo-image';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/common/sheet';
import { Section } from '@/components/ui/section';
import { useDependencies, useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import type { Photo, PhotoFolder, PhotoFolderDraft } from '@/models/documents/photo-folder';

import { PhotoCard } from './photo-card';

interface IndexedPhoto {
  photo: Photo;
  index: number;
}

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
  folder: PhotoFolder;
  control: Control<PhotoFolderDraft>;
}

export function PhotoList({ folder, control }: PhotoListProps) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const showToast = useShowToast();
  const [enlarged, setEnlarged] = useState<IndexedPhoto | null>(null);

  const moveCommand = useCommand(({ photo, index }: IndexedPhoto) => documents.movePhoto(folder, photo.id, index));
  const restoreCommand = useCommand(({ photo, index }: IndexedPhoto) => documents.restorePhoto(folder, photo, index));
  const removeCommand = useCommand(({ photo }: IndexedPhoto) => documents.removePhoto(photo.id), {
    onSuccess: (_result, removed) =>
      showToast({
        message: t('documents.photoFolder.removed'),
        action: { label: t('common.actions.undo'), onPress: () => restoreCommand.run(removed) },
      }),
  });

  return (
    <Section title={t('documents.photoFolder.photoCount', { count: folder.photos.length })}>
      {folder.photos.map((photo, index) => (
        <PhotoCard
          key={photo.id}
          control={control}
          photo={photo}
          number={index + 1}
          isLast={index === folder.photos.length - 1}
          onEnlarge={() => setEnlarged({ photo, index })}
          onMove={(offset) => moveCommand.run({ photo, index: index + offset })}
          onRemove={(caption) => removeCommand.run({ photo: { ...photo, caption }, index })}
        />
      ))}
      {enlarged ? <EnlargedPhoto {...enlarged} onClose={() => setEnlarged(null)} /> : null}
    </Section>
  );
}
