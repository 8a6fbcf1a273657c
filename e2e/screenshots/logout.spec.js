const { captureScreenshot, expect, interceptNetwork, openTab, test } = require('../support');
const { createTrip, openTrip, pressButtons } = require('../support/trip');

async function captureLogoutDialog(page, name) {
  await openTab(page, 'Profile');
  await pressButtons(page, 'Log out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreenshot(page, name);
}

test('logout during a trip', async ({ page, driver }) => {
  const order = await createTrip(driver, 'arrived');
  await openTrip(page, driver, { position: order.pickup });
  await pressButtons(page, 'Back to Home');
  await captureLogoutDialog(page, 'logout-during-trip');
});

test('logout with an unsent stage', async ({ page, driver }) => {
  const setIsReachable = await interceptNetwork(page);
  const order = await createTrip(driver, 'on_board');
  await openTrip(page, driver, { position: order.pickup });
  await setIsReachable(false);
  await pressButtons(page, 'Completed', 'Done');
  await captureLogoutDialog(page, 'logout-unsent');
});
