const { createDriver, expect, openApp, openTab, submitSignIn, test } = require('./support');
const { allowEveryPermission, clickButton } = require('./support/account');

const listRequestedPermissions = (page) =>
  page.evaluate(() => globalThis.landsideFakes.permissions.requestedNames);

async function completeFirstLaunch(page) {
  const driver = await createDriver({ mapConsentShown: false });
  await openApp(page, { isFirstLaunch: true });
  await submitSignIn(page, driver);
  await allowEveryPermission(page);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Agree and continue');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  return driver;
}

test('acceptance 12: permissions are requested once, and Earnings is empty', async ({ page }) => {
  await completeFirstLaunch(page);
  const firstLaunchRequests = await listRequestedPermissions(page);

  await page.reload();
  await openTab(page, 'Earnings');

  await expect(page.getByText('No earnings yet')).toBeVisible();
  expect(firstLaunchRequests).toEqual([
    'location',
    'backgroundLocation',
    'notifications',
    'microphone',
    'camera',
  ]);
  expect(await listRequestedPermissions(page)).toEqual([]);
});

test('a second phone requests permissions but not the map consent', async ({
  page,
  secondPage,
}) => {
  const driver = await completeFirstLaunch(page);
  await openApp(secondPage, { isFirstLaunch: true });
  await submitSignIn(secondPage, driver);
  await allowEveryPermission(secondPage);

  await clickButton(secondPage, 'Continue');

  await expect(secondPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});
