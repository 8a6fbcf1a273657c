import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  advanceTime,
  buildOrder,
  CACHE_WRITE_DELAY_MS,
  restartServices,
  startTestServices,
} from '../../../testSupport';
import { cacheOrder } from '../realtime/driverState';
import { queryClient } from '../storage/queryClient';
import { queryKeys } from '../storage/queryKeys';
import { logOut } from './authentication';
import { beginSession, endSession, onSessionEnd, sessionStore } from './session';

async function readAllStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('restore', () => {
  test('keeps the cached data of a query whose last fetch failed', async () => {
    const { api, adapters } = await startTestServices();
    const failingQuery = { queryKey: queryKeys.driver, queryFn: () => Promise.reject(new Error()) };
    await queryClient.prefetchQuery({ ...failingQuery, staleTime: 0 });
    await advanceTime(CACHE_WRITE_DELAY_MS);

    await restartServices(adapters);

    expect(queryClient.getQueryData(queryKeys.driver)).toEqual(api.state.driver);
  });

  test('recovers on a return to the foreground after a failed keychain read', async () => {
    const { adapters } = await startTestServices();
    adapters.crashReporter.recordError = jest.fn();
    adapters.secureStorage.setIsReadable(false);
    adapters.appState.setIsForeground(false);
    await restartServices(adapters);
    adapters.secureStorage.setIsReadable(true);

    adapters.appState.setIsForeground(true);
    await advanceTime();

    expect(sessionStore.getState().status).toBe('signed_in');
  });

  test("never loads another driver's cache", async () => {
    await startTestServices();
    cacheOrder(buildOrder({ id: 'order-1' }));
    await advanceTime(CACHE_WRITE_DELAY_MS);

    await beginSession({ accessToken: 'access-1', refreshToken: '', driver: { id: 'driver-2' } });

    expect(queryClient.getQueryData(queryKeys.order('order-1'))).toBeUndefined();
  });
});

describe('teardown', () => {
  test.each(['session_replaced', 'session_ended', 'account_suspended'])(
    'follows the socket event for %s',
    async (code) => {
      const { api } = await startTestServices();

      api.endSession(code);

      expect(sessionStore.getState()).toEqual({ status: 'signed_out', endReason: code });
    },
  );

  test('leaves no token or personal data in storage, even with a cache write due', async () => {
    await startTestServices();
    await advanceTime(CACHE_WRITE_DELAY_MS);
    cacheOrder(buildOrder());

    await logOut();
    await advanceTime(2 * CACHE_WRITE_DELAY_MS);

    expect(await readAllStoredText()).not.toMatch(/access-1|driver-1|Passenger/);
  });

  test('runs the remaining steps after one fails', async () => {
    const { adapters } = await startTestServices();
    adapters.crashReporter.recordError = jest.fn();
    const laterStep = jest.fn();
    const unsubscribeFunctions = [
      onSessionEnd(() => Promise.reject(new Error('Step failed'))),
      onSessionEnd(laterStep),
    ];

    await endSession();

    expect(laterStep).toHaveBeenCalledTimes(1);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  });
});
