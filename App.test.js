import { act, screen } from '@testing-library/react-native';

import { advanceTime, getCurrentRoute, renderApp, restartApp } from './testSupport';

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
