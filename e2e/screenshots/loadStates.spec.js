// The loading and error states of the screens that are opened from Earnings.
const { captureScreenshot, expect, openTab, test } = require('../support');
const { clickButton } = require('../support/account');
const { API_URL } = require('../support/addresses');
const { openEarnings } = require('../support/payouts');

const STATES = {
  loading: {
    handleRoute: () => {},
    getIndicator: (page) => page.getByRole('progressbar', { name: 'Loading' }),
  },
  error: {
    handleRoute: (route) => route.fulfill({ status: 503 }),
    getIndicator: (page) => page.getByRole('button', { name: 'Retry' }),
  },
};

for (const [state, { handleRoute, getIndicator }] of Object.entries(STATES)) {
  async function captureState(page, screenName) {
    await expect(getIndicator(page)).toBeVisible();
    await captureScreenshot(page, `${screenName}-${state}`);
    await clickButton(page, 'Back');
  }

  test(`money screens: ${state}`, async ({ page }) => {
    await page.route(new RegExp(`^${API_URL}/(payout|statements)`), handleRoute);
    await openEarnings(page, { balanceCents: 5000 });
    await clickButton(page, 'Withdraw');
    await captureState(page, 'withdraw');
    await clickButton(page, 'Withdrawals');
    await captureState(page, 'payout-history');
    await clickButton(page, 'Statements');
    await captureState(page, 'statements');
    await openTab(page, 'Profile');
    await clickButton(page, 'Payout methods');
    await captureState(page, 'payout-methods');
  });

  test(`order detail: ${state}`, async ({ page }) => {
    await page.route(`${API_URL}/orders/**`, handleRoute);
    await openEarnings(page, { earnings: 'history' });
    await openTab(page, 'Month');
    await page.getByRole('button', { name: /→/ }).first().click();
    await captureState(page, 'order');
  });
}
