import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchOpenReservations } from '../services/api/reservationsApi';
import { queryKeys } from '../services/storage/queryKeys';
import { cursorPagination } from '../utils/pagination';

// Other drivers reserve these orders, and no event reports it.
const REFETCH_INTERVAL_MS = 60_000;

/** `date` and `airport` are null when the list is not filtered by them. */
export function useOpenReservations({ date, airport }, isVisible) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.openReservations, { date, airport }],
    queryFn: ({ pageParam }) => fetchOpenReservations({ date, airport, cursor: pageParam }),
    enabled: isVisible,
    refetchInterval: REFETCH_INTERVAL_MS,
    // One list for offline use is enough, and the stored cache has a size limit on Android.
    meta: { isPersisted: !date && !airport },
  });
}
