// Steps that the sign-in, permission and profile scenarios share.
const { expect } = require('@playwright/test');

const { createDriverClient, findLastMail } = require('./backend');
const { openTab, signIn } = require('./phone');

const MAX_FAILED_LOGIN_COUNT = 5;
const PERMISSION_BUTTON_NAMES = [
  'Allow location',
  'Allow location always',
  'Allow notifications',
  'Allow microphone',
  'Allow camera',
];

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

const fillField = (page, name, text) => page.getByRole('textbox', { name }).fill(text);

async function reachLoginLimit({ email }) {
  for (let count = 0; count < MAX_FAILED_LOGIN_COUNT; count += 1) {
    await expect(createDriverClient({ email, password: 'incorrect' })).rejects.toThrow('401');
  }
}

async function readResetCode({ email }) {
  await expect.poll(() => findLastMail(email)).toBeDefined();
  return (await findLastMail(email)).body.match(/\d{8}/)[0];
}

async function allowEveryPermission(page) {
  for (const name of PERMISSION_BUTTON_NAMES) await clickButton(page, name);
}

/** `options` are those of `openApp`. */
async function openProfile(page, driver, options) {
  await signIn(page, driver, options);
  await openTab(page, 'Profile');
}

/** Clicks the row whose text starts with `title`. */
const openRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).click();

async function uploadDocument(page, title) {
  await clickButton(page, `Add photo: ${title}`);
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Send for review');
  await expect(page.getByRole('button', { name: `Replace: ${title}` })).toBeVisible();
}

module.exports = {
  allowEveryPermission,
  clickButton,
  fillField,
  openProfile,
  openRow,
  reachLoginLimit,
  readResetCode,
  uploadDocument,
};
