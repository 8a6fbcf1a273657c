import { reportError } from './errorReporting';
import { createStoredValue } from './storage/deviceStorage';

const storedOffsetMs = createStoredValue({ key: 'serverClock', version: 1, defaultValue: 0 });

let offsetMs = 0;

/** Converts an epoch time on the phone's clock to the server's clock, in milliseconds. */
export function toServerTimeMs(deviceTimeMs) {
  return deviceTimeMs + offsetMs;
}

export function getServerTimeMs() {
  return toServerTimeMs(Date.now());
}

/**
 * The server read `serverTime` between `sentAtMs` and now, which bounds the true offset. The offset
 * moves only as far as those bounds require, so a slow response never makes it less accurate.
 */
export function updateServerClock(serverTime, sentAtMs) {
  const serverTimeMs = Date.parse(serverTime);
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs - sentAtMs;
  if (offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs) return;
  offsetMs = offsetMs < minOffsetMs ? minOffsetMs : maxOffsetMs;
  storedOffsetMs.write(offsetMs).catch(reportError);
}

/** Loads the last offset, so that a launch with no network still corrects its timestamps. */
export async function restoreServerClock() {
  offsetMs = await storedOffsetMs.read();
}
