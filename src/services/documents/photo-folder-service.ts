import type { PickedPhoto } from '@/api/documents/dependencies';
import { UserError } from '@/lib/errors';
import { formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatFullAddress } from '@/models/archive/address-text';
import {
  MAX_PHOTO_COUNT,
  type Photo,
  type PhotoFolder,
  type PhotoFolderDetails,
  type PhotoFolderDraft,
} from '@/models/documents/photo-folder';
import { buildPhotoFolderBlocks } from '@/models/documents/photo-folder-blocks';
import { formatOfficerName } from '@/models/documents/profile';
import {
  appendPhotoRow,
  deletePhotoFolderRow,
  deletePhotoRow,
  movePhotoRow,
  selectPhotoFolders,
  updatePhotoCaptions,
  updatePhotoFolderPdfPath,
  upsertPhotoFolder,
} from '@/repositories/documents/photo-folder-repository';
import { selectProfile } from '@/repositories/documents/profile-repository';
import type { ServiceContext } from '@/services/service-context';

import { type DocumentRef, findOperation, getDocumentDirectory, requireOperation } from './document-ref';
import { exportPdf } from './pdf-export';
import { createTooManyPhotosError, importPhotos, type ImportProgress } from './photo-import';

/** Holds the `DocumentRef` of the photo folder whose camera or picker is open. */
const PENDING_PHOTO_FOLDER_KEY = 'documents.pendingPhotoFolder';

export type PhotoSource = 'library' | 'camera';

export class CameraDeniedError extends UserError {
  constructor() {
    super('The camera permission is denied', t('documents.photoFolder.errors.cameraDenied'));
  }
}

export interface PhotoFolderService {
  listPhotoFolders(operationId: string): Promise<PhotoFolder[]>;
  /** An unknown `ref.id` gives a prefilled photo folder that is stored by its first change. Null means an unknown operation. */
  openPhotoFolder(ref: DocumentRef): Promise<PhotoFolder | null>;
  savePhotoFolderDraft(ref: DocumentRef, draft: PhotoFolderDraft): Promise<void>;
  addPhotos(ref: DocumentRef, source: PhotoSource, onProgress?: (progress: ImportProgress) => void): Promise<void>;
  /** Adds the photos of a camera or picker during which Android destroyed the app. */
  recoverPendingPhotos(): Promise<void>;
  movePhoto(ref: DocumentRef, photoId: string, targetIndex: number): Promise<void>;
  /** The file stays until the next launch, for `restorePhoto`. */
  removePhoto(photoId: string): Promise<void>;
  restorePhoto(ref: DocumentRef, photo: Photo, index: number): Promise<void>;
  exportPhotoFolder(ref: DocumentRef): Promise<void>;
  deletePhotoFolder(ref: DocumentRef): Promise<void>;
}

export function createPhotoFolderService(context: ServiceContext): PhotoFolderService {
  const { database, fileStore, clock, photoPicker, settingsStorage } = context;

  async function openPhotoFolder({ id, operationId }: DocumentRef): Promise<PhotoFolder | null> {
    const photoFolder = (await selectPhotoFolders(database, operationId)).find((candidate) => candidate.id === id);
    if (photoFolder) return photoFolder;
    const operation = await findOperation(context, operationId);
    if (!operation) return null;
    const details: PhotoFolderDetails = {
      fileRef: null,
      subject: operation.reason,
      photosPerPage: 2,
      printsCaptureTime: true,
    };
    return { id, operationId, ...details, createdAt: clock.getNow().toISOString(), photos: [], pdfPath: null };
  }

  async function requirePhotoFolder(ref: DocumentRef): Promise<PhotoFolder> {
    const photoFolder = await openPhotoFolder(ref);
    if (!photoFolder) throw new Error(`No operation has operationId "${ref.operationId}"`);
    return photoFolder;
  }

  async function requestPhotos({ id, operationId, photos }: PhotoFolder, source: PhotoSource): Promise<PickedPhoto[]> {
    if (photos.length >= MAX_PHOTO_COUNT) throw createTooManyPhotosError(photos.length + 1);
    if (source === 'camera' && !(await photoPicker.requestCameraPermission())) throw new CameraDeniedError();
    settingsStorage.setItem(PENDING_PHOTO_FOLDER_KEY, JSON.stringify({ id, operationId }));
    try {
      return await (source === 'camera'
        ? photoPicker.capturePhoto()
        : photoPicker.pickPhotos(MAX_PHOTO_COUNT - photos.length));
    } finally {
      settingsStorage.removeItem(PENDING_PHOTO_FOLDER_KEY);
    }
  }

  /** Stores a new photo folder, so that photos can refer to it. */
  async function storePhotoFolder(ref: DocumentRef): Promise<PhotoFolder> {
    const photoFolder = await requirePhotoFolder(ref);
    await upsertPhotoFolder(database, photoFolder);
    return photoFolder;
  }

  return {
    listPhotoFolders: (operationId) => selectPhotoFolders(database, operationId),
    openPhotoFolder,

    async savePhotoFolderDraft(ref, { captionsById, ...details }) {
      await upsertPhotoFolder(database, { ...(await requirePhotoFolder(ref)), ...details });
      await updatePhotoCaptions(database, captionsById);
    },

    async addPhotos(ref, source, onProgress) {
      const sources = await requestPhotos(await requirePhotoFolder(ref), source);
      if (sources.length === 0) return;
      const defaultCapturedAt = source === 'camera' ? clock.getNow().toISOString() : null;
      await importPhotos(context, { photoFolder: await storePhotoFolder(ref), sources, defaultCapturedAt, onProgress });
    },

    async recoverPendingPhotos() {
      const refJson = settingsStorage.getItem(PENDING_PHOTO_FOLDER_KEY);
      if (refJson === null) return;
      settingsStorage.removeItem(PENDING_PHOTO_FOLDER_KEY);
      const sources = await photoPicker.getPendingPhotos();
      if (sources.length === 0) return;
      await importPhotos(context, {
        photoFolder: await storePhotoFolder(JSON.parse(refJson)),
        sources,
        defaultCapturedAt: null,
      });
    },

    movePhoto: (ref, photoId, targetIndex) =>
      database.runTransaction((transaction) => movePhotoRow(transaction, ref.id, photoId, targetIndex)),
    removePhoto: (photoId) => deletePhotoRow(database, photoId),
    restorePhoto: (ref, photo, index) =>
      database.runTransaction(async (transaction) => {
        await appendPhotoRow(transaction, ref.id, photo);
        await movePhotoRow(transaction, ref.id, photo.id, index);
      }),

    async exportPhotoFolder(ref) {
      const photoFolder = await requirePhotoFolder(ref);
      if (photoFolder.photos.length === 0) {
        throw new UserError(
          `The photo folder with id "${ref.id}" has no photos`,
          t('documents.photoFolder.errors.empty'),
        );
      }
      const operation = await requireOperation(context, ref.operationId);
      const fileRef = photoFolder.fileRef ?? operation.fileRef;
      const coverFields = [
        { label: t('documents.photoFolder.pdf.location'), value: formatFullAddress(operation.address) },
        { label: t('documents.photoFolder.pdf.operationStart'), value: formatDateTime(operation.startedAt) },
        { label: t('documents.photoFolder.pdf.photoCount'), value: String(photoFolder.photos.length) },
        { label: t('documents.photoFolder.pdf.author'), value: formatOfficerName(await selectProfile(database)) },
        { label: t('documents.photoFolder.pdf.createdAt'), value: formatDateTime(clock.getNow()) },
      ];
      const dataUris: string[] = [];
      for (const { path } of photoFolder.photos) {
        dataUris.push(`data:image/jpeg;base64,${await fileStore.readBase64(path)}`);
      }
      await exportPdf(context, {
        title: t('documents.photoFolder.title'),
        subtitle: photoFolder.subject,
        fileName: `${t('documents.photoFolder.title')} ${fileRef}`,
        references: { fileRef, caseNumber: operation.caseNumber },
        blocks: buildPhotoFolderBlocks(photoFolder, coverFields, dataUris),
        outputDirectory: getDocumentDirectory(ref),
        onStored: (path) => updatePhotoFolderPdfPath(database, ref.id, path),
      });
    },

    async deletePhotoFolder(ref) {
      await deletePhotoFolderRow(database, ref.id);
      await fileStore.deletePath(getDocumentDirectory(ref));
    },
  };
}
