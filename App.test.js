import { act, screen } from '@testing-library/react-native';

import { advanceTime, getCurrentRoute, pressButton, renderApp, restartApp } from './testSupport';

describe('launch', () => {
  test('opens Sign-in without a stored session', async () => {
    await renderApp({ isSignedIn: false });

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  test('opens Permissions after the first sign-in on a device', async () => {
    await renderApp({ isFirstLaunch: true });

    expect(getCurrentRoute().name).toBe('Permissions');
  });

  test('opens Home with a stored session and no network', async () => {
    const { api, adapters } = await renderApp();
    api.state.isReachable = false;

    await restartApp(adapters);

    expect(getCurrentRoute().name).toBe('Home');
  });
});

test('shows the connection banner when the server becomes unreachable', async () => {
  const { api } = await renderApp();

  act(() => api.setIsReachable(false));
  await advanceTime();

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

describe('acceptance 10: after a sign-in on another device', () => {
  async function replaceOnlineSession() {
    const { api, adapters } = await renderApp({ arrange: ({ api }) => (api.state.online = true) });
    act(() => api.endSession('session_replaced'));
    await advanceTime();
    return { api, adapters };
  }

  test('Sign-in shows the other-device message', async () => {
    await replaceOnlineSession();

    expect(screen.getByText(/logged in on another device/)).toBeOnTheScreen();
  });

  test('location tracking stops', async () => {
    const { adapters } = await replaceOnlineSession();

    expect(adapters.location.getTrackingState()).toEqual({
      isWatching: false,
      isBackgroundRunning: false,
    });
  });

  test('the socket closes', async () => {
    const { api } = await replaceOnlineSession();

    expect(api.isSocketConnected()).toBe(false);
  });

  test('a restart stays signed out', async () => {
    const { api, adapters } = await replaceOnlineSession();
    api.state.isReachable = false;

    await restartApp(adapters);

    expect(getCurrentRoute().name).toBe('SignIn');
  });
});

describe('the recovery screen', () => {
  afterEach(() => jest.restoreAllMocks());

  async function renderWithFailingMap() {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const MapView = jest.fn(() => {
      throw new Error('MapView failed');
    });
    const recordError = jest.fn();
    await renderApp({
      arrange: ({ adapters }) =>
        Object.assign(adapters, { map: { MapView }, crashReporter: { recordError } }),
    });
    return { MapView, recordError };
  }

  test('reports a render error', async () => {
    const { recordError } = await renderWithFailingMap();

    expect(recordError).toHaveBeenCalledWith(new Error('MapView failed'));
  });

  test('returns to Home after a render error', async () => {
    const { MapView } = await renderWithFailingMap();
    MapView.mockImplementation(() => null);

    await pressButton('Try again');

    expect(getCurrentRoute().name).toBe('Home');
  });

  test('discards a cached response that cannot be rendered', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { api } = await renderApp({
      arrange: ({ api }) => api.setHandler('GET /earnings', () => ({})),
    });
    api.setHandler('GET /earnings', () => ({ today: { totalCents: 7500, tripCount: 1 } }));

    await pressButton('Try again');

    expect(screen.getByText('A$75.00')).toBeOnTheScreen();
  });

  test('opens Home, not Sign-in, once the keychain is readable again', async () => {
    const { adapters } = await renderApp();
    adapters.crashReporter.recordError = jest.fn();
    adapters.secureStorage.setIsReadable(false);
    await restartApp(adapters);
    adapters.secureStorage.setIsReadable(true);

    await pressButton('Try again');

    expect(getCurrentRoute().name).toBe('Home');
  });
});
