import type { AddressDependencies } from './addresses/dependencies';
import type { Cryptography } from './cryptography';
import type { DatabaseFile, KeyStore } from './database';
import type { DateTimePicker } from './date-time-picker';
import type { AppLifecycle, Clipboard, Clock, Haptics, Links, RandomSource, SettingsStorage } from './device';
import type { DocumentDependencies } from './documents/dependencies';
import type { FilePicker, FileStore, Sharing } from './files';
import type { MapDependencies, MapViewDependencies } from './maps/dependencies';
import type { NavigationDependencies } from './navigation/dependencies';
import type { OperationDependencies } from './operations/dependencies';
import type { RegionDependencies } from './regions/dependencies';
import type { SettingsDependencies } from './settings/dependencies';

/** What every domain may use. */
export interface SharedDependencies {
  platform: 'ios' | 'android';
  clock: Clock;
  random: RandomSource;
  cryptography: Cryptography;
  databaseFile: DatabaseFile;
  keyStore: KeyStore;
  settingsStorage: SettingsStorage;
  fileStore: FileStore;
  filePicker: FilePicker;
  sharing: Sharing;
  appLifecycle: AppLifecycle;
  links: Links;
  haptics: Haptics;
  clipboard: Clipboard;
}

/** Everything that services need. Free of React, so that tools can supply it under Node. */
export type ServiceDependencies = SharedDependencies &
  AddressDependencies &
  DocumentDependencies &
  MapDependencies &
  NavigationDependencies &
  OperationDependencies &
  RegionDependencies &
  SettingsDependencies;

type ViewDependencies = MapViewDependencies & { dateTimePicker: DateTimePicker };

export type Dependencies = ServiceDependencies & ViewDependencies;
