import { combineSubscriptions } from '../../utils/createEmitter';
import { describeEarlyReminder, describeReminder } from '../../utils/notificationText';
import { getAdapters } from '../adapterRegistry';
import { onDriverEvent, ORDER_EVENT_NAMES } from '../realtime/driverEvents';
import { getScheduledOrders, onScheduleChange } from '../schedule';
import { getServerTimeMs } from '../serverClock';
import { createTaskQueue } from '../taskQueue';
import { PushService } from './pushService';

const REMINDER_LEAD_MS = 10 * 60_000;
// Before the pick-up: the time that a reminder has when the server knows no position.
const EARLY_REMINDER_LEAD_MS = 80 * 60_000;
// A leave-by time drifts with position and traffic. Without this margin, a reminder that has fired
// would be scheduled again after each small drift.
const MIN_NEW_REMINDER_DELAY_MS = 10 * 60_000;
// The time that the calls to schedule a reminder may take before its timestamp has passed.
const MIN_SCHEDULING_DELAY_MS = 5000;
// Android allows about 50 scheduled notifications, and iOS 64.
const MAX_REMINDER_COUNT = 40;

const enqueueSynchronization = createTaskQueue();

function getReminderId(orderId) {
  return `reminder-${orderId}`;
}

function needsReminder({ holdReason, recommendedDepartureAt }) {
  return !holdReason && Boolean(recommendedDepartureAt);
}

/**
 * Hours ahead, the leave-by time rests on a position that the driver will have left, and the app
 * may not run again to correct it. The reminder then allows for a long drive and names no time.
 */
function planReminder(order) {
  const timeMs = Date.parse(order.recommendedDepartureAt) - REMINDER_LEAD_MS;
  const earlyTimeMs = Date.parse(order.scheduledPickupAt) - EARLY_REMINDER_LEAD_MS;
  const isHoursAhead = getServerTimeMs() < Date.parse(order.startableFrom);
  return isHoursAhead && earlyTimeMs < timeMs
    ? { timeMs: earlyTimeMs, text: describeEarlyReminder(order) }
    : { timeMs, text: describeReminder(order) };
}

async function updateReminder(order, scheduledIds) {
  const id = getReminderId(order.id);
  const { timeMs, text } = planReminder(order);
  const notification = { ...text, id, channelId: 'reminders', orderId: order.id };
  const delayMs = timeMs - getServerTimeMs();
  const isScheduled = scheduledIds.includes(id);

  if (delayMs >= (isScheduled ? MIN_SCHEDULING_DELAY_MS : MIN_NEW_REMINDER_DELAY_MS)) {
    await PushService.schedule(notification, Date.now() + delayMs);
  } else if (isScheduled) {
    await getAdapters().push.cancel(id);
    await PushService.display(notification);
  }
}

async function applySchedule() {
  const { push } = getAdapters();
  const orders = getScheduledOrders()?.filter(needsReminder).slice(0, MAX_REMINDER_COUNT);
  if (!orders) return;
  const expectedIds = orders.map((order) => getReminderId(order.id));
  const scheduledIds = await push.listScheduledIds();
  await Promise.all(scheduledIds.filter((id) => !expectedIds.includes(id)).map(push.cancel));
  await Promise.all(orders.map((order) => updateReminder(order, scheduledIds)));
}

/** Makes the phone's scheduled reminders match the cached schedule. Calls run one at a time. */
export function synchronizeReminders() {
  return enqueueSynchronization(applySchedule);
}

/** Awaited, so that a headless task does not end before the reminder has moved. */
async function handleDriverEvent({ name, payload }) {
  if (!ORDER_EVENT_NAMES.includes(name)) return;
  await synchronizeReminders();
  const { id, status, holdReason } = payload.order;
  // A reminder that is already displayed must not send the driver to a trip that is off.
  if (status !== 'assigned' || holdReason) await getAdapters().push.cancel(getReminderId(id));
}

/** Must start after `startSchedule`, whose event handler updates the cache that this one reads. */
export function startReminders() {
  return combineSubscriptions([
    onScheduleChange(synchronizeReminders),
    onDriverEvent(handleDriverEvent),
  ]);
}
