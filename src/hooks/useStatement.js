import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { fetchStatement } from '../services/api/statementsApi';
import { shareStatement } from '../services/earnings/statements';
import { queryKeys } from '../services/storage/queryKeys';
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
