import { buildEarnings, buildOrder, startTestServices } from '../../../testSupport';
import { receiveDriverEvents } from '../realtime/driverEvents';
import { cacheOrder } from '../realtime/driverState';
import { queryClient } from '../storage/queryClient';
import { queryKeys } from '../storage/queryKeys';

const isEarningsStale = () => queryClient.getQueryState(queryKeys.earnings).isInvalidated;

beforeEach(async () => {
  await startTestServices();
  cacheOrder(buildOrder({ status: 'arrived' }));
  queryClient.setQueryData(queryKeys.earnings, buildEarnings());
});

test('keeps the earnings while a trip moves to its next stage', () => {
  cacheOrder(buildOrder({ status: 'on_board' }));

  expect(isEarningsStale()).toBe(false);
});

test('refetches the earnings when the trip ends', () => {
  cacheOrder(buildOrder({ status: 'completed' }));

  expect(isEarningsStale()).toBe(true);
});

test('refetches the earnings when a payout fails', async () => {
  const payload = { eventId: 'event-1', status: 'failed', amountCents: 2000, receivedCents: 2000 };

  await receiveDriverEvents([{ name: 'payout_update', payload }]);

  expect(isEarningsStale()).toBe(true);
});
