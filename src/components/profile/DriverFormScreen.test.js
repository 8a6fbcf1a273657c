import { screen } from '@testing-library/react-native';

import {
  FakeApiError,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
  typeText,
} from '../../../testSupport';

async function renderForm(routeName, driver) {
  const { api } = await renderApp({
    arrange: ({ api }) => Object.assign(api.state.driver, driver),
  });
  await navigateTo('Profile');
  await navigateTo(routeName);
  return api;
}

test('Profile shows the new name after a save', async () => {
  await renderForm('PersonalDetails');
  await typeText('Full name', 'Driver Renamed');

  await pressButton('Save');

  expect(getCurrentRoute().name).toBe('Profile');
  expect(screen.getByRole('heading', { name: 'Driver Renamed' })).toBeOnTheScreen();
});

test('sends the seat count as a number', async () => {
  const api = await renderForm('Vehicle');
  await typeText('Passenger seats', '7');

  await pressButton('Save');

  expect(api.state.driver.vehicle.seats).toBe(7);
});

test('shows a server field error on its field and keeps the value', async () => {
  const api = await renderForm('Vehicle');
  api.setHandler('PATCH /me', () => {
    const fields = [{ field: 'vehicle.plate', code: 'string_too_long' }];
    throw new FakeApiError(422, 'validation_error', { fields });
  });
  await typeText('Number plate', 'TOOLONGFORAPLATE');

  await pressButton('Save');

  const field = screen.getByLabelText('Number plate');
  expect(field).toHaveProp('accessibilityHint', 'That’s too long. Shorten it a little.');
  expect(field).toHaveDisplayValue('TOOLONGFORAPLATE');
});

test('a second save succeeds after a network error', async () => {
  const api = await renderForm('Vehicle');
  await typeText('Model', 'Kluger');
  api.state.isReachable = false;
  await pressButton('Save');
  api.state.isReachable = true;

  await pressButton('Save');

  expect(api.state.driver.vehicle.model).toBe('Kluger');
});

test('sends a licence date typed as digits in ISO format', async () => {
  const api = await renderForm('Licence');
  await typeText('Expiry date', '01022031');

  await pressButton('Save');

  expect(api.state.driver.licenceExpiry).toBe('2031-02-01');
});

test('rejects a licence date that does not exist', async () => {
  await renderForm('Licence');
  await typeText('Expiry date', '31/02/2031');

  await pressButton('Save');

  expect(screen.getByText(/Enter the day, month and year/)).toBeOnTheScreen();
});

test('explains what an expired licence blocks', async () => {
  await renderForm('Licence', { licenceStatus: 'expired', licenceDaysLeft: -1 });

  expect(screen.getByText(/You can’t go online, reserve or start trips/)).toBeOnTheScreen();
});

describe('Back', () => {
  test('leaves at once without changes', async () => {
    await renderForm('PersonalDetails');

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Profile');
  });

  test.each([
    ['Keep editing', 'PersonalDetails'],
    ['Discard', 'Profile'],
  ])('with changes, then "%s", leads to %s', async (buttonName, expectedRouteName) => {
    await renderForm('PersonalDetails');
    await typeText('Full name', 'Driver Renamed');
    await pressButton('Back');

    await pressButton(buttonName);

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });
});
