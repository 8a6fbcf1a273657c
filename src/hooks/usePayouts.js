import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { fetchPayout, fetchPayouts } from '../services/api/payoutsApi';
import { queryKeys } from '../services/storage/queryKeys';
import { cursorPagination } from '../utils/pagination';

export function usePayouts() {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.payouts, 'list'],
    queryFn: ({ pageParam }) => fetchPayouts({ cursor: pageParam }),
  });
}

export function usePayout(payoutId) {
  return useQuery({ queryKey: queryKeys.payout(payoutId), queryFn: () => fetchPayout(payoutId) });
}
