import { combineSubscriptions } from '../utils/createEmitter';
import { registerAdapters } from './adapterRegistry';
import { startBackgroundPolling } from './backgroundPolling';
import { startEarningsSync } from './earnings/earningsSync';
import { startStatements } from './earnings/statements';
import { startWithdrawals } from './earnings/withdrawals';
import { startBackgroundLocation } from './location/backgroundLocation';
import { startForegroundLocation } from './location/foregroundLocation';
import { startLocationReporting } from './location/locationReporting';
import { startEventNotifications } from './notifications/eventNotifications';
import { startNotificationHistory } from './notifications/notificationHistory';
import { startReminders } from './notifications/reminders';
import { startPermissions } from './permissions';
import { startDriverEvents } from './realtime/driverEvents';
import { startCacheSync } from './realtime/driverState';
import { startOnlineStatus } from './realtime/onlineStatus';
import { startSocket } from './realtime/socket';
import { startSchedule } from './schedule';
import { startSession } from './session/session';
import { startActiveOrder } from './trip/activeOrder';
import { startGuidance } from './trip/guidance';
import { startRecording } from './trip/recording';
import { startStageQueue } from './trip/stageQueue';

// Each function takes the adapters, subscribes to what it needs, and returns a stop function.
const START_FUNCTIONS = [
  startSession,
  startPermissions,
  startSocket,
  startDriverEvents,
  startCacheSync,
  startEarningsSync,
  startWithdrawals,
  startStatements,
  startStageQueue,
  startActiveOrder,
  startGuidance,
  startRecording,
  startSchedule,
  startEventNotifications,
  startNotificationHistory,
  startReminders,
  startBackgroundPolling,
  startOnlineStatus,
  startLocationReporting,
  startForegroundLocation,
  startBackgroundLocation,
];

/**
 * Starts all that runs without React, and returns a function that stops it. An entry calls this at
 * module scope, because a headless launch runs the entry but mounts no component.
 */
export function startServices(adapters) {
  registerAdapters(adapters);
  return combineSubscriptions(START_FUNCTIONS.map((start) => start(adapters)));
}
