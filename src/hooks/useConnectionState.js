import { connectionStore } from '../services/realtime/socket';
import { useStore } from './useStore';

/** `connecting`, `connected`, `reconnecting` or `offline`. */
export function useConnectionState() {
  return useStore(connectionStore);
}

/** Whether the connection has failed. It is false during the first attempt after launch. */
export function useIsReconnecting() {
  return ['reconnecting', 'offline'].includes(useConnectionState());
}
