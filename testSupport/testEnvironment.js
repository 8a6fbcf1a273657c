import { act, cleanup } from '@testing-library/react-native';

import { createFakes } from '../dev/fakes';
import { createFakeApi } from '../dev/fakes/api';
import { apiClient } from '../src/services/api/apiClient';
import { markPermissionsPrompted, PERMISSION_NAMES } from '../src/services/permissions';
import { signIn } from '../src/services/session/authentication';
import { restoreSession } from '../src/services/session/session';
import { startServices } from '../src/services/startServices';
import { closeQueryCache } from '../src/services/storage/queryClient';

/** The time at which every test starts: 1 pm in Melbourne. */
export const TEST_START_TIME = '2027-03-02T13:00:00+11:00';

/** The query cache is stored at most this often. */
export const CACHE_WRITE_DELAY_MS = 1000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

const IDLE_DELAY_MS = 50;

let stopServices = null;

function stopApp() {
  cleanup();
  stopServices?.();
  stopServices = null;
  closeQueryCache();
}

afterEach(() => {
  stopApp();
  jest.useRealTimers();
});

/** Advances the fake clock by `durationMs`, and runs the timers and promises that become due. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets the requests, renders and screen transition that follow an action finish. */
export function waitForIdle() {
  return advanceTime(IDLE_DELAY_MS);
}

/** Starts the services again over the same storage, as after the system has ended the process. */
export async function restartServices(adapters) {
  stopApp();
  stopServices = startServices(adapters);
  await restoreSession();
  await advanceTime();
}

/**
 * Starts the services on fake timers, with fakes and the fake API, and renders nothing.
 * @param {object} [options]
 * @param {boolean} [options.isSignedIn]
 * @param {boolean} [options.isFirstLaunch] No permission has been requested yet.
 * @param {object} [options.permissions] Statuses other than `granted`: `{ camera: 'denied' }`.
 * @param {Function} [options.arrange] Receives `{ api, adapters }` before anything starts.
 */
export async function startTestServices({
  isSignedIn = true,
  isFirstLaunch = false,
  permissions = {},
  arrange,
} = {}) {
  jest.useFakeTimers({ now: new Date(TEST_START_TIME) });
  const api = createFakeApi();
  const adapters = { ...createFakes(), createSocket: api.createSocket };
  apiClient.defaults.adapter = api.httpAdapter;
  const defaultStatus = isFirstLaunch ? 'undetermined' : 'granted';
  for (const name of PERMISSION_NAMES) {
    await adapters.permissions.setStatus(name, permissions[name] ?? defaultStatus);
  }
  await arrange?.({ api, adapters });

  await restartServices(adapters);
  if (!isFirstLaunch) await markPermissionsPrompted();
  if (isSignedIn) await signIn({ email: api.state.driver.email, password: api.state.password });
  await advanceTime();
  return { api, adapters };
}
