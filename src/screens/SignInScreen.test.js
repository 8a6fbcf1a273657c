import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getCurrentRoute,
  pressButton,
  renderApp,
  typeText,
  waitForever,
} from '../../testSupport';

async function renderFilledForm({ password } = {}) {
  const { api } = await renderApp({ isSignedIn: false });
  await typeText('Email', api.state.driver.email);
  await typeText('Password', password ?? api.state.password);
  return api;
}

async function renderRateLimitedForm() {
  const api = await renderFilledForm();
  api.state.failedLoginCount = 5;
  await pressButton('Sign in');
}

test('opens Home after a correct password', async () => {
  await renderFilledForm();

  await pressButton('Sign in');

  expect(getCurrentRoute().name).toBe('Home');
});

test('shows an error on each empty field and sends no request', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  await pressButton('Sign in');

  expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/login')).toEqual([]);
});

test('acceptance 02: a wrong password shows a plain message and no status code', async () => {
  await renderFilledForm({ password: 'incorrect' });

  await pressButton('Sign in');

  expect(screen.getByText('Wrong email or password')).toBeOnTheScreen();
  expect(screen.queryByText(/\d{3}/)).toBeNull();
});

describe('acceptance 01: at the rate limit', () => {
  test('the button is disabled and shows the countdown', async () => {
    await renderRateLimitedForm();

    expect(screen.getByRole('button', { name: 'Try again in 0:42' })).toBeDisabled();
  });

  test('the countdown follows the clock', async () => {
    await renderRateLimitedForm();

    await advanceTime(41_000);

    expect(screen.getByRole('button', { name: 'Try again in 0:01' })).toBeDisabled();
  });

  test('the button is enabled and the warning is removed at 0:00', async () => {
    await renderRateLimitedForm();

    await advanceTime(42_000);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
    expect(screen.queryByText(/Too many attempts/)).toBeNull();
  });
});

test.each([
  ['pending', /^Account pending approval/],
  ['suspended', /^Your account is suspended/],
])('explains a %s account', async (status, expectedMessage) => {
  const api = await renderFilledForm();
  api.state.driver.status = status;

  await pressButton('Sign in');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('says to check the connection after 15 s without a response', async () => {
  const api = await renderFilledForm();
  api.setHandler('POST /auth/login', waitForever);
  await pressButton('Sign in');

  await advanceTime(15_000);

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});

test('keeps the typed values after a server error', async () => {
  const api = await renderFilledForm();
  api.setError('POST /auth/login', 503, 'service_unavailable');

  await pressButton('Sign in');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue(api.state.password);
});

test.each([
  ['session_replaced', /logged in on another device/],
  ['account_suspended', /account is suspended/],
])('explains a session that ended with %s', async (code, expectedMessage) => {
  const { api } = await renderApp();

  act(() => api.endSession(code));
  await advanceTime();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('reveals the password on request', async () => {
  await renderFilledForm();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
