import { create as createAxios, isAxiosError, isCancel } from 'axios';

import { API_URL, REQUEST_TIMEOUT_MS } from '../config/api';
import { shareInFlight } from '../utils/shareInFlight';
import { ApiError, normalizeApiError } from './apiError';
import { getCredentials, saveCredentials } from './credentials';
import { reportError } from './errorReporting';
import { updateServerClock } from './serverClock';
import { endSession, getSessionNumber, isSignedIn, SESSION_END_CODES } from './session';

/**
 * Resolves to the response body and rejects with an `ApiError`. A request carries the access
 * token unless its config has `isPublic: true`.
 */
export const apiClient = createAxios({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

/** Replaces the access token. A transient failure rejects and leaves the session as it is. */
export const refreshTokens = shareInFlight(async () => {
  const sessionNumber = getSessionNumber();
  const { driverId, refreshToken } = getCredentials();
  /** @type {import('./schema').components['schemas']['TokensResponse']} */
  const tokens = await apiClient.post('/auth/refresh', { refreshToken }, { isPublic: true });
  if (sessionNumber !== getSessionNumber()) return;
  await saveCredentials({ driverId, ...tokens }).catch(reportError);
});

function prepareRequest(config) {
  if (!config.isPublic) {
    if (!isSignedIn()) {
      throw new ApiError({ code: 'session_ended', message: `${config.url} requires a session` });
    }
    config.headers.Authorization = `Bearer ${getCredentials().accessToken}`;
  }
  return { ...config, sessionNumber: getSessionNumber(), sentAtMs: Date.now() };
}

function readServerTime({ headers, config }) {
  const serverTime = headers['x-server-time'];
  if (serverTime) updateServerClock(serverTime, config.sentAtMs);
}

function handleResponse(response) {
  readServerTime(response);
  return response.data;
}

async function handleError(error) {
  if (!isAxiosError(error) || isCancel(error)) throw error;
  if (error.response) readServerTime(error.response);
  const { config } = error;
  const apiError = normalizeApiError(error);
  // A late response to an earlier session's request must not refresh or end the current session.
  if (!isSignedIn() || config.sessionNumber !== getSessionNumber()) throw apiError;

  if (apiError.code === 'invalid_token' && !config.isPublic && !config.isRetry) {
    await refreshTokens();
    return apiClient.request({ ...config, isRetry: true });
  }
  // Not awaited: a teardown step may be waiting for this request to settle.
  if (apiError.code === 'invalid_token' && config.url === '/auth/refresh')
    endSession('session_ended');
  if (SESSION_END_CODES.includes(apiError.code)) endSession(apiError.code);
  throw apiError;
}

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(handleResponse, handleError);
