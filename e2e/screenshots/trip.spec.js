const stops = require('../../dev/routing/stops.json');
const {
  captureScreenshot,
  createDriver,
  expect,
  getTimeFromNow,
  interceptNetwork,
  operator,
  test,
  updateFlight,
} = require('../support');
const { createTrip, openTrip, pressButtons } = require('../support/trip');

const ROUTE_URL = /\/orders\/[^/]+\/route/;
const CITY_POSITION = stops.addresses[3];
const LONG_TEXT_ORDER = {
  passengerFirstName: 'Passenger With A Very Long First Name',
  notes:
    'Travelling with a folded pram, two surfboards and a child who needs a booster seat. ' +
    'Please wait beside the information desk, as they may be slow through customs.',
  dropoff: {
    ...stops.addresses[0],
    address: 'Apartment 4207, The Residences at the Old Exchange Building, 120 Swanston Street',
  },
};

function createFlightTrip(driver, stage, overrides) {
  const flight = { number: 'SQ237', scheduledArrival: getTimeFromNow(60), isInternational: true };
  return createTrip(driver, stage, { flight, ...overrides });
}

async function createLandedTrip(driver, overrides) {
  const order = await createFlightTrip(driver, 'arrived', overrides);
  await updateFlight(order, { actualArrival: getTimeFromNow(-68) });
  return order;
}

/** Overrides the first turn of each route, for maneuvers that the trip does not start with. */
function overrideFirstTurn(page, overrides) {
  return page.route(ROUTE_URL, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.maneuvers[1], overrides);
    await route.fulfill({ response, json });
  });
}

async function openGuidance(page, driver) {
  await openTrip(page, driver, { position: CITY_POSITION });
  await expect(page.getByTestId('maneuver-card')).toBeVisible();
}

/** Dismisses notification banners first, because they cover the directions. */
async function captureTrip(page, name) {
  await page.evaluate(() => globalThis.landsideFakes.push.cancelAll());
  await captureScreenshot(page, name);
}

async function captureText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureTrip(page, name);
}

test('to the pick-up', async ({ page, driver }) => {
  const order = await createFlightTrip(driver, 'en_route');
  await updateFlight(order, { estimatedArrival: getTimeFromNow(90) });
  await openGuidance(page, driver);
  await captureTrip(page, 'trip-to-pickup');
  await pressButtons(page, 'Mute directions', 'Show the whole route');
  await captureTrip(page, 'trip-overview');
});

test('on board, through to the summary', async ({ page }) => {
  const driver = await createDriver({ recordingEnabled: true });
  await createTrip(driver, 'on_board', { direction: 'to_airport' });
  await openGuidance(page, driver);
  await captureTrip(page, 'trip-on-board');
  await pressButtons(page, 'Show trip details');
  await captureTrip(page, 'trip-details');
  await pressButtons(page, 'Completed');
  await captureText(page, 'Added to your earnings', 'trip-summary');
});

const MANEUVERS = {
  lanes: {
    type: 'off_ramp',
    modifier: 'slight_left',
    roadName: 'Tullamarine Freeway towards Melbourne Airport and Bendigo',
    lanes: [
      { directions: ['slight_left'], isValid: true },
      { directions: ['slight_left', 'straight'], isValid: true },
      { directions: ['straight'], isValid: false },
      { directions: ['straight', 'right'], isValid: false },
    ],
  },
  roundabout: { type: 'roundabout', modifier: 'right', roundaboutExit: 3 },
  'hook-turn': { type: 'turn', modifier: 'right', isHookTurn: true },
};

for (const [name, overrides] of Object.entries(MANEUVERS)) {
  test(`maneuver: ${name}`, async ({ page, driver }) => {
    await createTrip(driver, 'on_board', { direction: 'to_airport' });
    await overrideFirstTurn(page, overrides);
    await openGuidance(page, driver);
    await captureTrip(page, `trip-maneuver-${name}`);
  });
}

test('route loading', async ({ page, driver }) => {
  await createTrip(driver, 'en_route');
  await page.route(ROUTE_URL, () => {});
  await openTrip(page, driver, { position: CITY_POSITION });
  await captureText(page, 'Planning your route', 'trip-loading');
});

test('directions unavailable', async ({ page, driver }) => {
  await createTrip(driver, 'en_route');
  await page.route(ROUTE_URL, (route) => route.abort());
  await openTrip(page, driver, { position: CITY_POSITION });
  await captureText(page, 'Directions unavailable', 'trip-directions-unavailable');
});

test('location denied', async ({ page, driver }) => {
  await createTrip(driver, 'en_route');
  await openTrip(page, driver, { position: CITY_POSITION, permissions: { location: 'denied' } });
  await captureText(page, 'Location is off', 'trip-location-denied');
});

test('offline', async ({ page, driver }) => {
  const setIsReachable = await interceptNetwork(page);
  await createFlightTrip(driver, 'en_route');
  await openGuidance(page, driver);
  await setIsReachable(false);
  await captureText(page, 'Reconnecting', 'trip-offline');
  await pressButtons(page, 'Arrived at pick-up');
  await captureTrip(page, 'trip-offline-at-pickup');
  await pressButtons(page, 'Passenger on board');
  await captureText(page, 'Off the route', 'trip-off-route');
  await pressButtons(page, 'Completed');
  await captureText(page, 'Trip complete', 'trip-summary-unsent');
});

test('waiting after the landing', async ({ page }) => {
  const driver = await createDriver({ recordingEnabled: true });
  const order = await createLandedTrip(driver);
  await openTrip(page, driver, { position: order.pickup });
  await captureTrip(page, 'trip-waiting');
  await pressButtons(page, 'Name sign');
  await captureTrip(page, 'trip-name-sign');
});

test('very long text', async ({ page }) => {
  const driver = await createDriver({ recordingEnabled: true });
  const order = await createLandedTrip(driver, LONG_TEXT_ORDER);
  await openTrip(page, driver, { position: order.pickup, permissions: { microphone: 'denied' } });
  await pressButtons(page, 'Name sign');
  await captureTrip(page, 'trip-name-sign-long-text');
  await pressButtons(page, 'Close');
  await captureTrip(page, 'trip-waiting-long-text');
  await pressButtons(page, 'Passenger on board', 'Show trip details');
  await captureTrip(page, 'trip-details-long-text');
});

test('arrival at a home address, and a no-show', async ({ page, driver }) => {
  const order = await createTrip(driver, 'en_route', { direction: 'to_airport' });
  await openTrip(page, driver, { position: order.pickup });
  await captureText(page, 'You’ve arrived', 'trip-arrived');
  await pressButtons(page, 'Arrived at pick-up');
  await captureText(page, /You can report a no-show/, 'trip-at-home-address');
  await operator.post(`/dev/orders/${order.id}/backdate?minutes=120`);
  await page.evaluate(() => globalThis.landsideFakes.appState.setIsForeground(false));
  await page.evaluate(() => globalThis.landsideFakes.appState.setIsForeground(true));
  await captureText(page, 'Report a no-show', 'trip-no-show-available');
  await pressButtons(page, 'Report a no-show');
  await captureTrip(page, 'trip-no-show-dialog');
  await pressButtons(page, 'Report no-show');
  await captureText(page, 'No-show reported', 'trip-no-show-summary');
});

const INTERRUPTIONS = {
  held: (order) => updateFlight(order, { status: 'diverted' }),
  cancelled: (order) => operator.post(`/operator/orders/${order.id}/cancel`),
  reassigned: (order) => operator.post(`/operator/orders/${order.id}/unassign`),
};

for (const [reason, interruptTrip] of Object.entries(INTERRUPTIONS)) {
  test(`interrupted: ${reason}`, async ({ page, driver }) => {
    const order = await createFlightTrip(driver, 'en_route');
    await openGuidance(page, driver);
    await interruptTrip(order);
    await captureText(page, /^This trip (is|was)/, `trip-${reason}`);
  });
}

test('cancelled while the passenger boarded offline', async ({ page, driver }) => {
  const setIsReachable = await interceptNetwork(page);
  const order = await createTrip(driver, 'arrived');
  await openTrip(page, driver, { position: order.pickup });
  await setIsReachable(false);
  await INTERRUPTIONS.cancelled(order);
  await pressButtons(page, 'Passenger on board');
  await setIsReachable(true);
  await captureText(page, /Finish the trip as usual/, 'trip-unsettled');
  await pressButtons(page, 'Completed');
  await captureText(page, /Your trip is on record/, 'trip-summary-unsettled');
});
