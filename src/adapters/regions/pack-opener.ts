import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { FileStore } from '@/api/files';
import type { PackOpener } from '@/api/regions/dependencies';

import { wrapSqliteDatabase } from '../sqlite-connection';

export function createPackOpener(fileStore: FileStore): PackOpener {
  return {
    // Without a key, SQLCipher reads the file as plain SQLite.
    async openPackFile(path) {
      const file = new File(fileStore.getUri(path));
      return wrapSqliteDatabase(await openDatabaseAsync(file.name, {}, file.parentDirectory.uri));
    },
    computeSha256: async (bytes) =>
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  };
}
