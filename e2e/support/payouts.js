// Steps that the earnings tests and their screenshots share.
const { randomUUID } = require('node:crypto');

const { clickButton } = require('./account');
const { API_URL } = require('./addresses');
const { createDriver, operator } = require('./backend');
const { openTab, signIn } = require('./phone');

const PAYOUTS_URL = `${API_URL}/payouts`;

function adjustBalance(driver, amountCents, reason = 'Agreed with dispatch') {
  const headers = { 'Idempotency-Key': randomUUID() };
  return operator.post(
    `/operator/drivers/${driver.id}/adjustments`,
    { amountCents, reason },
    headers,
  );
}

/** Signs in a new driver, on the Earnings tab, and returns them. */
async function openEarnings(page, { balanceCents, ...account } = {}) {
  const driver = await createDriver(account);
  if (balanceCents) await adjustBalance(driver, balanceCents);
  await signIn(page, driver);
  await openTab(page, 'Earnings');
  return driver;
}

/** From Payout methods. */
async function submitBankAccount(page, { password }, overrides) {
  const values = {
    'Account name': 'Driver One',
    BSB: '063 000',
    'Account number': '0012 4821',
    'Your Landside password': password,
    ...overrides,
  };
  await clickButton(page, /^Add a bank account/);
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
  await clickButton(page, 'Save bank account');
}

/** From Payout methods. `lastFour` chooses one of the development gateway's cards. */
async function addCard(page, { password }, lastFour) {
  await clickButton(page, /^Add a debit card/);
  await page.getByRole('textbox', { name: 'Your Landside password' }).fill(password);
  const [cardForm] = await Promise.all([
    page.waitForEvent('popup'),
    clickButton(page, 'Continue to card details'),
  ]);
  // The form closes its own window, which a real click would wait on.
  await cardForm.getByRole('button', { name: `Card ${lastFour}` }).dispatchEvent('click');
  await page.getByRole('button', { name: `Remove Debit card ···${lastFour}` }).waitFor();
}

/** From Withdraw. */
async function confirmWithdrawal(page, amountText) {
  await page.getByRole('textbox', { name: 'Amount to withdraw' }).fill(amountText);
  await clickButton(page, 'Confirm withdrawal');
}

module.exports = {
  PAYOUTS_URL,
  addCard,
  adjustBalance,
  confirmWithdrawal,
  openEarnings,
  submitBankAccount,
};
