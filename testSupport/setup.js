import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// @react-navigation/stack reads React Native's deprecated InteractionManager when it is imported.
const { warn } = console;
console.warn = (message, ...args) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) warn(message, ...args);
};

// Hermes has no plural rules, so on a phone i18next uses its built-in English rule.
delete Intl.PluralRules;

beforeEach(() => AsyncStorage.clear());
