import { useQuery } from '@tanstack/react-query';

import { fetchDriverState } from '../services/driverApi';
import { queryKeys } from '../services/queryKeys';

/** The query for `{ online, offer, activeOrder }`. */
export function useDriverState() {
  return useQuery({ queryKey: queryKeys.driverState, queryFn: fetchDriverState });
}
