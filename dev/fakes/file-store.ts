import { fromByteArray } from 'base64-js';

import type { FileStore } from '@/api/files';
import { StorageFullError } from '@/lib/errors';

import type { ConditionStore } from './conditions';

const FREE_BYTE_COUNT = 8_000_000_000;

/** Where the fake keeps its files besides memory. */
export interface FileBackend {
  initialFiles: Iterable<[string, Uint8Array]>;
  saveFile(path: string, bytes: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
  getUri(path: string, bytes: Uint8Array): string;
}

export interface FakeFileStore extends FileStore {
  /** Simulates a file that a picker, recorder or printer left in the cache, and returns its URI. */
  createCacheFile(bytes: Uint8Array): string;
  listCacheUris(): string[];
}

function isBelow(path: string, directory: string): boolean {
  return directory === '' || path === directory || path.startsWith(`${directory}/`);
}

/** Doubles the buffer when it is full, so that appending takes linear time, as it does on a disk. */
function appendToBuffer(existingBytes: Uint8Array, bytes: Uint8Array): Uint8Array {
  const byteCount = existingBytes.length + bytes.length;
  let result = new Uint8Array(existingBytes.buffer);
  if (result.length < byteCount) {
    result = new Uint8Array(2 * byteCount);
    result.set(existingBytes);
  }
  result.set(bytes, existingBytes.length);
  return result.subarray(0, byteCount);
}

export function createFakeFileStore(conditions: ConditionStore, backend: FileBackend): FakeFileStore {
  const files = new Map(backend.initialFiles);
  const cacheFiles = new Map<string, Uint8Array>();

  function readFile(path: string): Uint8Array {
    const bytes = files.get(path);
    if (bytes === undefined) {
      throw new Error(`No file at path "${path}"`);
    }
    return bytes;
  }

  async function saveFile(path: string, bytes: Uint8Array): Promise<void> {
    files.set(path, bytes);
    await backend.saveFile(path, bytes);
  }

  function assertFreeSpace(byteCount: number): void {
    if (conditions.getState().isStorageFull) {
      throw new StorageFullError(byteCount, 0);
    }
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    assertFreeSpace(bytes.length);
    await saveFile(path, new Uint8Array(bytes));
  }

  async function deletePath(deletedPath: string): Promise<void> {
    for (const path of [...files.keys()].filter((candidate) => isBelow(candidate, deletedPath))) {
      files.delete(path);
      await backend.deleteFile(path);
    }
  }

  return {
    getUri: (path) => backend.getUri(path, files.get(path) ?? new Uint8Array()),
    getByteCount: async (path) => files.get(path)?.length ?? null,
    getFreeByteCount: async () => (conditions.getState().isStorageFull ? 0 : FREE_BYTE_COUNT),
    listFiles: async (directory) =>
      [...files]
        .filter(([path]) => isBelow(path, directory))
        .map(([path, bytes]) => ({ path, byteCount: bytes.length })),
    readBytes: async (path, range) => readFile(path).slice(range?.offset, range && range.offset + range.length),
    readBase64: async (path) => fromByteArray(readFile(path)),
    writeBytes,
    async appendBytes(path, bytes) {
      assertFreeSpace(bytes.length);
      await saveFile(path, appendToBuffer(files.get(path) ?? new Uint8Array(), bytes));
    },
    async importFile(sourceUri, path) {
      // The browser's own pickers return blob URLs.
      const bytes = cacheFiles.get(sourceUri) ?? new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
      await writeBytes(path, bytes);
      cacheFiles.delete(sourceUri);
    },
    copyFile: async (sourcePath, targetPath) => writeBytes(targetPath, readFile(sourcePath)),
    async moveFile(sourcePath, targetPath) {
      await saveFile(targetPath, readFile(sourcePath));
      await deletePath(sourcePath);
    },
    deletePath,
    clearCache: async () => cacheFiles.clear(),
    createCacheFile(bytes) {
      const uri = `cache:///${crypto.randomUUID()}`;
      cacheFiles.set(uri, bytes);
      return uri;
    },
    listCacheUris: () => [...cacheFiles.keys()],
  };
}
