import { createEmitter } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { shareInFlight } from '../../utils/shareInFlight';
import { reportError, subscribeIsolated } from '../errorReporting';
import { restoreServerClock } from '../serverClock';
import {
  closeQueryCache,
  deleteQueryCache,
  openQueryCache,
  queryClient,
} from '../storage/queryClient';
import { queryKeys } from '../storage/queryKeys';
import { deleteCredentials, loadCredentials, saveCredentials } from './credentials';

/** The error codes with which the server refuses a session permanently. */
export const SESSION_END_CODES = ['session_replaced', 'session_ended', 'account_suspended'];

/**
 * `status` is `restoring`, `restore_failed`, `signed_in` or `signed_out`. When signed in,
 * `sessionNumber` tells this session's requests from those of an earlier one. When signed out,
 * `endReason` is one of `SESSION_END_CODES`, or undefined at launch and after a logout.
 */
export const sessionStore = createStore({ status: 'restoring' });

const sessionEndEmitter = createEmitter();
let sessionCount = 0;
let teardown = Promise.resolve();

export function isSignedIn() {
  return sessionStore.getState().status === 'signed_in';
}

export function getSessionNumber() {
  return sessionStore.getState().sessionNumber;
}

/** Adds a step to the teardown. `handler` may be async. Returns an unsubscribe function. */
export function onSessionEnd(handler) {
  return subscribeIsolated(sessionEndEmitter, handler);
}

function markSignedIn() {
  sessionCount += 1;
  sessionStore.setState({ status: 'signed_in', sessionNumber: sessionCount });
}

/**
 * Loads the stored session unless it is loaded already. A headless task awaits this first.
 * An unreadable keychain gives `restore_failed`, and the next call tries again.
 */
export const restoreSession = shareInFlight(async () => {
  if (!['restoring', 'restore_failed'].includes(sessionStore.getState().status)) return;
  try {
    await restoreServerClock();
    const credentials = await loadCredentials();
    if (credentials) {
      await openQueryCache(credentials.driverId);
      markSignedIn();
    } else {
      sessionStore.setState({ status: 'signed_out' });
    }
  } catch (error) {
    reportError(error);
    sessionStore.setState({ status: 'restore_failed' });
  }
});

/** @param {import('../schema').components['schemas']['LoginResponse']} loginResponse */
export async function beginSession({ accessToken, refreshToken, driver }) {
  await teardown;
  await saveCredentials({ driverId: driver.id, accessToken, refreshToken });
  await openQueryCache(driver.id);
  queryClient.setQueryData(queryKeys.driver, driver);
  markSignedIn();
}

/** The one teardown, for logout, replacement and suspension. A failed step stops no other step. */
export function endSession(endReason) {
  if (isSignedIn()) {
    sessionStore.setState({ status: 'signed_out', endReason });
    teardown = Promise.all([
      deleteCredentials().catch(reportError),
      deleteQueryCache().catch(reportError),
      ...sessionEndEmitter.emit(),
    ]);
  }
  return teardown;
}

export function startSession({ appState }) {
  closeQueryCache();
  sessionStore.setState({ status: 'restoring' });
  restoreSession();
  return appState.subscribe(restoreSession);
}
