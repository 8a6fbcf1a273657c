import { calculateBackoffMs } from '../../utils/backoff';
import { combineSubscriptions } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { shareInFlight } from '../../utils/shareInFlight';
import { reportError } from '../errorReporting';
import { connectionStore } from '../realtime/socket';
import { isSignedIn, onSessionEnd, sessionStore } from '../session/session';
import { createStoredValue } from './deviceStorage';

const REJECTION_STATUSES = [404, 409, 413, 415, 422];

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRejection(error) {
  // A response with no error code comes from a proxy, and says nothing about the request.
  return REJECTION_STATUSES.includes(error.status) && error.code !== 'unknown_error';
}

/**
 * A first-in, first-out queue in AsyncStorage. `sendItem` receives one item at a time; the item is
 * removed when it resolves, and retried with backoff, ahead of all later items, when it rejects.
 * `discardItem`, if given, receives each item that is still queued when the session ends.
 */
export function createUploadQueue({ key, version, sendItem, discardItem }) {
  const storedItems = createStoredValue({ key, version, defaultValue: [] });
  const itemsStore = createStore([]);
  let loading = Promise.resolve();
  let retryTimer = null;
  let failureCount = 0;

  function saveItems(items) {
    itemsStore.setState(items);
    return storedItems.write(items).catch(reportError);
  }

  /** Resolves when the queue is empty, and rejects with the first failure. */
  const flush = shareInFlight(async () => {
    await loading;
    while (isSignedIn() && itemsStore.getState().length > 0) {
      const [item] = itemsStore.getState();
      await sendItem(item);
      failureCount = 0;
      await saveItems(itemsStore.getState().filter((queuedItem) => queuedItem !== item));
    }
  });

  function scheduleRetry(error) {
    reportError(error);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(sendItems, calculateBackoffMs(failureCount));
    failureCount += 1;
  }

  function sendItems() {
    flush().catch(scheduleRetry);
  }

  async function enqueue(item) {
    await loading;
    await saveItems([...itemsStore.getState(), item]);
    sendItems();
  }

  async function clear() {
    clearTimeout(retryTimer);
    const items = itemsStore.getState();
    itemsStore.setState([]);
    await storedItems.remove();
    items.forEach((item) => discardItem?.(item));
  }

  function start({ appState }) {
    itemsStore.setState([]);
    loading = storedItems.read().then(itemsStore.setState).catch(reportError);
    return combineSubscriptions([
      sessionStore.subscribe(sendItems),
      connectionStore.subscribe((state) => state === 'connected' && sendItems()),
      appState.subscribe(sendItems),
      onSessionEnd(clear),
      () => clearTimeout(retryTimer),
    ]);
  }

  return { itemsStore, enqueue, flush, start };
}
