import { createEmitter } from '../utils/createEmitter';
import { postLogin, postLogout } from './authApi';
import { getOrCreateDeviceId } from './credentials';
import { reportError } from './errorReporting';
import { beginSession, endSession, markLoggingOut } from './session';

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

/** Resolves to whether every pending upload reached the server. */
export async function flushPendingUploads() {
  const results = await Promise.allSettled(flushEmitter.emit());
  return results.every((result) => result.status === 'fulfilled');
}

export async function logOut() {
  markLoggingOut();
  await postLogout().catch(reportError);
  await endSession();
}
