import { activeOrderStore } from '../services/trip/activeOrder';
import { useStore } from './useStore';

/** The order in progress, including stage taps that the server has not confirmed, or null. */
export function useActiveOrder() {
  return useStore(activeOrderStore);
}
