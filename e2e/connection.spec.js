const {
  createDriver,
  createOrder,
  expect,
  goOnline,
  interceptNetwork,
  openTab,
  operator,
  signIn,
  test,
} = require('./support');

const getTrackingState = (page) =>
  page.evaluate(() => globalThis.landsideFakes.location.getTrackingState());

const getToggle = (page) => page.getByRole('switch', { name: 'Online' });

async function fetchIsOnline(driver) {
  const { session } = await operator.get(`/operator/drivers/${driver.id}`);
  return session.online;
}

test('acceptance 10: a sign-in on a second device signs the first out', async ({
  page,
  secondPage,
  driver,
}) => {
  await signIn(page, driver);
  await goOnline(page);
  await expect
    .poll(() => getTrackingState(page))
    .toEqual({ isWatching: true, isBackgroundRunning: true });

  await signIn(secondPage, driver);

  await expect(page.getByText('logged in on another device')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await getTrackingState(page)).toEqual({ isWatching: false, isBackgroundRunning: false });
});

test('a device replaced while offline signs out on reconnect', async ({
  page,
  secondPage,
  driver,
}) => {
  const setIsReachable = await interceptNetwork(page);
  await signIn(page, driver);
  await setIsReachable(false);
  await signIn(secondPage, driver);

  await setIsReachable(true);

  await expect(page.getByText('logged in on another device')).toBeVisible();
});

test('going online is disabled while the banner shows', async ({ page, driver }) => {
  const setIsReachable = await interceptNetwork(page);
  await signIn(page, driver);

  await setIsReachable(false);

  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await expect(getToggle(page)).toBeDisabled();
});

test('an offer sent during an outage arrives on reconnect', async ({ page, driver }) => {
  const setIsReachable = await interceptNetwork(page);
  await signIn(page, driver);
  await goOnline(page);
  await setIsReachable(false);
  await createOrder();

  await setIsReachable(true);

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('going offline during an outage reaches the server on reconnect', async ({ page, driver }) => {
  const setIsReachable = await interceptNetwork(page);
  await signIn(page, driver);
  await goOnline(page);
  await setIsReachable(false);
  await getToggle(page).click();

  await setIsReachable(true);

  await expect.poll(() => fetchIsOnline(driver)).toBe(false);
});

test('a restart with no network keeps the last data', async ({ page }) => {
  const setIsReachable = await interceptNetwork(page);
  await signIn(page, await createDriver({ name: 'Driver Two', earnings: 'history' }));
  const todayTile = page.getByRole('button', { name: /^Today.*A\$/ });
  const expectedTotal = await todayTile.textContent();
  await page.waitForFunction(() => localStorage.queryCache?.includes('totalCents'));
  await setIsReachable(false);

  await page.reload();

  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await expect(todayTile).toHaveText(expectedTotal);
  await openTab(page, 'Profile');
  await expect(page.getByText('Driver Two').first()).toBeVisible();
});
