import { screen } from '@testing-library/react-native';

import { getCurrentRoute, pressButton, renderApp, typeText } from '../../testSupport';

const NEW_PASSWORD = 'a new fake password';

async function requestCode() {
  const { api } = await renderApp({ isSignedIn: false });
  await typeText('Email', ` ${api.state.driver.email} `);
  await pressButton('Set or reset your password');
  await pressButton('Email me a code');
  return api;
}

async function savePassword(code) {
  await typeText('8-digit code', code);
  await typeText('New password', NEW_PASSWORD);
  await pressButton('Save password');
}

test('requests the code for the email typed on Sign-in', async () => {
  const api = await requestCode();

  const [request] = api.getRequests('POST /auth/password-reset/request');
  expect(request.body).toEqual({ email: api.state.driver.email });
});

test('a correct code sets the password', async () => {
  const api = await requestCode();

  await savePassword(api.state.resetCode);

  expect(api.state.password).toBe(NEW_PASSWORD);
});

test('returns to Sign-in with the email after the password is set', async () => {
  const api = await requestCode();

  await savePassword(api.state.resetCode);

  expect(getCurrentRoute()).toMatchObject({
    name: 'SignIn',
    params: { email: api.state.driver.email },
  });
});

test('a wrong code is explained and the new password is kept', async () => {
  await requestCode();

  await savePassword('00000000');

  expect(screen.getByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('sends another code on request', async () => {
  const api = await requestCode();

  await pressButton('Send a new code');

  expect(api.getRequests('POST /auth/password-reset/request')).toHaveLength(2);
});

test('asks before Back discards an email for which no code was requested', async () => {
  await renderApp({ isSignedIn: false });
  await pressButton('Set or reset your password');
  await typeText('Email', 'driver.two@example.com');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
