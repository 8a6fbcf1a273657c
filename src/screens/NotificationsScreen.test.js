import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildReservation,
  CACHE_WRITE_DELAY_MS,
  getCurrentRoute,
  pressButton,
  renderWithOrders,
  restartApp,
  sendFlightDelay,
} from '../../testSupport';

async function renderAfterDelay() {
  const environment = await renderWithOrders([buildReservation()]);
  await sendFlightDelay(environment.api, 30);
  return environment;
}

test('shows the empty state with no notifications', async () => {
  await renderWithOrders([]);

  await pressButton('Notifications');

  expect(screen.getByText('No notifications yet')).toBeOnTheScreen();
});

test('marks an unread notification in the list', async () => {
  await renderAfterDelay();

  await pressButton('Notifications, 1 unread');

  expect(screen.getByRole('button', { name: 'Pick-up moved to 6:30 pm AEDT' })).toHaveTextContent(
    /New$/,
  );
});

test('opens the order of a notification', async () => {
  await renderAfterDelay();
  await pressButton('Notifications, 1 unread');

  await pressButton(/^Pick-up moved/);

  expect(getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});

test("clears Home's unread mark after the list is closed, and after a restart", async () => {
  const { adapters } = await renderAfterDelay();
  await pressButton('Notifications, 1 unread');
  await pressButton('Back');
  await advanceTime(CACHE_WRITE_DELAY_MS);

  await restartApp(adapters);

  expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});
