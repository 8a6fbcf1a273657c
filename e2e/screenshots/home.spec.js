const {
  acceptOffer,
  captureScreenshot,
  createDriver,
  createDriverClient,
  createOrder,
  expect,
  getTimeFromNow,
  goOnline,
  interceptNetwork,
  signIn,
  test,
  updateFlight,
} = require('../support');
const { API_URL } = require('../support/addresses');

const DATA_URL_PATTERN = new RegExp(`^${API_URL}/(earnings|me/state|reservations)`);

async function createDriverWithReservation(account) {
  const driver = await createDriver({ earnings: 'history', ...account });
  const order = await createOrder({
    type: 'reservation',
    flight: { number: 'QF437', scheduledArrival: getTimeFromNow(240) },
  });
  await updateFlight(order, { estimatedArrival: getTimeFromNow(270), origin: 'Sydney' });
  await (await createDriverClient(driver)).post(`/reservations/${order.id}/reserve`);
  return driver;
}

async function captureOffer(page, name, overrides) {
  await signIn(page, await createDriver());
  await goOnline(page);
  await createOrder(overrides);
  await expect(page.getByRole('timer', { name: /^1[0-8] / })).toBeVisible();
  await captureScreenshot(page, name);
}

test('Home, empty', async ({ page, driver }) => {
  await signIn(page, driver);
  await expect(page.getByText('Go online to get airport orders')).toBeVisible();
  await captureScreenshot(page, 'home-empty');
});

test('Home, online and then with no connection', async ({ page }) => {
  const setIsReachable = await interceptNetwork(page);
  await signIn(page, await createDriverWithReservation());
  await goOnline(page);
  await captureScreenshot(page, 'home-online');
  await setIsReachable(false);
  await captureScreenshot(page, 'home-reconnecting');
});

test('Home, loading', async ({ page, driver }) => {
  await page.route(DATA_URL_PATTERN, () => {});
  await signIn(page, driver);
  await expect(page.getByText('Checking your status')).toBeVisible();
  await captureScreenshot(page, 'home-loading');
});

test('Home, error', async ({ page, driver }) => {
  await page.route(DATA_URL_PATTERN, (route) => route.abort());
  await signIn(page, driver);
  await expect(page.getByText('Your next reservation didn’t load')).toBeVisible();
  await captureScreenshot(page, 'home-error');
});

test('Home, location denied', async ({ page, driver }) => {
  await signIn(page, driver, { permissions: { location: 'denied', backgroundLocation: 'denied' } });
  await expect(page.getByText('Open settings')).toBeVisible();
  await captureScreenshot(page, 'home-location-denied');
});

test('Home, every warning', async ({ page }) => {
  const permissions = { backgroundLocation: 'denied', notifications: 'denied' };
  await signIn(page, await createDriverWithReservation({ licenceDaysLeft: 12 }), { permissions });
  await goOnline(page);
  await captureScreenshot(page, 'home-warnings');
});

test('Home, during a trip', async ({ page, driver }) => {
  await signIn(page, driver);
  await goOnline(page);
  await createOrder();
  await acceptOffer(page);
  await page.getByRole('button', { name: 'Back to Home' }).click();
  await expect(page.getByRole('button', { name: 'Return to trip' })).toBeVisible();
  await captureScreenshot(page, 'home-active-trip');
});

test('recovery from a render error', async ({ page, driver }) => {
  await signIn(page, driver);
  await page.evaluate(() => {
    globalThis.landsideFakes.map.MapView = () => {
      throw new Error('MapView failed');
    };
  });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshot(page, 'recovery');
});

test('Offer, from the airport and then with a failed acceptance', async ({ page }) => {
  await page.route('**/accept', (route) => route.abort());
  await captureOffer(page, 'offer-from-airport', {
    terminal: 'T2',
    flight: { number: 'SQ237', scheduledArrival: getTimeFromNow(-10), isInternational: true },
  });
  await acceptOffer(page);
  await expect(page.getByText('Check your connection')).toBeVisible();
  await captureScreenshot(page, 'offer-error');
});

test('Offer, to the airport with long text', async ({ page }) => {
  await captureOffer(page, 'offer-long-text', {
    direction: 'to_airport',
    pickup: {
      address: '8 Ibis Street',
      suburb: 'Tullamarine Business and Industrial Park North-West',
      lat: -37.69376,
      lng: 144.86625,
    },
    fareCents: 148_620,
    bags: 12,
    flight: { number: 'VA1234', scheduledDeparture: getTimeFromNow(150) },
  });
});
