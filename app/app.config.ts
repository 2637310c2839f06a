import type { ExpoConfig } from 'expo/config';

const { OTAYORI_APP_ID = 'org.otayori.app', OTAYORI_SERVER_URL, EAS_PROJECT_ID, GOOGLE_SERVICES_JSON } = process.env;
const { ADMOB_ANDROID_APP_ID, ADMOB_IOS_APP_ID } = process.env;

const PAPER = '#faf7f2';
const NIGHT = '#161513';
const MOST_SHARED_FILES = 50;
const SHARED_TYPES = ['image/*', 'application/pdf'];

const PURPOSES = {
  camera: 'Otayori uses the camera to photograph school notices.',
  photos: 'Otayori reads the photos and screenshots of notices that you choose.',
  localNetwork: 'Otayori connects to your family’s own server on this network.',
};

const admob: NonNullable<ExpoConfig['plugins']> =
  ADMOB_ANDROID_APP_ID || ADMOB_IOS_APP_ID
    ? [
        [
          'react-native-google-mobile-ads',
          { androidAppId: ADMOB_ANDROID_APP_ID, iosAppId: ADMOB_IOS_APP_ID, delayAppMeasurementInit: true },
        ],
      ]
    : [];

export default {
  name: 'Otayori',
  slug: 'otayori',
  version: '0.1.0',
  scheme: 'otayori',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    ja: {
      ios: {
        CFBundleDisplayName: 'おたより',
        NSCameraUsageDescription: 'おたよりを撮影するためにカメラを使います。',
        NSPhotoLibraryUsageDescription: '選んだおたよりの写真やスクリーンショットを読み取ります。',
        NSLocalNetworkUsageDescription: '同じネットワークにある家族のサーバーに接続します。',
      },
      android: { app_name: 'おたより' },
    },
  },
  ios: {
    bundleIdentifier: OTAYORI_APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP is allowed to addresses on the home network only.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: PURPOSES.localNetwork,
    },
  },
  android: {
    package: OTAYORI_APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A backup would carry the family's notices off the device, and could not carry the credential with them.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PAPER },
    // The system's pickers need none of these, but libraries and the template ask for them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', bundler: 'metro' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-camera', { cameraPermission: PURPOSES.camera, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { photosPermission: PURPOSES.photos, cameraPermission: PURPOSES.camera, microphonePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', defaultChannel: 'family', enableBackgroundRemoteNotifications: true },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: PAPER, dark: { backgroundColor: NIGHT } },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          activationRule: {
            supportsText: true,
            supportsImageWithMaxCount: MOST_SHARED_FILES,
            supportsFileWithMaxCount: MOST_SHARED_FILES,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: [...SHARED_TYPES, 'text/plain'],
          multipleShareMimeTypes: SHARED_TYPES,
        },
      },
    ],
    // Android cannot allow plain HTTP for private addresses alone, so the app draws that line: see src/data/server/address.ts.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    'expo-background-task',
    'expo-sqlite',
    ...admob,
  ],
  extra: { serverUrl: OTAYORI_SERVER_URL, eas: EAS_PROJECT_ID ? { projectId: EAS_PROJECT_ID } : undefined },
} satisfies ExpoConfig;
