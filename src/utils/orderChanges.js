import { convertToLocalDateTime } from './formatters';

const UTC_OFFSET_LENGTH = '+11:00'.length;
// The server derives each of these from the pick-up time.
const PICKUP_RELATIVE_FIELDS = ['recommendedDepartureAt', 'cancellableUntil', 'startableFrom'];

/** The kinds of order event after which the order is no longer on the driver's schedule. */
export const REMOVAL_KINDS = ['cancelled', 'unassigned'];

function shiftTimestamp(timestamp, shiftMs) {
  const localDateTime = convertToLocalDateTime(Date.parse(timestamp) + shiftMs, timestamp);
  return localDateTime + timestamp.slice(-UTC_OFFSET_LENGTH);
}

/**
 * Applies the `summary` of an order event to a cached `order`, which stays usable until it can be
 * fetched again. The stops are kept, because a summary omits the passenger's address.
 */
export function mergeOrderSummary(order, summary) {
  const shiftMs = Date.parse(summary.scheduledPickupAt) - Date.parse(order.scheduledPickupAt);
  const shiftedEntries = PICKUP_RELATIVE_FIELDS.map((field) => [
    field,
    summary.status === 'assigned' && order[field] ? shiftTimestamp(order[field], shiftMs) : null,
  ]);
  const { pickup, dropoff } = order;
  return { ...order, ...summary, pickup, dropoff, ...Object.fromEntries(shiftedEntries) };
}
