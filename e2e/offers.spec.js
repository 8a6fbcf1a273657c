const {
  acceptOffer,
  createDriver,
  createOrder,
  expect,
  goOnline,
  openTab,
  operator,
  signIn,
  test,
} = require('./support');

const OFFER_TIMEOUT_MS = 20_000;

const getOfferSheet = (page) => page.getByRole('dialog', { name: 'New offer' });
const getArrivedButton = (page) => page.getByRole('button', { name: 'Arrived at pick-up' });

async function receiveOffer(page, driver) {
  await signIn(page, driver);
  await goOnline(page);
  const order = await createOrder();
  await expect(getOfferSheet(page)).toBeVisible();
  return order;
}

async function waitForPosition(driver) {
  const fetchSession = async () => (await operator.get(`/operator/drivers/${driver.id}`)).session;
  await expect.poll(async () => (await fetchSession()).lastLocation).not.toBeNull();
}

async function fetchOffers(order) {
  const { offers } = await operator.get(`/operator/orders/${order.id}`);
  return offers;
}

const fetchOfferResults = async (order) => (await fetchOffers(order)).map(({ result }) => result);

test('acceptance 03: an unanswered offer closes after 20 s and expires', async ({
  page,
  driver,
}) => {
  const order = await receiveOffer(page, driver);
  const [{ sentAt }] = await fetchOffers(order);

  await expect(getOfferSheet(page)).toBeHidden({ timeout: OFFER_TIMEOUT_MS + 5000 });

  expect(Date.now() - Date.parse(sentAt)).toBeGreaterThan(OFFER_TIMEOUT_MS - 500);
  await expect.poll(() => fetchOfferResults(order)).toEqual(['expired']);
});

test('acceptance 04: of two drivers who accept, one gets the trip', async ({
  page,
  secondPage,
  driver,
}) => {
  const pages = [page, secondPage];
  const secondDriver = await createDriver({ name: 'Driver Two' });
  await signIn(page, driver);
  await signIn(secondPage, secondDriver);
  await Promise.all(pages.map(goOnline));
  // A batch goes only to the drivers whose first position the server has stored.
  await Promise.all([driver, secondDriver].map(waitForPosition));
  const order = await createOrder();
  await Promise.all(
    pages.map((phone) => expect(phone.getByRole('button', { name: 'Accept' })).toBeEnabled()),
  );

  const outcomes = await Promise.all(
    pages.map(async (phone) => {
      await acceptOffer(phone);
      return phone.getByText(/Arrived at pick-up|Order already taken/).textContent();
    }),
  );

  expect(outcomes.sort()).toEqual(['Arrived at pick-up', 'Order already taken']);
  expect((await fetchOfferResults(order)).sort()).toEqual(['accepted', 'taken']);
});

test('Decline returns to the screen that the offer covered', async ({ page, driver }) => {
  await signIn(page, driver);
  await goOnline(page);
  await openTab(page, 'Profile');
  const order = await createOrder();

  await page.getByRole('button', { name: 'Decline' }).click();

  await expect(page.getByRole('tab', { name: 'Profile' })).toHaveAttribute('aria-selected', 'true');
  await expect.poll(() => fetchOfferResults(order)).toEqual(['declined']);
});

for (const clockErrorMinutes of [0, 10, -10]) {
  test(`a reload 8 s into an offer keeps its countdown, with a clock error of ${clockErrorMinutes} min`, async ({
    page,
    driver,
  }) => {
    await page.clock.setSystemTime(Date.now() + clockErrorMinutes * 60_000);
    const order = await receiveOffer(page, driver);
    const [{ expiresAt }] = await fetchOffers(order);
    const countdown = page.getByRole('timer');
    const readSecondsLeft = async () => Number(await countdown.textContent());
    await expect.poll(readSecondsLeft, { intervals: [200] }).toBeLessThanOrEqual(12);

    await page.reload();

    const secondsLeft = await readSecondsLeft();
    const expectedSecondsLeft = (Date.parse(expiresAt) - Date.now()) / 1000;
    expect(Math.abs(secondsLeft - expectedSecondsLeft)).toBeLessThan(2);
  });
}

test('a reload during a trip returns to it', async ({ page, driver }) => {
  await receiveOffer(page, driver);
  await acceptOffer(page);
  await expect(getArrivedButton(page)).toBeVisible();

  await page.reload();

  await expect(getArrivedButton(page)).toBeVisible();
});
