import type { DatabaseFile } from '@/api/database';
import type { SettingsStorage } from '@/api/device';

import { type NodeConnection, openNodeConnection } from '../../tools/lib/node-database';
import type { FakeHost } from '../fakes/fake-context';
import { nodeCryptography } from './node-cryptography';

function createMemoryStorage(): SettingsStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
    getKeys: () => [...items.keys()],
    clear: () => items.clear(),
  };
}

export interface MemoryDatabaseFile extends DatabaseFile {
  getCallCount(): number;
}

/** Real SQLite in memory, without encryption. Its contents outlive `close`, as those of a file do. */
export function createMemoryDatabaseFile(): MemoryDatabaseFile {
  let connection: NodeConnection | undefined;
  return {
    exists: async () => connection !== undefined,
    async open() {
      connection ??= openNodeConnection(':memory:');
      return { ...connection, close: async () => undefined };
    },
    async delete() {
      await connection?.close();
      connection = undefined;
    },
    getCallCount: () => connection?.getCallCount() ?? 0,
  };
}

export function createNodeHost(): FakeHost {
  return {
    cryptography: nodeCryptography,
    databaseFile: createMemoryDatabaseFile(),
    fileBackend: {
      initialFiles: [],
      saveFile: async () => undefined,
      deleteFile: async () => undefined,
      getUri: (path) => `file:///documents/${path}`,
    },
    settingsStorage: createMemoryStorage(),
    deviceStorage: createMemoryStorage(),
    pickFile: async () => null,
    presentSharedFile: () => undefined,
    restartApp: async () => undefined,
  };
}
