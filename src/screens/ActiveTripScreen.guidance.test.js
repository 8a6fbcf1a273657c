import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, restartApp } from '../../testSupport';
import { buildPoint, buildRoute, NORTH } from '../../testSupport/routeFixtures';
import { arrangeTrip, pressButtons } from '../../testSupport/tripFixtures';
import * as sheetModule from '../components/Sheet';
import * as stageButtonModule from '../components/trip/StageButton';

const SPEED_MPS = 30;

function renderWithPickupRoute(route) {
  return renderApp({
    arrange(environment) {
      arrangeTrip()(environment);
      environment.api.state.routes.pickup = route;
    },
  });
}

function buildRouteWithTurn(maneuver) {
  return buildRoute([{}, { north: 300, maneuver }, { north: 300, east: 300 }]);
}

async function driveNorth({ location }, distanceMeters) {
  for (let north = SPEED_MPS; north <= distanceMeters; north += SPEED_MPS) {
    act(() =>
      location.setPosition({ ...buildPoint({ north }), heading: NORTH, speedMps: SPEED_MPS }),
    );
    await advanceTime(1000);
  }
}

describe('directions', () => {
  test('show the next maneuver and its distance', async () => {
    await renderApp({ arrange: arrangeTrip() });

    expect(screen.getByLabelText('In 1 km: Drive onto Road 1.')).toBeOnTheScreen();
  });

  test('show the time, distance and arrival time in the airport’s zone', async () => {
    await renderApp({ arrange: arrangeTrip() });

    expect(screen.getByText('3 min · 2 km · 1:03 pm')).toBeOnTheScreen();
  });

  test.each([
    ['Hook turn: keep left', { isHookTurn: true }],
    ['Roundabout, exit 3', { type: 'roundabout', roundaboutExit: 3 }],
  ])('show "%s"', async (expectedText, maneuver) => {
    await renderWithPickupRoute(buildRouteWithTurn(maneuver));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('name the lanes to use', async () => {
    const lanes = [
      { directions: ['straight'], isValid: false },
      { directions: ['straight', 'right'], isValid: true },
    ];

    await renderWithPickupRoute(buildRouteWithTurn({ lanes }));

    expect(screen.getByLabelText('Use lane 2 of 2, counted from the left')).toBeOnTheScreen();
  });

  test('claim no live traffic on a route that has none', async () => {
    await renderApp({ arrange: arrangeTrip() });

    expect(screen.queryByText('Live traffic')).toBeNull();
  });

  test('are spoken as the vehicle nears the turn', async () => {
    const { adapters } = await renderApp({ arrange: arrangeTrip() });

    await driveNorth(adapters, 660);

    expect(adapters.speech.spokenTexts).toEqual(['Road 0 now', 'Road 1 in 400 metres']);
  });

  test('are not spoken when muted', async () => {
    const { adapters } = await renderApp({ arrange: arrangeTrip() });
    await pressButtons('Mute directions');

    await driveNorth(adapters, 660);

    expect(adapters.speech.spokenTexts).toEqual(['Road 0 now']);
  });

  test('follow the cached route to the drop-off after an offline restart', async () => {
    const { api, adapters } = await renderApp({ arrange: arrangeTrip() });
    act(() => api.setIsReachable(false));
    await pressButtons('Arrived at pick-up', 'Passenger on board');
    act(() => adapters.location.setPosition(buildPoint({ north: 1500, east: 1000 })));

    await restartApp(adapters);

    expect(screen.getByText('Riverside Quay')).toBeOnTheScreen();
  });
});

describe('when the routing engine is down', () => {
  test('says that directions are unavailable', async () => {
    await renderWithPickupRoute(undefined);

    expect(screen.getByText('Directions unavailable')).toBeOnTheScreen();
  });

  test('keeps the stage button working', async () => {
    const { api } = await renderWithPickupRoute(undefined);

    await pressButtons('Arrived at pick-up');

    expect(api.state.orders[0].status).toBe('arrived');
  });

  test('shows directions after Retry once it is back', async () => {
    const { api } = await renderWithPickupRoute(undefined);
    api.state.routes.pickup = buildRouteWithTurn();

    await pressButtons('Retry');

    expect(screen.getByTestId('maneuver-card')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  async function renderMap() {
    const { adapters } = await renderApp({ arrange: arrangeTrip() });
    const getMapProps = () => screen.UNSAFE_getAllByType(adapters.map.MapView).at(-1).props;
    return { adapters, getMapProps };
  }

  test('follows the vehicle', async () => {
    const { adapters, getMapProps } = await renderMap();

    await driveNorth(adapters, 300);

    expect(getMapProps().camera.center.lat).toBeCloseTo(buildPoint({ north: 300 }).lat, 3);
  });

  test('stops following when the driver pans', async () => {
    const { getMapProps } = await renderMap();

    act(() => getMapProps().onUserPan());

    expect(getMapProps().camera).toBeNull();
  });

  test('follows again after Recentre', async () => {
    const { getMapProps } = await renderMap();
    const followingCamera = getMapProps().camera;
    act(() => getMapProps().onUserPan());

    await pressButtons('Recentre');

    expect(getMapProps().camera).toEqual(followingCamera);
  });
});

describe('the screen', () => {
  afterEach(() => jest.restoreAllMocks());

  function spyOnRenders() {
    return [jest.spyOn(sheetModule, 'Sheet'), jest.spyOn(stageButtonModule, 'StageButton')];
  }

  function countRenders(spies) {
    return spies.map((spy) => spy.mock.calls.length);
  }

  test('stays awake during the trip', async () => {
    const { adapters } = await renderApp({ arrange: arrangeTrip() });

    expect(adapters.keepAwake.isActive()).toBe(true);
  });

  test('may sleep after the trip', async () => {
    const { adapters } = await renderApp({ arrange: arrangeTrip({ status: 'on_board' }) });

    await pressButtons('Completed');

    expect(adapters.keepAwake.isActive()).toBe(false);
  });

  test('does not re-render as a whole for a fix', async () => {
    const spies = spyOnRenders();
    const { adapters } = await renderApp({ arrange: arrangeTrip() });
    const initialCounts = countRenders(spies);

    await driveNorth(adapters, 600);

    expect(initialCounts).not.toContain(0);
    expect(countRenders(spies)).toEqual(initialCounts);
  });

  test('does not re-render as a whole for a tick of the waiting counter', async () => {
    const landedAt = '2027-03-02T12:00:00+11:00';
    const waiting = { landedAt, payStartsAt: landedAt, centsPerMinute: 50 };
    const spies = spyOnRenders();
    await renderApp({ arrange: arrangeTrip({ status: 'arrived', waiting }) });
    const initialCounts = countRenders(spies);

    await advanceTime(20_000);

    expect(initialCounts).not.toContain(0);
    expect(countRenders(spies)).toEqual(initialCounts);
  });
});
