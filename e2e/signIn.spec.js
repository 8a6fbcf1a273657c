const { createDriver, expect, openApp, submitSignIn, test } = require('./support');
const { clickButton, fillField, reachLoginLimit, readResetCode } = require('./support/account');

const LOGIN_LIMIT_WINDOW_MS = 60_000;
const NEW_PASSWORD = 'a new password for a test';

test('acceptance 01: at the login limit the button counts down, then signs in', async ({
  page,
  driver,
}) => {
  test.slow();
  await openApp(page);
  await reachLoginLimit(driver);

  await submitSignIn(page, driver);

  await expect(page.getByRole('button', { name: /^Try again in \d:\d\d$/ })).toBeDisabled();
  await page
    .getByRole('button', { name: 'Sign in' })
    .click({ timeout: 1.5 * LOGIN_LIMIT_WINDOW_MS });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('acceptance 02: a wrong password shows a plain message and no code', async ({
  page,
  driver,
}) => {
  await openApp(page);

  await submitSignIn(page, { ...driver, password: 'incorrect' });

  await expect(page.getByRole('alert')).toContainText('Wrong email or password');
  await expect(page.getByText(/\d{3}/)).toBeHidden();
});

for (const [status, expectedMessage] of [
  ['pending', 'Account pending approval'],
  ['suspended', 'Your account is suspended'],
]) {
  test(`a ${status} account is explained`, async ({ page }) => {
    const driver = await createDriver({ status });
    await openApp(page);

    await submitSignIn(page, driver);

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('an email with capitals and surrounding spaces signs in', async ({ page, driver }) => {
  await openApp(page);

  await submitSignIn(page, { ...driver, email: ` ${driver.email.toUpperCase()} ` });

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an incomplete email gets a message on its field', async ({ page }) => {
  await openApp(page);

  await submitSignIn(page, { email: 'driver@', password: 'incorrect' });

  await expect(page.getByText('Enter your full email')).toBeVisible();
});

test('the focused field stays visible when the viewport shrinks', async ({ page }) => {
  await openApp(page);
  const field = page.getByRole('textbox', { name: 'Password' });
  await field.focus();

  await page.setViewportSize({ width: 320, height: 300 });

  await expect(field).toBeInViewport({ ratio: 1 });
});

test.describe('password reset', () => {
  test.beforeEach(async ({ page, driver }) => {
    await openApp(page);
    await fillField(page, 'Email', driver.email);
    await clickButton(page, 'Set or reset your password');
    await clickButton(page, 'Email me a code');
  });

  async function savePassword(page, code, password) {
    await fillField(page, '8-digit code', code);
    await fillField(page, 'New password', password);
    await clickButton(page, 'Save password');
  }

  test('the emailed code sets a password that signs in', async ({ page, driver }) => {
    await savePassword(page, await readResetCode(driver), NEW_PASSWORD);
    await expect(page.getByText('Password saved')).toBeVisible();

    await fillField(page, 'Password', NEW_PASSWORD);
    await clickButton(page, 'Sign in');

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('a wrong code is explained', async ({ page }) => {
    await savePassword(page, '1234', NEW_PASSWORD);

    await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  });

  test('a short password gets a message on its field', async ({ page, driver }) => {
    await savePassword(page, await readResetCode(driver), 'short');

    await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  });
});
