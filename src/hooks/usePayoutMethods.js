import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  addBankAccount,
  completeCardSetup,
  createCardForm,
  createCardSetup,
  fetchPayoutMethods,
  removePayoutMethod,
  setDefaultPayoutMethod,
} from '../services/api/payoutMethodsApi';
import { queryKeys } from '../services/storage/queryKeys';
import { showErrorToast } from '../utils/toast';
import { useAdapters } from './useAdapters';

/** The driver's methods as `items`, and the fee and arrival estimate of each kind as `terms`. */
export function usePayoutMethods() {
  return useQuery({ queryKey: queryKeys.payoutMethods, queryFn: fetchPayoutMethods });
}

function useListMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (methods) => queryClient.setQueryData(queryKeys.payoutMethods, methods),
    onError: showErrorToast,
    // Quick taps are sent in order, so that the last one wins.
    scope: { id: 'payoutMethods' },
  });
}

export function useSetDefaultPayoutMethod() {
  return useListMutation(setDefaultPayoutMethod);
}

export function useRemovePayoutMethod() {
  return useListMutation(removePayoutMethod);
}

function useAddMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.payoutMethods }),
    // The variables hold the password, so the cache must not keep them after the form closes.
    gcTime: 0,
  });
}

export function useAddBankAccount() {
  return useAddMutation(addBankAccount);
}

/** A mutation that takes `{ password }`, and settles after the gateway's card form closes. */
export function useAddCard() {
  const { webForm } = useAdapters();
  return useAddMutation(async ({ password }) => {
    const setup = await createCardSetup(password);
    const { formUrl, returnUrl } = await createCardForm(setup.id);
    await webForm.open(formUrl, returnUrl);
    return completeCardSetup(setup.id);
  });
}
