import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * One JSON value in AsyncStorage, stored with its format `version`. `read` resolves to
 * `defaultValue` when the key is absent or holds another version.
 */
export function createStoredValue({ key, version, defaultValue }) {
  return {
    async read() {
      const record = JSON.parse(await AsyncStorage.getItem(key));
      return record?.version === version ? record.value : defaultValue;
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    remove: () => AsyncStorage.removeItem(key),
  };
}
