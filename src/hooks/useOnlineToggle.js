import { useMutation } from '@tanstack/react-query';

import { canReadLocation } from '../services/permissions';
import { goOffline, goOnline } from '../services/realtime/onlineStatus';
import { showErrorToast } from '../utils/toast';
import { useAdapters } from './useAdapters';
import { useConnectionState } from './useConnectionState';
import { useDriver } from './useDriver';
import { useDriverState } from './useDriverState';
import { usePermissions } from './usePermissions';

function getBlocker({ permissions, driver, connectionState }) {
  if (!canReadLocation(permissions)) return 'location';
  if (driver?.licenceStatus === 'expired') return 'licence';
  return connectionState === 'connected' ? null : 'connection';
}

/** `blocker` is what prevents going online: `location`, `licence`, `connection`, or null. */
export function useOnlineToggle() {
  const { haptics } = useAdapters();
  const { data: driverState, isLoading } = useDriverState();
  const blocker = getBlocker({
    permissions: usePermissions(),
    driver: useDriver().data,
    connectionState: useConnectionState(),
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (shouldBeOnline) => (shouldBeOnline ? goOnline() : goOffline()),
    onSuccess: () => haptics.play('success'),
    onError: showErrorToast,
  });
  return {
    isOnline: driverState?.online ?? false,
    isLoading,
    blocker,
    isPending,
    setIsOnline: mutate,
  };
}
