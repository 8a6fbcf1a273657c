const mockRecordError = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: mockRecordError,
}));

function loadCrashReporter({ isFirebaseLinked, isDevelopment }) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { isFirebaseLinked } } }));
  jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
  return require('./crashReporter').crashReporter;
}

afterEach(() => {
  jest.restoreAllMocks();
  mockRecordError.mockClear();
});

test('a release build with Firebase sends the error to Crashlytics', () => {
  const crashReporter = loadCrashReporter({ isFirebaseLinked: true, isDevelopment: false });
  const error = new Error('Render failed');

  crashReporter.recordError(error);

  expect(mockRecordError).toHaveBeenCalledWith('crashlytics', error);
});

test.each([
  { isFirebaseLinked: true, isDevelopment: true },
  { isFirebaseLinked: false, isDevelopment: false },
])('a build with %j sends nothing', (build) => {
  const crashReporter = loadCrashReporter(build);
  jest.spyOn(console, 'error').mockImplementation(() => {});

  crashReporter.recordError(new Error('Render failed'));

  expect(mockRecordError).not.toHaveBeenCalled();
});
