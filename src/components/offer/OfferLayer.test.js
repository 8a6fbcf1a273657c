import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  buildFlight,
  buildOrder,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
  restartApp,
  sendOffer,
  waitForever,
  waitForIdle,
} from '../../../testSupport';

const ACCEPT_ROUTE = 'POST /offers/{offerId}/accept';
const DECLINE_ROUTE = 'POST /offers/{offerId}/decline';

const queryAcceptButton = () => screen.queryByRole('button', { name: 'Accept' });

function renderOnline({ clockOffsetMs = 0 } = {}) {
  return renderApp({
    arrange: ({ api }) => Object.assign(api.state, { online: true, clockOffsetMs }),
  });
}

async function renderOffer(options) {
  const environment = await renderOnline(options);
  await sendOffer(environment.api);
  return environment;
}

describe('a new offer', () => {
  test.each(['A$75.00', 'MEL T2', 'Southbank', '6 min · 4.2 km to pick-up', '25.1 km trip'])(
    'shows %s',
    async (text) => {
      await renderOffer();

      expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
    },
  );

  test.each(['QF437', /1:45 pm/])('with a flight shows %s', async (text) => {
    const { api } = await renderOnline();

    await sendOffer(api, { order: buildOrder({ flight: buildFlight() }) });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('appears over another screen', async () => {
    const { api } = await renderOnline();
    await navigateTo('Profile');

    await sendOffer(api);

    expect(queryAcceptButton()).toBeOnTheScreen();
  });

  test('hides the screen beneath it from screen readers', async () => {
    await renderOffer();

    expect(screen.queryByRole('switch', { name: 'Online' })).toBeNull();
  });

  test('is announced to screen readers', async () => {
    await renderOffer();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'New offer. A$75.00, MEL\u00a0T2 to Southbank. Pick-up is 6 min away.',
    );
  });

  test('sounds once during its countdown', async () => {
    const { adapters } = await renderOffer();

    await advanceTime(10_000);

    expect(adapters.offerSound.playCount).toBe(1);
  });

  test.each(['Accept', 'Decline'])('ignores a tap on %s as it appears', async (buttonName) => {
    const { api } = await renderOnline();
    await sendOffer(api, {}, { elapsedMs: 300 });

    await pressButton(buttonName);

    expect(queryAcceptButton()).toBeOnTheScreen();
  });

  test('vibrates', async () => {
    const { adapters } = await renderOffer();

    expect(adapters.haptics.playedTypes).toEqual(['offer']);
  });
});

describe('the countdown', () => {
  test.each([0, 600_000, -600_000])(
    'shows 12 seconds after a restart 8 seconds in, with a clock offset of %i ms',
    async (clockOffsetMs) => {
      const { adapters } = await renderOffer({ clockOffsetMs });
      await advanceTime(8000);

      await restartApp(adapters);

      expect(screen.getByRole('timer', { name: '12 seconds left' })).toBeOnTheScreen();
    },
  );

  test('closes the sheet after 20 seconds with no network', async () => {
    const { api } = await renderOffer();
    act(() => api.setIsReachable(false));

    await advanceTime(20_000);

    expect(queryAcceptButton()).toBeNull();
  });

  test('shows no sheet for an offer that arrives after it expired', async () => {
    const { api } = await renderOnline();

    await sendOffer(api, { sentAtMs: Date.now() - 21_000 });

    expect(queryAcceptButton()).toBeNull();
  });

  test('ends early on offer_expired', async () => {
    const { api } = await renderOffer();

    api.sendDriverEvent('offer_expired', { id: 'offer-1' });
    await waitForIdle();

    expect(queryAcceptButton()).toBeNull();
  });
});

describe('Accept', () => {
  test('opens Active Trip with one tap', async () => {
    await renderOffer();

    await pressButton('Accept');

    expect(getCurrentRoute()).toMatchObject({ name: 'ActiveTrip', params: { orderId: 'order-1' } });
  });

  describe('when another driver has the order', () => {
    async function acceptTakenOffer() {
      const { api } = await renderOffer();
      api.setError(ACCEPT_ROUTE, 409, 'taken');
      await pressButton('Accept');
    }

    test('shows "Order already taken"', async () => {
      await acceptTakenOffer();

      expect(screen.getByText('Order already taken')).toBeOnTheScreen();
    });

    test('closes the sheet', async () => {
      await acceptTakenOffer();

      expect(queryAcceptButton()).toBeNull();
    });
  });

  test('stays available after a network failure', async () => {
    const { api } = await renderOffer();
    act(() => api.setIsReachable(false));

    await pressButton('Accept');

    expect(queryAcceptButton()).toBeEnabled();
  });

  test('opens Active Trip when the server accepted but its response was lost', async () => {
    const { api } = await renderOffer();
    api.setHandler(ACCEPT_ROUTE, ({ state }) => {
      state.orders.push(buildOrder({ status: 'en_route' }));
      state.offer = null;
      return new Promise(() => {});
    });

    await pressButton('Accept');
    await advanceTime(15_000);

    expect(getCurrentRoute().name).toBe('ActiveTrip');
  });

  test('keeps the sheet past the deadline while the request is in flight', async () => {
    const { api } = await renderOffer();
    api.setHandler(ACCEPT_ROUTE, waitForever);
    await advanceTime(19_000);

    await pressButton('Accept');
    await advanceTime(2000);

    expect(queryAcceptButton()).toBeBusy();
  });
});

describe('Decline', () => {
  test('tells the server', async () => {
    const { api } = await renderOffer();

    await pressButton('Decline');

    expect(api.getRequests(DECLINE_ROUTE)).toHaveLength(1);
  });

  test('closes the sheet with no network', async () => {
    const { api } = await renderOffer();
    act(() => api.setIsReachable(false));

    await pressButton('Decline');

    expect(queryAcceptButton()).toBeNull();
  });

  test.each([
    [200, 1],
    [60, 0],
  ])('by a %i-point swipe sends %i requests', async (translationY, expectedCount) => {
    const { api } = await renderOffer();

    act(() => fireGestureHandler(getByGestureTestId('offer-swipe'), [{ translationY }]));
    await waitForIdle();

    expect(api.getRequests(DECLINE_ROUTE)).toHaveLength(expectedCount);
  });
});
