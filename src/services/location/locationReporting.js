import { combineSubscriptions } from '../../utils/createEmitter';
import { getAdapters } from '../adapterRegistry';
import { postLocations } from '../api/locationsApi';
import { reportError } from '../errorReporting';
import { receiveDriverEvents } from '../realtime/driverEvents';
import { getDriverState, onDriverStateChange } from '../realtime/driverState';
import { connectionStore, emitVolatile } from '../realtime/socket';
import { isSignedIn } from '../session/session';
import { activeOrderStore } from '../trip/activeOrder';
import { flushStageQueue } from '../trip/stageQueue';
import { positionStore } from './position';

// Below the 5 s between background fixes, so that a slightly early fix is not skipped.
const MIN_REPORT_INTERVAL_MS = 4000;

let lastReportAtMs = 0;

/** A position leaves the phone only while the driver is online or on a trip. */
export function isSharingLocation() {
  return isSignedIn() && (getDriverState().online || activeOrderStore.getState() !== null);
}

/**
 * Sends the latest position. In the background the socket may be dead without knowing it, so the
 * position goes over HTTP, whose response also delivers the driver's events.
 */
export async function reportPosition() {
  const position = positionStore.getState();
  // The absolute value covers a phone clock that was set back.
  const isDue = Math.abs(Date.now() - lastReportAtMs) >= MIN_REPORT_INTERVAL_MS;
  if (!position || !isDue || !isSharingLocation()) return;
  lastReportAtMs = Date.now();

  if (getAdapters().appState.isForeground() && connectionStore.getState() === 'connected') {
    emitVolatile('location', position);
    return;
  }
  try {
    const { events } = await postLocations([position]);
    await receiveDriverEvents(events);
    // Android runs no timer between background tasks, so the queue's own retry may be stalled.
    await flushStageQueue();
  } catch (error) {
    reportError(error);
  }
}

/** Reports as soon as the driver goes online or the socket connects, ahead of the next fix. */
export function startLocationReporting() {
  lastReportAtMs = 0;
  return combineSubscriptions([
    onDriverStateChange(reportPosition),
    connectionStore.subscribe((state) => state === 'connected' && reportPosition()),
  ]);
}
