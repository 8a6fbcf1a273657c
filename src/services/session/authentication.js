import { createEmitter } from '../../utils/createEmitter';
import { postRefresh } from '../api/apiClient';
import { postLogin, postLogout } from '../api/authApi';
import { reportError } from '../errorReporting';
import { getCredentials, getOrCreateDeviceId } from './credentials';
import { beginSession, endSession, isSignedIn } from './session';

// An upload's own timeout is up to 2 minutes, which is too long to wait for a logout.
const FLUSH_TIMEOUT_MS = 5000;

const flushEmitter = createEmitter();

export async function signIn({ email, password }) {
  const deviceId = await getOrCreateDeviceId();
  await beginSession(await postLogin({ email, password, deviceId }));
}

/**
 * Registers uploads that logout must send first. `flush` is async, and rejects if anything is
 * still unsent. Returns an unsubscribe function.
 */
export function onBeforeLogout(flush) {
  return flushEmitter.subscribe(flush);
}

/** Resolves to whether every pending upload reached the server within `FLUSH_TIMEOUT_MS`. */
export function flushPendingUploads() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), FLUSH_TIMEOUT_MS);
    Promise.allSettled(flushEmitter.emit()).then((results) => {
      clearTimeout(timer);
      resolve(results.every(({ status }) => status === 'fulfilled'));
    });
  });
}

async function endServerSession({ accessToken, refreshToken }) {
  try {
    await postLogout(accessToken);
  } catch (error) {
    if (error.code !== 'invalid_token') throw error;
    const tokens = await postRefresh(refreshToken);
    await postLogout(tokens.accessToken);
  }
}

/** Ends the session on the phone at once, without waiting for the server's response. */
export async function logOut() {
  if (!isSignedIn()) return;
  endServerSession(getCredentials()).catch(reportError);
  await endSession();
}
