import { useFocusEffect } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { fetchEarnings } from '../services/api/earningsApi';
import { queryKeys } from '../services/storage/queryKeys';
import { cursorPagination } from '../utils/pagination';

// Midnight and the release of a pending earning change the figures with no event.
const REFETCH_INTERVAL_MS = 5 * 60 * 1000;

/** The current totals (`today`, `thisWeek`, `thisMonth`) and the balance. */
export function useEarningsSummary() {
  return useQuery({
    queryKey: [...queryKeys.earnings, 'summary'],
    queryFn: () => fetchEarnings({ period: 'day', limit: 1 }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** The ledger entries of the `period` that contains `date`, or of the current one. */
export function useEarnings({ period, date }) {
  const queryClient = useQueryClient();
  // A tab stays mounted, and an operator's adjustment sends no event.
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: queryKeys.earnings, type: 'active', stale: true };
      queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.earnings, period, date],
    queryFn: ({ pageParam }) => fetchEarnings({ period, date, cursor: pageParam }),
    placeholderData: keepPreviousData,
    // Earlier periods would fill the stored cache, which Android limits to 2 MB.
    meta: { isPersisted: !date },
  });
}
