import { FakeApiError } from './errors';

const MAX_FAILED_LOGIN_COUNT = 5;

export const PUBLIC_PATH_PATTERN = /^\/auth\/(login|refresh|password-reset)/;

export function createAuthState() {
  return {
    password: 'fake API password',
    failedLoginCount: 0,
    retryAfterSec: 42,
    accessTokenNumber: 1,
    /** `session_replaced`, `session_ended` or `account_suspended` once the session is over. */
    sessionEndCode: null,
  };
}

function getTokens(state) {
  return { accessToken: `access-${state.accessTokenNumber}`, refreshToken: 'refresh' };
}

function checkSession({ sessionEndCode }) {
  if (!sessionEndCode) return;
  throw new FakeApiError(sessionEndCode === 'account_suspended' ? 403 : 401, sessionEndCode);
}

export function authenticate(state, accessToken) {
  if (accessToken !== getTokens(state).accessToken) throw new FakeApiError(401, 'invalid_token');
  checkSession(state);
}

export const authHandlers = {
  'POST /auth/login': ({ state, body }) => {
    const { driver } = state;
    if (state.failedLoginCount >= MAX_FAILED_LOGIN_COUNT) {
      throw new FakeApiError(429, 'rate_limited', { retryAfterSec: state.retryAfterSec });
    }
    if (body.email.trim().toLowerCase() !== driver.email || body.password !== state.password) {
      state.failedLoginCount += 1;
      throw new FakeApiError(401, 'invalid_credentials');
    }
    if (driver.status === 'pending') {
      throw new FakeApiError(403, 'account_pending', { pending: true });
    }
    if (driver.status === 'suspended') throw new FakeApiError(403, 'account_suspended');
    state.sessionEndCode = null;
    return { ...getTokens(state), driver };
  },
  'POST /auth/refresh': ({ state }) => {
    checkSession(state);
    return getTokens(state);
  },
  'POST /auth/logout': ({ state }) => {
    state.sessionEndCode = 'session_ended';
    state.online = false;
  },
};
