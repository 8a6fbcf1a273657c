import { useSyncExternalStore } from 'react';

import { guidanceStore } from '../services/trip/guidance';

/**
 * One value of the guidance snapshot. The component re-renders only when that value changes, so
 * `select` must return a primitive or an object of the snapshot, never a new object.
 */
export function useGuidance(select) {
  return useSyncExternalStore(guidanceStore.subscribe, () => select(guidanceStore.getState()));
}
