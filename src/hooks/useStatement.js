import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../services/queryKeys';
import { shareStatement } from '../services/statements';
import { fetchStatement } from '../services/statementsApi';
import { showErrorToast } from '../utils/toast';

export function useStatement({ period, date }) {
  return useQuery({
    queryKey: [...queryKeys.earnings, 'statement', period, date],
    queryFn: () => fetchStatement({ period, date }),
    placeholderData: keepPreviousData,
  });
}

/** A mutation that takes `{ period, date, fileType }`. */
export function useShareStatement() {
  return useMutation({ mutationFn: shareStatement, onError: showErrorToast });
}
