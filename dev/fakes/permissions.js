import AsyncStorage from '@react-native-async-storage/async-storage';

const getStatusKey = (name) => `fake.permissions.status.${name}`;
const getAnswerKey = (name) => `fake.permissions.answer.${name}`;

/** A prompt is granted unless `setAnswer` says otherwise. Statuses and answers survive a reload. */
export function createFakePermissions() {
  let isLocationServiceEnabled = true;
  const fake = {
    getStatus: async (name) => (await AsyncStorage.getItem(getStatusKey(name))) ?? 'undetermined',
    async request(name) {
      fake.requestedNames.push(name);
      // As on a phone, a permission that has been answered shows no second prompt.
      if ((await fake.getStatus(name)) !== 'undetermined') return;
      await fake.setStatus(name, (await AsyncStorage.getItem(getAnswerKey(name))) ?? 'granted');
    },
    isLocationServiceEnabled: async () => isLocationServiceEnabled,
    async openSettings() {
      fake.openSettingsCount += 1;
    },

    requestedNames: [],
    openSettingsCount: 0,
    setAnswer: (name, status) => AsyncStorage.setItem(getAnswerKey(name), status),
    /** A change in system settings. The app reads it when it next returns to the foreground. */
    setStatus: (name, status) => AsyncStorage.setItem(getStatusKey(name), status),
    setIsLocationServiceEnabled(value) {
      isLocationServiceEnabled = value;
    },
  };
  return fake;
}
