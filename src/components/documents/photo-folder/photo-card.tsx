import { Image } from 'expo-image';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useDependencies } from '@/hooks/use-app';
import { formatDateTime } from '@/lib/format';
import {
  appendSuggestion,
  MAX_CAPTION_LENGTH,
  type Photo,
  type PhotoFolderDraft,
} from '@/models/documents/photo-folder';

const styles = StyleSheet.create({ thumbnail: { width: 104, height: 92, borderRadius: 8 } });

interface PhotoCardProps {
  control: Control<PhotoFolderDraft>;
  photo: Photo;
  number: number;
  isLast: boolean;
  onEnlarge(): void;
  onMove(offset: -1 | 1): void;
  /** Receives the caption as typed, for an undo. */
  onRemove(caption: string): void;
}

export function PhotoCard({ control, photo, number, isLast, onEnlarge, onMove, onRemove }: PhotoCardProps) {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  const { field } = useController({ control, name: `captionsById.${photo.id}`, defaultValue: photo.caption });
  const suggestions = t('documents.photoFolder.suggestions', { returnObjects: true }).filter(
    (suggestion) => !field.value.includes(suggestion),
  );

  return (
    <Card className="gap-2 pb-3">
      <View className="flex-row gap-3">
        <Pressable aria-label={t('documents.photoFolder.enlarge', { number })} onPress={onEnlarge}>
          {/* The disk cache would keep a copy that deleting the photo does not reach. */}
          <Image source={fileStore.getUri(photo.path)} cachePolicy="memory" alt="" style={styles.thumbnail} />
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
              isDisabled={number === 1}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('documents.photoFolder.moveDown', { number })}
              isDisabled={isLast}
              onPress={() => onMove(1)}
            />
            <View className="flex-1" />
            <IconButton
              icon={Trash2}
              color="muted"
              label={t('documents.photoFolder.remove', { number })}
              onPress={() => onRemove(field.value)}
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
}
