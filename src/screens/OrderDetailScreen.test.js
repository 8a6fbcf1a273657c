import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildFlight,
  buildOpenReservation,
  buildOrder,
  buildReservation,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderWithOrders,
  sendFlightDelay,
  sendOrderChange,
  waitForever,
} from '../../testSupport';

const showOrder = () => navigateTo('OrderDetail', { orderId: 'order-1' });

async function openOrder(order) {
  const environment = await renderWithOrders(order ? [order] : []);
  await showOrder();
  return environment;
}

describe('content', () => {
  test.each([
    '6:00 pm pick-up',
    'Tuesday 2 March · AEDT',
    'Leave by 4:50 pm',
    'Melbourne Airport, Terminal 2',
    '8 Riverside Quay, Southbank',
    '28 min · 25.1 km',
    'Passenger',
    '<b>Folded pram</b>',
    'QF437',
  ])('shows "%s"', async (expectedText) => {
    await openOrder(buildReservation({ flight: buildFlight(), notes: '<b>Folded pram</b>' }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the passenger and bag counts', async () => {
    await openOrder(buildReservation({ passengers: 1, bags: 3 }));

    expect(screen.getByLabelText('1 passenger')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 bags')).toBeOnTheScreen();
  });

  test('shows both stops on the map when routing is unavailable', async () => {
    await openOrder(buildReservation());

    expect(screen.getByTestId('map-marker-pickup')).toBeOnTheScreen();
    expect(screen.getByTestId('map-marker-dropoff')).toBeOnTheScreen();
  });

  test('explains the missing address of an open order', async () => {
    await openOrder(buildOpenReservation());

    expect(screen.getByText(/street address once the order is yours/)).toBeOnTheScreen();
  });

  test('omits the breakdown of a cancellation that pays nothing', async () => {
    const fare = { ...buildOrder().fare, netCents: 0 };

    await openOrder(buildOrder({ status: 'cancelled', cancellationReason: 'operator', fare }));

    expect(screen.queryByText('Net payout')).not.toBeOnTheScreen();
  });

  test('follows a flight delay while it is open', async () => {
    const { api } = await openOrder(buildReservation());

    await sendFlightDelay(api, 30);

    expect(screen.getByText('6:30 pm pick-up')).toBeOnTheScreen();
  });
});

describe('cached data', () => {
  test("shows the schedule's copy with no network", async () => {
    const { api } = await renderWithOrders([buildReservation()]);
    act(() => api.setIsReachable(false));

    await showOrder();
    await advanceTime(2000);

    expect(screen.getByText('8 Riverside Quay, Southbank')).toBeOnTheScreen();
  });

  test("shows the open list's copy before the order's response", async () => {
    const { api } = await renderWithOrders([buildOpenReservation()]);
    await navigateTo('Reservations');
    api.setHandler('GET /orders/{orderId}', waitForever);

    await showOrder();

    expect(screen.getByText('6:00 pm pick-up')).toBeOnTheScreen();
  });
});

describe('banners', () => {
  test.each([
    ['On hold: the flight was cancelled', { holdReason: 'flight_cancelled' }],
    ['On hold: the flight was diverted', { holdReason: 'flight_diverted' }],
    ['This now clashes with another reservation', { hasConflict: true }],
    ['This order was cancelled', { status: 'cancelled', cancellationReason: 'operator' }],
    ['The passenger didn’t show', { status: 'cancelled', cancellationReason: 'no_show' }],
    ['Completed at 2:40 pm', { status: 'completed', completedAt: '2027-03-02T14:40:00+11:00' }],
    ['This order is no longer available', { status: 'open', canReserve: false }],
  ])('shows "%s"', async (expectedTitle, overrides) => {
    await openOrder(buildOrder(overrides));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('says that dispatch took the order off the schedule', async () => {
    const { api } = await openOrder(buildReservation());

    await sendOrderChange(api, 'unassigned', buildOpenReservation());

    expect(screen.getByText('This order is no longer yours')).toBeOnTheScreen();
  });

  test("says that another driver's order is no longer available", async () => {
    await openOrder(null);

    expect(screen.getByText('This order is no longer available')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('Reserve makes the order cancellable', async () => {
    await openOrder(buildOpenReservation());

    await pressButton('Reserve for A$75.00');

    expect(screen.getByText('You can cancel until 4:00 pm, Tue 2 Mar.')).toBeOnTheScreen();
  });

  test('Start trip is disabled until 3 hours before pick-up', async () => {
    await openOrder(buildReservation());

    expect(screen.getByRole('button', { name: 'Start from 3:00 pm Tue' })).toBeDisabled();
  });

  test('a held order cannot be started', async () => {
    const scheduledPickupAt = '2027-03-02T15:00:00+11:00';

    await openOrder(buildReservation({ scheduledPickupAt, holdReason: 'flight_cancelled' }));

    expect(screen.queryByRole('button', { name: /^Start/ })).not.toBeOnTheScreen();
  });

  test('a refused Start trip gives the reason', async () => {
    const { api } = await openOrder(
      buildReservation({ scheduledPickupAt: '2027-03-02T15:00:00+11:00' }),
    );
    api.setError('POST /orders/{orderId}/stage', 409, 'licence_expired');

    await pressButton('Start trip');

    expect(screen.getByText(/^Your licence has expired/)).toBeOnTheScreen();
  });

  test('a trip in progress leads back to Active Trip', async () => {
    await openOrder(buildOrder({ status: 'en_route' }));

    await pressButton('Return to trip');

    expect(getCurrentRoute().name).toBe('ActiveTrip');
  });

  test('cancelling returns to the previous screen', async () => {
    await openOrder(buildReservation());
    await pressButton('Cancel reservation');

    await pressButton('Yes, cancel it');

    expect(getCurrentRoute().name).toBe('Home');
  });

  test.each([
    [0, 'Cancel this reservation?'],
    [1, 'Too late to cancel here'],
  ])('cancelling %i ms after the limit shows "%s"', async (lateMs, expectedTitle) => {
    const order = buildReservation();
    await openOrder(order);
    jest.setSystemTime(Date.parse(order.cancellableUntil) + lateMs);

    await pressButton('Cancel reservation');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
