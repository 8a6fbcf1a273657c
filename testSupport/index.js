export { buildDocument } from '../dev/fakes/api/documents';
export { buildDriver } from '../dev/fakes/api/driver';
export { buildEarnings, buildLedgerEntry } from '../dev/fakes/api/earnings';
export { buildPayout, buildPayoutMethod, createFakePayout } from '../dev/fakes/api/payouts';
export { FakeApiError } from '../dev/fakes/api/errors';
export { buildOffer } from '../dev/fakes/api/offers';
export { buildFlight, buildOrder } from '../dev/fakes/api/orders';
export { addMinutes, buildOpenReservation, buildReservation } from '../dev/fakes/api/reservations';
export { sendCancellation, sendFlightDelay, sendOffer, sendOrderChange } from './orderEvents';
export { createDeferred, waitForever } from './promises';
export { getCurrentRoute, navigateTo, renderApp, renderWithOrders, restartApp } from './renderApp';
export {
  advanceTime,
  CACHE_WRITE_DELAY_MS,
  MAX_RECONNECT_DELAY_MS,
  restartServices,
  startTestServices,
  TEST_START_TIME,
  waitForIdle,
} from './testEnvironment';
export { pressButton, pressRole, typeText } from './userActions';
