const {
  createDriver,
  createDriverClient,
  createOrder,
  expect,
  getTimeFromNow,
  interceptNetwork,
  openTab,
  operator,
  signIn,
  test,
  updateFlight,
} = require('./support');
const {
  clickReserve,
  createArrivalOrder,
  createDepartureOrder,
  getBookingTime,
  getReservationCard,
  openOrder,
  reserveOrders,
} = require('./support/reservations');

const fetchOrder = (order) => operator.get(`/operator/orders/${order.id}`);

test('acceptance 05: an overlapping reservation is blocked', async ({ page, driver }) => {
  const firstOrder = await createDepartureOrder('10:00', { estimatedTripMinutes: 45 });
  const secondOrder = await createDepartureOrder('11:00');
  await signIn(page, driver);
  await reserveOrders(page, [firstOrder]);
  await openTab(page, 'Open');

  await clickReserve(page, secondOrder);

  const dialog = page.getByRole('dialog', { name: 'This overlaps another reservation' });
  await expect(dialog).toContainText('→ MEL T1 at 10:00 am');
  expect((await fetchOrder(secondOrder)).status).toBe('open');
});

test('acceptance 08: a completed order shows a net payout of A$75.00', async ({ page, driver }) => {
  const order = await createOrder({ type: 'reservation', scheduledPickupAt: getTimeFromNow(90) });
  const client = await createDriverClient(driver);
  await client.post(`/reservations/${order.id}/reserve`);
  for (const stage of ['en_route', 'arrived', 'on_board', 'completed']) {
    await client.post(`/orders/${order.id}/stage`, { stage, occurredAt: new Date().toISOString() });
  }
  await signIn(page, driver);
  await openTab(page, 'Earnings');

  await page.getByRole('button', { name: /MEL T1 →/ }).click();

  await expect(page.getByTestId('fare-breakdown')).toHaveText(
    'FareA$80.00TollsA$6.00Airport feeA$5.00WaitingA$0.00' +
      'Commission (20% of fare)−A$16.00Net payoutA$75.00',
  );
});

test('losing a reserve race says "Order already taken"', async ({ page, driver }) => {
  const order = await createDepartureOrder('10:00');
  const otherDriver = await createDriverClient(await createDriver({ name: 'Driver Two' }));
  await signIn(page, driver);
  await openTab(page, 'Reservations');
  await expect(getReservationCard(page, order)).toBeVisible();
  await otherDriver.post(`/reservations/${order.id}/reserve`);

  await clickReserve(page, order);

  await expect(page.getByText('Order already taken')).toBeVisible();
  await expect(getReservationCard(page, order)).toBeHidden();
});

test('the day filter lists only the orders of that day', async ({ page, driver }) => {
  const order = await createDepartureOrder('00:15');
  await signIn(page, driver);
  await openTab(page, 'Reservations');
  await expect(getReservationCard(page, order)).toBeVisible();

  await page.getByRole('radio', { name: 'Tomorrow' }).click();

  await expect(page.getByText('No open reservations right now.')).toBeVisible();
});

test('an airport pick-up after a drop-off is marked as a return trip', async ({ page, driver }) => {
  const dropoffOrder = await createDepartureOrder('10:00', { estimatedTripMinutes: 30 });
  const pickupOrder = await createArrivalOrder('11:00');
  await signIn(page, driver);

  await reserveOrders(page, [dropoffOrder]);
  await openTab(page, 'Open');

  await expect(getReservationCard(page, pickupOrder)).toContainText(
    'Fits after your 10:30 am drop-off',
  );
});

test('cancelling a reservation reopens the order', async ({ page, driver }) => {
  const order = await createDepartureOrder('10:00');
  await signIn(page, driver);
  await reserveOrders(page, [order]);
  await page.getByRole('button', { name: /^Cancel/ }).click();

  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByText('Nothing reserved yet')).toBeVisible();
  expect((await fetchOrder(order)).status).toBe('open');
});

test('Start trip opens Active Trip', async ({ page, driver }) => {
  const order = await createOrder({ type: 'reservation', scheduledPickupAt: getTimeFromNow(90) });
  await signIn(page, driver);
  await reserveOrders(page, [order]);

  await page.getByRole('button', { name: 'Start trip' }).click();

  await expect(page.getByRole('button', { name: 'Arrived at pick-up' })).toBeVisible();
});

test('an order cancelled while offline is gone and explained on reconnect', async ({
  page,
  driver,
}) => {
  const order = await createDepartureOrder('10:00');
  const setIsReachable = await interceptNetwork(page);
  await signIn(page, driver);
  await reserveOrders(page, [order]);
  await setIsReachable(false);
  await operator.post(`/operator/orders/${order.id}/cancel`);
  await expect(getReservationCard(page, order)).toBeVisible();

  await setIsReachable(true);

  await expect(getReservationCard(page, order)).toBeHidden();
  await expect(
    page.getByRole('button', { name: /Dispatch cancelled your 10:00\sam/ }),
  ).toBeVisible();
});

test('a toast does not take a tap from the control beneath it', async ({ page, driver }) => {
  const order = await createArrivalOrder('13:45');
  await signIn(page, driver);
  await openTab(page, 'Reservations');
  await clickReserve(page, order);
  await expect(page.getByText(/^Reserved/)).toBeInViewport({ ratio: 1 });
  const scheduleTab = page.getByRole('tab', { name: 'My schedule' });

  // Without `force`, Playwright would wait for the toast to leave.
  await scheduleTab.click({ force: true, delay: 500 });

  await expect(scheduleTab).toHaveAttribute('aria-selected', 'true');
});

test('a cancelled flight puts the open order on hold', async ({ page, driver }) => {
  const order = await createArrivalOrder('13:45');
  await signIn(page, driver);
  await reserveOrders(page, [order]);
  await openOrder(page, order);

  await updateFlight(order, { status: 'cancelled' });

  await expect(page.getByText('On hold: the flight was cancelled')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Start/ })).toBeHidden();
});

test('a delay into the next reservation marks both', async ({ page, driver }) => {
  const orders = [await createArrivalOrder('13:45'), await createDepartureOrder('16:00')];
  await signIn(page, driver);
  await reserveOrders(page, orders);

  await updateFlight(orders[0], { estimatedArrival: getBookingTime('15:15') });

  await expect(getReservationCard(page, orders[0])).toContainText('Schedule clash');
  await expect(getReservationCard(page, orders[1])).toContainText('Schedule clash');
});
