import { create as createAxios, isAxiosError, isCancel } from 'axios';

import { API_URL, REQUEST_TIMEOUT_MS } from '../../config/api';
import { shareInFlight } from '../../utils/shareInFlight';
import { reportError } from '../errorReporting';
import { updateServerClock } from '../serverClock';
import { getCredentials, saveCredentials } from '../session/credentials';
import { endSession, getSessionNumber, isSignedIn, SESSION_END_CODES } from '../session/session';
import { ApiError, normalizeApiError } from './apiError';

/**
 * Resolves to the response body and rejects with an `ApiError`. A request belongs to the
 * current session and carries its access token, unless its config has `isPublic: true`.
 */
export const apiClient = createAxios({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

/** @returns {Promise<import('../schema').components['schemas']['TokensResponse']>} */
export function postRefresh(refreshToken) {
  return apiClient.post('/auth/refresh', { refreshToken }, { isPublic: true });
}

/** Replaces the access token. A transient failure rejects and leaves the session as it is. */
export const refreshTokens = shareInFlight(async () => {
  const sessionNumber = getSessionNumber();
  const { driverId, refreshToken } = getCredentials();
  try {
    const tokens = await postRefresh(refreshToken);
    if (!isCurrentSession(sessionNumber)) return;
    await saveCredentials({ driverId, ...tokens }).catch(reportError);
  } catch (error) {
    const code = error.code === 'invalid_token' ? 'session_ended' : error.code;
    if (isCurrentSession(sessionNumber)) endSessionIfRefused(code);
    throw error;
  }
});

function isCurrentSession(sessionNumber) {
  return isSignedIn() && sessionNumber === getSessionNumber();
}

function endSessionIfRefused(code) {
  // Not awaited: a teardown step may be waiting for this request to settle.
  if (SESSION_END_CODES.includes(code)) endSession(code);
}

function createSessionEndedError({ url }) {
  return new ApiError({ code: 'session_ended', message: `The session of url=${url} has ended` });
}

function prepareRequest(config) {
  if (!config.isPublic) {
    if (!isSignedIn()) throw createSessionEndedError(config);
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
  const { config, data } = response;
  // The caller would write an earlier session's data to the cache that the teardown has emptied.
  if (!config.isPublic && !isCurrentSession(config.sessionNumber)) {
    throw createSessionEndedError(config);
  }
  return data;
}

async function handleError(error) {
  if (!isAxiosError(error) || isCancel(error)) throw error;
  if (error.response) readServerTime(error.response);
  const { config } = error;
  const apiError = normalizeApiError(error);
  // A late response to an earlier session's request must not refresh or end the current session.
  if (config.isPublic || !isCurrentSession(config.sessionNumber)) throw apiError;

  if (apiError.code === 'invalid_token' && !config.isRetry) {
    await refreshTokens();
    return apiClient.request({ ...config, isRetry: true });
  }
  endSessionIfRefused(apiError.code);
  throw apiError;
}

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(handleResponse, handleError);
