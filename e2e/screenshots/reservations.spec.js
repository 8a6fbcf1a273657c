const {
  captureScreenshot,
  createOrder,
  expect,
  getTimeFromNow,
  interceptNetwork,
  openTab,
  operator,
  signIn,
  test,
  updateFlight,
} = require('../support');
const {
  clickReserve,
  createArrivalOrder,
  createDepartureOrder,
  getBookingTime,
  openOrder,
  reserveOrders,
} = require('../support/reservations');
const { addresses } = require('../../dev/routing/stops.json');

const LIST_URL = /\/(reservations|notifications)/;
const LONG_TEXT_ORDER = {
  dropoff: {
    ...addresses[1],
    address: 'Apartment 2104, Level 21, The Botanical Residences, 1128–1136 St Kilda Road',
    suburb: 'Mamungkukumpurangkuntjunya Hill',
  },
  passengerFirstName: 'Passenger-with-a-very-long-first-name',
  notes: 'Travelling with a folded pram, two surfboards and a child seat. '.repeat(4).trim(),
  fareCents: 148_620,
};

/** Waits until the toast and the system's banner have gone, and captures the screen. */
async function captureSettled(page, name) {
  await expect(page.getByText('Reserved. It’s in My schedule.')).toBeHidden();
  await expect(page.getByTestId('system-notification')).toBeHidden();
  await captureScreenshot(page, name);
}

async function delayFlight(order, time) {
  await updateFlight(order, {
    estimatedArrival: getBookingTime(time),
    origin: 'Sydney',
    terminal: 'T1',
    gate: '23',
  });
}

async function openNotifications(page) {
  await openTab(page, 'Home');
  await page.getByRole('button', { name: /^Notifications/ }).click();
}

async function captureLists(page, state, waitForList) {
  await openTab(page, 'Reservations');
  await waitForList();
  await captureScreenshot(page, `reservations-${state}`);
  await openTab(page, 'My schedule');
  await waitForList();
  await captureScreenshot(page, `schedule-${state}`);
  await openNotifications(page);
  await waitForList();
  await captureScreenshot(page, `notifications-${state}`);
}

test('empty lists', async ({ page, driver }) => {
  await signIn(page, driver);
  await captureLists(page, 'empty', () => expect(page.getByText(/^No/).last()).toBeVisible());
});

test('loading lists', async ({ page, driver }) => {
  await page.route(LIST_URL, () => {});
  await signIn(page, driver);
  await captureLists(page, 'loading', () =>
    expect(page.getByLabel('Loading').last()).toBeVisible(),
  );
});

test('failed lists', async ({ page, driver }) => {
  await page.route(LIST_URL, (route) => route.abort());
  await signIn(page, driver);
  await captureLists(page, 'error', () => expect(page.getByText('Retry').last()).toBeVisible());
});

test('open reservations', async ({ page, driver }) => {
  const reservedOrder = await createDepartureOrder('06:20', { estimatedTripMinutes: 30 });
  const overlappingOrder = await createDepartureOrder('05:45', { fareCents: 7150 });
  const order = await createArrivalOrder('07:20', { dropoff: addresses[3], fareCents: 10_625 });
  await createArrivalOrder('10:45', { number: 'JQ603', dropoff: addresses[5], passengers: 1 });
  await signIn(page, driver);
  await reserveOrders(page, [reservedOrder]);
  await openTab(page, 'Open');
  await captureSettled(page, 'reservations-filled');
  await clickReserve(page, overlappingOrder);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreenshot(page, 'reservations-overlap');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await openOrder(page, order);
  await captureScreenshot(page, 'order-open');
});

test('a delayed reservation', async ({ page, driver }) => {
  const notes = 'Travelling with a folded pram.';
  const order = await createArrivalOrder('13:45', { notes });
  const setIsReachable = await interceptNetwork(page);
  const laterOrder = await createDepartureOrder('18:30');
  await signIn(page, driver);
  await reserveOrders(page, [order, laterOrder]);
  await delayFlight(order, '14:15');
  await captureScreenshot(page, 'notification-banner');
  await captureSettled(page, 'schedule-filled');
  await openTab(page, 'Home');
  await captureScreenshot(page, 'home-next-reservation');
  await page.getByRole('button', { name: /MEL T1 →/ }).click();
  await captureScreenshot(page, 'order-delayed');
  await page.getByRole('button', { name: 'Cancel reservation' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'order-breakdown');
  await page.getByRole('button', { name: 'Cancel reservation' }).click();
  await captureScreenshot(page, 'order-cancel');
  await page.getByRole('button', { name: 'Keep it' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await setIsReachable(false);
  await openTab(page, 'Reservations');
  await captureScreenshot(page, 'schedule-offline');
});

test('a hold, a conflict and a cancellation', async ({ page, driver }) => {
  const heldOrder = await createArrivalOrder('07:10', { number: 'VA803' });
  const delayedOrder = await createArrivalOrder('13:45');
  const conflictingOrder = await createDepartureOrder('16:00');
  const cancelledOrder = await createDepartureOrder('20:00');
  await signIn(page, driver);
  await reserveOrders(page, [heldOrder, delayedOrder, conflictingOrder, cancelledOrder]);
  await updateFlight(heldOrder, { status: 'cancelled', origin: 'Brisbane' });
  await delayFlight(delayedOrder, '15:15');
  await operator.post(`/operator/orders/${cancelledOrder.id}/cancel`);
  await expect(page.getByRole('button', { name: /Order cancelled/ })).toBeVisible();
  await captureSettled(page, 'schedule-disrupted');
  await openOrder(page, heldOrder);
  await captureScreenshot(page, 'order-held');
  await page.getByRole('button', { name: 'Back' }).click();
  await openOrder(page, conflictingOrder);
  await captureScreenshot(page, 'order-conflict');
  await page.getByRole('button', { name: 'Back' }).click();
  await openNotifications(page);
  await captureScreenshot(page, 'notifications-filled');
  await page.getByRole('button', { name: /Order cancelled/ }).click();
  await captureScreenshot(page, 'order-cancelled');
});

test('a reservation that starts soon, with notifications denied', async ({ page, driver }) => {
  const order = await createOrder({ type: 'reservation', scheduledPickupAt: getTimeFromNow(90) });
  await signIn(page, driver, { permissions: { notifications: 'denied' } });
  await reserveOrders(page, [order]);
  await captureSettled(page, 'schedule-permission-denied');
  await openOrder(page, order);
  await captureScreenshot(page, 'order-startable');
  await page.getByRole('button', { name: 'Cancel reservation' }).click();
  await captureScreenshot(page, 'order-cancel-too-late');
});

test('an order that is no longer available', async ({ page, driver }) => {
  const order = await createDepartureOrder('10:00');
  await signIn(page, driver);
  await openTab(page, 'Reservations');
  await expect(page.getByText('10:00 am')).toBeVisible();
  await operator.post(`/operator/orders/${order.id}/cancel`);
  await openOrder(page, order);
  await expect(page.getByText('This order is no longer available')).toBeVisible();
  await captureScreenshot(page, 'order-unavailable');
});

test('very long text', async ({ page, driver }) => {
  const order = await createArrivalOrder('10:25', LONG_TEXT_ORDER);
  await updateFlight(order, {
    estimatedArrival: getBookingTime('12:20'),
    origin: 'Dallas Fort Worth International via Auckland',
    gate: '23A–23B',
  });
  await signIn(page, driver);
  await openTab(page, 'Reservations');
  await captureScreenshot(page, 'reservations-long-text');
  await reserveOrders(page, [order]);
  await openTab(page, 'Home');
  await captureSettled(page, 'home-next-reservation-long-text');
  await page.getByRole('button', { name: /MEL T1 →/ }).click();
  await captureScreenshot(page, 'order-long-text');
  await page.getByText('Net payout').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'order-long-text-scrolled');
});
