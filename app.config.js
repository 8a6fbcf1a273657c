const { version } = require('./package.json');

const { env } = process;

const APPLICATION_ID = env.APPLICATION_ID ?? 'au.landside.driver';
const BACKGROUND_COLOR = '#0A0A0F';

const PERMISSION_TEXTS = {
  locationWhenInUse: 'Landside uses your location to find nearby airport orders and to guide you.',
  locationAlways:
    'Landside uses your location while you’re online or on a trip, so offers reach you when your phone is locked.',
  microphone: 'Landside records trip audio for your safety, only if you turn recording on.',
  camera: 'Landside uses the camera to photograph your licence and vehicle documents.',
  photos: 'Landside lets you choose photos of your licence and vehicle documents.',
};

// Firebase's plugins fail without the service files, so a build without them omits Firebase.
const isFirebaseLinked = Boolean(env.GOOGLE_SERVICES_JSON || env.GOOGLE_SERVICE_INFO_PLIST);
const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

/** A build without these settings would install, and then have no server or no map. */
function validateBuildSettings() {
  const mapKeyName = `GOOGLE_MAPS_${env.EAS_BUILD_PLATFORM.toUpperCase()}_API_KEY`;
  if (!env[mapKeyName]) throw new Error(`${mapKeyName} is required`);
  const isRelease = env.EAS_BUILD_PROFILE !== 'development';
  if (isRelease && !env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${env.EXPO_PUBLIC_API_URL} must start with https://`);
  }
}

if (env.EAS_BUILD_PLATFORM) validateBuildSettings();

module.exports = {
  name: 'Landside',
  slug: 'landside',
  // The card gateway's form returns to the app through this scheme.
  scheme: 'landside',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: env.GOOGLE_SERVICE_INFO_PLIST,
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
    // Lets flight changes and leave-by reminders through the Driving focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: env.GOOGLE_SERVICES_JSON,
    // The cache holds passengers' addresses, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // expo-task-manager schedules persisted jobs, which crash without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { isFirebaseLinked, eas: { projectId: env.EAS_PROJECT_ID } },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.locationWhenInUse,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.locationAlways,
        locationAlwaysPermission: PERMISSION_TEXTS.locationAlways,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: PERMISSION_TEXTS.microphone,
        enableBackgroundRecording: true,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-camera', { cameraPermission: PERMISSION_TEXTS.camera, barcodeScannerEnabled: false }],
    ['expo-image-picker', { photosPermission: PERMISSION_TEXTS.photos }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    [
      'expo-build-properties',
      {
        // Notifee ships its Android library in its npm package. The path is from android/app.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        ios: isFirebaseLinked
          ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
          : {},
      },
    ],
    ...(isFirebaseLinked ? firebasePlugins : []),
  ],
};
