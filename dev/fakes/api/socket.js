import { authenticate } from './auth';
import { setOnlineStatus } from './driver';

/** The part of a socket.io-client socket that the app uses, answered from the fake API's `state`. */
export function createFakeSocket(state, { auth }) {
  const listeners = new Map();
  const receive = (name, payload) => listeners.get(name)?.(payload);

  function completeHandshake({ token }) {
    state.handshakeCount += 1;
    if (!state.isReachable) return receive('connect_error', new Error('websocket error'));
    try {
      authenticate(state, token);
    } catch (error) {
      return receive('connect_error', Object.assign(error, { data: error.body }));
    }
    socket.connected = true;
    receive('connect');
    state.unacknowledgedEvents.forEach(({ name, payload }) => receive(name, payload));
  }

  const socket = {
    connected: false,
    on: (name, listener) => listeners.set(name, listener),
    off() {
      listeners.clear();
      return socket;
    },
    connect: () => Promise.resolve().then(() => auth(completeHandshake)),
    disconnect() {
      if (!socket.connected) return;
      socket.connected = false;
      receive('disconnect');
    },
    timeout: () => socket,
    // `online` is the only acknowledged event, and `location` the only volatile one.
    async emitWithAck(_name, payload) {
      try {
        return setOnlineStatus(state, payload);
      } catch (error) {
        return error.body;
      }
    },
    volatile: { emit: (_name, payload) => socket.connected && state.locations.push(payload) },

    receiveFromServer: (name, payload) => socket.connected && receive(name, payload),
  };
  socket.connect();
  return socket;
}
