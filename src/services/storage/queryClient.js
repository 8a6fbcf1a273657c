import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { isTransientError } from '../api/apiError';
import { reportError } from '../errorReporting';

const STORAGE_KEY = 'queryCache';
// The library deletes a cache whose `buster` differs. A new version therefore needs a `deserialize`
// option on the persister that migrates the older ones. See storedData.test.js.
const FORMAT_VERSION = 1;
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

// `networkMode: 'always'` makes an offline call fail with `network_error`. The default pauses it,
// which would leave a skeleton on screen, or send a mutation long after the tap.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      gcTime: MAX_AGE_MS,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    mutations: { networkMode: 'always' },
  },
});

let stopPersistence = null;

/** Calls `listener` after each change of that query. Returns an unsubscribe function. */
export function onQueryUpdate(queryKey, listener) {
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated' && matchQuery({ queryKey }, query)) listener();
  });
}

// The library's default omits a query whose refetch failed, which is every query while offline.
function shouldDehydrateQuery({ state, meta }) {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
  return state.data !== undefined && isRecent && meta?.isPersisted !== false;
}

/** Loads the cache that `driverId` stored, and stores every later change. */
export async function openQueryCache(driverId) {
  closeQueryCache();
  let isOpen = true;
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // Writes are throttled, so one can be due after the cache is closed.
    setItem: (key, value) => isOpen && AsyncStorage.setItem(key, value),
  };
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY }),
    buster: `${FORMAT_VERSION}:${driverId}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery },
  };
  await persistQueryClientRestore(options).catch(reportError);
  const unsubscribe = persistQueryClientSubscribe(options);
  stopPersistence = () => {
    isOpen = false;
    unsubscribe();
  };
}

/** Empties the cache in memory and leaves the stored copy. */
export function closeQueryCache() {
  stopPersistence?.();
  stopPersistence = null;
  queryClient.clear();
}

export async function deleteQueryCache() {
  closeQueryCache();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
