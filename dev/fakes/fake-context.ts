import type { Cryptography } from '@/api/cryptography';
import type { DatabaseFile } from '@/api/database';
import type { SharedDependencies } from '@/api/dependencies';
import type { AppLifecycle, Clipboard, Links, SettingsStorage } from '@/api/device';
import type { FilePicker, PickedFile, Sharing } from '@/api/files';
import { createEmitter } from '@/lib/emitter';

import { createFakeClock, type FakeClock } from './clock';
import { type ConditionStore, createConditionStore } from './conditions';
import { applyDatabaseConditions } from './database-file';
import { createFakeFileStore, type FakeFileStore, type FileBackend } from './file-store';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The shared dependencies as fakes, with what tests and the panel need to steer and observe them. */
export interface FakeContext extends SharedDependencies {
  conditions: ConditionStore;
  /** Survives "Alle Daten löschen", like the rest of the phone. */
  deviceStorage: SettingsStorage;
  clock: FakeClock;
  fileStore: FakeFileStore;
  filePicker: FilePicker & { setNextFile(name: string, bytes: Uint8Array): void };
  sharing: Sharing & { sharedFiles: SharedFile[] };
  links: Links & { openedUrls: string[] };
  clipboard: Clipboard & { copiedTexts: string[] };
  appLifecycle: AppLifecycle & { setInForeground(isInForeground: boolean): void };
}

/** What differs between the browser and Node. */
export interface FakeHost {
  cryptography: Cryptography;
  databaseFile: DatabaseFile;
  fileBackend: FileBackend;
  settingsStorage: SettingsStorage;
  deviceStorage: SettingsStorage;
  pickFile(): Promise<PickedFile | null>;
  presentSharedFile(file: SharedFile): void;
  restartApp(): Promise<void>;
}

const SYSTEM_SETTINGS_URL = 'app-settings:';

function createFakeLifecycle(host: FakeHost): FakeContext['appLifecycle'] {
  const changes = createEmitter<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe: changes.subscribe,
    restartApp: host.restartApp,
    setInForeground(value) {
      isInForeground = value;
      changes.emit(value);
    },
  };
}

export function createFakeContext(host: FakeHost): FakeContext {
  const { deviceStorage } = host;
  const conditions = createConditionStore(deviceStorage);
  const fileStore = createFakeFileStore(conditions, host.fileBackend);
  const nextFiles: PickedFile[] = [];
  const sharedFiles: SharedFile[] = [];
  const openedUrls: string[] = [];
  const copiedTexts: string[] = [];

  return {
    platform: 'ios',
    conditions,
    deviceStorage,
    clock: createFakeClock(conditions),
    random: {
      createId: () => crypto.randomUUID(),
      createBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    cryptography: host.cryptography,
    databaseFile: applyDatabaseConditions(host.databaseFile, conditions),
    keyStore: {
      getKey: async () => deviceStorage.getItem('database-key'),
      setKey: async (key) => deviceStorage.setItem('database-key', key),
      deleteKey: async () => deviceStorage.removeItem('database-key'),
    },
    settingsStorage: host.settingsStorage,
    fileStore,
    filePicker: {
      pickFile: async () => nextFiles.shift() ?? host.pickFile(),
      setNextFile: (name, bytes) => nextFiles.push({ name, uri: fileStore.createCacheFile(bytes) }),
    },
    sharing: {
      sharedFiles,
      async shareFile(path, mimeType) {
        const file = { name: path.slice(path.lastIndexOf('/') + 1), mimeType, bytes: await fileStore.readBytes(path) };
        sharedFiles.push(file);
        host.presentSharedFile(file);
      },
    },
    links: {
      openedUrls,
      openUrl: async (url) => void openedUrls.push(url),
      openSystemSettings: async () => void openedUrls.push(SYSTEM_SETTINGS_URL),
    },
    clipboard: { copiedTexts, copyText: async (text) => void copiedTexts.push(text) },
    haptics: { playFeedback: () => undefined },
    appLifecycle: createFakeLifecycle(host),
  };
}
