import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildOrder,
  getCurrentRoute,
  pressButton,
  pressRole,
  renderApp,
  restartApp,
} from '../../testSupport';

const getToggle = () => screen.getByRole('switch', { name: 'Online' });

const withState = (changes) => ({ arrange: ({ api }) => Object.assign(api.state, changes) });
const withDriver = (changes) => ({
  arrange: ({ api }) => Object.assign(api.state.driver, changes),
});

describe('the online toggle', () => {
  test('takes the driver online', async () => {
    const { api } = await renderApp();

    await pressRole('switch', 'Online');

    expect(api.state.online).toBe(true);
  });

  test('takes the driver offline with no network', async () => {
    const { api } = await renderApp(withState({ online: true }));
    act(() => api.setIsReachable(false));

    await pressRole('switch', 'Online');

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('is disabled while reconnecting', async () => {
    const { api } = await renderApp();

    act(() => api.setIsReachable(false));

    expect(getToggle()).toBeDisabled();
  });

  test.each([
    ['location is denied', { permissions: { location: 'denied' } }],
    ['the licence has expired', withDriver({ licenceStatus: 'expired' })],
    [
      'location is switched off',
      { arrange: ({ adapters }) => adapters.permissions.setIsLocationServiceEnabled(false) },
    ],
  ])('is disabled when %s', async (_condition, options) => {
    await renderApp(options);

    expect(getToggle()).toBeDisabled();
  });

  test("shows the server's refusal", async () => {
    const { api } = await renderApp();
    api.state.driver.licenceStatus = 'expired';

    await pressRole('switch', 'Online');

    expect(screen.getByText(/^Your licence has expired/)).toBeOnTheScreen();
  });
});

test.each([true, false])('with online=%s, keep-awake is in the same state', async (online) => {
  const { adapters } = await renderApp(withState({ online }));

  expect(adapters.keepAwake.isActive()).toBe(online);
});

test('with no reservation, a card opens Reservations', async () => {
  await renderApp();

  await pressButton(/No reservations ahead/);

  expect(getCurrentRoute().name).toBe('Reservations');
});

test("with no position, the map shows an airport in the driver's time zone", async () => {
  const pickupPoint = { lat: -37.67, lng: 144.85 };
  const airports = [
    {
      code: 'PER',
      timeZone: 'Australia/Perth',
      terminals: [{ pickupPoint: { lat: -32, lng: 116 } }],
    },
    { code: 'MEL', timeZone: 'Australia/Melbourne', terminals: [{ pickupPoint }] },
  ];

  const { adapters } = await renderApp({
    permissions: { location: 'denied' },
    ...withState({ airports }),
  });

  expect(screen.UNSAFE_getByType(adapters.map.MapView).props.camera.center).toEqual(pickupPoint);
});

describe('warnings', () => {
  test('are absent when nothing is wrong', async () => {
    await renderApp(withState({ online: true }));

    expect(screen.queryByText(/Open settings|See details|Update licence/)).toBeNull();
  });

  test('link to system settings when location is denied', async () => {
    const { adapters } = await renderApp({ permissions: { location: 'denied' } });

    await pressButton(/Open settings/);

    expect(adapters.permissions.openSettingsCount).toBe(1);
  });

  test('explain a missing background permission', async () => {
    await renderApp({ permissions: { backgroundLocation: 'denied' } });

    expect(screen.getByText(/online only while Landside is open/)).toBeOnTheScreen();
  });

  test('give the date of an expiring licence', async () => {
    await renderApp(withDriver({ licenceStatus: 'expiring', licenceExpiry: '2027-03-20' }));

    expect(screen.getByText('Your licence expires on 20 March 2027.')).toBeOnTheScreen();
  });

  test('open Ready for offers when there are several', async () => {
    await renderApp({ permissions: { backgroundLocation: 'denied', notifications: 'denied' } });

    await pressButton(/See all 2 warnings/);

    expect(getCurrentRoute().name).toBe('DispatchReadiness');
  });

  test('appear after 2 minutes online with no GPS signal', async () => {
    const { adapters } = await renderApp(withState({ online: true }));

    adapters.location.setHasSignal(false);
    await advanceTime(125_000);

    expect(screen.getByText(/^No GPS signal/)).toBeOnTheScreen();
  });
});

describe("today's total", () => {
  const EARNINGS_OPTIONS = {
    arrange: ({ api }) =>
      api.setHandler('GET /earnings', () => ({ today: { totalCents: 21_450, tripCount: 3 } })),
  };

  test('comes from the server', async () => {
    await renderApp(EARNINGS_OPTIONS);

    expect(screen.getByText('A$214.50')).toBeOnTheScreen();
  });

  test('survives a restart with no network', async () => {
    const { api, adapters } = await renderApp(EARNINGS_OPTIONS);
    await advanceTime(2000);
    api.state.isReachable = false;

    await restartApp(adapters);

    expect(screen.getByText('A$214.50')).toBeOnTheScreen();
  });
});

describe('with a trip in progress', () => {
  const renderDuringTrip = () =>
    renderApp(withState({ orders: [buildOrder({ status: 'en_route' })] }));

  test('a launch opens Active Trip', async () => {
    await renderDuringTrip();

    expect(getCurrentRoute().name).toBe('ActiveTrip');
  });

  test('"Return to trip" reopens it from Home', async () => {
    await renderDuringTrip();
    await pressButton('Back to Home');

    await pressButton('Return to trip');

    expect(getCurrentRoute().name).toBe('ActiveTrip');
  });
});
