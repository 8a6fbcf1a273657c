import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  advanceTime,
  buildReservation,
  getCurrentRoute,
  MAX_RECONNECT_DELAY_MS,
  navigateTo,
  pressButton,
  renderWithOrders,
  sendCancellation,
  sendFlightDelay,
  sendOrderChange,
} from '../../testSupport';

const CANCEL_LABEL = /^Cancel MEL T2 → Southbank/;

async function openSchedule(orders, options) {
  const environment = await renderWithOrders(orders, options);
  await navigateTo('Reservations', { segment: 'schedule' });
  return environment;
}

test('shows the empty state with no reservations', async () => {
  await openSchedule([]);

  expect(screen.getByText('Nothing reserved yet')).toBeOnTheScreen();
});

test.each([
  ['Leave by 4:50 pm', {}],
  ['Leave now', { recommendedDepartureAt: '2027-03-02T13:00:00+11:00' }],
  ['On hold', { holdReason: 'flight_cancelled' }],
  ['Schedule clash', { hasConflict: true }],
])('shows "%s" for an order with %j', async (expectedText, overrides) => {
  await openSchedule([buildReservation(overrides)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Melbourne', '2027-03-03T00:15:00+11:00', 'AEDT', '12:15 am', 'Wednesday 3 March · AEDT'],
  ['Adelaide', '2027-03-03T00:15:00+10:30', 'ACDT', '12:15 am', 'Wednesday 3 March · ACDT'],
  ['Brisbane', '2027-03-03T23:45:00+10:00', 'AEST', '11:45 pm', 'Wednesday 3 March · AEST'],
  ['Darwin', '2027-03-03T23:45:00+09:30', 'ACST', '11:45 pm', 'Wednesday 3 March · ACST'],
  ['Perth', '2027-03-03T23:45:00+08:00', 'AWST', '11:45 pm', 'Wednesday 3 March · AWST'],
  ['the first 2:30 am', '2027-04-04T02:30:00+11:00', 'AEDT', '2:30 am', 'Sunday 4 April · AEDT'],
  ['the second 2:30 am', '2027-04-04T02:30:00+10:00', 'AEST', '2:30 am', 'Sunday 4 April · AEST'],
  ['a skipped hour', '2027-10-03T03:00:00+11:00', 'AEDT', '3:00 am', 'Sunday 3 October · AEDT'],
])(
  "shows the airport's time and day for %s",
  async (_name, scheduledPickupAt, timeZoneAbbreviation, expectedTime, expectedDay) => {
    await openSchedule([buildReservation({ scheduledPickupAt, timeZoneAbbreviation })]);

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
    expect(screen.getByText(expectedDay)).toBeOnTheScreen();
  },
);

describe('events', () => {
  test('a flight delay moves the pick-up time', async () => {
    const { api } = await openSchedule([buildReservation()]);

    await sendFlightDelay(api, 30);

    expect(screen.getByText('6:30 pm')).toBeOnTheScreen();
  });

  test('an order cancelled while offline is replaced by an explanation on reconnect', async () => {
    const { api } = await openSchedule([buildReservation()]);
    act(() => api.setIsReachable(false));
    await sendCancellation(api);

    api.setIsReachable(true);
    await advanceTime(MAX_RECONNECT_DELAY_MS);

    expect(screen.queryByText('6:00 pm')).not.toBeOnTheScreen();
    expect(screen.getByText(/^Dispatch cancelled your 6:00 pm AEDT pick-up/)).toBeOnTheScreen();
  });

  test('the explanation of a removal goes once the order has been opened', async () => {
    const { api } = await openSchedule([buildReservation()]);
    await sendOrderChange(api, 'unassigned', buildReservation({ status: 'open' }));
    await pressButton(/^Taken off your schedule/);

    await pressButton('Back');

    expect(screen.queryByText('Taken off your schedule')).not.toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  test('removes the reservation after a confirmation', async () => {
    await openSchedule([buildReservation()]);
    await pressButton(CANCEL_LABEL);

    await pressButton('Yes, cancel it');

    expect(screen.getByText('Nothing reserved yet')).toBeOnTheScreen();
  });

  test('sends nothing when the driver keeps the reservation', async () => {
    const { api } = await openSchedule([buildReservation()]);
    await pressButton(CANCEL_LABEL);

    await pressButton('Keep it');

    expect(api.getRequests('DELETE /reservations/{orderId}')).toEqual([]);
  });

  test('offers dispatch when the server finds that the limit has passed', async () => {
    const { api } = await openSchedule([buildReservation()]);
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await pressButton(CANCEL_LABEL);
    api.state.orders[0].cancellableUntil = '2027-03-02T12:59:00+11:00';
    await pressButton('Yes, cancel it');

    await pressButton('Contact dispatch');

    expect(openURL).toHaveBeenCalledWith('tel:+61370101234');
  });
});

describe('Start trip', () => {
  test('opens Active Trip', async () => {
    await openSchedule([buildReservation({ scheduledPickupAt: '2027-03-02T16:00:00+11:00' })]);

    await pressButton('Start trip');

    expect(getCurrentRoute()).toMatchObject({ name: 'ActiveTrip', params: { orderId: 'order-1' } });
  });

  test('appears 3 hours before pick-up with no network', async () => {
    const order = buildReservation({ scheduledPickupAt: '2027-03-02T16:01:00+11:00' });
    const { api } = await openSchedule([order]);
    act(() => api.setIsReachable(false));
    expect(screen.queryByRole('button', { name: 'Start trip' })).not.toBeOnTheScreen();

    await advanceTime(70_000);

    expect(screen.getByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
  });
});

describe('settings that affect reminders', () => {
  test('links to system settings when notifications are denied', async () => {
    const permissions = { notifications: 'denied' };
    const { adapters } = await openSchedule([buildReservation()], { permissions });

    await pressButton(/^Notifications are off/);

    expect(adapters.permissions.openSettingsCount).toBe(1);
  });

  test('warns when Android does not allow exact alarms', async () => {
    const { adapters } = await renderWithOrders([buildReservation()]);
    adapters.push.hasAlarmPermission = false;

    await navigateTo('Reservations', { segment: 'schedule' });

    expect(screen.getByText('Reminders may arrive late')).toBeOnTheScreen();
  });
});
