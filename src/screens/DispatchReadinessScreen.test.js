import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
} from '../../testSupport';

async function renderReadiness(options) {
  const environment = await renderApp(options);
  await navigateTo('DispatchReadiness');
  return environment;
}

test('says that offers can reach an online driver with no failed check', async () => {
  await renderReadiness({ arrange: ({ api }) => Object.assign(api.state, { online: true }) });

  expect(screen.getByText('Offers can reach you')).toBeOnTheScreen();
});

test('leads an offline driver with no failed check to Home', async () => {
  await renderReadiness();

  await pressButton('Go to Home');

  expect(getCurrentRoute().name).toBe('Home');
});

test('opens system settings for a denied permission', async () => {
  const { adapters } = await renderReadiness({ permissions: { notifications: 'denied' } });

  await pressButton('Open settings: Notifications');

  expect(adapters.permissions.openSettingsCount).toBe(1);
});

test('removes a warning once its permission is granted', async () => {
  await renderReadiness({ permissions: { notifications: 'undetermined' } });

  await pressButton('Allow: Notifications');

  expect(screen.getByText('You’re ready to go online')).toBeOnTheScreen();
});

test('opens the licence form for an expired licence', async () => {
  await renderReadiness({
    arrange: ({ api }) => Object.assign(api.state.driver, { licenceStatus: 'expired' }),
  });

  await pressButton('Update licence: Licence');

  expect(getCurrentRoute().name).toBe('Licence');
});

test('says that offers cannot reach the driver when the connection drops', async () => {
  const { api } = await renderReadiness();

  act(() => api.setIsReachable(false));
  await advanceTime();

  expect(screen.getByText('Offers can’t reach you')).toBeOnTheScreen();
});
