/** Keys of the queries that services update. A query that only its hook uses keeps its key there. */
export const queryKeys = {
  driver: ['driver'],
  driverState: ['driverState'],
  earnings: ['earnings'],
  notifications: ['notifications'],
  openReservations: ['openReservations'],
  payoutMethods: ['payoutMethods'],
  payouts: ['payouts'],
  payout: (payoutId) => ['payouts', payoutId],
  order: (orderId) => ['order', orderId],
  schedule: ['schedule'],
};
