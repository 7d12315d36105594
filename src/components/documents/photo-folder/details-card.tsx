import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/common/form-text-field';
import { Icon } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { SwitchRow } from '@/components/ui/toggle-rows';
import { useOperationRecord } from '@/hooks/operations/use-operation';
import { MAX_PHOTO_FOLDER_FIELD_LENGTH, type PhotoFolderDraft } from '@/models/documents/photo-folder';

const PHOTOS_PER_PAGE_OPTIONS = [1, 2] as const;

interface DetailsCardProps {
  control: Control<PhotoFolderDraft>;
  operationId: string;
}

export function DetailsCard({ control, operationId }: DetailsCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const operation = useOperationRecord(operationId).data?.operation;
  const { field: fileRefField } = useController({ control, name: 'fileRef' });
  const { field: perPageField } = useController({ control, name: 'photosPerPage' });
  const { field: captureTimeField } = useController({ control, name: 'printsCaptureTime' });
  const fileRef = fileRefField.value ?? operation?.fileRef ?? '';
  const placeholderTitle = t(operation ? 'documents.photoFolder.noFileRef' : 'documents.photoFolder.fileRef');
  const formatPerPage = (count: number) => t('documents.photoFolder.perPage', { count });

  return (
    <ListGroup>
      <ListRow
        icon={SlidersHorizontal}
        title={fileRef ? t('archive.fileRef', { fileRef }) : placeholderTitle}
        subtitle={formatPerPage(perPageField.value)}
        trailing={<Icon as={isExpanded ? ChevronUp : ChevronDown} color="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded ? (
        <View className="gap-4 pt-4">
          <TextField
            label={t('documents.photoFolder.fileRef')}
            value={fileRef}
            maxLength={MAX_PHOTO_FOLDER_FIELD_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={fileRefField.onChange}
          />
          <FormTextField
            control={control}
            name="subject"
            label={t('documents.photoFolder.subject')}
            maxLength={MAX_PHOTO_FOLDER_FIELD_LENGTH}
          />
          <View className="gap-1">
            <SegmentedControl
              label={t('documents.photoFolder.photosPerPage')}
              options={PHOTOS_PER_PAGE_OPTIONS.map((value) => ({ value, label: formatPerPage(value) }))}
              value={perPageField.value}
              onChange={perPageField.onChange}
            />
            <SwitchRow
              title={t('documents.photoFolder.printsCaptureTime')}
              value={captureTimeField.value}
              onChange={captureTimeField.onChange}
            />
          </View>
        </View>
      ) : null}
    </ListGroup>
  );
}
