import { execFileSync } from 'node:child_process';

const MAP_KEYS = {
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-map-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-map-key',
};

/** The manifest and Info.plist that `expo prebuild` would write, computed with no native SDK. */
function introspectNativeProjects() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, ...MAP_KEYS, EXPO_NO_DOTENV: '1' },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function loadWithEnvironment(modulePath, env) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', env);
  return require(modulePath);
}

afterEach(() => jest.restoreAllMocks());

describe('the native projects', () => {
  const { manifest, infoPlist } = introspectNativeProjects();

  test('request only the Android permissions that the app uses', () => {
    const permissionNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test("explain each iOS permission in Landside's words", () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => /UsageDescription$/.test(key));
    const ownText = expect.stringMatching(/^Landside /);

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: ownText,
      NSLocationAlwaysAndWhenInUseUsageDescription: ownText,
      NSLocationAlwaysUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSMicrophoneUsageDescription: ownText,
      NSPhotoLibraryUsageDescription: ownText,
      // expo-dev-client adds this key, and removes it from release builds.
      NSLocalNetworkUsageDescription: expect.any(String),
    });
  });

  test('declare the iOS background modes', () => {
    const expectedModes = ['audio', 'fetch', 'location', 'processing'];

    expect(infoPlist.UIBackgroundModes.sort()).toEqual(expectedModes);
  });

  test('allow unencrypted HTTP on iOS only to the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  test('take the Android map key from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-map-key' },
    });
  });

  test('take the iOS map key from the environment', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-map-key');
  });
});

describe('Firebase', () => {
  test('is unlinked without a service file', () => {
    const { dependencies } = loadWithEnvironment('./react-native.config', {});

    expect(dependencies['@react-native-firebase/app'].platforms).toEqual({
      android: null,
      ios: null,
    });
  });

  test('has its plugins with a service file', () => {
    const { plugins } = loadWithEnvironment('./app.config', { GOOGLE_SERVICES_JSON: 'file.json' });

    expect(plugins).toContain('@react-native-firebase/crashlytics');
  });
});

describe('a production build on EAS', () => {
  const buildEnv = { EAS_BUILD_PLATFORM: 'ios', EAS_BUILD_PROFILE: 'production' };

  test('is refused without a map key', () => {
    expect(() => loadWithEnvironment('./app.config', buildEnv)).toThrow('GOOGLE_MAPS_IOS_API_KEY');
  });

  test('is refused with an unencrypted API address', () => {
    const env = { ...buildEnv, ...MAP_KEYS, EXPO_PUBLIC_API_URL: 'http://example.com' };

    expect(() => loadWithEnvironment('./app.config', env)).toThrow('must start with https://');
  });
});
