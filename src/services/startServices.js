import { combineSubscriptions } from '../utils/createEmitter';
import { startActiveOrder } from './activeOrder';
import { registerAdapters } from './adapterRegistry';
import { startBackgroundLocation } from './backgroundLocation';
import { startBackgroundPolling } from './backgroundPolling';
import { startDriverEvents } from './driverEvents';
import { startCacheSync } from './driverState';
import { startEarningsSync } from './earningsSync';
import { startEventNotifications } from './eventNotifications';
import { startForegroundLocation } from './foregroundLocation';
import { startGuidance } from './guidance';
import { startLocationReporting } from './locationReporting';
import { startNotificationHistory } from './notificationHistory';
import { startOnlineStatus } from './onlineStatus';
import { startPermissions } from './permissions';
import { startRecording } from './recording';
import { startReminders } from './reminders';
import { startSchedule } from './schedule';
import { startSession } from './session';
import { startSocket } from './socket';
import { startStageQueue } from './stageQueue';
import { startStatements } from './statements';
import { startWithdrawals } from './withdrawals';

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
