import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { AutosaveNotice } from '@/components/documents/autosave-notice';
import { DocumentMenu } from '@/components/documents/document-menu';
import { MissingProfileBanner } from '@/components/documents/missing-profile-banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAutosave } from '@/hooks/documents/use-autosave';
import { useDependencies, useServices } from '@/hooks/use-app';
import { useCommand } from '@/hooks/use-command';
import { getUserMessage } from '@/lib/errors';
import { type PhotoFolder, type PhotoFolderDraft, toPhotoFolderDraft } from '@/models/documents/photo-folder';
import { CameraDeniedError, type PhotoSource } from '@/services/documents/photo-folder-service';
import type { ImportProgress } from '@/services/documents/photo-import';

import { DetailsCard } from './details-card';
import { PhotoList } from './photo-list';

function ImportProgressBar({ finishedCount, totalCount }: ImportProgress) {
  const { t } = useTranslation();
  const label = t('documents.photoFolder.importing', { number: finishedCount + 1, total: totalCount });
  return (
    <View className="min-h-14 justify-center gap-2">
      <Text variant="label" isTabular>
        {label}
      </Text>
      <ProgressBar label={label} fraction={finishedCount / totalCount} />
    </View>
  );
}

function ImportErrorBanner({ error }: { error: Error }) {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const action =
    error instanceof CameraDeniedError
      ? { label: t('common.actions.openSettings'), onPress: links.openSystemSettings }
      : undefined;
  return <Banner message={getUserMessage(error)} action={action} />;
}

interface PhotoFolderActionsProps {
  hasPhotos: boolean;
  isAdding: boolean;
  isExporting: boolean;
  onAdd(source: PhotoSource): void;
  onExport(): void;
}

function PhotoFolderActions({ hasPhotos, isAdding, isExporting, onAdd, onExport }: PhotoFolderActionsProps) {
  const { t } = useTranslation();
  const captureProps = {
    icon: Camera,
    label: t('documents.photoFolder.capture'),
    isDisabled: isAdding,
    onPress: () => onAdd('camera'),
  };
  const pickProps = {
    icon: ImagePlus,
    label: t('documents.photoFolder.pick'),
    isDisabled: isAdding,
    onPress: () => onAdd('library'),
  };

  return hasPhotos ? (
    <View className="flex-row gap-2">
      <IconButton variant="inset" className="h-14 w-14" {...captureProps} />
      <IconButton variant="inset" className="h-14 w-14" {...pickProps} />
      <Button
        size="large"
        label={t('documents.pdf.create')}
        isLoading={isExporting}
        className="flex-1 px-2"
        onPress={onExport}
      />
    </View>
  ) : (
    <>
      <Button variant="secondary" {...captureProps} />
      <Button size="large" {...pickProps} />
    </>
  );
}

interface PhotoFolderBuilderProps {
  photoFolder: PhotoFolder;
}

export function PhotoFolderBuilder({ photoFolder }: PhotoFolderBuilderProps) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const form = useForm<PhotoFolderDraft>({ defaultValues: toPhotoFolderDraft(photoFolder) });
  const autosave = useAutosave(form, (draft) => documents.savePhotoFolderDraft(photoFolder, draft));
  const hasPhotos = photoFolder.photos.length > 0;

  const addCommand = useCommand(
    (source: PhotoSource) => documents.addPhotos(photoFolder, source, setProgress).finally(() => setProgress(null)),
    // ImportErrorBanner replaces the toast, because a missing photo must not go unnoticed.
    { onError: () => undefined },
  );
  const exportCommand = useCommand(async () => {
    await autosave.flush();
    await documents.exportPhotoFolder(photoFolder);
  });

  const menu = (
    <DocumentMenu
      kind="photoFolder"
      pdfPath={photoFolder.pdfPath}
      deleteDocument={() => documents.deletePhotoFolder(photoFolder)}
    />
  );
  const footer = (
    <>
      <AutosaveNotice autosave={autosave} />
      {addCommand.error ? <ImportErrorBanner error={addCommand.error} /> : null}
      {progress ? (
        <ImportProgressBar {...progress} />
      ) : (
        <PhotoFolderActions
          hasPhotos={hasPhotos}
          isAdding={addCommand.isPending}
          isExporting={exportCommand.isPending}
          onAdd={addCommand.run}
          onExport={exportCommand.run}
        />
      )}
    </>
  );

  return (
    <Screen title={t('documents.photoFolder.title')} headerActions={menu} footer={footer}>
      <MissingProfileBanner />
      <DetailsCard control={form.control} operationId={photoFolder.operationId} />
      {hasPhotos ? (
        <PhotoList photoFolder={photoFolder} control={form.control} />
      ) : (
        <EmptyState
          icon={Images}
          title={t('documents.photoFolder.emptyTitle')}
          message={t('documents.photoFolder.emptyMessage')}
        />
      )}
    </Screen>
  );
}
