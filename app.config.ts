import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.hushleaf';
const ICLOUD_CONTAINERS = [`iCloud.${APPLICATION_ID}`];
const PRIMARY_COLOR = '#7434d9';
const SPLASH_IMAGE = './assets/brand/splash-icon.png';

const cameraPermission =
  'Hushleaf uses the camera to scan barcodes, capture quotes and photograph covers.';
const microphonePermission = 'Hushleaf uses the microphone to record your voice notes.';
const photosPermission =
  'Hushleaf uses the photos you pick for quotes, covers and shelf backgrounds.';

/** Required-reason APIs that the app and its statically linked libraries call. */
const API_REASONS_BY_CATEGORY = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  SystemBootTime: ['35F9.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
};

/** Data that the server stores. Usage events are stored without the anonymous ID. */
const COLLECTED_DATA = [
  { type: 'UserID', purpose: 'AppFunctionality', isLinked: true },
  { type: 'PurchaseHistory', purpose: 'AppFunctionality', isLinked: true },
  { type: 'ProductInteraction', purpose: 'Analytics', isLinked: false },
];

const config: ExpoConfig = {
  name: 'Hushleaf',
  slug: 'hushleaf',
  version: '1.0.0',
  scheme: 'hushleaf',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.security.application-groups': [`group.${APPLICATION_ID}`],
      'com.apple.developer.family-controls': true,
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': ICLOUD_CONTAINERS,
      'com.apple.developer.ubiquity-container-identifiers': ICLOUD_CONTAINERS,
      'com.apple.developer.icloud-container-environment': 'Production',
    },
    infoPlist: {
      NSSupportsLiveActivities: true,
      NSSpeechRecognitionUsageDescription:
        'Hushleaf turns your voice notes into searchable text on this phone. Your recordings are not sent anywhere for this.',
      // The share sheet's Save Image action requires it.
      NSPhotoLibraryAddUsageDescription: 'Hushleaf saves the shelf pictures you make to Photos.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS_BY_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, purpose, isLinked }) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: isLinked,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      backgroundImage: './assets/brand/adaptive-icon-background.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
    },
    // Where it is granted, the end-of-session notification and the widget update are exact.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these. Files come from the system pickers, and notifications are local.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    '@bacons/apple-targets',
    '@react-native-community/datetimepicker',
    'expo-asset',
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    // `microphonePermission: false` on either camera plugin would also remove expo-audio's.
    ['expo-camera', { cameraPermission, microphonePermission }],
    'expo-font',
    'expo-image',
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    // The text is English in every locale, so a right-to-left locale must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: PRIMARY_COLOR }],
    // Its own backup rules would exclude the database.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 120,
        backgroundColor: '#fcfcfc',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#0a0a0a' },
      },
    ],
    'expo-sqlite',
    'expo-status-bar',
    './plugins/withAndroidBackupRules',
    './plugins/withoutMlKitMetrics',
  ],
};

export default function getConfig(): ExpoConfig {
  // Expo CLI sets NODE_ENV as it loads the .env files of a build. Earlier calls skip the check.
  if (process.env.NODE_ENV && !/^https?:\/\/\S+$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
      'EXPO_PUBLIC_API_URL must be the URL of the API, such as https://api.example.com',
    );
  }
  return config;
}
