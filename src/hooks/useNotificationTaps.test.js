import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildOffer,
  buildReservation,
  CACHE_WRITE_DELAY_MS,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderWithOrders,
  restartApp,
  sendFlightDelay,
  typeText,
  waitForIdle,
} from '../../testSupport';

const ORDER_ROUTE = { name: 'OrderDetail', params: { orderId: 'order-1' } };

/** Leaves the app in the background, with one displayed notification about a flight delay. */
async function renderWithNotification() {
  const { api, adapters } = await renderWithOrders([buildReservation()]);
  act(() => adapters.appState.setIsForeground(false));
  await sendFlightDelay(api, 30);
  await advanceTime(CACHE_WRITE_DELAY_MS);
  return { api, adapters, notification: adapters.push.listDisplayed()[0] };
}

async function tapNotification({ push, appState }, notification) {
  await act(() => push.tap(notification.id));
  act(() => appState.setIsForeground(true));
  await waitForIdle();
}

async function launchFromNotification(adapters, notification) {
  await adapters.push.tapBeforeLaunch(notification.id);
  await restartApp(adapters);
}

async function submitSignIn(api) {
  await typeText('Email', api.state.driver.email);
  await typeText('Password', api.state.password);
  await pressButton('Sign in');
}

test('acceptance 07: a tap with the app in the background opens that order', async () => {
  const { adapters, notification } = await renderWithNotification();

  await tapNotification(adapters, notification);

  expect(getCurrentRoute()).toMatchObject(ORDER_ROUTE);
  expect(screen.getByText('6:30 pm pick-up')).toBeOnTheScreen();
});

test('a tap that launches the app with no network shows the changed order', async () => {
  const { api, adapters, notification } = await renderWithNotification();
  api.state.isReachable = false;

  await launchFromNotification(adapters, notification);

  expect(screen.getByText('6:30 pm pick-up')).toBeOnTheScreen();
});

test('a launch tap that is reported twice opens the order once', async () => {
  const { adapters, notification } = await renderWithNotification();
  await launchFromNotification(adapters, notification);
  await pressButton('Back');
  await act(() => adapters.push.display(notification));

  await tapNotification(adapters, notification);

  expect(getCurrentRoute().name).toBe('Home');
});

test('a later launch does not open the order again', async () => {
  const { adapters, notification } = await renderWithNotification();
  await launchFromNotification(adapters, notification);

  await restartApp(adapters);

  expect(getCurrentRoute().name).toBe('Home');
});

test('a tap that finds the session ended opens the order after sign-in', async () => {
  const { api, adapters, notification } = await renderWithNotification();
  api.state.sessionEndCode = 'session_ended';
  await launchFromNotification(adapters, notification);
  expect(getCurrentRoute().name).toBe('SignIn');

  await submitSignIn(api);

  expect(getCurrentRoute()).toMatchObject(ORDER_ROUTE);
});

test('a tap from long before the session ended is not repeated after sign-in', async () => {
  const { api, adapters, notification } = await renderWithNotification();
  await tapNotification(adapters, notification);
  await advanceTime(31_000);
  act(() => api.endSession('session_ended'));
  await advanceTime();

  await submitSignIn(api);

  expect(getCurrentRoute().name).toBe('Home');
});

test("a tap on a pending offer opens Home, not the offer's order", async () => {
  const { api, adapters } = await renderWithOrders([]);
  await navigateTo('Notifications');
  act(() => adapters.appState.setIsForeground(false));
  api.state.offer = buildOffer();
  act(() => api.sendDriverEvent('offer', api.state.offer));
  await advanceTime();

  await tapNotification(adapters, adapters.push.listDisplayed()[0]);

  expect(getCurrentRoute().name).toBe('Home');
});
