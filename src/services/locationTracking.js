import { combineSubscriptions } from '../utils/createEmitter';
import { permissionsStore } from './permissions';
import { positionStore, recordFix } from './position';
import { isSignedIn, onSessionEnd, sessionStore } from './session';

export function startLocationTracking({ location, appState }) {
  let stopWatching = null;
  function synchronize() {
    const shouldWatch =
      isSignedIn() &&
      appState.isForeground() &&
      permissionsStore.getState()?.location === 'granted';
    if (shouldWatch) {
      stopWatching ??= location.watchPosition(recordFix);
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }
  return combineSubscriptions([
    sessionStore.subscribe(synchronize),
    permissionsStore.subscribe(synchronize),
    appState.subscribe(synchronize),
    onSessionEnd(() => positionStore.setState(null)),
    () => stopWatching?.(),
  ]);
}
