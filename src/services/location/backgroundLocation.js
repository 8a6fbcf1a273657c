import { i18n } from '../../locales/i18n';
import { combineSubscriptions } from '../../utils/createEmitter';
import { getAdapters } from '../adapterRegistry';
import { reportError } from '../errorReporting';
import { canReadLocation, permissionsStore } from '../permissions';
import { hasDriverState, onDriverStateChange } from '../realtime/driverState';
import { ensureDriverState } from '../realtime/onlineStatus';
import { isSignedIn, restoreSession, sessionStore } from '../session/session';
import { createTaskQueue } from '../taskQueue';
import { activeOrderStore } from '../trip/activeOrder';
import { isSharingLocation, reportPosition } from './locationReporting';
import { recordFix } from './position';

// Spoken guidance needs a fix every second; dispatch does not.
const FIX_INTERVALS_MS = { trip: 1000, online: 5000 };

const enqueueTransition = createTaskQueue();
// `unknown` after launch, because the system keeps the task running from one process to the next.
let currentMode = 'unknown';

/** `trip`, `online` or `stopped`; `unknown` until the session and the driver state have loaded. */
function getRequiredMode() {
  const permissions = permissionsStore.getState();
  if (sessionStore.getState().status === 'signed_out') return 'stopped';
  if (!isSignedIn() || !permissions || !hasDriverState()) return 'unknown';
  const isAllowed = canReadLocation(permissions) && permissions.backgroundLocation === 'granted';
  if (!isAllowed || !isSharingLocation()) return 'stopped';
  return activeOrderStore.getState() ? 'trip' : 'online';
}

async function applyRequiredMode() {
  const { location, appState } = getAdapters();
  const mode = getRequiredMode();
  if (mode === 'unknown' || mode === currentMode) return;
  if (mode === 'stopped') {
    await location.stopBackgroundUpdates();
  } else if (appState.isForeground()) {
    await location.startBackgroundUpdates({
      intervalMs: FIX_INTERVALS_MS[mode],
      notificationTitle: i18n.t(`app.tracking.${mode}.title`),
      notificationBody: i18n.t(`app.tracking.${mode}.body`),
    });
  } else {
    return;
  }
  currentMode = mode;
}

/** Transitions run one at a time, so that a stop cannot overtake the start before it. */
function synchronizeUpdates() {
  return enqueueTransition(applyRequiredMode);
}

/** The location task. It can be the only code that runs in a headless launch. */
async function handleBackgroundFixes(fixes) {
  await restoreSession();
  if (isSignedIn()) await ensureDriverState().catch(reportError);

  if (getRequiredMode() === 'stopped') {
    await getAdapters().location.stopBackgroundUpdates();
  } else if (isSignedIn() && !getAdapters().appState.isForeground()) {
    fixes.forEach(recordFix);
    await reportPosition();
  }
}

/** Runs background location updates while the driver is online or on a trip, and only then. */
export function startBackgroundLocation({ location, appState }) {
  currentMode = 'unknown';
  location.defineBackgroundTask(handleBackgroundFixes);
  return combineSubscriptions([
    sessionStore.subscribe(synchronizeUpdates),
    permissionsStore.subscribe(synchronizeUpdates),
    appState.subscribe(synchronizeUpdates),
    onDriverStateChange(synchronizeUpdates),
    activeOrderStore.subscribe(synchronizeUpdates),
  ]);
}
