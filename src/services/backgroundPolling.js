import { combineSubscriptions } from '../utils/createEmitter';
import { getAdapters } from './adapterRegistry';
import { reportError } from './errorReporting';
import { synchronizeReminders } from './notifications/reminders';
import { pollDriverEvents } from './realtime/driverEvents';
import { getScheduledOrders, onScheduleChange, refetchSchedule } from './schedule';
import { onSessionEnd, sessionStore } from './session/session';
import { flushStageQueue, stageRequestsStore } from './trip/stageQueue';

/** Undefined until the schedule has loaded. */
function isTaskRequired() {
  if (sessionStore.getState().status === 'signed_out') return false;
  // Location updates stop with an offline driver's last trip, whose stages may still be unsent.
  if (stageRequestsStore.getState().length > 0) return true;
  const orders = getScheduledOrders();
  return orders && orders.length > 0;
}

async function updateRegistration() {
  const { backgroundTask } = getAdapters();
  const isRequired = isTaskRequired();
  if (isRequired === undefined) return;
  await (isRequired ? backgroundTask.register() : backgroundTask.unregister());
}

/** This can be the only code that runs in a headless launch. */
async function runPeriodicTask() {
  try {
    await pollDriverEvents();
    await flushStageQueue();
    await refetchSchedule();
    await synchronizeReminders();
    await updateRegistration();
    return true;
  } catch (error) {
    reportError(error);
    return false;
  }
}

/** Asks the system to wake the app while the driver has reservations or unsent stages. */
export function startBackgroundPolling({ appState, backgroundTask }) {
  backgroundTask.define(runPeriodicTask);
  return combineSubscriptions([
    // In the background the task may be running, and it updates its registration when it ends.
    onScheduleChange(() => appState.isForeground() && updateRegistration()),
    appState.subscribe((isForeground) => isForeground || updateRegistration().catch(reportError)),
    onSessionEnd(updateRegistration),
  ]);
}
