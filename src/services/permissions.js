import { createStore } from '../utils/createStore';
import { getAdapters } from './adapterRegistry';
import { reportError } from './errorReporting';
import { createStoredValue } from './storage/deviceStorage';

/** In the order in which the first launch requests them. */
export const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'notifications',
  'microphone',
  'camera',
];

const storedHasPrompted = createStoredValue({
  key: 'hasPromptedForPermissions',
  version: 1,
  defaultValue: false,
});

/**
 * Null until first read. Then each of `PERMISSION_NAMES` is `granted`, `denied` or `undetermined`,
 * `isLocationServiceEnabled` is the phone's location switch, and `hasPrompted` says whether this
 * device has been through the Permissions screen.
 */
export const permissionsStore = createStore(null);

/** `permissions` is the state of `permissionsStore`. */
export function canReadLocation(permissions) {
  return permissions?.location === 'granted' && permissions.isLocationServiceEnabled;
}

/** The navigator waits for the first read, so one library's failure must not reject it. */
async function readStatus(name) {
  try {
    return await getAdapters().permissions.getStatus(name);
  } catch (error) {
    reportError(error);
    return permissionsStore.getState()?.[name] ?? 'undetermined';
  }
}

async function refreshPermissions() {
  const { permissions } = getAdapters();
  const statusEntries = await Promise.all(
    PERMISSION_NAMES.map(async (name) => [name, await readStatus(name)]),
  );
  permissionsStore.setState({
    ...Object.fromEntries(statusEntries),
    isLocationServiceEnabled: await permissions.isLocationServiceEnabled(),
    hasPrompted: await storedHasPrompted.read(),
  });
}

/** Shows the system prompt for the permission `name`, and resolves to its new status. */
export async function requestPermission(name) {
  await getAdapters().permissions.request(name);
  await refreshPermissions();
  return permissionsStore.getState()[name];
}

/** Prompts for a permission that was never requested; only system settings can undo a denial. */
export function resolvePermission(name) {
  // iOS prompts for background location once, yet reports `undetermined` after every launch.
  const canPrompt =
    permissionsStore.getState()[name] === 'undetermined' && name !== 'backgroundLocation';
  return canPrompt ? requestPermission(name) : getAdapters().permissions.openSettings();
}

export async function markPermissionsPrompted() {
  await storedHasPrompted.write(true);
  await refreshPermissions();
}

export function startPermissions({ appState }) {
  const refresh = () => refreshPermissions().catch(reportError);
  permissionsStore.setState(null);
  refresh();
  return appState.subscribe((isForeground) => isForeground && refresh());
}
