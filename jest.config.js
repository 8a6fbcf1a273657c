const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// No airport is in this zone, so that a time shown in the phone's zone fails a test.
process.env.TZ = 'Pacific/Auckland';

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testSupport/setup.js'],
  // Notifee's Jest mock is an ES module, so it joins the packages that the preset transforms.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('|@expo|', '|@expo|@notifee|'),
  ),
  testMatch: ['<rootDir>/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/(server|e2e|dist|\\.cache)/'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file that renders the app also transforms React Native's modules.
  testTimeout: 120_000,
};
