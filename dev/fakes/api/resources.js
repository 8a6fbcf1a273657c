import { authHandlers, createAuthState } from './auth';
import { createDocumentsState, documentsHandlers } from './documents';
import { createDriverState, driverHandlers } from './driver';
import { createEarningsState, earningsHandlers } from './earnings';
import { createEventsState, eventsHandlers } from './events';
import { createOffersState, offersHandlers } from './offers';
import { createOrdersState, ordersHandlers } from './orders';
import { createPasswordResetState, passwordResetHandlers } from './passwordReset';
import { createReservationsState, reservationsHandlers } from './reservations';
import { createTripsState, tripsHandlers } from './trips';
import { createPayoutsState, payoutsHandlers } from './payouts';

/** `'METHOD /path/{param}': ({ state, params, query, body, headers }) => responseBody`. */
export const defaultHandlers = {
  ...authHandlers,
  ...documentsHandlers,
  ...driverHandlers,
  ...earningsHandlers,
  ...eventsHandlers,
  ...offersHandlers,
  ...ordersHandlers,
  ...payoutsHandlers,
  ...passwordResetHandlers,
  ...reservationsHandlers,
  ...tripsHandlers,
};

export function createInitialState() {
  return {
    ...createAuthState(),
    ...createDocumentsState(),
    ...createDriverState(),
    ...createEarningsState(),
    ...createEventsState(),
    ...createOffersState(),
    ...createOrdersState(),
    ...createPayoutsState(),
    ...createPasswordResetState(),
    ...createReservationsState(),
    ...createTripsState(),
  };
}
