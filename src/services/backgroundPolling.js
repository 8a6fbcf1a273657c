import { combineSubscriptions } from '../utils/createEmitter';
import { getAdapters } from './adapterRegistry';
import { pollDriverEvents } from './driverEvents';
import { reportError } from './errorReporting';
import { synchronizeReminders } from './reminders';
import { getScheduledOrders, onScheduleChange, refetchSchedule } from './schedule';
import { onSessionEnd, sessionStore } from './session';

async function updateRegistration() {
  const { backgroundTask } = getAdapters();
  const orders = sessionStore.getState().status === 'signed_out' ? [] : getScheduledOrders();
  if (orders) await (orders.length > 0 ? backgroundTask.register() : backgroundTask.unregister());
}

/** The periodic task. It can be the only code that runs in a headless launch. */
async function pollSchedule() {
  try {
    await pollDriverEvents();
    await refetchSchedule();
    await synchronizeReminders();
    await updateRegistration();
    return true;
  } catch (error) {
    reportError(error);
    return false;
  }
}

/** Asks the system to wake the app for events while the driver has reservations. */
export function startBackgroundPolling({ appState, backgroundTask }) {
  backgroundTask.define(pollSchedule);
  return combineSubscriptions([
    // In the background the task may be running, and it updates its registration when it ends.
    onScheduleChange(() => appState.isForeground() && updateRegistration()),
    onSessionEnd(updateRegistration),
  ]);
}
