import {
  addMinutes,
  advanceTime,
  buildReservation,
  CACHE_WRITE_DELAY_MS,
  restartServices,
  sendCancellation,
  sendFlightDelay,
  sendOrderChange,
  startTestServices,
} from '../../../testSupport';
import { refetchSchedule } from '../schedule';
import { endSession } from '../session/session';

const MS_PER_MINUTE = 60_000;
// Its leave-by time is 1:35 pm, so its reminder is due 25 minutes into the test.
const buildImminentReservation = (overrides) =>
  buildReservation({ scheduledPickupAt: '2027-03-02T14:45:00+11:00', ...overrides });

async function startWithOrders(orders, state) {
  const environment = await startTestServices({
    arrange: ({ api }) => Object.assign(api.state, { orders, ...state }),
  });
  await advanceTime(CACHE_WRITE_DELAY_MS);
  return environment;
}

async function changeLeaveByTime(api, recommendedDepartureAt) {
  api.state.orders = [buildImminentReservation({ recommendedDepartureAt })];
  await refetchSchedule();
  await advanceTime();
}

const listReminderTimes = ({ push }) => push.listScheduled().map(({ timestampMs }) => timestampMs);
const listTitles = ({ push }) => push.history.map(({ title }) => title);

describe('scheduling', () => {
  test('a reservation gets a reminder 10 minutes before its leave-by time', async () => {
    const { adapters } = await startWithOrders([buildReservation()]);

    expect(adapters.push.listScheduled()).toMatchObject([
      {
        title: 'Leave by 4:50\u00a0pm',
        body: 'Pick-up at 6:00\u00a0pm AEDT: MEL\u00a0T2 → Southbank.',
        timestampMs: Date.parse('2027-03-02T16:40:00+11:00'),
      },
    ]);
  });

  test('the time is corrected for a phone whose clock is 10 minutes slow', async () => {
    const clockOffsetMs = 10 * MS_PER_MINUTE;

    const { adapters } = await startWithOrders([buildReservation()], { clockOffsetMs });

    expect(listReminderTimes(adapters)).toEqual([Date.parse('2027-03-02T16:30:00+11:00')]);
  });

  test('a short drive computed hours ahead gets an early reminder with no leave-by time', async () => {
    const order = buildReservation({ recommendedDepartureAt: '2027-03-02T17:45:00+11:00' });

    const { adapters } = await startWithOrders([order]);

    expect(adapters.push.listScheduled()).toMatchObject([
      {
        title: 'Pick-up at 6:00\u00a0pm AEDT',
        timestampMs: Date.parse('2027-03-02T16:40:00+11:00'),
      },
    ]);
  });

  test('a short drive computed within 3 hours of the pick-up is trusted', async () => {
    const order = buildImminentReservation({ recommendedDepartureAt: '2027-03-02T14:30:00+11:00' });

    const { adapters } = await startWithOrders([order]);

    expect(listReminderTimes(adapters)).toEqual([Date.parse('2027-03-02T14:20:00+11:00')]);
  });

  test('only the earliest 40 reservations have reminders', async () => {
    const orders = Array.from({ length: 41 }, (_, index) =>
      buildReservation({
        id: `order-${index}`,
        scheduledPickupAt: addMinutes('2027-03-03T06:00:00+11:00', index * 120),
      }),
    );

    const { adapters } = await startWithOrders(orders);

    expect(adapters.push.listScheduled().map(({ data }) => data.orderId)).toEqual(
      orders.slice(0, 40).map(({ id }) => id),
    );
  });

  test('a reminder is not repeated when the leave-by time drifts later', async () => {
    const { api, adapters } = await startWithOrders([buildImminentReservation()]);
    await advanceTime(26 * MS_PER_MINUTE);

    await changeLeaveByTime(api, '2027-03-02T13:40:00+11:00');
    await advanceTime(10 * MS_PER_MINUTE);

    expect(listTitles(adapters)).toEqual(['Leave by 1:35\u00a0pm']);
  });

  test('a reminder whose time moves into the past is displayed at once', async () => {
    const { api, adapters } = await startWithOrders([buildImminentReservation()]);

    await changeLeaveByTime(api, '2027-03-02T13:05:00+11:00');

    expect(listTitles(adapters)).toEqual(['Leave by 1:05\u00a0pm']);
  });
});

describe('flight changes', () => {
  test.each([
    [30, '2027-03-02T17:10:00+11:00'],
    [-20, '2027-03-02T16:20:00+11:00'],
  ])('a shift of %i minutes moves the reminder', async (delayMinutes, expectedTime) => {
    const { api, adapters } = await startWithOrders([buildReservation()]);

    await sendFlightDelay(api, delayMinutes);

    expect(listReminderTimes(adapters)).toEqual([Date.parse(expectedTime)]);
  });

  test('a headless task moves the reminder even if the schedule cannot be fetched', async () => {
    const { api, adapters } = await startWithOrders([buildReservation()], { online: true });
    adapters.appState.setIsForeground(false);
    api.setIsReachable(false);
    await sendFlightDelay(api, 30);
    await restartServices(adapters);
    api.setIsReachable(true);
    api.setError('GET /reservations/schedule', 503, 'service_unavailable');

    await adapters.location.runBackgroundTask();

    expect(listReminderTimes(adapters)).toEqual([Date.parse('2027-03-02T17:10:00+11:00')]);
  });
});

describe('removal', () => {
  test('a cancelled order loses its reminder', async () => {
    const { api, adapters } = await startWithOrders([buildReservation()]);

    await sendCancellation(api);

    expect(listReminderTimes(adapters)).toEqual([]);
  });

  test('a cancelled order loses a reminder that is already displayed', async () => {
    const { api, adapters } = await startWithOrders([buildImminentReservation()]);
    await advanceTime(26 * MS_PER_MINUTE);

    await sendCancellation(api);

    expect(adapters.push.listDisplayed()).toMatchObject([{ title: 'Order cancelled' }]);
  });

  test('a held order loses its reminder', async () => {
    const { api, adapters } = await startWithOrders([buildReservation()]);

    await sendOrderChange(api, 'held', buildReservation({ holdReason: 'flight_cancelled' }));

    expect(listReminderTimes(adapters)).toEqual([]);
  });

  test('a released hold restores the reminder', async () => {
    const heldOrder = buildReservation({ holdReason: 'flight_diverted' });
    const { api, adapters } = await startWithOrders([heldOrder]);

    await sendOrderChange(api, 'hold_released', buildReservation());

    expect(listReminderTimes(adapters)).toHaveLength(1);
  });

  test('the end of the session removes every reminder', async () => {
    const { adapters } = await startWithOrders([buildReservation()]);

    await endSession();

    expect(listReminderTimes(adapters)).toEqual([]);
  });
});

describe('background poll', () => {
  test.each([
    [true, [buildReservation()]],
    [false, []],
  ])('isRegistered=%s follows the schedule', async (expectedIsRegistered, orders) => {
    const { adapters } = await startWithOrders(orders);

    expect(adapters.backgroundTask.isRegistered).toBe(expectedIsRegistered);
  });

  test('is unregistered at the end of the session', async () => {
    const { adapters } = await startWithOrders([buildReservation()]);

    await endSession();

    expect(adapters.backgroundTask.isRegistered).toBe(false);
  });

  test('reports a failure to the system when the server is unreachable', async () => {
    const { api, adapters } = await startWithOrders([buildReservation()]);
    api.setIsReachable(false);

    await expect(adapters.backgroundTask.run()).resolves.toBe(false);
  });
});

describe('position for leave-by times', () => {
  const getLastQuery = (api) => api.getRequests('GET /reservations/schedule').at(-1).query;

  test('the schedule is fetched with the current position', async () => {
    const { api } = await startWithOrders([buildReservation()]);

    expect(getLastQuery(api)).toEqual({ lat: -37.69, lng: 144.87 });
  });

  test('an old position is not sent', async () => {
    const { api, adapters } = await startWithOrders([buildReservation()]);
    adapters.appState.setIsForeground(false);
    await advanceTime(2 * MS_PER_MINUTE);

    await adapters.backgroundTask.run();

    expect(getLastQuery(api)).toEqual({});
  });
});
