import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type ByteRange, type FileStore, type StoredFile, TEMPORARY_DIRECTORY } from '@/api/files';
import { StorageFullError } from '@/lib/errors';
import { createYielder, type YieldIfDue } from '@/lib/progress';

/** Left free so that the database can still grow. */
const RESERVED_BYTE_COUNT = 20_000_000;

/** Where Expo's modules leave users' files. The rest of the cache holds assets and files of the system. */
const MODULE_CACHE_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

// expo-file-system has no error code for a full disk, so space is checked first and the size afterwards.
function assertFreeSpace(byteCount: number): void {
  if (Paths.availableDiskSpace < byteCount + RESERVED_BYTE_COUNT) {
    throw new StorageFullError(byteCount, Paths.availableDiskSpace);
  }
}

function assertByteCount(file: File, expectedByteCount: number): void {
  if (file.size !== expectedByteCount) {
    throw new StorageFullError(expectedByteCount, Paths.availableDiskSpace);
  }
}

function readRange(file: File, { offset, length }: ByteRange): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

// Every call here blocks JavaScript, and an archive holds thousands of files.
async function listDirectory(directory: Directory, path: string, yieldIfDue: YieldIfDue): Promise<StoredFile[]> {
  await yieldIfDue();
  const files: StoredFile[] = [];
  for (const entry of directory.exists ? directory.list() : []) {
    // iOS lists names in NFD, and rows hold them in NFC.
    const name = entry.name.normalize('NFC');
    const entryPath = path ? `${path}/${name}` : name;
    if (entry instanceof Directory) {
      files.push(...(await listDirectory(entry, entryPath, yieldIfDue)));
    } else {
      files.push({ path: entryPath, byteCount: entry.size });
    }
  }
  return files;
}

export function createFileStore(): FileStore {
  const root = new Directory(Paths.document, 'store');

  function prepareFile(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  async function replaceFile(path: string, byteCount: number, write: (file: File) => void | Promise<void>) {
    assertFreeSpace(byteCount);
    const partialFile = prepareFile(`${TEMPORARY_DIRECTORY}/${randomUUID()}`);
    await write(partialFile);
    assertByteCount(partialFile, byteCount);
    await partialFile.move(prepareFile(path), { overwrite: true });
  }

  return {
    getUri: (path) => new File(root, path).uri,
    async getByteCount(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },
    getFreeByteCount: async () => Math.max(0, Paths.availableDiskSpace - RESERVED_BYTE_COUNT),
    listFiles: (path) => listDirectory(new Directory(root, path), path, createYielder()),
    readBytes: async (path, range) => (range ? readRange(new File(root, path), range) : new File(root, path).bytes()),
    readBase64: (path) => new File(root, path).base64(),
    writeBytes: (path, bytes) => replaceFile(path, bytes.length, (file) => file.write(bytes)),
    async appendBytes(path, bytes) {
      assertFreeSpace(bytes.length);
      const file = prepareFile(path);
      const previousByteCount = file.exists ? file.size : 0;
      file.write(bytes, { append: true });
      assertByteCount(file, previousByteCount + bytes.length);
    },
    importFile: (sourceUri, path) => new File(sourceUri).move(prepareFile(path), { overwrite: true }),
    copyFile(sourcePath, targetPath) {
      const source = new File(root, sourcePath);
      return replaceFile(targetPath, source.size, (file) => source.copy(file));
    },
    moveFile: (sourcePath, targetPath) => new File(root, sourcePath).move(prepareFile(targetPath), { overwrite: true }),
    async deletePath(path) {
      const { exists, isDirectory } = Paths.info(Paths.join(root, path));
      if (exists) {
        (isDirectory ? new Directory(root, path) : new File(root, path)).delete();
      }
    },
    async clearCache() {
      const directories = MODULE_CACHE_NAMES.map((name) => new Directory(Paths.cache, name));
      directories.filter((directory) => directory.exists).forEach((directory) => directory.delete());
    },
  };
}
