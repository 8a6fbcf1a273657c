import {
  advanceTime,
  createDeferred,
  FakeApiError,
  startTestServices,
  waitForever,
} from '../../../testSupport';
import { advanceStage, arrangeTrip, startTripServices } from '../../../testSupport/tripFixtures';
import { flushPendingUploads, logOut, signIn } from './authentication';
import { isSignedIn, sessionStore } from './session';

const LOGOUT_ROUTE = 'POST /auth/logout';

describe('logOut', () => {
  test('ends the session on the server', async () => {
    const { api } = await startTestServices();

    await logOut();
    await advanceTime();

    expect(api.state.sessionEndCode).toBe('session_ended');
  });

  test('ends the session on the server when the access token has expired', async () => {
    const { api } = await startTestServices();
    api.expireAccessToken();

    await logOut();
    await advanceTime();

    expect(api.state.sessionEndCode).toBe('session_ended');
  });

  test('signs out with no network', async () => {
    const { api } = await startTestServices();
    api.setIsReachable(false);

    await logOut();

    expect(isSignedIn()).toBe(false);
  });

  test('stops tracking before the server answers', async () => {
    const { api, adapters } = await startTripServices({ arrange: arrangeTrip() });
    api.setHandler(LOGOUT_ROUTE, waitForever);

    logOut();
    await advanceTime();

    expect(adapters.location.getTrackingState()).toEqual({
      isWatching: false,
      isBackgroundRunning: false,
    });
  });

  test('gives no end reason when the socket reports the logout', async () => {
    const { api } = await startTestServices();
    api.setHandler(LOGOUT_ROUTE, () => void api.endSession('session_ended'));

    await logOut();
    await advanceTime();

    expect(sessionStore.getState().endReason).toBeUndefined();
  });

  test('keeps the next session when its own requests are refused late', async () => {
    const { api } = await startTestServices();
    const response = createDeferred();
    api.setHandler(LOGOUT_ROUTE, () => response.promise);
    api.setError('POST /auth/refresh', 401, 'session_replaced');
    logOut();
    await advanceTime();
    await signIn({ email: api.state.driver.email, password: api.state.password });

    response.reject(new FakeApiError(401, 'invalid_token'));
    await advanceTime();

    expect(isSignedIn()).toBe(true);
  });
});

test('flushPendingUploads resolves to false after 5 seconds with no response', async () => {
  const { api } = await startTripServices({ arrange: arrangeTrip() });
  api.setHandler('POST /orders/{orderId}/stage', waitForever);
  await advanceStage();
  const onResult = jest.fn();

  flushPendingUploads().then(onResult);
  await advanceTime(5000);

  expect(onResult).toHaveBeenCalledWith(false);
});
