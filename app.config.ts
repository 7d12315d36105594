import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';

const ENVIRONMENTS = {
  development: { name: 'Streifenbuch Dev', identifier: 'de.streifenbuch.app.development', scheme: 'streifenbuch-dev' },
  preview: { name: 'Streifenbuch Test', identifier: 'de.streifenbuch.app.preview', scheme: 'streifenbuch-test' },
  production: { name: 'Streifenbuch', identifier: 'de.streifenbuch.app', scheme: 'streifenbuch' },
};

const environment = z.enum(['development', 'preview', 'production']).default('development').parse(process.env.APP_ENV);
const { name, identifier, scheme } = ENVIRONMENTS[environment];

// Without a token, Mapbox draws no map, not even from a region pack.
if (process.env.EAS_BUILD && environment === 'production' && !process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN) {
  throw new Error('EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN must be set for a production build');
}

const BRAND_COLOR = '#0F172B';

const FONTS = Object.entries({ 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' }).map(
  ([weight, style]) => ({
    weight: Number(weight),
    path: `node_modules/@expo-google-fonts/inter/${weight}${style}/Inter_${weight}${style}.ttf`,
  }),
);

const PERMISSION_TEXTS = {
  location:
    'Streifenbuch zeigt den eigenen Standort, führt zum Einsatzort und protokolliert die Anfahrt – auch bei gesperrtem Bildschirm.',
  // The App Store demands this text because expo-location links the motion framework.
  motion: 'Streifenbuch wertet keine Bewegungsdaten aus; die Standortfunktion des Systems kann sie nutzen.',
  microphone: 'Streifenbuch nimmt Sprachnotizen zur Täterbeschreibung auf. Sie bleiben auf diesem Gerät.',
  camera: 'Streifenbuch nimmt Lichtbilder für die Lichtbildmappe auf, ohne sie in der Galerie zu speichern.',
  photos: 'Streifenbuch übernimmt die ausgewählten Bilder in die Lichtbildmappe.',
  faceId: 'Streifenbuch schützt Einsatz- und Zeugendaten mit Face ID.',
};

/** The codes of Apple's "required reason" APIs that the app and its statically linked libraries call. */
const IOS_API_REASONS = {
  // Checking for free space before a write, and showing it to the user.
  DiskSpace: ['E174.1', '85F4.1'],
  // Files in the app's container: SQLite, MMKV and the file store.
  FileTimestamp: ['C617.1'],
  // Measuring elapsed time.
  SystemBootTime: ['35F9.1'],
  // The app's own defaults, and those of the App Group, which hold the layout of the Live Activity.
  UserDefaults: ['CA92.1', '1C8F.1'],
};

/** Declared by libraries or the template, and not used by the app. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name,
  slug: 'streifenbuch',
  version,
  scheme,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: identifier,
    // The watch layout needs iOS 18. The widget extension takes its target from this key.
    deploymentTarget: '18.0',
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(IOS_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
    infoPlist: {
      CFBundleDevelopmentRegion: 'de',
      // Spoken directions continue while the phone is locked.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager delivers locations through persisted jobs, which crash without RECEIVE_BOOT_COMPLETED.
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((permission) => `android.permission.${permission}`),
  },
  plugins: [
    './plugins/with-data-extraction-rules',
    './plugins/with-map-glyphs',
    ['./plugins/with-notification-icon', './assets/emblem.png'],
    './plugins/without-background-fetch',
    'expo-router',
    ['expo-dev-client', { addGeneratedScheme: environment === 'development' }],
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR }],
    [
      'expo-font',
      {
        ios: { fonts: FONTS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: FONTS }] },
      },
    ],
    // Below Android 10, taking a photo needs a storage permission.
    ['expo-build-properties', { android: { minSdkVersion: 29 }, ios: { enableSceneSupport: true } }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: PERMISSION_TEXTS.faceId }],
    ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.faceId }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        // Never requested, but the App Store demands a text because the library references the call.
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysPermission: false,
        motionUsagePermission: PERMISSION_TEXTS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/emblem.png',
      },
    ],
    ['expo-audio', { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        photosPermission: PERMISSION_TEXTS.photos,
        microphonePermission: PERMISSION_TEXTS.microphone,
      },
    ],
    ['expo-widgets', { bundleIdentifier: `${identifier}.widgets`, groupIdentifier: `group.${identifier}` }],
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
  ],
};

export default config;
