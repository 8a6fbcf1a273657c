import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildEarnings,
  buildPayoutMethod,
  createDeferred,
  createFakePayout,
  FakeApiError,
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressRole,
  renderApp,
  restartApp,
  typeText,
  waitForever,
} from '../../testSupport';
import { REQUEST_TIMEOUT_MS } from '../config/api';

const CONFIRM_LABEL = 'Confirm withdrawal';
const SETTLE_DURATION_MS = 100;

async function openWithdraw(state) {
  const environment = await renderApp({
    arrange: ({ api }) =>
      Object.assign(api.state, {
        earnings: buildEarnings({ hasEntries: true, withdrawableCents: 64_210 }),
        payoutMethods: [
          buildPayoutMethod({ kind: 'card' }),
          buildPayoutMethod({ isDefault: true }),
        ],
        ...state,
      }),
  });
  await navigateTo('Withdraw');
  await advanceTime(SETTLE_DURATION_MS);
  return environment;
}

async function enterAmount(text) {
  await typeText('Amount to withdraw', text);
  await advanceTime(SETTLE_DURATION_MS);
}

/** Confirms A$300, which `handler` never answers, and lets the request time out. */
async function confirmWithTimeout(api, handler) {
  api.setHandler('POST /payouts', handler);
  await enterAmount('300');
  await pressButton(CONFIRM_LABEL);
  await advanceTime(REQUEST_TIMEOUT_MS);
  await advanceTime(SETTLE_DURATION_MS);
  api.setHandler('POST /payouts', createFakePayout);
}

function createPayoutWithoutResponse(request) {
  createFakePayout(request);
  return waitForever();
}

test('withdraws the whole balance to the default method with one press', async () => {
  const { api } = await openWithdraw();

  await pressButton(CONFIRM_LABEL);

  expect(api.state.payouts).toMatchObject([{ methodId: 'bank-1', amountCents: 64_210 }]);
  expect(screen.getByText('Withdrawal requested')).toBeOnTheScreen();
});

test('shows the fee and the arrival estimate of a card before the driver confirms', async () => {
  await openWithdraw();
  await pressRole('radio', /Debit card/);

  await enterAmount('$300.00');

  for (const text of ['−A$1.50', 'Within minutes', 'A$298.50']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['19.99', 'The minimum withdrawal is A$20.'],
  ['642.11', 'You can withdraw up to A$642.10.'],
  ['20,50', 'Enter dollars and cents, such as 120.50.'],
])('blocks %p and gives the reason', async (text, expectedMessage) => {
  await openWithdraw();

  await enterAmount(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeDisabled();
});

test('a double tap sends one request', async () => {
  const { api } = await openWithdraw();
  const button = screen.getByRole('button', { name: CONFIRM_LABEL });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(SETTLE_DURATION_MS);

  expect(api.getRequests('POST /payouts')).toHaveLength(1);
});

test('a changed fee is quoted again before anything is paid', async () => {
  const { api } = await openWithdraw();
  await pressRole('radio', /Debit card/);
  api.state.payoutTerms = api.state.payoutTerms.map((terms) => ({ ...terms, feeCents: 200 }));

  await pressButton(CONFIRM_LABEL);

  expect(screen.getByText(/^The fee has just changed/)).toBeOnTheScreen();
  expect(screen.getByText('−A$2.00')).toBeOnTheScreen();
});

test('a second withdrawal has a new key', async () => {
  const { api } = await openWithdraw();
  await enterAmount('300');
  await pressButton(CONFIRM_LABEL);
  await pressButton('Done');
  await navigateTo('Withdraw');
  await enterAmount('300');

  await pressButton(CONFIRM_LABEL);

  expect(api.state.payouts).toHaveLength(2);
});

test('asks for a payout method when there is none', async () => {
  await openWithdraw({ payoutMethods: [] });

  await pressButton('Add a payout method');

  expect(getCurrentRoute().name).toBe('PayoutMethods');
});

describe('after a timeout', () => {
  test('shows the payout that the server did create', async () => {
    const { api } = await openWithdraw();

    await confirmWithTimeout(api, createPayoutWithoutResponse);

    expect(getCurrentRoute()).toMatchObject({ name: 'Payout', params: { payoutId: 'payout-1' } });
  });

  test('says that no money moved when the server has no payout', async () => {
    const { api } = await openWithdraw();

    await confirmWithTimeout(api, waitForever);

    expect(screen.getByText('Your A$300.00 withdrawal hasn’t reached us')).toBeOnTheScreen();
  });

  test('claims no outcome while the server cannot be asked', async () => {
    const { api } = await openWithdraw();
    api.setHandler('GET /payouts', waitForever);

    await confirmWithTimeout(api, createPayoutWithoutResponse);

    expect(screen.getByText('Checking your A$300.00 withdrawal')).toBeOnTheScreen();
  });

  test('a request that arrives late and a new amount make one payout', async () => {
    const { api } = await openWithdraw();
    await confirmWithTimeout(api, waitForever);
    await enterAmount('200');
    createFakePayout({ state: api.state, ...api.getRequests('POST /payouts')[0] });

    await pressButton(CONFIRM_LABEL);

    expect(api.state.payouts).toMatchObject([{ amountCents: 30_000 }]);
    expect(getCurrentRoute().name).toBe('Payout');
  });

  test('the key survives a restart', async () => {
    const { api, adapters } = await openWithdraw();
    await confirmWithTimeout(api, waitForever);
    await restartApp(adapters);
    await navigateTo('Withdraw');
    await enterAmount('300');

    await pressButton(CONFIRM_LABEL);

    const [first, second] = api.getRequests('POST /payouts');
    expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  });
});

test('the result follows the payout to paid, with no toast over it', async () => {
  const { api } = await openWithdraw();
  await pressButton(CONFIRM_LABEL);
  const payout = Object.assign(api.state.payouts[0], { status: 'paid' });

  act(() => api.sendDriverEvent('payout_update', { ...payout, payoutId: payout.id }));
  await advanceTime(SETTLE_DURATION_MS);

  expect(screen.getByText('Withdrawal paid')).toBeOnTheScreen();
  expect(screen.queryByText(/^Your withdrawal was paid/)).toBeNull();
});

test.each([
  [409, 'fee_changed', /^Your A\$642\.10 withdrawal didn’t go through/],
  [503, 'service_unavailable', /^We couldn’t confirm your A\$642\.10 withdrawal/],
])('a %i %s is shown after the driver has left', async (status, code, expectedMessage) => {
  const { api } = await openWithdraw();
  const response = createDeferred();
  api.delayResponses('POST /payouts', response.promise);
  await pressButton(CONFIRM_LABEL);
  await pressButton('Back');

  response.reject(new FakeApiError(status, code));
  await advanceTime(SETTLE_DURATION_MS);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
