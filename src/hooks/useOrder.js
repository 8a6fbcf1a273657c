import { useQuery } from '@tanstack/react-query';

import { fetchOrder } from '../services/api/ordersApi';
import { getDriverState } from '../services/realtime/driverState';
import { queryKeys } from '../services/storage/queryKeys';

export function useOrder(orderId) {
  return useQuery({
    queryKey: queryKeys.order(orderId),
    queryFn: () => fetchOrder(orderId),
    // The active trip opens without a request, which matters when the network has just failed.
    initialData() {
      const { activeOrder } = getDriverState();
      return activeOrder?.id === orderId ? activeOrder : undefined;
    },
  });
}
