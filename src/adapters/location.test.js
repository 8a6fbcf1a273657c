import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { location } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const buildNativeLocation = (coords) => ({
  timestamp: 1000,
  coords: { latitude: -37.69, longitude: 144.87, heading: 90, speed: 12, accuracy: 5, ...coords },
});

function defineTask() {
  const onFixes = jest.fn();
  location.defineBackgroundTask(onFixes);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  return { onFixes, runTask };
}

afterEach(() => jest.resetAllMocks());

test('converts the locations of the background task', async () => {
  const { onFixes, runTask } = defineTask();

  await runTask({ data: { locations: [buildNativeLocation()] } });

  expect(onFixes).toHaveBeenCalledWith([
    { lat: -37.69, lng: 144.87, heading: 90, speedMps: 12, accuracyMeters: 5, timestampMs: 1000 },
  ]);
});

test('ignores a background task that reports an error', async () => {
  const { onFixes, runTask } = defineTask();

  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

  expect(onFixes).not.toHaveBeenCalled();
});

test.each([
  ['iOS', { heading: -1, speed: -1 }, { heading: null, speedMps: null }],
  ['Android', { heading: 0, speed: 0 }, { heading: null, speedMps: 0 }],
])('gives no heading for a stationary phone on %s', async (_platform, coords, expectedFields) => {
  Location.getCurrentPositionAsync.mockResolvedValue(buildNativeLocation(coords));

  await expect(location.getCurrentFix()).resolves.toMatchObject(expectedFields);
});

test('requests background updates that continue while the phone is parked', async () => {
  await location.startBackgroundUpdates({ intervalMs: 5000 });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    'driver-location',
    expect.objectContaining({ distanceInterval: 0, pausesUpdatesAutomatically: false }),
  );
});

test.each([
  [true, 1],
  [false, 0],
])('with hasStarted=%s, stopping makes %i native calls', async (hasStarted, expectedCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await location.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
});

test('removes a watch that is stopped before it has started', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });

  await location.watchPosition(jest.fn(), jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('reports a watch that fails to start', async () => {
  const error = new Error('Location permission is required');
  Location.watchPositionAsync.mockRejectedValue(error);
  const onError = jest.fn();

  await location.watchPosition(jest.fn(), onError)();

  expect(onError).toHaveBeenCalledWith(error);
});
