const { expect, openTab, signIn, test, updateFlight } = require('./support');
const {
  createArrivalOrder,
  getBookingTime,
  getReservationCard,
  reserveOrders,
} = require('./support/reservations');

const DELAY_MS = 30 * 60_000;

/** Reserves an order whose flight lands at 1:45 pm, so that its pick-up is at 2:05 pm. */
async function reserveArrival(page, driver) {
  const order = await createArrivalOrder('13:45');
  await signIn(page, driver);
  await reserveOrders(page, [order]);
  return order;
}

const delayFlight = (order) => updateFlight(order, { estimatedArrival: getBookingTime('14:15') });
const getNotification = (page) => page.getByTestId('system-notification');

function moveToBackground(page) {
  return page.evaluate(() => globalThis.landsideFakes.appState.setIsForeground(false));
}

function getReminderTime(page) {
  return page.evaluate(() => globalThis.landsideFakes.push.listScheduled()[0]?.timestampMs);
}

function listNotificationTitles(page) {
  return page.evaluate(() => globalThis.landsideFakes.push.history.map(({ title }) => title));
}

test('acceptance 06: a 30-minute delay moves the pick-up and notifies', async ({
  page,
  driver,
}) => {
  const order = await reserveArrival(page, driver);
  await expect(getReservationCard(page, order)).toContainText('2:05 pm');

  await delayFlight(order);

  await expect(getReservationCard(page, order)).toContainText('2:35 pm');
  await expect
    .poll(() => listNotificationTitles(page))
    .toEqual([expect.stringMatching(/^Pick-up moved to 2:35\spm AE[DS]T$/)]);
});

test('acceptance 07: a tap from the background opens that order', async ({ page, driver }) => {
  const order = await reserveArrival(page, driver);
  await moveToBackground(page);
  await delayFlight(order);

  await getNotification(page).click();

  await expect(page.getByRole('heading', { name: '2:35 pm pick-up' })).toBeVisible();
});

test('a tap that launches the app opens that order', async ({ page, driver }) => {
  const order = await reserveArrival(page, driver);
  await moveToBackground(page);
  await delayFlight(order);
  await expect(getNotification(page)).toBeVisible();
  await page.evaluate(() => {
    const { push } = globalThis.landsideFakes;
    return push.tapBeforeLaunch(push.listDisplayed()[0].id);
  });

  await page.reload();

  await expect(page.getByRole('heading', { name: '2:35 pm pick-up' })).toBeVisible();
});

test('the leave-by reminder moves with the flight', async ({ page, driver }) => {
  const order = await reserveArrival(page, driver);
  await expect(getReservationCard(page, order)).toContainText('Leave by 1:');
  const reminderTimeMs = await getReminderTime(page);

  await delayFlight(order);

  // The estimate of the server clock's offset can change by a few milliseconds.
  await expect.poll(() => getReminderTime(page)).toBeCloseTo(reminderTimeMs + DELAY_MS, -4);
});

test("a dismissed notification is found through Home's bell", async ({ page, driver }) => {
  await delayFlight(await reserveArrival(page, driver));
  await openTab(page, 'Home');

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();

  await expect(page.getByRole('button', { name: /Pick-up moved to 2:35\spm/ })).toBeVisible();
});
