import { randomUUID } from 'expo-crypto';

import { i18n } from '../../locales/i18n';
import { combineSubscriptions, createEmitter } from '../../utils/createEmitter';
import { getAdapters } from '../adapterRegistry';
import { reportError, subscribeIsolated } from '../errorReporting';
import { isSignedIn, onSessionEnd, sessionStore } from '../session/session';
import { createStoredValue } from '../storage/deviceStorage';
import { createTaskQueue } from '../taskQueue';

// Android keeps a channel's settings under its id, so an id must never be reused for another job.
const CHANNEL_IDS = ['offers', 'changes', 'reminders'];
// A launch shows the stored session before the server can refuse it. A tap that is this recent
// when the session ends is delivered again after the next sign-in.
const TAP_REDELIVERY_WINDOW_MS = 30_000;

const storedLastTapId = createStoredValue({ key: 'lastTapId', version: 1, defaultValue: null });
const receiveEmitter = createEmitter();

// Starts with the creation of the channels, which Android needs before any notification.
const enqueueSubmission = createTaskQueue();
const enqueueTapCheck = createTaskQueue();
let tapListener = null;
/** `{ orderId, deliveredAtMs }`. `deliveredAtMs` is absent until a listener has received it. */
let lastTap = null;

function deliverPendingTap() {
  if (!tapListener || !lastTap || lastTap.deliveredAtMs || !isSignedIn()) return;
  lastTap.deliveredAtMs = Date.now();
  tapListener(lastTap.orderId);
}

/** A launch tap is reported twice, and by Android again when the app reopens from Recents. */
function handleTap({ tapId, orderId }) {
  return enqueueTapCheck(async () => {
    if (tapId === (await storedLastTapId.read())) return;
    lastTap = { orderId };
    deliverPendingTap();
    await storedLastTapId.write(tapId);
  });
}

function handlePushEvent(type, data) {
  return type === 'tapped' ? handleTap(data) : Promise.all(receiveEmitter.emit(data.orderId));
}

function handleSessionEnd() {
  const isRecentTap = Date.now() - lastTap?.deliveredAtMs < TAP_REDELIVERY_WINDOW_MS;
  if (isRecentTap && sessionStore.getState().endReason) lastTap = { orderId: lastTap.orderId };
  return enqueueSubmission(getAdapters().push.cancelAll);
}

/** Submissions run one at a time, so that the teardown can wait for one that is in progress. */
function submitNotification({ orderId, ...content }, submit) {
  return enqueueSubmission(
    () => isSignedIn() && submit({ ...content, data: { orderId, tapId: randomUUID() } }),
  );
}

/** A notification is `{ id, channelId, title, body, orderId, timeoutMs? }`. */
export const PushService = {
  /** Creates the channels and starts to listen for taps. Returns a function that stops it. */
  register() {
    const { push } = getAdapters();
    lastTap = null;
    const channels = CHANNEL_IDS.map((id) => ({
      id,
      name: i18n.t(`notifications.channels.${id}`),
    }));
    enqueueSubmission(() => push.createChannels(channels));
    push
      .getLaunchData()
      .then((data) => data && handleTap(data))
      .catch(reportError);
    return combineSubscriptions([push.subscribe(handlePushEvent), onSessionEnd(handleSessionEnd)]);
  },

  /** Calls `listener(orderId)` when a notification appears. Returns an unsubscribe function. */
  onReceive: (listener) => subscribeIsolated(receiveEmitter, listener),

  /**
   * Calls `listener(orderId)` once for each tap; there is one listener. A tap from before the call,
   * such as the one that launched the app, is delivered at once. Returns an unsubscribe function.
   */
  onTap(listener) {
    tapListener = listener;
    deliverPendingTap();
    return () => {
      tapListener = null;
    };
  },

  display: (notification) => submitNotification(notification, getAdapters().push.display),

  /** `timestampMs` is on the phone's clock. */
  schedule: (notification, timestampMs) =>
    submitNotification(notification, (content) =>
      getAdapters().push.schedule(content, timestampMs),
    ),
};
