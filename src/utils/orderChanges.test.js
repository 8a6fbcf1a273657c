import { buildOpenReservation, buildReservation } from '../../testSupport';
import { mergeOrderSummary } from './orderChanges';

test("keeps the passenger's address, which a summary omits", () => {
  const summary = buildOpenReservation({ status: 'assigned' });

  expect(mergeOrderSummary(buildReservation(), summary).dropoff.address).toBe('8 Riverside Quay');
});

test('moves the deadlines as far as the pick-up', () => {
  const summary = { status: 'assigned', scheduledPickupAt: '2027-03-02T18:30:00+11:00' };

  expect(mergeOrderSummary(buildReservation(), summary)).toMatchObject({
    startableFrom: '2027-03-02T15:30:00+11:00',
    cancellableUntil: '2027-03-02T16:30:00+11:00',
    recommendedDepartureAt: '2027-03-02T17:20:00+11:00',
  });
});

test.each([
  ['ends', '2027-04-04T02:45:00+11:00', '2027-04-04T02:15:00+10:00'],
  ['starts', '2027-10-03T01:45:00+10:00', '2027-10-03T03:15:00+11:00'],
])('moves by elapsed time when daylight saving %s', (_name, previousPickupAt, pickupAt) => {
  const order = buildReservation({ scheduledPickupAt: previousPickupAt });

  const merged = mergeOrderSummary(order, { status: 'assigned', scheduledPickupAt: pickupAt });

  expect(Date.parse(merged.recommendedDepartureAt) - Date.parse(order.recommendedDepartureAt)).toBe(
    30 * 60_000,
  );
});

test('clears the deadlines of a cancelled order', () => {
  const summary = buildReservation({ status: 'cancelled' });

  expect(mergeOrderSummary(buildReservation(), summary)).toMatchObject({
    startableFrom: null,
    cancellableUntil: null,
    recommendedDepartureAt: null,
  });
});
