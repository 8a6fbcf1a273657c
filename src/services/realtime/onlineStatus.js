import { combineSubscriptions } from '../../utils/createEmitter';
import { shareInFlight } from '../../utils/shareInFlight';
import { fetchDriverState, updateOnlineStatus } from '../api/driverApi';
import { reportError } from '../errorReporting';
import { canReadLocation, permissionsStore } from '../permissions';
import { onSessionEnd } from '../session/session';
import { createStoredValue } from '../storage/deviceStorage';
import { queryClient } from '../storage/queryClient';
import { queryKeys } from '../storage/queryKeys';
import { getDriverState, onDriverStateChange, updateDriverState } from './driverState';
import { connectionStore, emitWithAcknowledgement } from './socket';

const storedIsOfflinePending = createStoredValue({
  key: 'isOfflinePending',
  version: 1,
  defaultValue: false,
});

const sendPendingOffline = shareInFlight(async () => {
  if (!(await storedIsOfflinePending.read())) return;
  await updateOnlineStatus(false);
  await storedIsOfflinePending.remove();
});

export const driverStateQuery = {
  queryKey: queryKeys.driverState,
  async queryFn() {
    // Otherwise the server's stale `online: true` would resume tracking after a reconnect.
    await sendPendingOffline();
    return fetchDriverState();
  },
};

export function ensureDriverState() {
  return queryClient.ensureQueryData(driverStateQuery);
}

export async function goOnline() {
  await sendPendingOffline();
  const { online } = await emitWithAcknowledgement('online', { online: true });
  updateDriverState({ online });
}

/** Stops tracking at once, with or without a network. The server is told when it is reachable. */
export async function goOffline() {
  // Started before the update below, whose refetch must find the stored flag.
  const write = storedIsOfflinePending.write(true);
  updateDriverState({ online: false, offer: null });
  await write;
  sendPendingOffline().catch(reportError);
}

/** Uses HTTP, because the socket is seldom connected yet on a return to the foreground. */
async function resumeOnline() {
  await sendPendingOffline();
  const { online } = await updateOnlineStatus(true);
  updateDriverState({ online });
}

/**
 * Takes the driver offline when the app cannot report a position. Without the background
 * permission that is whenever the app is hidden, and the driver is online again when it returns.
 */
export function startOnlineStatus({ appState }) {
  let isPausedInBackground = false;

  function enforcePermissions() {
    const permissions = permissionsStore.getState();
    if (!permissions || !getDriverState().online) return;
    const isHiddenWithoutPermission =
      !appState.isForeground() && permissions.backgroundLocation !== 'granted';
    if (canReadLocation(permissions) && !isHiddenWithoutPermission) return;
    isPausedInBackground = isHiddenWithoutPermission;
    goOffline().catch(reportError);
  }

  function resumeIfPaused(isForeground) {
    if (!isForeground || !isPausedInBackground) return;
    isPausedInBackground = false;
    resumeOnline().catch(reportError);
  }

  return combineSubscriptions([
    appState.subscribe(enforcePermissions),
    appState.subscribe(resumeIfPaused),
    permissionsStore.subscribe(enforcePermissions),
    onDriverStateChange(enforcePermissions),
    connectionStore.subscribe(
      (state) => state === 'connected' && sendPendingOffline().catch(reportError),
    ),
    onSessionEnd(() => {
      isPausedInBackground = false;
      return storedIsOfflinePending.remove();
    }),
  ]);
}
