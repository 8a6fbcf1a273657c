import Ajv from 'ajv/dist/2020';

import openApi from '../../../server/openapi.json';
import {
  buildDocument,
  buildEarnings,
  buildFlight,
  buildLedgerEntry,
  buildOffer,
  buildOpenReservation,
  buildOrder,
  buildPayout,
  buildPayoutMethod,
  buildReservation,
  sendFlightDelay,
  startTestServices,
  TEST_START_TIME,
} from '../../../testSupport';
import { buildRightTurnRoute } from '../../../testSupport/routeFixtures';
import { findInSourceFiles } from '../../../testSupport/sourceFiles';
import { createAuthState } from './auth';
import { buildDriver } from './driver';
import { defaultHandlers } from './resources';

const { password } = createAuthState();
const { email } = buildDriver();
const ERROR_PATTERN = /FakeApiError\((\d+), '(\w+)'/g;
const PAYOUT_REQUEST = { methodId: 'bank-1', amountCents: 2000, feeCents: 0 };
const PATH_PARAMETERS = {
  kind: 'licence',
  methodId: 'bank-1',
  offerId: 'offer-1',
  orderId: 'order-1',
  payoutId: 'payout-1',
  recordingId: 'recording-1',
  setupId: 'setup-1',
};
const REQUEST_CONFIGS = {
  'POST /auth/login': { data: { email, password } },
  'POST /auth/password-reset/confirm': { data: { code: '12345678', password } },
  'POST /bank-accounts': { data: { password } },
  'POST /card-setups': { data: { password } },
  'POST /events/acknowledge': { data: { eventIds: [] } },
  'POST /locations': { data: { locations: [] } },
  'PUT /me/online': { data: { online: true } },
  'GET /orders/{orderId}/route': { params: { leg: 'pickup' } },
  'POST /orders/{orderId}/stage': { data: { stage: 'en_route', occurredAt: TEST_START_TIME } },
  'PUT /payout-methods': { data: { defaultMethodId: 'bank-1' } },
  'POST /payouts': { data: PAYOUT_REQUEST, headers: { 'Idempotency-Key': 'key-1' } },
  'POST /payouts/quote': { data: PAYOUT_REQUEST },
  'POST /reservations/{orderId}/reserve': { url: '/reservations/order-2/reserve' },
};

// The fakes use readable ids, so formats such as `uuid` are not checked.
const ajv = new Ajv({ strict: false, validateFormats: false, allErrors: true });

function findResponses(route) {
  const [method, urlPath] = route.split(' ');
  const serverPath = urlPath.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  return openApi.paths[serverPath][method.toLowerCase()].responses;
}

function listSchemaErrors(schema, body) {
  ajv.validate({ ...schema, components: openApi.components }, body);
  return [...new Set(ajv.errors?.map((error) => `${error.instancePath} ${error.message}`))];
}

/** Calls `route` on a fake API in which no list is empty. */
async function sendRequest(route) {
  const { api } = await startTestServices();
  Object.assign(api.state, {
    documents: [buildDocument()],
    earnings: buildEarnings({ items: [buildLedgerEntry()] }),
    offer: buildOffer({ order: buildOrder({ flight: buildFlight() }) }),
    orders: [
      buildReservation(),
      buildOpenReservation({ id: 'order-2', scheduledPickupAt: '2027-03-03T09:00:00+11:00' }),
    ],
    payoutMethods: [buildPayoutMethod()],
    payouts: [buildPayout()],
    resetCode: '12345678',
    routes: { pickup: buildRightTurnRoute() },
  });
  await sendFlightDelay(api, 30);
  const [method, urlPath] = route.split(' ');
  const { status, data } = await api.httpAdapter({
    method,
    url: urlPath.replace(/\{(\w+)\}/g, (_match, name) => PATH_PARAMETERS[name]),
    ...REQUEST_CONFIGS[route],
    headers: { Authorization: 'Bearer access-1', ...REQUEST_CONFIGS[route]?.headers },
  });
  return { status, body: data && JSON.parse(data) };
}

test.each(Object.keys(defaultHandlers))(
  '%s succeeds as server/openapi.json says',
  async (route) => {
    const [[expectedStatus, { content }]] = Object.entries(findResponses(route));

    const { status, body } = await sendRequest(route);

    expect({
      status,
      schemaErrors: content ? listSchemaErrors(content['application/json'].schema, body) : [],
    }).toEqual({ status: Number(expectedStatus), schemaErrors: [] });
  },
);

const thrownErrors = findInSourceFiles(__dirname, ERROR_PATTERN).map((match) => match.slice(1));

test.each(thrownErrors)('server/openapi.json has the error %s %s', (status, code) => {
  const descriptions = Object.keys(defaultHandlers).map(
    (route) => findResponses(route)[status]?.description,
  );

  expect(descriptions.join()).toContain(`\`${code}\``);
});
