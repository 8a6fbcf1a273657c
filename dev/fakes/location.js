const FIX_INTERVAL_MS = 1000;
const PARKED_NEAR_MELBOURNE_AIRPORT = { lat: -37.69, lng: 144.87 };
const STATIONARY = { heading: null, speedMps: 0, accuracyMeters: 5 };

export function createFakeLocation() {
  const watchers = new Set();
  let position = { ...STATIONARY, ...PARKED_NEAR_MELBOURNE_AIRPORT };
  let movePosition = (currentPosition) => currentPosition;
  let hasSignal = true;
  let backgroundHandler = null;
  let backgroundTimer = null;

  function createFix() {
    position = movePosition(position);
    return { ...position, timestampMs: Date.now() };
  }
  const runBackgroundTask = () => hasSignal && backgroundHandler([createFix()]);

  return {
    watchPosition(onFix) {
      const emitFix = () => hasSignal && onFix(createFix());
      const timer = setInterval(emitFix, FIX_INTERVAL_MS);
      watchers.add(emitFix);
      emitFix();
      return () => {
        clearInterval(timer);
        watchers.delete(emitFix);
      };
    },
    async getCurrentFix() {
      if (!hasSignal) throw new Error('Current location is unavailable');
      return createFix();
    },
    defineBackgroundTask(onFixes) {
      backgroundHandler = onFixes;
    },
    async startBackgroundUpdates({ intervalMs }) {
      clearInterval(backgroundTimer);
      backgroundTimer = setInterval(runBackgroundTask, intervalMs);
    },
    async stopBackgroundUpdates() {
      clearInterval(backgroundTimer);
      backgroundTimer = null;
    },

    /** Takes `{ lat, lng }`, and optionally `heading`, `speedMps` and `accuracyMeters`. */
    setPosition(nextPosition) {
      position = { ...STATIONARY, ...nextPosition };
      watchers.forEach((emitFix) => emitFix());
    },
    /** `motion` maps the last position to the next, once for each fix. */
    setMotion(motion) {
      movePosition = motion;
    },
    setHasSignal(value) {
      hasSignal = value;
    },
    runBackgroundTask,
    getTrackingState: () => ({
      isWatching: watchers.size > 0,
      isBackgroundRunning: backgroundTimer !== null,
    }),
  };
}
