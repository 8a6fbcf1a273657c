import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Returns `record` if it has `expectedVersion`. Every release must open all that earlier ones have
 * stored, so a new version needs a migration from the old ones. See storedData.test.js.
 */
export function checkFormatVersion(key, record, expectedVersion) {
  if (record.version === expectedVersion) return record;
  throw new Error(
    `Stored key=${key} has no migration from version=${record.version} to ${expectedVersion}`,
  );
}

/**
 * One JSON value in AsyncStorage, stored with its format `version`. `read` resolves to
 * `defaultValue` when the key is absent, and rejects when the record has another version.
 */
export function createStoredValue({ key, version, defaultValue }) {
  return {
    async read() {
      const record = JSON.parse(await AsyncStorage.getItem(key));
      return record ? checkFormatVersion(key, record, version).value : defaultValue;
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    remove: () => AsyncStorage.removeItem(key),
  };
}
