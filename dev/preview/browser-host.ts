import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { del, entries, set } from 'idb-keyval';

import { cryptography } from '@/adapters/cryptography';
import { filePicker } from '@/adapters/file-exchange';
import { wrapSqliteDatabase } from '@/adapters/sqlite-connection';
import type { DatabaseFile } from '@/api/database';
import type { SettingsStorage } from '@/api/device';

import type { FakeHost, SharedFile } from '../fakes/fake-context';
import type { FileBackend } from '../fakes/file-store';

const DATABASE_NAME = 'streifenbuch.db';

function createBlobUrl(bytes: Uint8Array, type?: string): string {
  return URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type }));
}

async function loadFileBackend(): Promise<FileBackend> {
  const blobUrls = new WeakMap<Uint8Array, string>();
  return {
    initialFiles: await entries<string, Uint8Array>(),
    saveFile: set,
    deleteFile: del,
    getUri(_path, bytes) {
      const url = blobUrls.get(bytes) ?? createBlobUrl(bytes);
      blobUrls.set(bytes, url);
      return url;
    },
  };
}

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  Object.assign(document.createElement('a'), { href: createBlobUrl(bytes, mimeType), download: name }).click();
}

function createPrefixedStorage(prefix: string): SettingsStorage {
  const getKeys = () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    getKeys,
    clear: () => getKeys().forEach((key) => localStorage.removeItem(prefix + key)),
  };
}

/** The browser's SQLite has no encryption and no way to ask whether a file exists. */
function createBrowserDatabaseFile(storage: SettingsStorage): DatabaseFile {
  return {
    exists: async () => storage.getItem('has-database') !== null,
    async open() {
      storage.setItem('has-database', 'true');
      return wrapSqliteDatabase(await openDatabaseAsync(DATABASE_NAME));
    },
    async delete() {
      await deleteDatabaseAsync(DATABASE_NAME);
      storage.removeItem('has-database');
    },
  };
}

export async function loadBrowserHost(): Promise<FakeHost> {
  const deviceStorage = createPrefixedStorage('device/');
  return {
    cryptography,
    databaseFile: createBrowserDatabaseFile(deviceStorage),
    fileBackend: await loadFileBackend(),
    settingsStorage: createPrefixedStorage('settings/'),
    deviceStorage,
    pickFile: filePicker.pickFile,
    presentSharedFile: downloadFile,
    restartApp: async () => location.assign('/'),
  };
}
