const { expect } = require('@playwright/test');

const { createOrder } = require('./backend');
const { openTab } = require('./phone');

const MELBOURNE = 'Australia/Melbourne';
// Tests book two days ahead, so that no deadline passes whenever they run.
const BOOKING_LEAD_MS = 2 * 86_400_000;

/** Returns the ISO time of `time`, such as "10:00", in Melbourne, on the day that tests book. */
function getBookingTime(time) {
  const date = new Date(Date.now() + BOOKING_LEAD_MS).toLocaleDateString('en-CA', {
    timeZone: MELBOURNE,
  });
  const offset = new Date(`${date}T${time}:00+10:00`)
    .toLocaleString('en', { timeZone: MELBOURNE, timeZoneName: 'longOffset' })
    .slice(-'+11:00'.length);
  return `${date}T${time}:00${offset}`;
}

/** An open reservation to the airport, with its pick-up at `time`. */
function createDepartureOrder(time, overrides) {
  const scheduledPickupAt = getBookingTime(time);
  return createOrder({
    type: 'reservation',
    direction: 'to_airport',
    scheduledPickupAt,
    ...overrides,
  });
}

/** An open reservation whose domestic flight lands at `time`, 20 minutes before the pick-up. */
function createArrivalOrder(time, { number = 'QF437', ...overrides } = {}) {
  const flight = { number, scheduledArrival: getBookingTime(time) };
  return createOrder({ type: 'reservation', flight, ...overrides });
}

const getReservationCard = (page, order) => page.getByTestId(`reservation-${order.id}`);

function clickReserve(page, order) {
  return getReservationCard(page, order)
    .getByRole('button', { name: /^Reserve/ })
    .click();
}

/** Reserves `orders` in the app, and leaves My schedule open. */
async function reserveOrders(page, orders) {
  await openTab(page, 'Reservations');
  for (const [index, order] of orders.entries()) {
    await clickReserve(page, order);
    await expect(page.getByRole('tab', { name: `My schedule · ${index + 1}` })).toBeVisible();
  }
  await openTab(page, 'My schedule');
}

function openOrder(page, order) {
  return getReservationCard(page, order).getByRole('button').first().click();
}

module.exports = {
  clickReserve,
  createArrivalOrder,
  createDepartureOrder,
  getBookingTime,
  getReservationCard,
  openOrder,
  reserveOrders,
};
