import Constants from 'expo-constants';

function createCrashlyticsReporter() {
  // Importing Firebase throws in a build that does not link it. See react-native.config.js.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  // This call also installs the handler for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}

/** Reports carry the error and its stack, and no user identifier or attribute. */
export const crashReporter =
  Constants.expoConfig.extra.isFirebaseLinked && !__DEV__
    ? createCrashlyticsReporter()
    : { recordError: (error) => console.error(error) };
