import {
  advanceTime,
  createDeferred,
  FakeApiError,
  startTestServices,
  waitForever,
} from '../../../testSupport';
import { getServerTimeMs } from '../serverClock';
import { signIn } from '../session/authentication';
import { endSession, isSignedIn, sessionStore } from '../session/session';
import { apiClient } from './apiClient';
import { fetchDriver } from './driverApi';

describe('errors', () => {
  test('carry the code, status and fields of the response body', async () => {
    const { api } = await startTestServices();
    api.setError('GET /me', 429, 'rate_limited', { retryAfterSec: 42 });

    await expect(fetchDriver()).rejects.toMatchObject({
      code: 'rate_limited',
      status: 429,
      retryAfterSec: 42,
    });
  });

  test.each([
    [413, 'payload_too_large'],
    [502, 'service_unavailable'],
    [404, 'unknown_error'],
  ])('map a %i with no code to %s', async (status, expectedCode) => {
    const { api } = await startTestServices();
    api.setError('GET /me', status, undefined);

    await expect(fetchDriver()).rejects.toMatchObject({ code: expectedCode });
  });

  test('are network_error when the server is unreachable', async () => {
    const { api } = await startTestServices();
    api.setIsReachable(false);

    await expect(fetchDriver()).rejects.toMatchObject({ code: 'network_error' });
  });

  test('are timeout after 15 seconds with no response', async () => {
    const { api } = await startTestServices();
    api.setHandler('GET /me', waitForever);

    const result = fetchDriver().catch((error) => error.code);
    await advanceTime(15_000);

    expect(await result).toBe('timeout');
  });
});

describe('an expired access token', () => {
  test('is refreshed and the request is repeated', async () => {
    const { api } = await startTestServices();
    api.expireAccessToken();

    await expect(fetchDriver()).resolves.toEqual(api.state.driver);
  });

  test('keeps the body of the repeated request', async () => {
    const { api } = await startTestServices();
    api.expireAccessToken();

    await apiClient.patch('/me', { name: 'Driver Two' });

    expect(api.state.driver.name).toBe('Driver Two');
  });

  test('is refreshed once for concurrent requests', async () => {
    const { api } = await startTestServices();
    api.expireAccessToken();

    await Promise.all([fetchDriver(), fetchDriver(), fetchDriver()]);

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('keeps the session when the refresh fails transiently', async () => {
    const { api } = await startTestServices();
    api.expireAccessToken();
    api.setError('POST /auth/refresh', 503, 'service_unavailable');

    await fetchDriver().catch(() => {});

    expect(isSignedIn()).toBe(true);
  });

  test('ends the session when the refresh token has expired too', async () => {
    const { api } = await startTestServices();
    api.expireAccessToken();
    api.setError('POST /auth/refresh', 401, 'invalid_token');

    await fetchDriver().catch(() => {});

    expect(sessionStore.getState().endReason).toBe('session_ended');
  });

  test('ends the session when the refresh reports a replacement', async () => {
    const { api } = await startTestServices();
    api.expireAccessToken();
    api.state.sessionEndCode = 'session_replaced';

    await fetchDriver().catch(() => {});

    expect(sessionStore.getState().endReason).toBe('session_replaced');
  });
});

describe('a response that arrives after the next sign-in', () => {
  async function startRequestInEarlierSession() {
    const { api } = await startTestServices();
    const response = createDeferred();
    api.setHandler('GET /me', () => response.promise);
    const result = fetchDriver().catch((error) => error.code);
    await advanceTime();
    await endSession();
    await signIn({ email: api.state.driver.email, password: api.state.password });
    return { api, response, result };
  }

  test('does not end the new session', async () => {
    const { response, result } = await startRequestInEarlierSession();

    response.reject(new FakeApiError(401, 'session_ended'));
    await result;

    expect(isSignedIn()).toBe(true);
  });

  test("does not deliver the earlier session's data", async () => {
    const { api, response, result } = await startRequestInEarlierSession();

    response.resolve(api.state.driver);

    expect(await result).toBe('session_ended');
  });
});

test('a response corrects the clock of a phone that is 10 minutes behind', async () => {
  const { api } = await startTestServices();
  api.state.clockOffsetMs = 600_000;

  await fetchDriver();

  expect(getServerTimeMs() - Date.now()).toBe(600_000);
});
