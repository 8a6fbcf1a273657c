import { useInfiniteQuery } from '@tanstack/react-query';

import { scheduleQueryOptions } from '../services/schedule';
import { listItems } from '../utils/pagination';

/** The driver's reserved `orders` by pick-up time, and their infinite `query`. */
export function useSchedule() {
  const query = useInfiniteQuery(scheduleQueryOptions);
  return { query, orders: listItems(query.data) };
}
