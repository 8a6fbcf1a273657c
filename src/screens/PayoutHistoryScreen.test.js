import { act, screen } from '@testing-library/react-native';

import { buildPayout, navigateTo, pressButton, renderApp, waitForIdle } from '../../testSupport';

async function openHistory(payouts) {
  const { api } = await renderApp({ arrange: ({ api }) => Object.assign(api.state, { payouts }) });
  await navigateTo('PayoutHistory');
  return api;
}

test('says so when there are no withdrawals', async () => {
  await openHistory([]);

  expect(screen.getByText('No withdrawals yet')).toBeOnTheScreen();
});

test('updates a status when its event arrives', async () => {
  const payout = buildPayout();
  const api = await openHistory([payout]);
  payout.status = 'processing';

  act(() => api.sendDriverEvent('payout_update', { ...payout, payoutId: payout.id }));
  await waitForIdle();

  expect(screen.getByText('On its way')).toBeOnTheScreen();
});

test('announces a failure that the driver is not looking at', async () => {
  const { api } = await renderApp();
  const payout = buildPayout({ status: 'failed' });

  act(() => api.sendDriverEvent('payout_update', { ...payout, payoutId: payout.id }));
  await waitForIdle();

  expect(screen.getByText(/^A withdrawal failed\. A\$300\.00 is back/)).toBeOnTheScreen();
});

test('a failed withdrawal shows its reason and the refund', async () => {
  const failure = { failedAt: '2027-03-02T13:05:00+11:00', failureReason: 'Account closed' };
  await openHistory([buildPayout({ status: 'failed', ...failure })]);

  await pressButton(/Bank account/);

  expect(screen.getByText('Account closed')).toBeOnTheScreen();
  expect(screen.getByText('The full A$300.00 is back in your balance.')).toBeOnTheScreen();
});
