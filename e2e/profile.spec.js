const { createDriver, expect, operator, test } = require('./support');
const { clickButton, fillField, openProfile, openRow } = require('./support/account');

const fetchDriver = ({ id }) => operator.get(`/operator/drivers/${id}`);

test('saves a name and a phone number as people type them', async ({ page, driver }) => {
  await openProfile(page, driver);
  await openRow(page, 'Personal details');
  await fillField(page, 'Full name', ' Drivér O’Two ');
  await fillField(page, 'Mobile', '+61 491-570-158');

  await clickButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Drivér O’Two' })).toBeVisible();
  await expect(page.getByText('0491 570 158')).toBeVisible();
});

for (const { getRowTitle, label, text, expectedMessage } of [
  {
    getRowTitle: () => 'Personal details',
    label: 'Mobile',
    text: '0491',
    expectedMessage: 'Enter a full phone number',
  },
  {
    getRowTitle: ({ vehicle }) => vehicle.make,
    label: 'Passenger seats',
    text: '0',
    expectedMessage: 'from 1 to 24',
  },
  {
    getRowTitle: () => 'Licence',
    label: 'Expiry date',
    text: '30/06/1930',
    expectedMessage: 'Check the year',
  },
]) {
  test(`an invalid ${label} shows its error and keeps the text`, async ({ page, driver }) => {
    await openProfile(page, driver);
    await openRow(page, getRowTitle(driver));
    await fillField(page, label, text);

    await clickButton(page, 'Save');

    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(page.getByRole('textbox', { name: label })).toHaveValue(text);
  });
}

test('a renewed licence removes the expiry warning', async ({ page }) => {
  await openProfile(page, await createDriver({ licenceDaysLeft: 21 }));
  await openRow(page, 'Licence Expires in 21 days');
  await fillField(page, 'Expiry date', '30062099');

  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Licence Valid' })).toBeVisible();
});

test('enables recording after the confirmation', async ({ page, driver }) => {
  await openProfile(page, driver);
  const recordingSwitch = page.getByRole('switch', { name: 'Record trip audio' });
  await recordingSwitch.click();

  await clickButton(page, 'I’ll tell my passengers');

  await expect(recordingSwitch).toBeChecked();
  expect((await fetchDriver(driver)).recordingEnabled).toBe(true);
});

test('Ready for offers names a denied permission and its fix', async ({ page, driver }) => {
  await openProfile(page, driver, { permissions: { location: 'denied' } });

  await openRow(page, 'Ready for offers Not ready');

  await expect(page.getByRole('button', { name: 'Open settings: Location access' })).toBeVisible();
});
