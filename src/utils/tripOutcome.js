export function isNoShow(order) {
  return order.status === 'cancelled' && order.cancellationReason === 'no_show';
}

/**
 * Returns `held`, `cancelled` or `reassigned` when the operator or a flight ended the trip, and
 * `released` when a hold has since been lifted and the trip must be started again.
 */
export function getInterruptionReason(order, error) {
  if (error?.status === 404) return 'reassigned';
  if (!order || isNoShow(order)) return null;
  if (order.status === 'cancelled') return 'cancelled';
  if (order.holdReason) return 'held';
  if (order.status === 'assigned') return 'released';
  return ['open', 'offered'].includes(order.status) ? 'reassigned' : null;
}
