export type SettingsDependencies = object;
