import { FakeApiError } from './errors';

const TERMS = [
  { kind: 'bank', feeCents: 0, arrivalEstimate: 'one_to_two_business_days' },
  { kind: 'card', feeCents: 150, arrivalEstimate: 'within_minutes' },
];

export function buildPayoutMethod({ kind = 'bank', ...overrides } = {}) {
  const details =
    kind === 'bank'
      ? {
          label: 'Bank account ···4821',
          lastFour: '4821',
          accountName: 'Driver One',
          bsb: '063-000',
        }
      : { label: 'Debit card ···0417', lastFour: '0417', accountName: null, bsb: null };
  return { id: `${kind}-1`, kind, isDefault: false, ...details, ...overrides };
}

export function buildPayout(overrides) {
  return {
    id: 'payout-1',
    driverId: 'driver-1',
    reference: 'LS0123456789AB',
    methodId: 'bank-1',
    method: buildPayoutMethod(),
    amountCents: 30_000,
    feeCents: 0,
    receivedCents: 30_000,
    arrivalEstimate: 'one_to_two_business_days',
    status: 'requested',
    createdAt: '2027-03-02T13:00:00+11:00',
    processingAt: null,
    paidAt: null,
    failedAt: null,
    failureReason: null,
    ...overrides,
  };
}

export function createPayoutsState() {
  return { payoutMethods: [], payoutTerms: TERMS, payouts: [] };
}

function listMethods(state) {
  return { items: state.payoutMethods, nextCursor: null, terms: state.payoutTerms };
}

function checkPassword(state, password) {
  if (password === state.password) return;
  const fields = [{ field: 'password', code: 'incorrect_password' }];
  throw new FakeApiError(422, 'validation_error', { fields });
}

function addMethod(state, kind) {
  const method = buildPayoutMethod({ kind, isDefault: state.payoutMethods.length === 0 });
  state.payoutMethods.push(method);
  return method;
}

function quotePayout({ state, body: { methodId, amountCents } }) {
  const method = state.payoutMethods.find(({ id }) => id === methodId);
  const { feeCents, arrivalEstimate } = state.payoutTerms.find(({ kind }) => kind === method.kind);
  return {
    methodId,
    amountCents,
    feeCents,
    receivedCents: amountCents - feeCents,
    arrivalEstimate,
  };
}

export function createFakePayout({ state, body, headers }) {
  const idempotencyKey = headers['Idempotency-Key'];
  const existing = state.payouts.find((payout) => payout.idempotencyKey === idempotencyKey);
  if (existing?.amountCents === body.amountCents) return existing;
  if (existing) throw new FakeApiError(409, 'idempotency_key_reused', { existingId: existing.id });

  const quote = quotePayout({ state, body });
  if (quote.feeCents !== body.feeCents) throw new FakeApiError(409, 'fee_changed');
  const method = state.payoutMethods.find(({ id }) => id === body.methodId);
  const id = `payout-${state.payouts.length + 1}`;
  state.payouts.unshift(buildPayout({ ...quote, id, method, idempotencyKey }));
  state.earnings.withdrawableCents -= body.amountCents;
  return state.payouts[0];
}

export const payoutsHandlers = {
  'GET /payout-methods': ({ state }) => listMethods(state),
  'PUT /payout-methods'({ state, body }) {
    for (const method of state.payoutMethods) method.isDefault = method.id === body.defaultMethodId;
    return listMethods(state);
  },
  'DELETE /payout-methods/{methodId}'({ state, params }) {
    state.payoutMethods = state.payoutMethods.filter(({ id }) => id !== params.methodId);
    return listMethods(state);
  },
  'POST /bank-accounts'({ state, body }) {
    checkPassword(state, body.password);
    return addMethod(state, 'bank');
  },
  'POST /card-setups'({ state, body }) {
    checkPassword(state, body.password);
    return { id: 'setup-1' };
  },
  'POST /card-setups/{setupId}/form': () => ({
    formUrl: 'https://gateway.example.com/form',
    returnUrl: 'landside://card-setup',
  }),
  'POST /card-setups/{setupId}/complete': ({ state }) => addMethod(state, 'card'),
  'POST /payouts/quote': quotePayout,
  'POST /payouts': createFakePayout,
  'GET /payouts': ({ state, query: { idempotencyKey } }) => ({
    items: state.payouts.filter(
      (payout) => !idempotencyKey || payout.idempotencyKey === idempotencyKey,
    ),
    nextCursor: null,
  }),
  'GET /payouts/{payoutId}': ({ state, params }) =>
    state.payouts.find(({ id }) => id === params.payoutId),
};
