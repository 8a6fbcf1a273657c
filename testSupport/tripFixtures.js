import { buildOrder } from '../dev/fakes/api/orders';
import { ensureDriverState } from '../src/services/realtime/onlineStatus';
import { activeOrderStore } from '../src/services/trip/activeOrder';
import { enqueueNextStage } from '../src/services/trip/stageQueue';
import { buildPoint, buildRightTurnRoute, buildRoute } from './routeFixtures';
import { advanceTime, startTestServices } from './testEnvironment';
import { pressButton } from './userActions';

const PICKUP_CORNER = { north: 1000, east: 1000 };

const DROPOFF_ROUTE = buildRoute(
  [
    PICKUP_CORNER,
    { north: 3000, east: 1000, maneuver: { roadName: 'Riverside Quay' } },
    { north: 3000, east: 3000 },
  ],
  { leg: 'dropoff' },
);

/**
 * Returns an `arrange` option that gives the driver one trip in progress. The vehicle is at the
 * start of that stage's route.
 */
export function arrangeTrip(orderOverrides, driverOverrides) {
  return ({ api, adapters }) => {
    const order = buildOrder({ status: 'en_route', ...orderOverrides });
    api.state.orders = [order];
    api.state.routes = { pickup: buildRightTurnRoute(), dropoff: DROPOFF_ROUTE };
    Object.assign(api.state.driver, driverOverrides);
    adapters.location.setPosition(buildPoint(order.status === 'en_route' ? {} : PICKUP_CORNER));
  };
}

/** `startTestServices`, followed by the driver state request that the navigator would make. */
export async function startTripServices(options) {
  const environment = await startTestServices(options);
  await ensureDriverState();
  await advanceTime();
  return environment;
}

export async function advanceStage() {
  await enqueueNextStage(activeOrderStore.getState());
  await advanceTime();
}

/** Presses each named button in turn, far enough apart not to count as a double tap. */
export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
    await advanceTime(1000);
  }
}
