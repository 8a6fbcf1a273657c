import { API_URL, REQUEST_TIMEOUT_MS } from '../../config/api';
import { calculateBackoffMs } from '../../utils/backoff';
import { combineSubscriptions } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { getAdapters } from '../adapterRegistry';
import { refreshTokens } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { reportError } from '../errorReporting';
import { getCredentials } from '../session/credentials';
import {
  endSession,
  isSignedIn,
  onSessionEnd,
  SESSION_END_CODES,
  sessionStore,
} from '../session/session';
import { DRIVER_EVENT_NAMES, receiveDriverEvents } from './driverEvents';

/** `connecting` (the first attempt), `connected`, `reconnecting`, or `offline` (no network). */
export const connectionStore = createStore('connecting');

// A first attempt that takes longer is shown as `reconnecting`, without waiting for its timeout.
const SLOW_CONNECTION_MS = 3000;

let socket = null;
let slowConnectionTimer = null;
let retryTimer = null;
let failureCount = 0;
let hasNetwork = true;
let networkType = null;

function cancelRetry() {
  clearTimeout(retryTimer);
  retryTimer = null;
}

function connectNow() {
  cancelRetry();
  socket.connect();
}

function scheduleRetry() {
  if (!socket || socket.connected) return;
  cancelRetry();
  connectionStore.setState(hasNetwork ? 'reconnecting' : 'offline');
  if (!hasNetwork) return;
  retryTimer = setTimeout(connectNow, calculateBackoffMs(failureCount));
  failureCount += 1;
}

function handleConnect() {
  hasNetwork = true;
  failureCount = 0;
  connectionStore.setState('connected');
}

async function handleConnectError(error) {
  const code = error.data?.code;
  if (SESSION_END_CODES.includes(code)) return endSession(code);
  if (code === 'invalid_token') {
    try {
      await refreshTokens();
      failureCount = 0;
    } catch (refreshError) {
      reportError(refreshError);
    }
  }
  scheduleRetry();
}

function openSocket() {
  // The library does not retry after a rejected handshake or a server-side disconnect, so its own
  // reconnection is off and `scheduleRetry` covers every case.
  socket = getAdapters().createSocket(API_URL, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
    auth: (callback) => callback({ token: getCredentials()?.accessToken }),
  });
  slowConnectionTimer = setTimeout(() => {
    if (connectionStore.getState() === 'connecting') connectionStore.setState('reconnecting');
  }, SLOW_CONNECTION_MS);
  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectError);
  socket.on('disconnect', scheduleRetry);
  socket.on('session_replaced', () => endSession('session_replaced'));
  socket.on('session_ended', ({ code }) => endSession(code));
  for (const name of DRIVER_EVENT_NAMES) {
    socket.on(name, (payload) => receiveDriverEvents([{ name, payload }]));
  }
}

function closeSocket() {
  clearTimeout(slowConnectionTimer);
  cancelRetry();
  socket?.off().disconnect();
  socket = null;
  failureCount = 0;
  connectionStore.setState('connecting');
}

/** Opens the socket, or retries at once. A headless launch opens none: it uses HTTP. */
function ensureConnection() {
  if (!isSignedIn()) return;
  if (!socket) {
    if (getAdapters().appState.isForeground()) openSocket();
  } else if (retryTimer || connectionStore.getState() === 'offline') {
    failureCount = 0;
    connectNow();
  }
}

function handleNetworkChange(isConnected, type) {
  const hasSwitchedNetwork = networkType !== null && type !== networkType;
  hasNetwork = isConnected;
  networkType = type;
  if (!isConnected || hasSwitchedNetwork) {
    // A connection does not outlive its network, but appears open until its ping timeout.
    socket?.disconnect();
    scheduleRetry();
  }
  if (isConnected) ensureConnection();
}

/** Sends an event that a later one supersedes: it is dropped, not buffered, while disconnected. */
export function emitVolatile(name, payload) {
  socket?.volatile.emit(name, payload);
}

/** Resolves to the server's acknowledgement, and rejects with an `ApiError` as HTTP calls do. */
export async function emitWithAcknowledgement(name, payload) {
  if (!socket?.connected) {
    throw new ApiError({ code: 'network_error', message: `${name} requires a connected socket` });
  }
  const response = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(({ message }) => ({ code: 'timeout', message }));
  if (response.code) throw new ApiError(response);
  return response;
}

export function startSocket({ appState, network }) {
  networkType = null;
  return combineSubscriptions([
    sessionStore.subscribe(ensureConnection),
    appState.subscribe((isForeground) => isForeground && ensureConnection()),
    network.subscribe(handleNetworkChange),
    onSessionEnd(closeSocket),
    closeSocket,
  ]);
}
