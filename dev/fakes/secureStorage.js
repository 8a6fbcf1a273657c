import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'fake.secureStorage.';

/** Backed by AsyncStorage, so that a session survives a reload as it does on a phone. */
export function createFakeSecureStorage() {
  let isReadable = true;
  return {
    async getItem(key) {
      if (!isReadable) throw new Error(`Keychain item ${key} is not readable`);
      return AsyncStorage.getItem(KEY_PREFIX + key);
    },
    setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
    removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),

    setIsReadable(value) {
      isReadable = value;
    },
  };
}
