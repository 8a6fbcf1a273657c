const { test: baseTest, expect } = require('@playwright/test');

const backend = require('./backend');
const { emulateDisplay } = require('./display');
const phone = require('./phone');

const test = baseTest.extend({
  emptyDatabase: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured argument.
    async ({}, use) => {
      await backend.operator.post('/dev/reset');
      await use();
    },
    { auto: true },
  ],

  /** A project's `{ fontScale, safeAreaInsets }`. */
  display: [null, { option: true }],

  // An uncaught exception in the app fails the test.
  page: async ({ page, display }, use) => {
    if (display) await emulateDisplay(page, display);
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    expect(errors).toEqual([]);
  },

  /** A second phone, with its own storage. */
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },

  /** An approved driver who has not signed in. */
  driver: async ({ emptyDatabase }, use) => {
    await use(await backend.createDriver());
  },
});

module.exports = { ...backend, ...phone, expect, test };
