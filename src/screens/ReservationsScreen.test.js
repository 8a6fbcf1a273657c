import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  addMinutes,
  advanceTime,
  buildFlight,
  buildOpenReservation,
  buildReservation,
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressRole,
  renderWithOrders,
} from '../../testSupport';

const RESERVE_LABEL = 'Reserve MEL T2 → Southbank at 6:00 pm AEDT, Tue 2 Mar';

async function openReservations(orders) {
  const environment = await renderWithOrders(orders);
  await navigateTo('Reservations');
  return environment;
}

describe('list', () => {
  test('shows the empty state when no order is open', async () => {
    await openReservations([]);

    expect(screen.getByText('No open reservations right now.')).toBeOnTheScreen();
  });

  test.each(['6:00 pm', 'From airport', 'A$75.00', 'QF437 · 25.1 km · 2 passengers'])(
    'shows "%s" in the row',
    async (expectedText) => {
      await openReservations([buildOpenReservation({ flight: buildFlight() })]);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('labels each day once, with its time zone', async () => {
    await openReservations([
      buildOpenReservation({ id: 'order-1', scheduledPickupAt: '2027-03-02T18:00:00+11:00' }),
      buildOpenReservation({ id: 'order-2', scheduledPickupAt: '2027-03-02T23:59:00+11:00' }),
      buildOpenReservation({ id: 'order-3', scheduledPickupAt: '2027-03-03T00:00:00+11:00' }),
    ]);

    expect(screen.getAllByText(/· AEDT$/).map((label) => label.props.children)).toEqual([
      'Tuesday 2 March · AEDT',
      'Wednesday 3 March · AEDT',
    ]);
  });

  test('marks a return trip', async () => {
    const fitsAfterDropoffAt = '2027-03-02T17:20:00+11:00';

    await openReservations([buildOpenReservation({ fitsAfterDropoffAt })]);

    expect(screen.getByText('Fits after your 5:20 pm drop-off')).toBeOnTheScreen();
  });

  test('requests the next page at the end of the list', async () => {
    const orders = Array.from({ length: 21 }, (_, index) =>
      buildOpenReservation({
        id: `order-${index}`,
        scheduledPickupAt: addMinutes('2027-03-03T06:00:00+11:00', index),
      }),
    );
    const { api } = await openReservations(orders);

    fireEvent(screen.getByText('6:00 am'), 'endReached');
    await advanceTime();

    expect(api.getRequests('GET /reservations').at(-1).query.cursor).toBe('20');
  });

  test('opens Order detail from a row', async () => {
    await openReservations([buildOpenReservation()]);

    await pressButton(/^MEL T2 → Southbank/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'OrderDetail',
      params: { orderId: 'order-1' },
    });
  });
});

describe('filters', () => {
  const orders = [
    buildOpenReservation({ id: 'order-1' }),
    buildOpenReservation({
      id: 'order-2',
      airportCode: 'AVV',
      terminal: null,
      scheduledPickupAt: '2027-03-03T09:00:00+11:00',
    }),
  ];
  const listTitles = () => screen.getAllByText(/ → /).map((title) => title.props.children);

  test.each(['Tomorrow', 'AVV'])('"%s" lists only the matching order', async (chipLabel) => {
    await openReservations(orders);

    await pressRole('radio', chipLabel);

    expect(listTitles()).toEqual(['AVV → Southbank']);
  });

  test('"Clear filters" lists every order again', async () => {
    await openReservations(orders);
    await pressRole('radio', 'Thu 4');

    await pressButton('Clear filters');

    expect(listTitles()).toHaveLength(2);
  });
});

describe('Reserve', () => {
  test('removes the order from the open list', async () => {
    await openReservations([buildOpenReservation()]);

    await pressButton(RESERVE_LABEL);

    expect(screen.getByText('No open reservations right now.')).toBeOnTheScreen();
  });

  test('counts the order in My schedule', async () => {
    await openReservations([buildOpenReservation()]);

    await pressButton(RESERVE_LABEL);

    expect(screen.getByRole('tab', { name: 'My schedule · 1' })).toBeOnTheScreen();
  });

  test('says "Order already taken" when another driver was first', async () => {
    const { api } = await openReservations([buildOpenReservation()]);
    api.state.orders = [];

    await pressButton(RESERVE_LABEL);

    expect(screen.getByText('Order already taken')).toBeOnTheScreen();
  });

  test('keeps the row when the server is unreachable', async () => {
    const { api } = await openReservations([buildOpenReservation()]);
    act(() => api.setIsReachable(false));

    await pressButton(RESERVE_LABEL);

    expect(screen.getByRole('button', { name: RESERVE_LABEL })).toBeEnabled();
  });

  describe('with an overlapping reservation', () => {
    const buildOrders = () => [
      buildOpenReservation(),
      buildReservation({
        id: 'order-2',
        terminal: 'T1',
        scheduledPickupAt: '2027-03-02T17:00:00+11:00',
        estimatedTripMinutes: 45,
      }),
    ];

    test('names the other order', async () => {
      await openReservations(buildOrders());

      await pressButton(RESERVE_LABEL);

      expect(
        screen.getByText(/You already have MEL T1 → Southbank at 5:00 pm AEDT, Tue 2 Mar/),
      ).toBeOnTheScreen();
    });

    test('opens the other order', async () => {
      await openReservations(buildOrders());
      await pressButton(RESERVE_LABEL);

      await pressButton('View that reservation');

      expect(getCurrentRoute().params).toEqual({ orderId: 'order-2' });
    });
  });
});
