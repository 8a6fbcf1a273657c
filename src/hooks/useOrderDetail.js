import { useEffect } from 'react';

import { markNotificationsRead } from '../services/notifications/notificationHistory';
import { queryClient } from '../services/storage/queryClient';
import { queryKeys } from '../services/storage/queryKeys';
import { listItems } from '../utils/pagination';
import { useNotifications } from './useNotifications';
import { useOrder } from './useOrder';
import { useSchedule } from './useSchedule';

function findOpenReservation(orderId) {
  const summary = queryClient
    .getQueriesData({ queryKey: queryKeys.openReservations })
    .flatMap(([, data]) => listItems(data))
    .find(({ id }) => id === orderId);
  return summary && { ...summary, canReserve: true };
}

/**
 * The order, from a list's cache until its own response arrives. A copy from the open list has no
 * passenger details. `wasUnassigned` says that dispatch took it from this driver.
 */
export function useOrderDetail(orderId) {
  const query = useOrder(orderId);
  const scheduledOrder = useSchedule().orders.find(({ id }) => id === orderId);
  const lastChange = useNotifications().changes.find((change) => change.orderId === orderId);
  const order = query.data ?? scheduledOrder ?? findOpenReservation(orderId);

  useEffect(() => markNotificationsRead(orderId), [orderId, lastChange]);

  return {
    query,
    order,
    isUnavailable: query.error?.status === 404,
    wasUnassigned: lastChange?.kind === 'unassigned',
  };
}
