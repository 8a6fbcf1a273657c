import { authHandlers, createAuthState } from './auth';
import { createDriverState, driverHandlers } from './driver';
import { createEarningsState, earningsHandlers } from './earnings';
import { createEventsState, eventsHandlers } from './events';
import { createOrdersState, ordersHandlers } from './orders';
import { createTripsState, tripsHandlers } from './trips';

/** `'METHOD /path/{param}': ({ state, params, query, body, headers }) => responseBody`. */
export const defaultHandlers = {
  ...authHandlers,
  ...driverHandlers,
  ...earningsHandlers,
  ...eventsHandlers,
  ...ordersHandlers,
  ...tripsHandlers,
};

export function createInitialState() {
  return {
    ...createAuthState(),
    ...createDriverState(),
    ...createEarningsState(),
    ...createEventsState(),
    ...createOrdersState(),
    ...createTripsState(),
  };
}
