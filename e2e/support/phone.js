// What a test does to the phone and the app.
const path = require('node:path');
const { expect, test } = require('@playwright/test');

const { PROJECT_ROOT } = require('../../dev/scripts/stack');
const { findAccessibilityViolations } = require('./accessibility');
const { API_PORT, API_URL } = require('./addresses');

const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'notifications',
  'microphone',
  'camera',
];
const ANIMATION_DURATION_MS = 600;

/**
 * Opens the app. Unless `isFirstLaunch`, every permission has been granted already, except as
 * `permissions` says, such as `{ camera: 'denied' }`.
 */
async function openApp(page, { isFirstLaunch = false, permissions = {} } = {}) {
  if (!isFirstLaunch) {
    const items = [
      ['hasPromptedForPermissions', JSON.stringify({ version: 1, value: true })],
      ...PERMISSION_NAMES.map((name) => [
        `fake.permissions.status.${name}`,
        permissions[name] ?? 'granted',
      ]),
    ];
    await page.addInitScript((entries) => {
      for (const [key, value] of entries) localStorage[key] ??= value;
    }, items);
  }
  await page.goto('/');
}

async function submitSignIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Opens the app, signs in and waits for the tabs. `options` are those of `openApp`. */
async function signIn(page, driver, options) {
  await openApp(page, options);
  await submitSignIn(page, driver);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function goOnline(page) {
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByRole('heading', { name: 'You’re online' })).toBeVisible();
}

const acceptOffer = (page) => page.getByRole('button', { name: 'Accept' }).click();

/**
 * Returns `setIsReachable(boolean)`, which cuts or restores the page's HTTP and socket connections
 * to the API. The app itself still loads, as on a phone. Call this before opening the app.
 */
async function interceptNetwork(page) {
  let isReachable = true;
  const sockets = new Set();
  await page.route(`${API_URL}/**`, (route) => (isReachable ? route.fallback() : route.abort()));
  await page.routeWebSocket(new RegExp(`:${API_PORT}/`), (socket) => {
    if (!isReachable) return socket.close();
    sockets.add(socket).add(socket.connectToServer());
  });
  return async function setIsReachable(value) {
    isReachable = value;
    if (!value) await Promise.all([...sockets].map((socket) => socket.close()));
    sockets.clear();
    await page.evaluate((state) => globalThis.landsideFakes.network.setIsConnected(state), value);
  };
}

/** Writes screenshots/<display>/<name>.png. An accessibility violation fails the test. */
async function captureScreenshot(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const directoryName = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({
    path: path.join(PROJECT_ROOT, 'screenshots', directoryName, `${name}.png`),
  });
  expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
}

module.exports = {
  acceptOffer,
  goOnline,
  captureScreenshot,
  interceptNetwork,
  openApp,
  openTab,
  signIn,
  submitSignIn,
};
