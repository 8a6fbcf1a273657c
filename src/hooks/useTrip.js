import { useMutation } from '@tanstack/react-query';

import { reportNoShow, stageRequestsStore, unsettledTripStore } from '../services/trip/stageQueue';
import { getInterruptionReason } from '../utils/tripOutcome';
import { useActiveOrder } from './useActiveOrder';
import { useOrder } from './useOrder';
import { useStore } from './useStore';

/**
 * One trip as the driver has advanced it.
 * `interruptionReason` is set when the trip must not continue.
 * `settlementReason` is set instead when the passenger had boarded by then.
 */
export function useTrip(orderId) {
  const query = useOrder(orderId);
  const activeOrder = useActiveOrder();
  const lastRequest = useStore(stageRequestsStore).findLast(({ order }) => order.id === orderId);
  const unsettledTrip = useStore(unsettledTripStore);
  const isUnsettled = unsettledTrip?.order.id === orderId;

  const localOrder =
    (activeOrder?.id === orderId && activeOrder) ||
    (lastRequest && { ...lastRequest.order, status: lastRequest.stage }) ||
    (isUnsettled && unsettledTrip.order);

  return {
    query,
    order: localOrder || query.data,
    hasUnsentStages: Boolean(lastRequest),
    settlementReason: isUnsettled ? unsettledTrip.reason : null,
    interruptionReason: localOrder ? null : getInterruptionReason(query.data, query.error),
  };
}

export function useReportNoShow() {
  return useMutation({ mutationFn: reportNoShow });
}
