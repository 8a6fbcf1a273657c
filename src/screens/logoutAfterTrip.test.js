import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, getCurrentRoute, navigateTo, renderApp } from '../../testSupport';
import { arrangeTrip, pressButtons } from '../../testSupport/tripFixtures';

async function completeRecordedTrip({ isReachable }) {
  const environment = await renderApp({
    arrange({ api, adapters }) {
      arrangeTrip({ status: 'arrived' }, { recordingEnabled: true })({ api, adapters });
      api.state.online = true;
    },
  });
  act(() => environment.api.setIsReachable(isReachable));
  await pressButtons('Passenger on board');
  await advanceTime(30_000);
  await pressButtons('Completed', 'Done');
  await navigateTo('Profile');
  return environment;
}

describe('acceptance 11: logging out while online, after a recorded trip', () => {
  async function logOutAfterTrip() {
    const environment = await completeRecordedTrip({ isReachable: true });
    await pressButtons('Log out');
    return environment;
  }

  test('shows Sign-in with no recording indicator', async () => {
    await logOutAfterTrip();

    expect(getCurrentRoute().name).toBe('SignIn');
    expect(screen.queryByText(/Recording/)).toBeNull();
  });

  test('leaves no location updates', async () => {
    const { adapters } = await logOutAfterTrip();

    expect(adapters.location.getTrackingState()).toEqual({
      isWatching: false,
      isBackgroundRunning: false,
    });
  });

  test('leaves the recorder stopped', async () => {
    const { adapters } = await logOutAfterTrip();

    expect(adapters.audioRecorder.isRecording()).toBe(false);
  });

  test('leaves the audio on the server and none on the phone', async () => {
    const { api, adapters } = await logOutAfterTrip();

    expect(api.state.recordingIds).toHaveLength(1);
    expect(adapters.audioRecorder.listFiles()).toEqual([]);
  });

  test('closes the socket', async () => {
    const { api } = await logOutAfterTrip();

    expect(api.isSocketConnected()).toBe(false);
  });
});

describe('logging out after a trip that is still unsent', () => {
  test('asks before discarding it', async () => {
    await completeRecordedTrip({ isReachable: false });

    await pressButtons('Log out');

    expect(screen.getByText('Some trip updates haven’t been sent')).toBeOnTheScreen();
  });

  test('leaves nothing about the order in storage once confirmed', async () => {
    await completeRecordedTrip({ isReachable: false });

    await pressButtons('Log out', 'Discard and log out');

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.filter(([, value]) => value.includes('order-1'))).toEqual([]);
  });
});
