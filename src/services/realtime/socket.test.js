import { advanceTime, startTestServices } from '../../../testSupport';
import { logOut } from '../session/authentication';
import { sessionStore } from '../session/session';
import { connectionStore } from './socket';

const OUTAGE_DURATION_MS = 10 * 60_000;

async function startDuringOutage() {
  const environment = await startTestServices();
  environment.api.setIsReachable(false);
  await advanceTime(OUTAGE_DURATION_MS);
  return environment;
}

afterEach(() => jest.restoreAllMocks());

test('connects after sign-in', async () => {
  await startTestServices();

  expect(connectionStore.getState()).toBe('connected');
});

test('opens no socket in a background launch', async () => {
  const { api } = await startTestServices({
    arrange: ({ adapters }) => adapters.appState.setIsForeground(false),
  });

  expect(api.state.handshakeCount).toBe(0);
});

test('is reconnecting when the first attempt has had no answer for 3 seconds', async () => {
  await startTestServices({
    arrange: ({ api, adapters }) => {
      adapters.createSocket = (url) => api.createSocket(url, { auth: () => {} });
    },
  });

  await advanceTime(3000);

  expect(connectionStore.getState()).toBe('reconnecting');
});

test('retries after 1, 2, 4, 8, 16, 30 and 30 seconds', async () => {
  const { api } = await startTestServices();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const retrySeconds = [];

  api.setIsReachable(false);
  for (let second = 1; second <= 100; second += 1) {
    const { handshakeCount } = api.state;
    await advanceTime(1000);
    if (api.state.handshakeCount > handshakeCount) retrySeconds.push(second);
  }

  expect(retrySeconds).toEqual([1, 3, 7, 15, 31, 61, 91]);
});

test('reconnects by itself when the access token expired during an outage', async () => {
  const { api } = await startDuringOutage();
  api.expireAccessToken();

  api.setIsReachable(true);
  await advanceTime(31_000);

  expect(connectionStore.getState()).toBe('connected');
});

test('reconnects at once when the network returns', async () => {
  const { api, adapters } = await startDuringOutage();
  adapters.network.setIsConnected(false);
  api.setIsReachable(true);

  adapters.network.setIsConnected(true);
  await advanceTime();

  expect(connectionStore.getState()).toBe('connected');
});

test('reconnects at once on a return to the foreground', async () => {
  const { api, adapters } = await startDuringOutage();
  adapters.appState.setIsForeground(false);
  api.setIsReachable(true);

  adapters.appState.setIsForeground(true);
  await advanceTime();

  expect(connectionStore.getState()).toBe('connected');
});

test('replaces the connection when the phone moves from Wi-Fi to cellular', async () => {
  const { api, adapters } = await startTestServices();

  adapters.network.setType('cellular');
  await advanceTime();

  expect(api.state.handshakeCount).toBe(2);
});

test('is offline as soon as the network is lost', async () => {
  const { adapters } = await startTestServices();

  adapters.network.setIsConnected(false);

  expect(connectionStore.getState()).toBe('offline');
});

test('stops retrying after logout', async () => {
  const { api } = await startDuringOutage();
  const { handshakeCount } = api.state;

  await logOut();
  await advanceTime(OUTAGE_DURATION_MS);

  expect(api.state.handshakeCount).toBe(handshakeCount);
});

test('ends a session that was replaced during an outage', async () => {
  const { api } = await startDuringOutage();
  api.endSession('session_replaced');

  api.setIsReachable(true);
  await advanceTime(30_000);

  expect(sessionStore.getState()).toEqual({ status: 'signed_out', endReason: 'session_replaced' });
});
