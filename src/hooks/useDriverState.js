import { useQuery } from '@tanstack/react-query';

import { driverStateQuery } from '../services/realtime/onlineStatus';

/** The query for `{ online, offer, activeOrder }`. */
export function useDriverState() {
  return useQuery(driverStateQuery);
}
