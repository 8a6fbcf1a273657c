const { expect, operator, test } = require('./support');
const { clickButton, openProfile, openRow, uploadDocument } = require('./support/account');

const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

async function openDocuments(page, driver, options) {
  await openProfile(page, driver, options);
  await openRow(page, 'Documents');
}

async function sendLibraryPhoto(page) {
  await clickButton(page, 'Add photo: Driver licence');
  await clickButton(page, 'Choose from library');
  await clickButton(page, 'Send for review');
}

test('the driver sees why the operator rejected a photo', async ({ page, driver }) => {
  await openDocuments(page, driver);
  await uploadDocument(page, 'Driver licence');
  const { items } = await operator.get('/operator/documents');

  await operator.post(`/operator/documents/${items[0].id}/reject`, { reason: 'Too blurry' });
  await page.evaluate(() => {
    globalThis.landsideFakes.appState.setIsForeground(false);
    globalThis.landsideFakes.appState.setIsForeground(true);
  });

  await expect(page.getByText('Too blurry')).toBeVisible();
});

test('without camera access, a library photo goes to review', async ({ page, driver }) => {
  await openDocuments(page, driver, { permissions: { camera: 'denied' } });

  await sendLibraryPhoto(page);

  await expect(page.getByText('In review')).toBeVisible();
});

for (const [description, byteCount, expectedMessage] of [
  ['that is not an image', 100, 'isn’t a photo we can read'],
  ['just over 10 MB', MAX_UPLOAD_BYTES + 1, 'over 10 MB'],
  ['of 20 MB', 2 * MAX_UPLOAD_BYTES, 'over 10 MB'],
]) {
  test(`a file ${description} is refused with the reason`, async ({ page, driver }) => {
    await openDocuments(page, driver);
    await page.evaluate((size) => {
      globalThis.landsideFakes.camera.setLibraryFile(new Blob([new Uint8Array(size)]));
    }, byteCount);

    await sendLibraryPhoto(page);

    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}
