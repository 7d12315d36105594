import type { SqlExecutor, SqlReader } from '@/api/database';
import type { Photo, PhotoFolder } from '@/models/documents/photo-folder';

type PhotoFolderRow = Omit<PhotoFolder, 'photos' | 'printsCaptureTime'> & { printsCaptureTime: number };

/** Returns the operation's photo folders in the order of creation. */
export async function selectPhotoFolders(database: SqlReader, operationId: string): Promise<PhotoFolder[]> {
  const rows = await database.runQuery<PhotoFolderRow>(
    `SELECT id, operation_id AS operationId, created_at AS createdAt, file_ref AS fileRef, subject,
       photos_per_page AS photosPerPage, prints_capture_time AS printsCaptureTime, pdf_path AS pdfPath
     FROM photo_folders WHERE operation_id = ? ORDER BY rowid`,
    [operationId],
  );
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      printsCaptureTime: row.printsCaptureTime === 1,
      photos: await selectPhotos(database, row.id),
    })),
  );
}

function selectPhotos(database: SqlReader, photoFolderId: string): Promise<Photo[]> {
  return database.runQuery<Photo>(
    `SELECT id, image_path AS path, width_px AS widthPx, height_px AS heightPx, caption, captured_at AS capturedAt
     FROM photos WHERE photo_folder_id = ? ORDER BY sort_index`,
    [photoFolderId],
  );
}

/** Writes the photo folder's own row, without its photos. */
export async function upsertPhotoFolder(database: SqlExecutor, photoFolder: PhotoFolder): Promise<void> {
  await database.runStatement(
    `INSERT INTO photo_folders (id, operation_id, created_at, file_ref, subject, photos_per_page, prints_capture_time)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET file_ref = excluded.file_ref, subject = excluded.subject,
       photos_per_page = excluded.photos_per_page, prints_capture_time = excluded.prints_capture_time`,
    [
      photoFolder.id,
      photoFolder.operationId,
      photoFolder.createdAt,
      photoFolder.fileRef,
      photoFolder.subject,
      photoFolder.photosPerPage,
      Number(photoFolder.printsCaptureTime),
    ],
  );
}

export async function updatePhotoFolderPdfPath(database: SqlExecutor, id: string, pdfPath: string): Promise<void> {
  await database.runStatement('UPDATE photo_folders SET pdf_path = ? WHERE id = ?', [pdfPath, id]);
}

export async function deletePhotoFolderRow(database: SqlExecutor, id: string): Promise<void> {
  await database.runStatement('DELETE FROM photo_folders WHERE id = ?', [id]);
}

export async function appendPhotoRow(database: SqlExecutor, photoFolderId: string, photo: Photo): Promise<void> {
  await database.runStatement(
    `INSERT INTO photos (id, photo_folder_id, sort_index, image_path, width_px, height_px, caption, captured_at)
     VALUES (?, ?, (SELECT coalesce(max(sort_index), -1) + 1 FROM photos WHERE photo_folder_id = ?), ?, ?, ?, ?, ?)`,
    [
      photo.id,
      photoFolderId,
      photoFolderId,
      photo.path,
      photo.widthPx,
      photo.heightPx,
      photo.caption,
      photo.capturedAt,
    ],
  );
}

export async function updatePhotoCaptions(database: SqlExecutor, captionsById: Record<string, string>): Promise<void> {
  await database.runStatement(
    'UPDATE photos SET caption = captions.value FROM json_each(?) AS captions WHERE photos.id = captions.key',
    [JSON.stringify(captionsById)],
  );
}

/** Call it in a transaction. */
export async function movePhotoRow(
  transaction: SqlExecutor,
  photoFolderId: string,
  photoId: string,
  targetIndex: number,
): Promise<void> {
  const photoIds = (await selectPhotos(transaction, photoFolderId)).map(({ id }) => id).filter((id) => id !== photoId);
  photoIds.splice(Math.max(0, targetIndex), 0, photoId);
  await transaction.runStatement(
    'UPDATE photos SET sort_index = (SELECT key FROM json_each(?) WHERE value = photos.id) WHERE photo_folder_id = ?',
    [JSON.stringify(photoIds), photoFolderId],
  );
}

export async function deletePhotoRow(database: SqlExecutor, photoId: string): Promise<void> {
  await database.runStatement('DELETE FROM photos WHERE id = ?', [photoId]);
}
