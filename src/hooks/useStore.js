import { useSyncExternalStore } from 'react';

/** The state of a store from `createStore`. The component re-renders when it changes. */
export function useStore(store) {
  return useSyncExternalStore(store.subscribe, store.getState);
}
