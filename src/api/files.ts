/** Downloads, imports and shared copies. Emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Region packs. They belong to no table row and to no backup. */
export const REGION_DIRECTORY = 'regions';

export interface StoredFile {
  path: string;
  byteCount: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * The app's files. Paths are relative, because the absolute location changes between iOS updates.
 * Writes create missing directories and reject with a StorageFullError when space is lacking.
 */
export interface FileStore {
  /** Returns a URI for images, players and native modules. It is valid until the app restarts: never store it. */
  getUri(path: string): string;
  /** Resolves with null for a missing file. */
  getByteCount(path: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Lists all files below `directory`; the empty string lists the whole store. */
  listFiles(directory: string): Promise<StoredFile[]>;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  /** Replaces the file atomically. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a file that a picker, recorder or printer left in the cache into the store. */
  importFile(sourceUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory with its contents. A missing path is no error. */
  deletePath(path: string): Promise<void>;
  /** Deletes what pickers, recorders and printers left in the system's cache directory. */
  clearCache(): Promise<void>;
}

export interface PickedFile {
  /** A cache copy, for `FileStore.importFile`. */
  uri: string;
  name: string;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Sharing {
  /** Opens the share sheet for a stored file. Also resolves when the user cancels. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
