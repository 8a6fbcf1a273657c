import { screen } from '@testing-library/react-native';

import {
  buildReservation,
  getCurrentRoute,
  pressButton,
  renderWithOrders,
  sendFlightDelay,
} from '../../../testSupport';

const buildTomorrowReservation = () =>
  buildReservation({ id: 'order-2', scheduledPickupAt: '2027-03-03T09:00:00+11:00' });

test('is absent from Home with no reservations', async () => {
  await renderWithOrders([]);

  expect(screen.queryByText(/^Next reservation/)).not.toBeOnTheScreen();
});

test('opens the earliest reservation', async () => {
  await renderWithOrders([buildTomorrowReservation(), buildReservation()]);

  await pressButton(/MEL T2 → Southbank/);

  expect(getCurrentRoute().params).toEqual({ orderId: 'order-1' });
});

test('skips a held order whose pick-up time has passed', async () => {
  const scheduledPickupAt = '2027-03-02T12:00:00+11:00';
  const heldOrder = buildReservation({ scheduledPickupAt, holdReason: 'flight_cancelled' });

  await renderWithOrders([heldOrder, buildTomorrowReservation()]);

  expect(screen.getByText('Next reservation · Tomorrow')).toBeOnTheScreen();
});

test('moves the leave-by time with the flight', async () => {
  const { api } = await renderWithOrders([buildReservation()]);

  await sendFlightDelay(api, 30);

  expect(screen.getByText('Leave by 5:20 pm')).toBeOnTheScreen();
});
