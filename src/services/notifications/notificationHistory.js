import { combineSubscriptions } from '../../utils/createEmitter';
import { listItems } from '../../utils/pagination';
import { onDriverEvent } from '../realtime/driverEvents';
import { onSessionEnd } from '../session/session';
import { createPersistedStore } from '../storage/persistedStore';
import { queryClient } from '../storage/queryClient';
import { queryKeys } from '../storage/queryKeys';

// More than the server's 30 days of history hold.
const MAX_READ_ID_COUNT = 1000;

/** The ids of the listed events that the driver has seen on this phone. */
export const readEventIdsStore = createPersistedStore({
  key: 'readNotifications',
  version: 1,
  defaultValue: [],
});

/** Marks the loaded notifications as read: those about `orderId`, or all when it is omitted. */
export function markNotificationsRead(orderId) {
  const readIds = readEventIdsStore.getState();
  const unreadIds = listItems(queryClient.getQueryData(queryKeys.notifications))
    .filter(({ payload }) => !orderId || payload.orderId === orderId)
    .map(({ payload }) => payload.eventId)
    .filter((eventId) => !readIds.includes(eventId));
  if (unreadIds.length === 0) return;
  readEventIdsStore.save([...readIds, ...unreadIds].slice(-MAX_READ_ID_COUNT));
}

function refetchNotifications({ payload }) {
  if (payload.shouldNotify) queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
}

export function startNotificationHistory() {
  readEventIdsStore.load();
  return combineSubscriptions([
    onDriverEvent(refetchNotifications),
    onSessionEnd(readEventIdsStore.clear),
  ]);
}
