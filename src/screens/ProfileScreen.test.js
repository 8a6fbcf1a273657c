import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildDocument,
  buildOrder,
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressRole,
  renderApp,
} from '../../testSupport';
import { onBeforeLogout } from '../services/session/authentication';

async function renderProfile({ driver, state, permissions } = {}) {
  const environment = await renderApp({
    permissions,
    arrange: ({ api }) => {
      Object.assign(api.state, state);
      Object.assign(api.state.driver, driver);
    },
  });
  await navigateTo('Profile');
  return environment;
}

test('"Contact dispatch" opens the dialer', async () => {
  await renderProfile({ driver: { dispatchPhone: '+61370101234' } });

  await pressButton('Contact dispatch');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+61370101234');
});

test.each([
  ['valid', 31, 'Valid'],
  ['expiring', 21, 'Expires in 21 days'],
  ['expiring', 1, 'Expires tomorrow'],
  ['expiring', 0, 'Expires today'],
  ['expired', -1, 'Expired'],
])('a licence that is %s with %d days left shows "%s"', async (status, dayCount, expectedText) => {
  await renderProfile({ driver: { licenceStatus: status, licenceDaysLeft: dayCount } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('counts the uploaded documents', async () => {
  await renderProfile({ state: { documents: [buildDocument()] } });

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('flags a rejected document', async () => {
  await renderProfile({ state: { documents: [buildDocument({ status: 'rejected' })] } });

  expect(screen.getByText('Retake photo')).toBeOnTheScreen();
});

describe('recording', () => {
  test('is enabled when the driver confirms that they will tell passengers', async () => {
    const { api } = await renderProfile();
    await pressRole('switch', 'Record trip audio');

    await pressButton('I’ll tell my passengers');

    expect(api.state.driver.recordingEnabled).toBe(true);
  });

  test('stays disabled when the driver cancels the confirmation', async () => {
    const { api } = await renderProfile();
    await pressRole('switch', 'Record trip audio');

    await pressButton('Cancel');

    expect(api.state.driver.recordingEnabled).toBe(false);
  });

  test('is disabled without a confirmation', async () => {
    const { api } = await renderProfile({ driver: { recordingEnabled: true } });

    await pressRole('switch', 'Record trip audio');

    expect(api.state.driver.recordingEnabled).toBe(false);
  });

  test('keeps its value and shows the error when the save fails', async () => {
    const { api } = await renderProfile({ driver: { recordingEnabled: true } });
    api.state.isReachable = false;

    await pressRole('switch', 'Record trip audio');

    expect(screen.getByRole('switch', { name: 'Record trip audio' })).toBeChecked();
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('links to system settings when the microphone is denied', async () => {
    const { adapters } = await renderProfile({ permissions: { microphone: 'denied' } });

    await pressButton(/Record trip audio/);

    expect(adapters.permissions.openSettingsCount).toBe(1);
  });
});

describe('Log out', () => {
  test('returns to Sign-in', async () => {
    await renderProfile();

    await pressButton('Log out');

    expect(getCurrentRoute().name).toBe('SignIn');
  });

  test('asks for confirmation during a trip', async () => {
    const orders = [buildOrder({ status: 'en_route' })];
    await renderApp({ arrange: ({ api }) => Object.assign(api.state, { orders }) });
    await pressButton('Back to Home');
    await navigateTo('Profile');

    await pressButton('Log out');

    expect(screen.getByText('Log out during a trip?')).toBeOnTheScreen();
  });

  describe('with uploads that cannot be sent', () => {
    let unsubscribe;
    beforeEach(() => {
      unsubscribe = onBeforeLogout(() => Promise.reject(new Error('The upload failed')));
    });
    afterEach(() => unsubscribe());

    test.each([
      ['Stay signed in', 'Profile'],
      ['Discard and log out', 'SignIn'],
    ])('"%s" leads to %s', async (buttonName, expectedRouteName) => {
      await renderProfile();
      await pressButton('Log out');

      await pressButton(buttonName);

      expect(getCurrentRoute().name).toBe(expectedRouteName);
    });
  });
});
