// What a test does to the server from outside the app, as the operator or the flight feed.
const { randomUUID } = require('node:crypto');
const { readFile } = require('node:fs/promises');
const path = require('node:path');

const accounts = require('../../dev/accounts.json');
const stops = require('../../dev/routing/stops.json');
const { PROJECT_ROOT } = require('../../dev/scripts/stack');
const { API_URL } = require('./addresses');

const MAIL_PATH = path.join(PROJECT_ROOT, '.cache', 'data', 'mail.jsonl');
const PASSWORD = `password-${randomUUID()}`;
const CITY_STOP = stops.addresses[0];
const AIRPORT_STOP = {
  address: 'Melbourne Airport, Terminal 1',
  suburb: 'Melbourne Airport',
  ...stops.terminals[0].pickup,
};

/** Returns the ISO time `minutes` from now, on a whole minute. */
function getTimeFromNow(minutes) {
  return new Date((Math.floor(Date.now() / 60_000) + minutes) * 60_000).toISOString();
}

/** Returns `{ get, post, put, patch, delete }`, which resolve to the body and reject on an error. */
function createApiClient(token) {
  const createMethod = (method) => async (url, body, headers) => {
    const response = await fetch(API_URL + url, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
    return response.headers.get('Content-Type')?.includes('json') && text ? JSON.parse(text) : text;
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((name) => [
      name,
      createMethod(name.toUpperCase()),
    ]),
  );
}

const operator = createApiClient(accounts.operatorApiKey);
const flightFeed = createApiClient(accounts.flightFeedApiKey);

/** `account` takes the fields of a driver in dev/accounts.json. The result has the `password`. */
async function createDriver(account = {}) {
  const email = `driver-${randomUUID().slice(0, 8)}@example.com`;
  const body = { email, password: PASSWORD, name: 'Driver One', ...account };
  return { ...(await operator.post('/dev/drivers', body)), password: body.password };
}

/** Signs in over HTTP, which replaces any session in a page, and returns the driver's client. */
async function createDriverClient({ email, password }) {
  const body = { email, password, deviceId: randomUUID() };
  return createApiClient((await operator.post('/auth/login', body)).accessToken);
}

/** By default, an immediate order from MEL T1 to the city whose net payout is A$75.00. */
function createOrder(overrides = {}) {
  const isToAirport = overrides.direction === 'to_airport';
  return operator.post('/operator/orders', {
    bookingReference: randomUUID(),
    type: 'immediate',
    direction: 'from_airport',
    airportCode: 'MEL',
    terminal: 'T1',
    pickup: isToAirport ? CITY_STOP : AIRPORT_STOP,
    dropoff: isToAirport ? AIRPORT_STOP : CITY_STOP,
    passengerFirstName: 'Passenger',
    passengerPhone: '0491 570 157',
    passengers: 2,
    bags: 3,
    fareCents: 8000,
    tollsCents: 600,
    airportFeeCents: 500,
    commissionRateBps: 2000,
    ...overrides,
  });
}

/** Reports `changes` to the flight of `order` through the flight feed. */
async function updateFlight({ airportCode, flight }, changes) {
  const { number, scheduledArrival, scheduledDeparture } = flight;
  const identity = { number, airportCode, scheduledArrival, scheduledDeparture };
  const update = { ...identity, observedAt: new Date().toISOString(), ...changes };
  const { results } = await flightFeed.post('/flight-feed/updates', { updates: [update] });
  if (results[0].outcome !== 'applied') throw new Error(`Flight update: ${results[0].reason}`);
}

/** Returns the latest mail to `recipient`, or undefined. The worker sends mail every 2 seconds. */
async function findLastMail(recipient) {
  const lines = (await readFile(MAIL_PATH, 'utf8')).split('\n').filter(Boolean);
  return lines.map((line) => JSON.parse(line)).findLast((mail) => mail.recipient === recipient);
}

module.exports = {
  createDriver,
  createDriverClient,
  createOrder,
  findLastMail,
  getTimeFromNow,
  operator,
  updateFlight,
};
