const path = require('node:path');

const { PROJECT_ROOT } = require('../../dev/scripts/stack');
const { captureScreenshot, interceptNetwork, openTab, test } = require('../support');
const { clickButton } = require('../support/account');
const { API_URL } = require('../support/addresses');
const { adjustBalance, openEarnings } = require('../support/payouts');

const LONG_REASON =
  'Cleaning fee for the rear seats after the trip from Melbourne Airport, as agreed by phone with dispatch, less the share that the passenger has already paid';

async function scrollDown(page, distance) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('earnings by period', async ({ page }) => {
  await openEarnings(page, { earnings: 'history' });
  await page.getByText('Ready to withdraw').waitFor();
  await captureScreenshot(page, 'earnings-week');
  for (const period of ['Day', 'Month']) {
    await openTab(page, period);
    await captureScreenshot(page, `earnings-${period.toLowerCase()}`);
  }
  await scrollDown(page, 900);
  await captureScreenshot(page, 'earnings-entries');
});

test('earnings for a new driver', async ({ page }) => {
  await openEarnings(page);
  await page.getByText('No earnings yet').waitFor();
  await captureScreenshot(page, 'earnings-empty');
});

test('earnings below the minimum', async ({ page }) => {
  await openEarnings(page, { earnings: 'low_balance' });
  await openTab(page, 'Day');
  await captureScreenshot(page, 'earnings-empty-period');
  await clickButton(page, 'Withdraw');
  await captureScreenshot(page, 'earnings-below-minimum');
});

test('earnings while loading', async ({ page }) => {
  await page.route(`${API_URL}/earnings*`, () => {});
  await openEarnings(page);
  await captureScreenshot(page, 'earnings-loading');
});

test('earnings after an error', async ({ page }) => {
  await page.route(`${API_URL}/earnings*`, (route) => route.fulfill({ status: 503 }));
  await openEarnings(page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreenshot(page, 'earnings-error');
});

test('earnings offline', async ({ page }) => {
  const setIsReachable = await interceptNetwork(page);
  await openEarnings(page, { earnings: 'history' });
  await page.getByText('Ready to withdraw').waitFor();
  await setIsReachable(false);
  await page.getByText('Reconnecting').waitFor();
  await captureScreenshot(page, 'earnings-offline');
});

test('earnings with long text and large amounts', async ({ page }) => {
  const driver = await openEarnings(page, { balanceCents: 9_876_543 });
  await adjustBalance(driver, -123_456, LONG_REASON);
  await openTab(page, 'Month');
  await captureScreenshot(page, 'earnings-large-amounts');
  await scrollDown(page, 900);
  await captureScreenshot(page, 'earnings-long-text');
});

test('earnings with a negative balance', async ({ page }) => {
  await openEarnings(page, { balanceCents: -4500 });
  await page.getByText('is owing').waitFor();
  await captureScreenshot(page, 'earnings-owing');
});

test('statements', async ({ page }) => {
  await openEarnings(page, { earnings: 'history' });
  await clickButton(page, 'Statements');
  await openTab(page, 'Quarter');
  await captureScreenshot(page, 'statements-quarter');
  await page.getByRole('tab', { name: 'Month' }).last().click();
  await clickButton(page, 'Previous month');
  await captureScreenshot(page, 'statements-month');

  const [document] = await Promise.all([
    page.waitForEvent('popup'),
    clickButton(page, 'Share PDF'),
  ]);
  await document.getByText('GST guide').waitFor();
  const pdfPath = path.join(PROJECT_ROOT, 'screenshots', 'statement.pdf');
  await document.pdf({ path: pdfPath, preferCSSPageSize: true });
});
