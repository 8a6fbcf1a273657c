import { createStore } from '../../utils/createStore';
import { getServerTimeMs, toServerTimeMs } from '../serverClock';

/**
 * The latest `{ lat, lng, at, heading, speedMps, accuracyMeters }`, or null before the first fix.
 * `at` is ISO 8601 on the server's clock. The last three fields can be null.
 */
export const positionStore = createStore(null);

/** Converts a fix from the location adapter, and stores it as the latest position. */
export function recordFix({ timestampMs, ...measurements }) {
  const atMs = Math.min(toServerTimeMs(timestampMs), getServerTimeMs());
  positionStore.setState({ ...measurements, at: new Date(atMs).toISOString() });
}
