import { FakeApiError } from './errors';
import { createHttpAdapter } from './http';
import { createInitialState, defaultHandlers } from './resources';
import { createFakeSocket } from './socket';

/** The server for Jest: HTTP and the socket, over one mutable `state`. */
export function createFakeApi() {
  const state = { ...createInitialState(), isReachable: true, clockOffsetMs: 0, handshakeCount: 0 };
  const handlers = { ...defaultHandlers };
  const requests = [];
  let socket = null;
  let eventCount = 0;

  return {
    state,
    httpAdapter: createHttpAdapter({ state, handlers, requests }),
    createSocket(_url, options) {
      socket = createFakeSocket(state, options);
      return socket;
    },

    setHandler(route, handler) {
      handlers[route] = handler;
    },
    setError(route, status, code, fields) {
      handlers[route] = () => Promise.reject(new FakeApiError(status, code, fields));
    },

    /** Holds each response of `route` until `promise` resolves. */
    delayResponses(route, promise) {
      const handler = handlers[route];
      handlers[route] = (request) => promise.then(() => handler(request));
    },

    getRequests: (route) => requests.filter((request) => request.route === route),
    isSocketConnected: () => socket?.connected ?? false,
    setIsReachable(isReachable) {
      state.isReachable = isReachable;
      if (!isReachable) socket?.disconnect();
    },
    expireAccessToken() {
      state.accessTokenNumber += 1;
    },
    /** Stores a driver event until it is acknowledged, and emits it if the socket is connected. */
    sendDriverEvent(name, fields) {
      eventCount += 1;
      const payload = { eventId: `event-${eventCount}`, ...fields };
      state.unacknowledgedEvents.push({ name, payload });
      socket?.receiveFromServer(name, payload);
    },
    /** `code` is `session_replaced`, `session_ended` or `account_suspended`. */
    endSession(code) {
      state.sessionEndCode = code;
      socket?.receiveFromServer(code === 'session_replaced' ? code : 'session_ended', { code });
    },
  };
}
