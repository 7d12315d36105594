import { Image } from 'expo-image';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useDependencies, useServices, useShowToast } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { formatDateTime } from '@/lib/format';
import {
  appendSuggestion,
  MAX_CAPTION_LENGTH,
  type Photo,
  type PhotoFolderDraft,
} from '@/models/documents/photo-folder';
import type { DocumentRef } from '@/services/documents/document-ref';

const styles = StyleSheet.create({ thumbnail: { width: 104, height: 92, borderRadius: 8 } });

export interface IndexedPhoto {
  photo: Photo;
  index: number;
}

interface PhotoCardProps extends IndexedPhoto {
  control: Control<PhotoFolderDraft>;
  photoFolderRef: DocumentRef;
  isLast: boolean;
  onEnlarge(photo: IndexedPhoto): void;
}

/** Memoised, because the photo folder reloads after each imported photo. */
export const PhotoCard = memo(function PhotoCard({
  control,
  photoFolderRef,
  photo,
  index,
  isLast,
  onEnlarge,
}: PhotoCardProps) {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  const { documents } = useServices();
  const showToast = useShowToast();
  const { field } = useController({ control, name: `captionsById.${photo.id}`, defaultValue: photo.caption });
  const moveCommand = useCommand((targetIndex: number) => documents.movePhoto(photoFolderRef, photo.id, targetIndex));
  const restoreCommand = useCommand(() =>
    documents.restorePhoto(photoFolderRef, { ...photo, caption: field.value }, index),
  );
  const removeCommand = useCommand(() => documents.removePhoto(photo.id), {
    onSuccess: () =>
      showToast({
        message: t('documents.photoFolder.removed'),
        action: { label: t('common.actions.undo'), onPress: restoreCommand.run },
      }),
  });
  const number = index + 1;
  const suggestions = t('documents.photoFolder.suggestions', { returnObjects: true }).filter(
    (suggestion) => !field.value.includes(suggestion),
  );

  return (
    <Card className="gap-2 pb-3">
      <View className="flex-row gap-3">
        <Pressable
          aria-label={t('documents.photoFolder.enlarge', { number })}
          onPress={() => onEnlarge({ photo, index })}
        >
          {/* The disk cache would keep a copy that deleting the photo does not reach. */}
          <Image
            source={fileStore.getUri(photo.path)}
            cachePolicy="memory"
            accessibilityLabel={t('documents.photoFolder.photoNumber', { number })}
            style={styles.thumbnail}
          />
        </Pressable>
        <View className="flex-1">
          <Text variant="strong">{t('documents.photoFolder.photoNumber', { number })}</Text>
          <Text variant="secondary" isTabular>
            {photo.capturedAt ? formatDateTime(photo.capturedAt) : t('documents.photoFolder.noCaptureTime')}
          </Text>
          <View className="-mr-3 -ml-3 flex-row">
            <IconButton
              icon={ArrowUp}
              label={t('documents.photoFolder.moveUp', { number })}
              isDisabled={index === 0}
              onPress={() => moveCommand.run(index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('documents.photoFolder.moveDown', { number })}
              isDisabled={isLast}
              onPress={() => moveCommand.run(index + 1)}
            />
            <View className="flex-1" />
            <IconButton
              icon={Trash2}
              color="muted"
              label={t('documents.photoFolder.remove', { number })}
              onPress={removeCommand.run}
            />
          </View>
        </View>
      </View>
      <TextField
        isLabelHidden
        multiline
        minLineCount={1}
        label={t('documents.photoFolder.captionOf', { number })}
        placeholder={t('documents.photoFolder.caption')}
        maxLength={MAX_CAPTION_LENGTH}
        value={field.value}
        onChangeText={field.onChange}
      />
      <ChipRow isScrollable>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => field.onChange(appendSuggestion(field.value, suggestion))}
          />
        ))}
      </ChipRow>
    </Card>
  );
});
