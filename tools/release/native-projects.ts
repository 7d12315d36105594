import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';

import plist from '@expo/plist';

import { runExpo } from './expo-cli';

/** Each permission of the merged Android manifest, with its reason. */
const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'position',
  ACCESS_FINE_LOCATION: 'position',
  ACCESS_NETWORK_STATE: 'map tiles',
  CAMERA: 'photo folders',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which hides the app switcher preview, fails without it',
  FOREGROUND_SERVICE: 'tracking with the screen off',
  FOREGROUND_SERVICE_LOCATION: 'tracking with the screen off',
  INTERNET: 'map tiles and region packs',
  MODIFY_AUDIO_SETTINGS: 'recording',
  POST_NOTIFICATIONS: 'lock screen and watch',
  RECEIVE_BOOT_COMPLETED: 'the persisted jobs that deliver background locations',
  RECORD_AUDIO: 'recording',
  USE_BIOMETRIC: 'app lock',
  USE_FINGERPRINT: 'app lock',
  VIBRATE: 'haptics',
  WAKE_LOCK: 'the notification library',
};

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

function listPermissions(manifest: string, { isRemoved }: { isRemoved: boolean }): string[] {
  const elements = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  return elements
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .flatMap((element) => /permission\.(\w+)"/.exec(element)?.[1] ?? []);
}

function runAutolinking(command: string, platform: string): string {
  return execFileSync('npx', ['expo-modules-autolinking', command, '--platform', platform, '--json'], {
    encoding: 'utf8',
  });
}

/** Gradle merges these into the app's manifest. Libraries that it downloads, such as the Mapbox SDK, are not seen here. */
function readLibraryManifests(): string[] {
  const linkedLibraries = runAutolinking('resolve', 'android') + runAutolinking('react-native-config', 'android');
  const sourceDirectories = [...linkedLibraries.matchAll(/"sourceDir": ?"([^"]*node_modules[^"]*)"/g)].map(
    ([, directory]) => directory,
  );
  return sourceDirectories
    .map((directory) => `${directory}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readText);
}

function checkAndroidProject(): void {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const removedPermissions = listPermissions(manifest, { isRemoved: true });
  const declaredPermissions = [manifest, ...readLibraryManifests()].flatMap((text) =>
    listPermissions(text, { isRemoved: false }),
  );
  const permissions = [...new Set(declaredPermissions)].filter((name) => !removedPermissions.includes(name));
  assert.deepEqual(permissions.sort(), Object.keys(ANDROID_PERMISSIONS));

  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(
    readText('android/app/src/main/res/xml/data_extraction_rules.xml'),
    /<device-transfer>\s*<exclude domain="root"/,
  );
  assert.match(readText('android/gradle.properties'), /expo\.sqlite\.useSQLCipher=true/);
}

function checkIosProject(): void {
  const info = plist.parse(readText('ios/Streifenbuch/Info.plist'));
  const project = readText('ios/Streifenbuch.xcodeproj/project.pbxproj');
  // A build phase of the development client strips its local network text from release builds.
  assert.match(project, /Strip Local Network Keys for Release/);
  const usageKeys = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(usageKeys.sort(), IOS_USAGE_KEYS);
  usageKeys.forEach((key) => assert.match(info[key], /^Streifenbuch /, `${key} must be the app's own German text`));

  assert.deepEqual([...info.UIBackgroundModes].sort(), ['audio', 'location']);
  assert.equal(info.NSSupportsLiveActivities, true);
  assert.match(project, /ExpoWidgetsTarget\.appex/);
  assert.match(readText('ios/Streifenbuch/PrivacyInfo.xcprivacy'), /NSPrivacyAccessedAPICategoryDiskSpace/);

  const podProperties = JSON.parse(readText('ios/Podfile.properties.json'));
  assert.equal(podProperties['expo.sqlite.useSQLCipher'], 'true');
  // expo-widgets writes the extension's target in quotes.
  assert(
    project.includes(`IPHONEOS_DEPLOYMENT_TARGET = "${podProperties['ios.deploymentTarget']}"`),
    'The widget extension must have the deployment target of the pods that it links',
  );
  assert.match(runAutolinking('resolve', 'apple'), /BackupExclusionSubscriber/);
}

/** Generates ios/ and android/, checks them, and deletes them, so that the next development build generates its own. */
export function checkNativeProjects(): void {
  runExpo(['prebuild', '--no-install', '--clean']);
  try {
    checkAndroidProject();
    checkIosProject();
  } finally {
    ['ios', 'android'].forEach((directory) => rmSync(directory, { recursive: true }));
  }
  console.log(
    'Native projects: permissions, background modes, widget target, privacy manifest, encryption and backup rules are as expected',
  );
}
