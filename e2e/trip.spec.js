const {
  acceptOffer,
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
const { createTrip, openTrip, pressButtons, setSpeedFactor } = require('./support/trip');

const DRIVE_TIMEOUT_MS = 120_000;
// The query cache, which holds the routes, is stored once a second.
const CACHE_WRITE_MS = 1500;

const fetchOrder = (order) => operator.get(`/operator/orders/${order.id}`);

function listSpokenTexts(page) {
  return page.evaluate(() => globalThis.landsideFakes.speech.spokenTexts);
}

async function startOfferedTrip(page, driver) {
  await signIn(page, driver);
  await goOnline(page);
  const order = await createOrder();
  await acceptOffer(page);
  return order;
}

async function driveToStop(page) {
  await expect(page.getByTestId('maneuver-card')).toBeVisible();
  await expect(page.getByText('You’ve arrived')).toBeVisible({ timeout: DRIVE_TIMEOUT_MS });
}

test('a guided trip leads from the offer to today’s total', async ({ page, driver }) => {
  test.slow();
  await startOfferedTrip(page, driver);
  await setSpeedFactor(page, 6);

  await driveToStop(page);
  await pressButtons(page, 'Arrived at pick-up', 'Passenger on board');
  await driveToStop(page);
  await pressButtons(page, 'Completed');
  await expect(page.getByRole('heading', { name: 'Trip complete, A$75.00' })).toBeVisible();
  await pressButtons(page, 'Done');

  await expect(page.getByRole('button', { name: /Today · 1 trip.*A\$75\.00/ })).toBeVisible();
});

test('acceptance 11: logging out after a recorded trip leaves no location or recording indicator', async ({
  page,
}) => {
  const order = await startOfferedTrip(page, await createDriver({ recordingEnabled: true }));
  await pressButtons(page, 'Arrived at pick-up', 'Passenger on board');
  await expect(page.getByText('Recording', { exact: true }).last()).toBeVisible();
  await pressButtons(page, 'Completed', 'Done');

  await openTab(page, 'Profile');
  await pressButtons(page, 'Log out');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Recording')).toHaveCount(0);
  const phoneState = await page.evaluate(() => {
    const { location, audioRecorder } = globalThis.landsideFakes;
    const isRecording = audioRecorder.isRecording();
    return { ...location.getTrackingState(), isRecording, files: audioRecorder.listFiles() };
  });
  expect(phoneState).toEqual({
    isWatching: false,
    isBackgroundRunning: false,
    isRecording: false,
    files: [],
  });
  expect((await operator.get(`/operator/orders/${order.id}/recordings`)).items).toHaveLength(1);
});

test('stages tapped offline survive a restart and keep their tap times', async ({
  page,
  driver,
}) => {
  const setIsReachable = await interceptNetwork(page);
  const order = await createTrip(driver, 'en_route');
  const dropoffRouteResponse = page.waitForResponse(/route\?leg=dropoff/);
  await openTrip(page, driver, { position: order.pickup });
  await dropoffRouteResponse;
  await setIsReachable(false);

  const firstTapAtMs = Date.now();
  await pressButtons(page, 'Arrived at pick-up', 'Passenger on board');
  const lastTapAtMs = Date.now();
  await setSpeedFactor(page, 1);
  await expect(page.getByTestId('maneuver-card')).toBeVisible();
  await page.waitForTimeout(CACHE_WRITE_MS);
  await page.reload();
  await expect(page.getByTestId('maneuver-card')).toBeVisible();
  const promptCount = (await listSpokenTexts(page)).length;
  await expect.poll(async () => (await listSpokenTexts(page)).length).toBeGreaterThan(promptCount);
  await setIsReachable(true);

  await expect.poll(async () => (await fetchOrder(order)).status).toBe('on_board');
  const { arrivedAt, onBoardAt } = await fetchOrder(order);
  // The server clock offset is known only to within a request's round trip.
  const clockToleranceMs = 500;
  expect(Date.parse(arrivedAt)).toBeGreaterThan(firstTapAtMs - clockToleranceMs);
  expect(Date.parse(onBoardAt)).toBeGreaterThan(Date.parse(arrivedAt));
  expect(Date.parse(onBoardAt)).toBeLessThan(lastTapAtMs + clockToleranceMs);
  await expect(page.getByTestId('maneuver-card')).toBeVisible();
});

test('a no-show ends the trip and pays the fee', async ({ page, driver }) => {
  const order = await createTrip(driver, 'arrived');
  await operator.post(`/dev/orders/${order.id}/backdate?minutes=120`);
  await openTrip(page, driver, { position: order.pickup });

  await pressButtons(page, 'Report a no-show', 'Report no-show');

  await expect(page.getByRole('heading', { name: /^No-show reported, A\$[1-9]/ })).toBeVisible();
  expect((await fetchOrder(order)).cancellationReason).toBe('no_show');
});

test('a cancellation on the way to the pick-up ends the trip', async ({ page, driver }) => {
  const order = await createTrip(driver, 'en_route');
  await openTrip(page, driver, { position: order.dropoff });

  await operator.post(`/operator/orders/${order.id}/cancel`);

  await expect(page.getByRole('heading', { name: 'This trip was cancelled' })).toBeVisible();
});

test('a trip driven offline while it was reassigned is left for dispatch to settle', async ({
  page,
  driver,
}) => {
  const setIsReachable = await interceptNetwork(page);
  const order = await createTrip(driver, 'arrived');
  await openTrip(page, driver, { position: order.pickup });
  await setIsReachable(false);
  await operator.post(`/operator/orders/${order.id}/unassign`);
  await pressButtons(page, 'Passenger on board');

  await setIsReachable(true);
  await expect(page.getByText(/Finish the trip as usual/)).toBeVisible();
  await pressButtons(page, 'Completed');

  await expect(page.getByText(/Your trip is on record/)).toBeVisible();
});
