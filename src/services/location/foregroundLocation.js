import { combineSubscriptions } from '../../utils/createEmitter';
import { reportError } from '../errorReporting';
import { canReadLocation, permissionsStore } from '../permissions';
import { isSignedIn, onSessionEnd, sessionStore } from '../session/session';
import { reportPosition } from './locationReporting';
import { positionStore, recordFix } from './position';

// The server ignores a position older than 2 minutes, and iOS can pause a parked phone's watch.
const MAX_FIX_INTERVAL_MS = 30_000;

function startWatching(location) {
  let isWatching = true;
  let hasRecentFix = false;

  function handleFix(fix) {
    if (!isWatching) return;
    hasRecentFix = true;
    recordFix(fix);
    reportPosition();
  }

  function requestFixIfStale() {
    // A rejection means no GPS signal, which the age of the last position already shows.
    if (!hasRecentFix) location.getCurrentFix().then(handleFix, () => {});
    hasRecentFix = false;
  }

  const stopWatch = location.watchPosition(handleFix, reportError);
  const timer = setInterval(requestFixIfStale, MAX_FIX_INTERVAL_MS);
  return () => {
    isWatching = false;
    clearInterval(timer);
    stopWatch();
  };
}

/** Watches the position while the app is on screen and signed in. */
export function startForegroundLocation({ location, appState }) {
  let stopWatching = null;

  function synchronizeWatch() {
    if (isSignedIn() && appState.isForeground() && canReadLocation(permissionsStore.getState())) {
      stopWatching ??= startWatching(location);
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  positionStore.setState(null);
  return combineSubscriptions([
    sessionStore.subscribe(synchronizeWatch),
    permissionsStore.subscribe(synchronizeWatch),
    appState.subscribe(synchronizeWatch),
    onSessionEnd(() => positionStore.setState(null)),
    () => stopWatching?.(),
  ]);
}
