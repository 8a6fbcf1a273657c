import { positionStore } from '../services/location/position';
import { useStore } from './useStore';

/** The latest position, or null. It changes about once a second, so call it in a leaf component. */
export function usePosition() {
  return useStore(positionStore);
}
