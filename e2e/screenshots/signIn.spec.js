const {
  captureScreenshot,
  createDriver,
  createDriverClient,
  expect,
  interceptNetwork,
  openApp,
  signIn,
  submitSignIn,
  test,
} = require('../support');
const {
  allowEveryPermission,
  clickButton,
  fillField,
  reachLoginLimit,
} = require('../support/account');

async function captureAlert(page, name) {
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreenshot(page, name);
}

test('sign-in errors', async ({ page, driver }) => {
  const setIsReachable = await interceptNetwork(page);
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreenshot(page, 'sign-in-empty');
  await clickButton(page, 'Sign in');
  await captureAlert(page, 'sign-in-required');
  await submitSignIn(page, await createDriver({ status: 'pending' }));
  await captureAlert(page, 'sign-in-pending');
  await setIsReachable(false);
  await submitSignIn(page, driver);
  await captureAlert(page, 'sign-in-offline');
  await setIsReachable(true);
  await reachLoginLimit(driver);
  await submitSignIn(page, driver);
  await captureAlert(page, 'sign-in-rate-limited');
});

test('another device', async ({ page, driver }) => {
  await signIn(page, driver);
  await createDriverClient(driver);
  await captureAlert(page, 'sign-in-other-device');
});

test('password reset', async ({ page, driver }) => {
  await openApp(page);
  await fillField(page, 'Email', driver.email);
  await clickButton(page, 'Set or reset your password');
  await captureScreenshot(page, 'password-reset-email');
  await clickButton(page, 'Email me a code');
  await fillField(page, '8-digit code', '1234');
  await fillField(page, 'New password', 'a new password for a test');
  await clickButton(page, 'Save password');
  await captureAlert(page, 'password-reset-wrong-code');
});

test('permissions', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true });
  await submitSignIn(page, await createDriver({ mapConsentShown: false }));
  await expect(page.getByText('Step 1 of 5')).toBeVisible();
  await captureScreenshot(page, 'permissions-first-step');
  await allowEveryPermission(page);
  await clickButton(page, 'Continue');
  await captureScreenshot(page, 'permissions-map-consent');
});

test('permissions denied', async ({ page, driver }) => {
  await openApp(page, { isFirstLaunch: true });
  await submitSignIn(page, driver);
  await page.evaluate(() => globalThis.landsideFakes.permissions.setAnswer('location', 'denied'));
  await clickButton(page, 'Allow location');
  await clickButton(page, 'Allow notifications');
  await expect(page.getByText('Step 4 of 5')).toBeVisible();
  await clickButton(page, 'Not now');
  await clickButton(page, 'Allow camera');
  await captureAlert(page, 'permissions-denied');
});
