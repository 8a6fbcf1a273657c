const { captureScreenshot, interceptNetwork, test } = require('../support');
const { clickButton } = require('../support/account');
const { confirmWithdrawal, openEarnings, submitBankAccount } = require('../support/payouts');

const LONG_ACCOUNT_NAME = 'Driver One Chauffeur and Airport Transfer Services (Victoria) Pty Ltd';

async function openWithdraw(page) {
  await openEarnings(page, { earnings: 'history' });
  await clickButton(page, 'Withdraw');
  await page.getByText('You receive').waitFor();
}

test('withdraw to a card', async ({ page }) => {
  await openWithdraw(page);
  await captureScreenshot(page, 'withdraw-whole-balance');
  const amountInput = page.getByRole('textbox', { name: 'Amount to withdraw' });
  await amountInput.fill('12,345.67');
  await captureScreenshot(page, 'withdraw-over-balance');
  await amountInput.fill('300');
  await page.getByRole('radio', { name: 'Debit card' }).click();
  await captureScreenshot(page, 'withdraw-card');
  await clickButton(page, 'Confirm withdrawal');
  await page.getByText('Withdrawal paid').waitFor();
  await captureScreenshot(page, 'payout-paid');
});

test('withdraw to a bank account, then the history', async ({ page }) => {
  await openWithdraw(page);
  await confirmWithdrawal(page, '300');
  await page.getByText('Withdrawal requested').waitFor();
  await captureScreenshot(page, 'payout-requested');
  await clickButton(page, 'Done');
  await clickButton(page, 'Withdrawals');
  await captureScreenshot(page, 'payout-history');
  await clickButton(page, /Failed/);
  await captureScreenshot(page, 'payout-failed');
});

test('withdraw while the connection drops', async ({ page }) => {
  const setIsReachable = await interceptNetwork(page);
  await openWithdraw(page);
  await setIsReachable(false);
  await clickButton(page, 'Confirm withdrawal');
  await page.getByText('Checking your').waitFor();
  await captureScreenshot(page, 'withdraw-offline');
  await setIsReachable(true);
  await page.getByText('No money has moved').waitFor();
  await captureScreenshot(page, 'withdraw-not-received');
});

test('a first payout method', async ({ page }) => {
  const driver = await openEarnings(page, { balanceCents: 5000 });
  await clickButton(page, 'Withdraw');
  await captureScreenshot(page, 'withdraw-no-method');
  await clickButton(page, 'Add a payout method');
  await captureScreenshot(page, 'payout-methods-empty');
  await submitBankAccount(page, driver, { 'Account name': LONG_ACCOUNT_NAME, BSB: '0630' });
  await captureScreenshot(page, 'add-bank-account-error');
  await page.getByRole('textbox', { name: 'BSB' }).fill('063000');
  await clickButton(page, 'Save bank account');
  await page.getByText('Choose your default').waitFor();
  await captureScreenshot(page, 'payout-methods-long-text');
});

test('payout methods', async ({ page }) => {
  await openWithdraw(page);
  await clickButton(page, 'Add a payout method');
  await captureScreenshot(page, 'payout-methods');
  await clickButton(page, /^Remove Debit card/);
  await captureScreenshot(page, 'payout-methods-remove');
  await clickButton(page, 'Cancel');
  await clickButton(page, /^Add a debit card/);
  await captureScreenshot(page, 'add-card');
});

test('an empty history', async ({ page }) => {
  await openEarnings(page, { balanceCents: 5000 });
  await clickButton(page, 'Withdrawals');
  await page.getByText('No withdrawals yet').waitFor();
  await captureScreenshot(page, 'payout-history-empty');
});
