import {
  isRecordingAvailable,
  recordingStatusStore,
  skippedOrderIdStore,
} from '../services/trip/recording';
import { useDriver } from './useDriver';
import { usePermissions } from './usePermissions';
import { useStore } from './useStore';

/** `idle`, `recording` or `interrupted`. */
export function useRecordingStatus() {
  return useStore(recordingStatusStore);
}

/** Whether the driver has recording on, whether it can run, and the opt-out for one order. */
export function useRecordingChoice(orderId) {
  const { data: driver } = useDriver();
  const permissions = usePermissions();
  const isSkipped = useStore(skippedOrderIdStore) === orderId;
  return {
    isEnabled: Boolean(driver?.recordingEnabled),
    isAvailable: isRecordingAvailable(driver, permissions),
    isSkipped,
    toggleSkipped: () => skippedOrderIdStore.save(isSkipped ? null : orderId),
  };
}
