import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const IDENTIFIER = 'app.stillseal';
const BLUE = '#0069B4';
const MAX_SHARED_PHOTOS = 100;

const USAGE = {
  en: {
    NSPhotoLibraryUsageDescription:
      'Stillseal opens the photos that you choose, to clean, protect or verify them on this device.',
    NSPhotoLibraryAddUsageDescription:
      'Stillseal adds the cleaned or protected copy to your library.'
  },
  fr: {
    NSPhotoLibraryUsageDescription:
      'Stillseal ouvre les photos que vous choisissez pour les nettoyer, les protéger ou les vérifier sur cet appareil.',
    NSPhotoLibraryAddUsageDescription:
      'Stillseal ajoute la copie nettoyée ou protégée à votre photothèque.'
  }
};

/** Libraries add permissions of their own when the manifests merge, unless these are struck out. */
const BLOCKED_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'ACCESS_MEDIA_LOCATION',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED'
];

export default {
  name: 'Stillseal',
  slug: 'stillseal',
  scheme: 'stillseal',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: { en: { ios: USAGE.en }, fr: { ios: USAGE.fr } },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    // Android's theme follows the system as it is, and would need expo-system-ui for this key.
    userInterfaceStyle: 'automatic',
    config: { usesNonExemptEncryption: false },
    infoPlist: USAGE.en
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map(name => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE
    }
  },
  plugins: [
    'expo-router',
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: Object.keys(USAGE) }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-media-library', { granularPermissions: [], preventAutomaticLimitedAccessAlert: true }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BLUE }
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${IDENTIFIER}`,
          activationRule: { supportsImageWithMaxCount: MAX_SHARED_PHOTOS }
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['image/*'],
          multipleShareMimeTypes: ['image/*']
        }
      }
    ],
    './plugins/withShareSheetName',
    './plugins/withNoDataExtraction',
    './plugins/withDebugInternet',
    './plugins/withLargeHeap'
  ]
} satisfies ExpoConfig;
