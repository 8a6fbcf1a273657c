import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { fetchEarnings } from '../services/earningsApi';
import { queryKeys } from '../services/queryKeys';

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
  return useInfiniteQuery({
    queryKey: [...queryKeys.earnings, period, date],
    queryFn: ({ pageParam }) => fetchEarnings({ period, date, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Earlier periods would fill the stored cache, which Android limits to 2 MB.
    meta: { isPersisted: !date },
  });
}
