import { Platform } from 'react-native';

import type { Dependencies, SharedDependencies } from '@/api/dependencies';

import { createAddressAdapters } from './addresses';
import { cryptography } from './cryptography';
import { createDatabaseFile } from './database-file';
import { dateTimePicker } from './date-time-picker';
import { appLifecycle, clipboard, clock, createSettingsStorage, haptics, links, random } from './device';
import { createDocumentAdapters } from './documents';
import { createSharing, filePicker } from './file-exchange';
import { createFileStore } from './file-store';
import { keyStore } from './key-store';
import { createMapAdapters } from './maps';
import { createMapViewAdapters } from './maps/views';
import { createNavigationAdapters } from './navigation';
import { createOperationAdapters } from './operations';
import { createRegionAdapters } from './regions';
import { createSettingsAdapters } from './settings';

export function createDeviceDependencies(): Dependencies {
  const fileStore = createFileStore();
  const shared: SharedDependencies = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    clock,
    random,
    cryptography,
    databaseFile: createDatabaseFile(),
    keyStore,
    settingsStorage: createSettingsStorage(),
    fileStore,
    filePicker,
    sharing: createSharing(fileStore),
    appLifecycle,
    links,
    haptics,
    clipboard,
  };

  return {
    ...shared,
    ...createAddressAdapters(),
    ...createDocumentAdapters(),
    ...createMapAdapters(),
    ...createNavigationAdapters(shared),
    ...createOperationAdapters(shared),
    ...createRegionAdapters(shared),
    ...createSettingsAdapters(shared),
    ...createMapViewAdapters(),
    dateTimePicker,
  };
}
