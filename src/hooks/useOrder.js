import { useQuery } from '@tanstack/react-query';

import { getDriverState } from '../services/driverState';
import { fetchOrder } from '../services/ordersApi';
import { queryKeys } from '../services/queryKeys';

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
