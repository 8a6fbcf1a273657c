import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  advanceTime,
  buildEarnings,
  buildOrder,
  buildPayoutMethod,
  buildReservation,
  createDeferred,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
  sendOffer,
  typeText,
} from '../../../testSupport';
import { arrangeTrip, pressButtons } from '../../../testSupport/tripFixtures';

const OFFERED_ORDER = buildOrder({ id: 'order-2' });

async function renderScreen(routeName, params) {
  const { api } = await renderApp({
    arrange: ({ api }) =>
      Object.assign(api.state, {
        online: true,
        orders: [buildReservation()],
        earnings: buildEarnings({ hasEntries: true, withdrawableCents: 5000 }),
        payoutMethods: [buildPayoutMethod()],
      }),
  });
  await navigateTo(routeName, params);
  await advanceTime(100);
  return api;
}

async function acceptOffer(api) {
  await sendOffer(api, { order: OFFERED_ORDER });
  await pressButton('Accept');
}

test('an offer closes the keyboard', async () => {
  const api = await renderScreen('Vehicle');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await sendOffer(api);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test.each([
  ['Accept', 0],
  ['Decline', 1],
])('%s over an open dialog leaves %i dialogs', async (buttonName, expectedCount) => {
  const api = await renderScreen('OrderDetail', { orderId: 'order-1' });
  await pressButton('Cancel reservation');
  await sendOffer(api, { order: OFFERED_ORDER });

  await pressButton(buttonName);

  expect(screen.queryAllByText('Cancel this reservation?')).toHaveLength(expectedCount);
});

test.each([
  ['Vehicle', undefined, 'PATCH /me', ['Save']],
  ['Withdraw', undefined, 'POST /payouts', ['Confirm withdrawal']],
  [
    'DocumentPhoto',
    { kind: 'licence' },
    'PUT /me/documents/{kind}',
    ['Take photo', 'Send for review'],
  ],
  [
    'OrderDetail',
    { orderId: 'order-1' },
    'DELETE /reservations/{orderId}',
    ['Cancel reservation', 'Yes, cancel it'],
  ],
])(
  'Active Trip stays open when a request from %s succeeds after Accept',
  async (routeName, params, requestRoute, buttonNames) => {
    const api = await renderScreen(routeName, params);
    const response = createDeferred();
    api.delayResponses(requestRoute, response.promise);
    await pressButtons(...buttonNames);
    await acceptOffer(api);

    response.resolve();
    await advanceTime(1000);

    expect(getCurrentRoute().name).toBe('ActiveTrip');
  },
);

test('leaving an accepted trip asks before it discards the form beneath', async () => {
  const api = await renderScreen('Vehicle');
  await typeText('Model', 'Kluger');
  await acceptOffer(api);

  await pressButton('Back to Home');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('with a passenger on board of an order that the server has cancelled', () => {
  async function renderUnsettledTrip() {
    const { api, adapters } = await renderApp({ arrange: arrangeTrip({ status: 'arrived' }) });
    api.state.orders[0].status = 'cancelled';
    await pressButtons('Passenger on board');
    return { api, adapters };
  }

  test('an offer does not cover the directions', async () => {
    const { api } = await renderUnsettledTrip();

    await sendOffer(api, { order: OFFERED_ORDER });

    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  test('an offer does not notify', async () => {
    const { api, adapters } = await renderUnsettledTrip();
    act(() => adapters.appState.setIsForeground(false));

    await sendOffer(api, { order: OFFERED_ORDER });

    expect(adapters.push.history).toEqual([]);
  });
});
