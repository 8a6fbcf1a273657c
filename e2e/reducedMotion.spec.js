const { expect, openTab, signIn, test } = require('./support');
const { API_URL } = require('./support/addresses');

async function countLoadingAnimations(page, driver, reducedMotion) {
  await page.emulateMedia({ reducedMotion });
  await page.route(`${API_URL}/earnings*`, () => {});
  await signIn(page, driver);
  await openTab(page, 'Earnings');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  return page.evaluate(
    () => document.getAnimations().filter((animation) => animation.animationName).length,
  );
}

test('skeletons pulse by default', async ({ page, driver }) => {
  expect(await countLoadingAnimations(page, driver, 'no-preference')).toBeGreaterThan(0);
});

test('skeletons do not pulse with reduced motion', async ({ page, driver }) => {
  expect(await countLoadingAnimations(page, driver, 'reduce')).toBe(0);
});
