import type { FileStore } from '@/api/files';

export interface TrackedFileStore extends FileStore {
  /** The targets of all writes since this launch. */
  writtenPaths: ReadonlySet<string>;
}

/** Lets the clean-up tell an orphan from a new file whose row is about to follow. */
export function trackWrittenPaths(fileStore: FileStore): TrackedFileStore {
  const writtenPaths = new Set<string>();

  function trackPath(path: string): string {
    writtenPaths.add(path);
    return path;
  }

  return {
    ...fileStore,
    writtenPaths,
    writeBytes: (path, bytes) => fileStore.writeBytes(trackPath(path), bytes),
    appendBytes: (path, bytes) => fileStore.appendBytes(trackPath(path), bytes),
    importFile: (sourceUri, path) => fileStore.importFile(sourceUri, trackPath(path)),
    copyFile: (sourcePath, targetPath) => fileStore.copyFile(sourcePath, trackPath(targetPath)),
    moveFile: (sourcePath, targetPath) => fileStore.moveFile(sourcePath, trackPath(targetPath)),
  };
}
