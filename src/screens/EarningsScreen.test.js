import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildEarnings,
  buildLedgerEntry,
  buildOrder,
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressRole,
  renderApp,
} from '../../testSupport';

const PAST_PERIOD = { ...buildEarnings().period, previousDate: '2027-02-28' };

async function openEarnings(overrides) {
  const earnings = buildEarnings({ hasEntries: true, ...overrides });
  const orders = [buildOrder({ status: 'completed' })];
  const { api } = await renderApp({
    arrange: ({ api }) => Object.assign(api.state, { earnings, orders }),
  });
  await navigateTo('Earnings');
  return api;
}

const getLastQuery = (api) => api.getRequests('GET /earnings').at(-1).query;

test('acceptance 12: a new account shows "No earnings yet"', async () => {
  await openEarnings({ hasEntries: false });

  expect(screen.getByText('No earnings yet')).toBeOnTheScreen();
});

test('acceptance 09: a balance of A$15 blocks Withdraw and states the minimum', async () => {
  await openEarnings({ balanceCents: 1500, withdrawableCents: 1500 });

  await pressButton('Withdraw');

  expect(screen.getByText('The minimum withdrawal is A$20')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Earnings');
});

test('a balance of exactly the minimum opens Withdraw', async () => {
  await openEarnings({ balanceCents: 2000, withdrawableCents: 2000 });

  await pressButton('Withdraw');

  expect(getCurrentRoute().name).toBe('Withdraw');
});

test('shows the total and the trips of the week', async () => {
  await openEarnings({ periodTotals: { totalCents: 148_620, tripCount: 19 } });

  expect(screen.getByText('1 – 7 March · 19 trips')).toBeOnTheScreen();
  expect(screen.getByText('A$1,486.20')).toBeOnTheScreen();
});

test('says when the pending earnings are released', async () => {
  await openEarnings({ pendingCents: 21_450, fullyAvailableAt: '2027-03-03T10:31:00+11:00' });

  expect(screen.getByText('A$214.50 more by 10:31 am tomorrow')).toBeOnTheScreen();
});

test('explains a negative balance', async () => {
  await openEarnings({ balanceCents: -600 });

  expect(screen.getByText(/^A\$6\.00 is owing/)).toBeOnTheScreen();
});

test('a trip opens its breakdown', async () => {
  await openEarnings({ items: [buildLedgerEntry()] });

  await pressButton(/MEL T2 → Southbank/);

  expect(getCurrentRoute()).toMatchObject({ name: 'OrderDetail', params: { orderId: 'order-1' } });
});

test('an adjustment shows its reason', async () => {
  const entry = buildLedgerEntry({ kind: 'adjustment', order: null, reason: 'Missed toll' });

  await openEarnings({ items: [entry] });

  expect(screen.getByText('Missed toll')).toBeOnTheScreen();
});

test('the Month tab requests the current month', async () => {
  const api = await openEarnings({ period: PAST_PERIOD });
  await pressButton('Previous week');

  await pressRole('tab', 'Month');

  expect(getLastQuery(api)).toEqual({ period: 'month', date: undefined, cursor: null });
});

test('the previous button requests the earlier period', async () => {
  const api = await openEarnings({ period: PAST_PERIOD });

  await pressButton('Previous week');

  expect(getLastQuery(api)).toMatchObject({ period: 'week', date: '2027-02-28' });
});

test('a bar of the week requests its day', async () => {
  const api = await openEarnings();

  await pressButton(/^Monday 1 March/);

  expect(getLastQuery(api)).toMatchObject({ period: 'day', date: '2027-03-01' });
});

test('keeps the balance on screen when another period fails to load', async () => {
  const api = await openEarnings({ withdrawableCents: 64_210 });
  api.setError('GET /earnings', 503, 'service_unavailable');

  await pressRole('tab', 'Month');
  await advanceTime(1100);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('A$642.10')).toBeOnTheScreen();
});
