import { randomUUID } from 'expo-crypto';

import { i18n } from '../../locales/i18n';
import { combineSubscriptions } from '../../utils/createEmitter';
import { formatCurrency } from '../../utils/formatters';
import { showToast } from '../../utils/toast';
import { isTransientError } from '../api/apiError';
import { createPayout, fetchPayouts } from '../api/payoutsApi';
import { onDriverEvent } from '../realtime/driverEvents';
import { isSignedIn, onSessionEnd } from '../session/session';
import { createPersistedStore } from '../storage/persistedStore';
import { queryClient } from '../storage/queryClient';
import { queryKeys } from '../storage/queryKeys';
import { invalidateEarnings } from './earningsSync';

const TOAST_TONES = { paid: 'success', failed: 'error' };

/**
 * `{ idempotencyKey, amountCents }` of a request that may or may not have reached the server.
 * Every later request reuses the key until a payout is seen for it, even with another amount, so a
 * request that arrives late cannot become a second payout.
 */
export const unconfirmedWithdrawalStore = createPersistedStore({
  key: 'unconfirmedWithdrawal',
  version: 1,
  defaultValue: null,
});

function invalidatePayouts() {
  invalidateEarnings();
  queryClient.invalidateQueries({ queryKey: queryKeys.payouts });
}

/** Caches the payout that the unconfirmed withdrawal became, and frees its key. */
export function confirmWithdrawal(payout) {
  queryClient.setQueryData(queryKeys.payout(payout.id), payout);
  invalidatePayouts();
  return unconfirmedWithdrawalStore.save(null);
}

/** Resolves to the payout that was created with `idempotencyKey`, or null. */
export async function findPayoutByKey(idempotencyKey) {
  const { items } = await fetchPayouts({ idempotencyKey });
  return items[0] ?? null;
}

export async function submitWithdrawal({ methodId, amountCents, feeCents }) {
  const earlierAttempt = unconfirmedWithdrawalStore.getState();
  const idempotencyKey = earlierAttempt?.idempotencyKey ?? randomUUID();
  await unconfirmedWithdrawalStore.save({ idempotencyKey, amountCents });
  try {
    const payout = await createPayout({ methodId, amountCents, feeCents }, idempotencyKey);
    await confirmWithdrawal(payout);
    return payout;
  } catch (error) {
    // A refusal settles this request, but says nothing about an earlier one.
    if (!isTransientError(error) && isSignedIn())
      await unconfirmedWithdrawalStore.save(earlierAttempt);
    throw error;
  }
}

function handleDriverEvent({ name, payload }) {
  if (name !== 'payout_update') return;
  invalidatePayouts();
  const tone = TOAST_TONES[payload.status];
  const detailQuery = queryClient
    .getQueryCache()
    .find({ queryKey: queryKeys.payout(payload.payoutId) });
  // The payout's own screen already shows the change.
  if (!tone || detailQuery?.isActive()) return;
  const amounts = {
    amount: formatCurrency(payload.amountCents),
    received: formatCurrency(payload.receivedCents),
  };
  showToast(i18n.t(`payouts.updates.${payload.status}`, amounts), tone);
}

export function startWithdrawals() {
  unconfirmedWithdrawalStore.load();
  return combineSubscriptions([
    onDriverEvent(handleDriverEvent),
    onSessionEnd(unconfirmedWithdrawalStore.clear),
  ]);
}
