import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { i18n } from '../locales/i18n';
import { isTransientError } from '../services/api/apiError';
import { fetchPayoutQuote } from '../services/api/payoutsApi';
import {
  confirmWithdrawal,
  findPayoutByKey,
  submitWithdrawal,
  unconfirmedWithdrawalStore,
} from '../services/earnings/withdrawals';
import { formatCurrency } from '../utils/formatters';
import { showToast } from '../utils/toast';
import { useStore } from './useStore';

const LOOKUP_INTERVAL_MS = 3000;
const NO_CACHING = { gcTime: 0, staleTime: 0, meta: { isPersisted: false } };

/** The server's quote. The query is idle while `amountCents` is null. */
export function usePayoutQuote({ methodId, amountCents }) {
  return useQuery({
    ...NO_CACHING,
    queryKey: ['payoutQuote', methodId, amountCents],
    queryFn: () => fetchPayoutQuote({ methodId, amountCents }),
    enabled: amountCents !== null,
  });
}

/** Polls for the payout of a request that got no response. `data` is null while there is none. */
function usePayoutLookup(attempt, submittedAt) {
  return useQuery({
    ...NO_CACHING,
    // An answer from before the latest request says nothing about that request.
    queryKey: ['payoutLookup', attempt?.idempotencyKey, submittedAt],
    queryFn: () => findPayoutByKey(attempt.idempotencyKey),
    enabled: attempt !== null,
    refetchInterval: LOOKUP_INTERVAL_MS,
    retry: false,
  });
}

/** After `idempotency_key_reused`, an earlier request has become a payout. */
function isRefusal(error) {
  return !isTransientError(error) && error.code !== 'idempotency_key_reused';
}

function showFailureToast(error, { amountCents }) {
  const key = `payouts.withdraw.${isRefusal(error) ? 'refusedToast' : 'unconfirmedToast'}`;
  showToast(i18n.t(key, { amount: formatCurrency(amountCents) }), 'warning');
}

/**
 * `submit(quote)` requests a payout. `onPayout(payout, { isRecovered })` is called once there is
 * one, from the response or from the lookup. Until then, `unconfirmed` describes a request with no
 * response, and `refusal` is the server's reason for refusing one.
 */
export function useWithdrawal(onPayout) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: submitWithdrawal,
    onError(error, quote) {
      // A refusal means that the balance, the fee or the methods on screen are out of date.
      if (!isTransientError(error)) queryClient.invalidateQueries();
      if (!navigation.isFocused()) showFailureToast(error, quote);
    },
  });
  const storedAttempt = useStore(unconfirmedWithdrawalStore);
  const attempt = mutation.isPending ? null : storedAttempt;
  const lookup = usePayoutLookup(attempt, mutation.submittedAt);

  const handleRecovery = useEffectEvent((payout) => {
    confirmWithdrawal(payout);
    onPayout(payout, { isRecovered: true });
  });
  useEffect(() => {
    if (lookup.data) handleRecovery(lookup.data);
  }, [lookup.data]);

  const { error } = mutation;

  return {
    // The promise lets the button ignore a second press before `isSubmitting` has rendered.
    submit: (quote) =>
      new Promise((resolve) => {
        const onSuccess = (payout) => onPayout(payout, { isRecovered: false });
        mutation.mutate(quote, { onSuccess, onSettled: resolve });
      }),
    isSubmitting: mutation.isPending || mutation.isSuccess,
    refusal: error && isRefusal(error) ? error : null,
    unconfirmed: attempt && {
      amountCents: attempt.amountCents,
      isMissing: lookup.isSuccess && lookup.data === null,
    },
  };
}
