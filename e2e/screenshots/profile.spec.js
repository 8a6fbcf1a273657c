const {
  captureScreenshot,
  createDriver,
  expect,
  interceptNetwork,
  operator,
  test,
} = require('../support');
const {
  clickButton,
  fillField,
  openProfile,
  openRow,
  uploadDocument,
} = require('../support/account');

const DOCUMENTS_URL = '**/me/documents';

async function captureRow(page, title, name) {
  await openRow(page, title);
  await captureScreenshot(page, name);
  await clickButton(page, 'Back');
}

test('profile', async ({ page }) => {
  const driver = await createDriver({ licenceDaysLeft: 21 });
  await openProfile(page, driver);
  await captureScreenshot(page, 'profile');
  await captureRow(page, 'Licence', 'profile-licence-expiring');
  await captureRow(page, driver.vehicle.make, 'profile-vehicle');
  await captureRow(page, 'Ready for offers', 'readiness-warning');
  await page.getByRole('switch', { name: 'Record trip audio' }).click();
  await captureScreenshot(page, 'profile-recording-consent');
});

test('invalid personal details', async ({ page, driver }) => {
  await openProfile(page, driver);
  await openRow(page, 'Personal details');
  await fillField(page, 'Mobile', '0491');
  await clickButton(page, 'Save');
  await captureScreenshot(page, 'profile-personal-error');
  await clickButton(page, 'Back');
  await captureScreenshot(page, 'profile-discard-changes');
});

test('long text, an expired licence and denied permissions', async ({ page }) => {
  const driver = await createDriver({ licenceDaysLeft: -3 });
  await operator.patch(`/operator/drivers/${driver.id}`, {
    name: 'Driver With An Exceptionally Long Double-Barrelled Family Name',
    vehicle: {
      make: 'Mercedes-Benz',
      model: 'Sprinter Transfer Long Wheelbase',
      plate: 'WWWWWWWWWW',
      seats: 11,
    },
  });
  await openProfile(page, driver, {
    permissions: { location: 'denied', microphone: 'denied', camera: 'denied' },
  });
  await captureScreenshot(page, 'profile-long-text');
  await captureRow(page, 'Licence', 'profile-licence-expired');
  await captureRow(page, 'Ready for offers', 'readiness-blocked');
  await openRow(page, 'Documents');
  await clickButton(page, 'Add photo: Driver licence');
  await captureScreenshot(page, 'documents-camera-denied');
});

test('ready, then offline', async ({ page, driver }) => {
  const setIsReachable = await interceptNetwork(page);
  await openProfile(page, driver);
  await captureRow(page, 'Ready for offers All good', 'readiness-ready');
  await setIsReachable(false);
  await captureScreenshot(page, 'profile-offline');
  await captureRow(page, 'Ready for offers', 'readiness-offline');
});

test('documents', async ({ page, driver }) => {
  await openProfile(page, driver);
  await openRow(page, 'Documents');
  await captureScreenshot(page, 'documents-empty');
  await uploadDocument(page, 'Driver licence');
  const { items } = await operator.get('/operator/documents');
  await operator.post(`/operator/documents/${items[0].id}/reject`, {
    reason: 'The expiry date is hidden by glare. Take it again away from the window.',
  });
  await uploadDocument(page, 'Vehicle registration');
  await expect(page.getByText('Sent for review')).toBeHidden();
  await captureScreenshot(page, 'documents-filled');
  await clickButton(page, 'Add photo: Insurance certificate');
  await captureScreenshot(page, 'documents-camera');
  await clickButton(page, 'Take photo');
  await page.route(`${DOCUMENTS_URL}/*`, (route) => route.abort());
  await clickButton(page, 'Send for review');
  await captureScreenshot(page, 'documents-upload-failed');
});

test('documents loading', async ({ page, driver }) => {
  await page.route(DOCUMENTS_URL, () => {});
  await openProfile(page, driver);
  await captureRow(page, 'Documents', 'documents-loading');
});

test('documents error', async ({ page, driver }) => {
  await page.route(DOCUMENTS_URL, (route) => route.fulfill({ status: 503 }));
  await openProfile(page, driver);
  await openRow(page, 'Documents');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshot(page, 'documents-error');
});
