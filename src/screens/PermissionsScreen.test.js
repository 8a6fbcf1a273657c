import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getCurrentRoute,
  pressButton,
  renderApp,
  restartApp,
} from '../../testSupport';
import { PERMISSION_NAMES } from '../services/permissions';

function renderFirstLaunch({ mapConsentShown = false } = {}) {
  return renderApp({
    isFirstLaunch: true,
    arrange: ({ api }) => Object.assign(api.state.driver, { mapConsentShown }),
  });
}

async function answerEveryStep(buttonName) {
  while (screen.queryByText(/^Step \d of 5$/)) await pressButton(buttonName);
}

async function acceptMapConsent() {
  await pressButton('Continue');
  await pressButton('Agree and continue');
}

test('acceptance 12: requests the five permissions in order', async () => {
  const { adapters } = await renderFirstLaunch();

  await answerEveryStep(/^Allow/);

  expect(adapters.permissions.requestedNames).toEqual([
    'location',
    'backgroundLocation',
    'notifications',
    'microphone',
    'camera',
  ]);
});

test('acceptance 12: the next launch opens Home and requests nothing', async () => {
  const { adapters } = await renderFirstLaunch();
  await answerEveryStep(/^Allow/);
  await acceptMapConsent();
  await advanceTime(1000);

  await restartApp(adapters);

  expect(getCurrentRoute().name).toBe('Home');
  expect(adapters.permissions.requestedNames).toHaveLength(PERMISSION_NAMES.length);
});

test('requests notifications when the status is denied before the first prompt', async () => {
  const { adapters } = await renderApp({
    isFirstLaunch: true,
    permissions: { notifications: 'denied' },
  });

  await answerEveryStep(/^Allow/);

  expect(adapters.permissions.requestedNames).toContain('notifications');
});

test('"Not now" shows no system prompt', async () => {
  const { adapters } = await renderFirstLaunch();

  await answerEveryStep('Not now');

  expect(adapters.permissions.requestedNames).toEqual([]);
});

test('skips the background permission when location is denied', async () => {
  const { adapters } = await renderFirstLaunch();
  await adapters.permissions.setAnswer('location', 'denied');

  await pressButton('Allow location');

  expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
});

test('links to system settings when location is denied', async () => {
  const { adapters } = await renderFirstLaunch();
  await adapters.permissions.setAnswer('location', 'denied');
  await answerEveryStep(/^Allow/);

  await pressButton(/Open settings/);

  expect(adapters.permissions.openSettingsCount).toBe(1);
});

test('records the map consent on the account', async () => {
  const { api } = await renderFirstLaunch();
  await answerEveryStep(/^Allow/);

  await acceptMapConsent();

  expect(api.state.driver.mapConsentShown).toBe(true);
});

test('omits the map consent for an account that has seen it', async () => {
  await renderFirstLaunch({ mapConsentShown: true });
  await answerEveryStep(/^Allow/);

  await pressButton('Continue');

  expect(getCurrentRoute().name).toBe('Home');
});

test('has no steps for a new account on a device that was already prompted', async () => {
  await renderApp({
    permissions: { camera: 'undetermined' },
    arrange: ({ api }) => Object.assign(api.state.driver, { mapConsentShown: false }),
  });

  expect(screen.getByText('Last step')).toBeOnTheScreen();
});

test('shows the error in the dialog when the consent cannot be saved', async () => {
  const { api } = await renderFirstLaunch();
  await answerEveryStep(/^Allow/);
  api.state.isReachable = false;

  await acceptMapConsent();

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});
