import {
  advanceTime,
  buildOffer,
  buildOrder,
  restartServices,
  startTestServices,
} from '../../../testSupport';
import { cacheOrder, getDriverState } from '../realtime/driverState';
import { driverStateQuery, goOffline, goOnline } from '../realtime/onlineStatus';
import { logOut } from '../session/authentication';
import { queryClient } from '../storage/queryClient';

const MINUTE_MS = 60_000;
const STOPPED = { isWatching: false, isBackgroundRunning: false };

async function startOnline(options) {
  const environment = await startTestServices(options);
  await goOnline();
  await advanceTime(2000);
  return environment;
}

async function setIsForeground({ appState }, isForeground) {
  appState.setIsForeground(isForeground);
  await advanceTime();
}

const getLastPositionAgeMs = (api) => Date.now() - Date.parse(api.state.locations.at(-1).at);

describe('while offline', () => {
  test('sends no position', async () => {
    const { api } = await startTestServices();

    await advanceTime(MINUTE_MS);

    expect(api.state.locations).toEqual([]);
  });

  test('starts background updates for a trip', async () => {
    const { adapters } = await startTestServices();

    cacheOrder(buildOrder({ status: 'en_route' }));
    await advanceTime();

    expect(adapters.location.getTrackingState().isBackgroundRunning).toBe(true);
  });
});

describe('while online', () => {
  test("sends the position at once, timed on the server's clock", async () => {
    const { api } = await startTestServices({
      arrange: ({ api }) => (api.state.clockOffsetMs = 10 * MINUTE_MS),
    });

    await goOnline();

    expect(getLastPositionAgeMs(api)).toBe(-10 * MINUTE_MS);
  });

  test.each([
    ['foreground', true],
    ['background', false],
  ])('keeps reporting after 45 minutes parked in the %s', async (_name, isForeground) => {
    const { api, adapters } = await startOnline();
    await setIsForeground(adapters, isForeground);

    await advanceTime(45 * MINUTE_MS);

    expect(getLastPositionAgeMs(api)).toBeLessThanOrEqual(5000);
  });

  test('keeps reporting when the system pauses the watch of a parked phone', async () => {
    const { api } = await startOnline({
      arrange: ({ adapters }) => (adapters.location.watchPosition = () => () => {}),
    });

    await advanceTime(45 * MINUTE_MS);

    expect(getLastPositionAgeMs(api)).toBeLessThan(2 * MINUTE_MS);
  });

  test('receives an offer from the location response in a headless launch', async () => {
    const { api, adapters } = await startOnline();
    await setIsForeground(adapters, false);
    await restartServices(adapters);
    api.sendDriverEvent('offer', buildOffer());

    await adapters.location.runBackgroundTask();

    expect(getDriverState().offer.id).toBe('offer-1');
  });

  test('goes offline when the location permission is revoked', async () => {
    const { api, adapters } = await startOnline();
    await setIsForeground(adapters, false);
    await adapters.permissions.setStatus('location', 'denied');

    await setIsForeground(adapters, true);

    expect(api.state.online).toBe(false);
  });
});

describe('without the background permission', () => {
  const options = { permissions: { backgroundLocation: 'denied' } };

  test('starts no background updates', async () => {
    const { adapters } = await startOnline(options);

    expect(adapters.location.getTrackingState().isBackgroundRunning).toBe(false);
  });

  test('goes offline in the background', async () => {
    const { api, adapters } = await startOnline(options);

    await setIsForeground(adapters, false);

    expect(api.state.online).toBe(false);
  });

  test('is online again in the foreground', async () => {
    const { api, adapters } = await startOnline(options);
    await setIsForeground(adapters, false);

    await setIsForeground(adapters, true);

    expect(api.state.online).toBe(true);
  });
});

describe('going offline with no network', () => {
  test('stops background updates', async () => {
    const { api, adapters } = await startOnline();
    api.setIsReachable(false);

    await goOffline();
    await advanceTime();

    expect(adapters.location.getTrackingState().isBackgroundRunning).toBe(false);
  });

  test('reaches the server before the next fetch of the state, also after a restart', async () => {
    const { api, adapters } = await startOnline();
    api.setIsReachable(false);
    await goOffline();
    await restartServices(adapters);
    api.setIsReachable(true);

    await queryClient.fetchQuery({ ...driverStateQuery, staleTime: 0 });

    expect(api.state.online).toBe(false);
  });
});

describe('after logout', () => {
  test('acceptance 11: no location updates remain', async () => {
    const { adapters } = await startOnline();

    await logOut();
    await advanceTime();

    expect(adapters.location.getTrackingState()).toEqual(STOPPED);
  });

  describe('a location task that the system wakes', () => {
    async function wakeTaskAfterLogout() {
      const { api, adapters } = await startOnline();
      await logOut();
      await setIsForeground(adapters, false);
      await restartServices(adapters);
      await adapters.location.startBackgroundUpdates({ intervalMs: 5000 });
      await adapters.location.runBackgroundTask();
      return { api, adapters };
    }

    test('sends nothing', async () => {
      const { api } = await wakeTaskAfterLogout();

      expect(api.getRequests('POST /locations')).toEqual([]);
    });

    test('unregisters', async () => {
      const { adapters } = await wakeTaskAfterLogout();

      expect(adapters.location.getTrackingState()).toEqual(STOPPED);
    });
  });
});

test('a location task that cannot read the keychain stays registered', async () => {
  const { adapters } = await startOnline();
  adapters.crashReporter.recordError = jest.fn();
  adapters.secureStorage.setIsReadable(false);
  await setIsForeground(adapters, false);
  await restartServices(adapters);

  await adapters.location.runBackgroundTask();

  expect(adapters.location.getTrackingState().isBackgroundRunning).toBe(true);
});
