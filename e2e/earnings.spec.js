const { expect, findLastMail, operator, test } = require('./support');
const { clickButton } = require('./support/account');
const {
  PAYOUTS_URL,
  addCard,
  confirmWithdrawal,
  openEarnings,
  submitBankAccount,
} = require('./support/payouts');

// Longer than the app's request timeout, or the gateway's timeout and the first retry.
const AFTER_TIMEOUT = { timeout: 40_000 };

async function listPayoutAmounts(driver) {
  const { items } = await operator.get(`/operator/payouts?driverId=${driver.id}`);
  return items.map((payout) => payout.amountCents);
}

/** Opens Withdraw for a driver with A$500, and adds a method with `addMethod(driver)`. */
async function openWithdraw(page, addMethod) {
  const driver = await openEarnings(page, { balanceCents: 50_000 });
  await clickButton(page, 'Withdraw');
  await clickButton(page, 'Add a payout method');
  await addMethod(driver);
  await page.getByRole('radio', { checked: true }).waitFor();
  await clickButton(page, 'Back');
  return driver;
}

const openWithBankAccount = (page) =>
  openWithdraw(page, (driver) => submitBankAccount(page, driver));
const openWithCard = (page, lastFour) =>
  openWithdraw(page, (driver) => addCard(page, driver, lastFour));

test('acceptance 09: a balance of A$15 blocks Withdraw and states the minimum', async ({
  page,
}) => {
  await openEarnings(page, { earnings: 'low_balance' });
  await expect(page.getByText('A$15.00')).toBeVisible();

  await clickButton(page, 'Withdraw');

  await expect(page.getByRole('dialog')).toContainText('The minimum withdrawal is A$20');
});

test('a trip in Earnings opens its breakdown', async ({ page }) => {
  await openEarnings(page, { earnings: 'history' });
  await clickButton(page, 'Previous week');

  await page.getByRole('button', { name: /→/ }).first().click();

  await expect(page.getByTestId('fare-breakdown')).toContainText('Net payout');
});

test('a bank withdrawal is paid when the operator confirms its batch', async ({ page }) => {
  await openWithBankAccount(page);
  await confirmWithdrawal(page, '$300');
  await expect(page.getByText('Withdrawal requested')).toBeVisible();
  const batchUrl = `/operator/payout-batches/${(await operator.post('/operator/payout-batches')).id}`;
  await expect(page.getByText('Your money is on its way')).toBeVisible();
  expect(await operator.get(`${batchUrl}/file`)).toContain('063-000 00124821 500000030000');

  await operator.post(`${batchUrl}/confirm`);

  await expect(page.getByText('Withdrawal paid')).toBeVisible();
});

test('a card withdrawal is paid, less its fee, and leaves the balance', async ({ page }) => {
  await openWithCard(page, '0417');

  await confirmWithdrawal(page, '300');

  await expect(page.getByText('Withdrawal paid')).toBeVisible();
  await expect(page.getByText('A$298.50', { exact: true }).first()).toBeVisible();
  await clickButton(page, 'Done');
  await expect(page.getByText('A$200.00')).toBeVisible();
});

test('a declined card withdrawal is refunded, and the driver is emailed', async ({ page }) => {
  const driver = await openWithCard(page, '0002');

  await confirmWithdrawal(page, '300');

  await expect(page.getByText('The full A$300.00 is back in your balance.')).toBeVisible();
  await expect
    .poll(async () => (await findLastMail(driver.email))?.body)
    .toContain('The card issuer declined the payment.');
});

test('a card withdrawal is paid after the gateway times out', async ({ page }) => {
  await openWithCard(page, '0003');

  await confirmWithdrawal(page, '300');

  await expect(page.getByText('Withdrawal paid')).toBeVisible(AFTER_TIMEOUT);
});

test('a withdrawal whose response never arrives is shown, and paid once', async ({ page }) => {
  const driver = await openWithBankAccount(page);
  // The server gets the request, and the app gets no response.
  await page.route(PAYOUTS_URL, (route) => route.fetch(), { times: 1 });

  await confirmWithdrawal(page, '200');

  await expect(page.getByText('Withdrawal requested')).toBeVisible(AFTER_TIMEOUT);
  expect(await listPayoutAmounts(driver)).toEqual([20_000]);
});

test('a timed-out withdrawal that arrives after its retry is paid once', async ({ page }) => {
  const driver = await openWithBankAccount(page);
  await page.route(PAYOUTS_URL, () => {}, { times: 1 });
  const delayedRequest = page.waitForRequest(PAYOUTS_URL);
  await confirmWithdrawal(page, '200');
  await expect(page.getByText('No money has moved.')).toBeVisible(AFTER_TIMEOUT);
  await clickButton(page, 'Confirm withdrawal');
  await expect(page.getByText('Withdrawal requested')).toBeVisible();

  await expect(await page.request.fetch(await delayedRequest)).toBeOK();

  expect(await listPayoutAmounts(driver)).toEqual([20_000]);
});

test('a CSV statement has the closing balance that the screen shows', async ({ page }) => {
  await openEarnings(page, { balanceCents: 12_345 });
  await clickButton(page, 'Statements');

  const [document] = await Promise.all([
    page.waitForEvent('popup'),
    clickButton(page, 'Share CSV'),
  ]);

  await expect(document.locator('body')).toContainText('"Closing balance",123.45');
});
