import { screen } from '@testing-library/react-native';

import {
  buildPayoutMethod,
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressRole,
  renderApp,
  typeText,
} from '../../testSupport';

const PASSWORD_LABEL = 'Your Landside password';

async function openMethods(state) {
  const environment = await renderApp({ arrange: ({ api }) => Object.assign(api.state, state) });
  await navigateTo('PayoutMethods');
  return environment;
}

function openWithTwoMethods() {
  return openMethods({
    payoutMethods: [buildPayoutMethod({ isDefault: true }), buildPayoutMethod({ kind: 'card' })],
  });
}

async function fillBankAccount(password) {
  await pressButton(/^Add a bank account/);
  await typeText('Account name', 'Driver One');
  await typeText('BSB', '063000');
  await typeText('Account number', '00124821');
  await typeText(PASSWORD_LABEL, password);
}

async function continueToCardForm(api) {
  await pressButton(/^Add a debit card/);
  await typeText(PASSWORD_LABEL, api.state.password);
  await pressButton('Continue to card details');
}

test('lists a bank account once it is saved', async () => {
  const { api } = await openMethods();
  await fillBankAccount(api.state.password);

  await pressButton('Save bank account');

  expect(getCurrentRoute().name).toBe('PayoutMethods');
  expect(screen.getByRole('radio', { name: /Bank account ···4821/ })).toBeChecked();
});

test('a wrong password is shown on its field and the account is kept', async () => {
  await openMethods();
  await fillBankAccount('wrong');

  await pressButton('Save bank account');

  expect(screen.getByText('That isn’t your password. Try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('00124821')).toBeOnTheScreen();
});

test("adds a card through the gateway's form", async () => {
  const { api, adapters } = await openMethods();

  await continueToCardForm(api);

  expect(adapters.webForm.openedUrls).toEqual(['https://gateway.example.com/form']);
  expect(screen.getByRole('radio', { name: /Debit card ···0417/ })).toBeOnTheScreen();
});

test('says that no card was added when the form is closed early', async () => {
  const { api } = await openMethods();
  api.setError('POST /card-setups/{setupId}/complete', 409, 'card_setup_incomplete');

  await continueToCardForm(api);

  expect(screen.getByText(/^No card was added/)).toBeOnTheScreen();
});

test('does not offer a card when the server has no gateway', async () => {
  const payoutTerms = [{ kind: 'bank', feeCents: 0, arrivalEstimate: 'one_to_two_business_days' }];

  await openMethods({ payoutTerms });

  expect(screen.getAllByRole('button', { name: /^Add a/ })).toHaveLength(1);
});

test('selecting a method makes it the default', async () => {
  const { api } = await openWithTwoMethods();

  await pressRole('radio', /Debit card/);

  expect(api.state.payoutMethods.map(({ isDefault }) => isDefault)).toEqual([false, true]);
});

test('the default stays when the change cannot be saved', async () => {
  const { api } = await openWithTwoMethods();
  api.state.isReachable = false;

  await pressRole('radio', /Debit card/);

  expect(screen.getByRole('radio', { name: /Bank account/ })).toBeChecked();
});

test('removes a method after a confirmation', async () => {
  await openWithTwoMethods();
  await pressButton('Remove Debit card ···0417');

  await pressButton('Remove method');

  expect(screen.queryByRole('radio', { name: /Debit card/ })).toBeNull();
});
