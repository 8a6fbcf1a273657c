import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

// The system stores this name, so a task started by an earlier release must still find it.
const TASK_NAME = 'driver-location';

const FIX_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  // Android's default distance filter would silence a parked phone.
  distanceInterval: 0,
  // Android's dialog pauses the app, and each return to the foreground would show it again.
  mayShowUserSettingsDialog: false,
};

// iOS reports an unknown heading, speed or accuracy as a negative number.
const toMeasurement = (value) => (value >= 0 ? value : null);

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // Android reports heading 0 for a phone that is not moving.
    heading: coords.speed > 0 ? toMeasurement(coords.heading) : null,
    speedMps: toMeasurement(coords.speed),
    accuracyMeters: toMeasurement(coords.accuracy),
    timestampMs: timestamp,
  };
}

export const location = {
  /** Calls `onFix` about once a second in the foreground. Returns a function that stops it. */
  watchPosition(onFix, onError) {
    const subscription = Location.watchPositionAsync(
      { ...FIX_OPTIONS, timeInterval: 1000 },
      (nativeLocation) => onFix(toFix(nativeLocation)),
    ).catch(onError);
    return () => subscription.then((activeSubscription) => activeSubscription?.remove());
  },

  getCurrentFix: async () => toFix(await Location.getCurrentPositionAsync(FIX_OPTIONS)),

  /** Must run while the entry is evaluated: the system unregisters a task that is not defined. */
  defineBackgroundTask(onFixes) {
    // The task also runs with no data, to report an error such as a lost GPS signal.
    TaskManager.defineTask(TASK_NAME, async ({ data }) => {
      if (data?.locations?.length) await onFixes(data.locations.map(toFix));
    });
  },

  /** Android rejects this call unless the app is in the foreground. */
  startBackgroundUpdates: ({ intervalMs, notificationTitle, notificationBody }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...FIX_OPTIONS,
      timeInterval: intervalMs,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle, notificationBody },
    }),

  async stopBackgroundUpdates() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
