import { combineSubscriptions } from '../../utils/createEmitter';
import { describeOffer, describeOrderChange } from '../../utils/notificationText';
import { showToast } from '../../utils/toast';
import { getAdapters } from '../adapterRegistry';
import { fetchOrder } from '../api/ordersApi';
import { reportError } from '../errorReporting';
import { permissionsStore } from '../permissions';
import { onDriverEvent, ORDER_EVENT_NAMES } from '../realtime/driverEvents';
import { getDriverState } from '../realtime/driverState';
import { getServerTimeMs } from '../serverClock';
import { isSignedIn, restoreSession } from '../session/session';
import { queryClient } from '../storage/queryClient';
import { queryKeys } from '../storage/queryKeys';
import { activeOrderStore } from '../trip/activeOrder';
import { PushService } from './pushService';

// A driver has one pending offer at most, so a new one replaces the last.
const OFFER_NOTIFICATION_ID = 'offer';

async function notifyOffer(offer) {
  // `useOffer` shows no offer during a trip.
  if (activeOrderStore.getState()) return;
  const timeoutMs = Math.round(Date.parse(offer.expiresAt) - getServerTimeMs());
  // In the foreground, the offer sheet and its sound are the alert.
  if (getAdapters().appState.isForeground() || timeoutMs <= 0) return;
  await PushService.display({
    ...describeOffer(offer),
    id: OFFER_NOTIFICATION_ID,
    channelId: 'offers',
    orderId: offer.orderId,
    timeoutMs,
  });
}

function cancelOfferNotification() {
  return getAdapters().push.cancel(OFFER_NOTIFICATION_ID).catch(reportError);
}

async function notifyOrderChange(change) {
  const text = describeOrderChange(change);
  const isBlocked = permissionsStore.getState()?.notifications !== 'granted';
  if (isBlocked && getAdapters().appState.isForeground()) {
    showToast(`${text.title}. ${text.body}`, 'warning');
    return;
  }
  await PushService.display({
    ...text,
    id: change.eventId,
    channelId: 'changes',
    orderId: change.orderId,
  });
}

async function handleDriverEvent({ name, payload }) {
  if (name === 'offer') await notifyOffer(payload);
  if (name === 'offer_expired' && !getDriverState().offer) await cancelOfferNotification();
  if (ORDER_EVENT_NAMES.includes(name) && payload.shouldNotify) await notifyOrderChange(payload);
}

/** Loads the order while its notification waits, so that a tap opens current data at once. */
async function prefetchOrder(orderId) {
  await restoreSession();
  if (!isSignedIn()) return;
  await queryClient.prefetchQuery({
    queryKey: queryKeys.order(orderId),
    queryFn: () => fetchOrder(orderId),
  });
}

/** Displays one notification for each driver event that needs the driver's attention. */
export function startEventNotifications({ appState }) {
  return combineSubscriptions([
    PushService.register(),
    PushService.onReceive(prefetchOrder),
    onDriverEvent(handleDriverEvent),
    appState.subscribe((isForeground) => isForeground && cancelOfferNotification()),
  ]);
}
