// Every release must open what every earlier one stored. Never edit the fixture to make a test
// pass: add a migration for the changed format, and a fixture for the new version.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { advanceTime, buildPayout, navigateTo, pressButton, renderApp } from '../../../testSupport';
import { buildPoint } from '../../../testSupport/routeFixtures';
import { findInSourceFiles } from '../../../testSupport/sourceFiles';
import storedData from '../../../testSupport/storedDataVersion1.json';
import { arrangeTrip } from '../../../testSupport/tripFixtures';
import { i18n } from '../../locales/i18n';
import { getServerTimeMs } from '../serverClock';
import { createStoredValue } from './deviceStorage';

const STORED_KEY_PATTERN = /\bkey: '(\w+)'/g;

/** Launches over the fixture, with no sign-in. `records` replace those of the same key. */
function launchWithStoredData({ isReachable, state, records }) {
  return renderApp({
    isSignedIn: false,
    async arrange({ api, adapters }) {
      arrangeTrip({ status: 'arrived' })({ api, adapters });
      Object.assign(api.state, { isReachable, ...state });
      adapters.location.setPosition(buildPoint({ north: 1500, east: 1000 }));
      const { credentials } = storedData.secureStorage;
      await adapters.secureStorage.setItem('credentials', JSON.stringify(credentials));
      for (const [key, record] of Object.entries({ ...storedData.asyncStorage, ...records })) {
        await AsyncStorage.setItem(key, JSON.stringify(record));
      }
    },
  });
}

describe('format version 1 with no network', () => {
  const launchOffline = (records) => launchWithStoredData({ isReachable: false, records });

  test('the stage queue resumes the trip at its last stage', async () => {
    await launchOffline();

    expect(screen.getByRole('button', { name: 'Completed' })).toBeOnTheScreen();
  });

  test('the cached route gives directions', async () => {
    await launchOffline();

    expect(screen.getByText('Riverside Quay')).toBeOnTheScreen();
  });

  test.each([
    ['Home', undefined, 'A$214.50'],
    ['Reservations', { segment: 'schedule' }, '6:00 pm'],
    ['Profile', undefined, 'Toyota Camry'],
  ])('the query cache fills %s', async (routeName, params, expectedText) => {
    await launchOffline();
    await pressButton('Back to Home');

    await navigateTo(routeName, params);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an unsettled trip continues', async () => {
    const [{ order }] = storedData.asyncStorage.stageQueue.value;
    const value = { order: { ...order, status: 'on_board' }, reason: 'cancelled' };

    await launchOffline({ stageQueue: null, unsettledTrip: { version: 1, value } });

    expect(screen.getByText(i18n.t('trip.unsettled.onBoard'))).toBeOnTheScreen();
  });

  test('the clock offset applies', async () => {
    await launchOffline();

    expect(getServerTimeMs() - Date.now()).toBe(600_000);
  });

  test('no record fails to open', async () => {
    const recordError = jest.spyOn(console, 'error');

    await launchOffline();

    expect(recordError).not.toHaveBeenCalled();
  });
});

describe('format version 1 with a network', () => {
  const launchOnline = (state) => launchWithStoredData({ isReachable: true, state });

  test('the credentials open the socket', async () => {
    const { api } = await launchOnline();

    expect(api.isSocketConnected()).toBe(true);
  });

  test('the stage queue is sent with its tap time', async () => {
    const { api } = await launchOnline();

    expect(api.state.stageRequests).toEqual([
      { stage: 'on_board', occurredAt: '2027-03-02T01:50:00.000Z' },
    ]);
  });

  test('the recording queue is uploaded', async () => {
    const { api } = await launchOnline();

    expect(api.state.recordingIds).toEqual(['recording-1']);
  });

  test('the pending offline status is sent', async () => {
    const { api } = await launchOnline({ online: true });

    expect(api.state.online).toBe(false);
  });

  test('the unconfirmed withdrawal finds its payout', async () => {
    await launchOnline({ payouts: [buildPayout({ idempotencyKey: 'key-1' })] });

    await navigateTo('Withdraw');
    await advanceTime(100);

    expect(screen.getByText('Withdrawal requested')).toBeOnTheScreen();
  });
});

test('the fixture has a record for every stored key', () => {
  const keys = findInSourceFiles('src/services', STORED_KEY_PATTERN).map(([, key]) => key);

  expect(Object.keys(storedData.asyncStorage).sort()).toEqual([...keys, 'queryCache'].sort());
});

test('a record with no migration is rejected, not read as empty', async () => {
  await createStoredValue({ key: 'example', version: 1 }).write('value');

  const read = createStoredValue({ key: 'example', version: 2 }).read();

  await expect(read).rejects.toThrow('key=example has no migration from version=1 to 2');
});
