import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildFlight,
  buildOffer,
  buildReservation,
  CACHE_WRITE_DELAY_MS,
  MAX_RECONNECT_DELAY_MS,
  renderWithOrders,
  restartServices,
  sendFlightDelay,
  sendOrderChange,
  startTestServices,
} from '../../../testSupport';
import { endSession } from '../session/session';

async function startWithReservation({ online = false } = {}) {
  const environment = await startTestServices({
    arrange: ({ api }) => Object.assign(api.state, { online, orders: [buildReservation()] }),
  });
  await advanceTime(CACHE_WRITE_DELAY_MS);
  return environment;
}

/** A flight delay that happens with the app's process ended, and then a headless launch. */
async function launchHeadlessAfterDelay(options) {
  const { api, adapters } = await startWithReservation(options);
  adapters.appState.setIsForeground(false);
  api.setIsReachable(false);
  await sendFlightDelay(api, 30);
  await restartServices(adapters);
  api.setIsReachable(true);
  return { api, adapters };
}

const listTitles = ({ push }) => push.history.map(({ title }) => title);

describe('order events', () => {
  test('a pick-up shift names the new time, the flight and the old time', async () => {
    const { api, adapters } = await startWithReservation();

    await sendFlightDelay(api, 30);

    expect(adapters.push.history).toMatchObject([
      {
        title: 'Pick-up moved to 6:30\u00a0pm AEDT',
        body: 'QF437 delayed 30 min. Pick-up was 6:00\u00a0pm. MEL\u00a0T2 → Southbank, Tue 2 Mar.',
      },
    ]);
  });

  test.each([
    ['terminal_changed', { terminal: 'T4' }, 'Terminal changed to T4'],
    ['held', { holdReason: 'flight_cancelled' }, 'On hold: QF437 was cancelled'],
    ['held', { holdReason: 'flight_diverted' }, 'On hold: QF437 was diverted'],
    ['hold_released', {}, 'Your trip is back on'],
    ['edited', {}, 'Dispatch updated your order'],
    ['unassigned', { status: 'open' }, 'Taken off your schedule'],
    ['cancelled', { status: 'cancelled' }, 'Order cancelled'],
    ['conflict_found', { hasConflict: true }, 'Two reservations now clash'],
    ['unknown_kind', {}, 'Dispatch updated your order'],
  ])('kind=%s with %j notifies "%s"', async (kind, overrides, expectedTitle) => {
    const { api, adapters } = await startWithReservation();

    await sendOrderChange(api, kind, buildReservation({ flight: buildFlight(), ...overrides }));

    expect(listTitles(adapters)).toEqual([expectedTitle]);
  });

  test('an event with shouldNotify=false displays nothing', async () => {
    const { api, adapters } = await startWithReservation();

    await sendOrderChange(api, 'flight_changed', buildReservation(), { shouldNotify: false });

    expect(listTitles(adapters)).toEqual([]);
  });

  test('the open app shows a toast when notifications are denied', async () => {
    const permissions = { notifications: 'denied' };
    const { api } = await renderWithOrders([buildReservation()], { permissions });

    await sendFlightDelay(api, 30);

    expect(screen.getByText(/^Pick-up moved to 6:30 pm/)).toBeOnTheScreen();
  });

  test('the end of the session removes displayed notifications', async () => {
    const { api, adapters } = await startWithReservation();
    await sendFlightDelay(api, 30);

    await endSession();

    expect(adapters.push.listDisplayed()).toEqual([]);
  });
});

describe('transports', () => {
  test('the background poll notifies in a headless launch', async () => {
    const { adapters } = await launchHeadlessAfterDelay();

    await adapters.backgroundTask.run();

    expect(listTitles(adapters)).toEqual(['Pick-up moved to 6:30\u00a0pm AEDT']);
  });

  test('a location response notifies in a headless launch', async () => {
    const { adapters } = await launchHeadlessAfterDelay({ online: true });

    await adapters.location.runBackgroundTask();

    expect(listTitles(adapters)).toEqual(['Pick-up moved to 6:30\u00a0pm AEDT']);
  });

  test('an event that all three transports carry notifies once', async () => {
    const { api, adapters } = await launchHeadlessAfterDelay({ online: true });
    api.setHandler('POST /events/acknowledge', () => {});

    await Promise.all([adapters.backgroundTask.run(), adapters.location.runBackgroundTask()]);
    adapters.appState.setIsForeground(true);
    await advanceTime(MAX_RECONNECT_DELAY_MS);

    expect(api.isSocketConnected()).toBe(true);
    expect(listTitles(adapters)).toHaveLength(1);
  });
});

describe('offers', () => {
  async function sendOffer({ isForeground = false, ...overrides } = {}) {
    const { api, adapters } = await startTestServices();
    adapters.appState.setIsForeground(isForeground);
    api.sendDriverEvent('offer', buildOffer(overrides));
    await advanceTime();
    return { api, adapters };
  }

  test('an offer notifies in the background', async () => {
    const { adapters } = await sendOffer();

    expect(listTitles(adapters)).toEqual(['New offer: A$75.00']);
  });

  test('an offer leaves the alert to the sheet in the foreground', async () => {
    const { adapters } = await sendOffer({ isForeground: true });

    expect(listTitles(adapters)).toEqual([]);
  });

  test('an offer that has expired does not notify', async () => {
    const { adapters } = await sendOffer({ expiresAt: '2027-03-02T12:59:59+11:00' });

    expect(listTitles(adapters)).toEqual([]);
  });

  test('the notification goes when its offer expires', async () => {
    const { api, adapters } = await sendOffer();

    api.sendDriverEvent('offer_expired', { id: buildOffer().id });
    await advanceTime();

    expect(adapters.push.listDisplayed()).toEqual([]);
  });
});
