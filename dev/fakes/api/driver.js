import { FakeApiError } from './errors';

export function buildDriver(overrides) {
  return {
    id: 'driver-1',
    authSubject: 'subject-1',
    activeDeviceId: 'device-1',
    name: 'Driver One',
    phone: '+61491570156',
    email: 'driver.one@example.com',
    status: 'approved',
    vehicle: { make: 'Toyota', model: 'Camry', plate: '1AB2CD', seats: 4 },
    licenceExpiry: '2030-06-30',
    licenceStatus: 'valid',
    licenceDaysLeft: 1000,
    recordingEnabled: false,
    mapConsentShown: true,
    timeZone: 'Australia/Melbourne',
    dispatchPhone: '+61370101234',
    ...overrides,
  };
}

export function createDriverState() {
  return { driver: buildDriver(), online: false, locations: [] };
}

export function setOnlineStatus(state, { online }) {
  if (online && state.driver.licenceStatus === 'expired') {
    throw new FakeApiError(409, 'licence_expired');
  }
  state.online = online;
  return { online };
}

const isInProgress = (order) => ['en_route', 'arrived', 'on_board'].includes(order.status);

export const driverHandlers = {
  'GET /me': ({ state }) => state.driver,
  'PATCH /me': ({ state, body }) => Object.assign(state.driver, body),
  'GET /me/state': ({ state }) => ({
    online: state.online,
    offer: state.offer,
    activeOrder: state.orders.find(isInProgress) ?? null,
  }),
  'PUT /me/online': ({ state, body }) => setOnlineStatus(state, body),
};
