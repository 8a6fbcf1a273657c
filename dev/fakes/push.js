import AsyncStorage from '@react-native-async-storage/async-storage';

import { createEmitter } from '../../src/utils/createEmitter';
import { createStore } from '../../src/utils/createStore';

const LAUNCH_DATA_KEY = 'fake.push.launchData';
// A longer delay overflows `setTimeout`, which then fires at once.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** The phone's notification centre. A script lists, taps and displays notifications through it. */
export function createFakePush() {
  const events = createEmitter();
  const displayed = new Map();
  const scheduled = new Map();
  const newestDisplayedStore = createStore(null);

  function dismiss(id) {
    displayed.delete(id);
    if (newestDisplayedStore.getState()?.id === id) newestDisplayedStore.setState(null);
  }

  function unschedule(id) {
    clearTimeout(scheduled.get(id)?.timer);
    scheduled.delete(id);
  }

  function removeDisplayed(id) {
    const notification = displayed.get(id);
    if (!notification) throw new Error(`No displayed notification has id=${id}`);
    dismiss(id);
    return notification;
  }

  const fake = {
    async createChannels(channels) {
      fake.channelIds = channels.map(({ id }) => id);
    },
    subscribe: (listener) => events.subscribe(({ type, data }) => listener(type, data)),
    getLaunchData: async () => JSON.parse(await AsyncStorage.getItem(LAUNCH_DATA_KEY)),
    async display(notification) {
      // As on Android, a notification for a channel that does not exist is dropped.
      if (!fake.channelIds.includes(notification.channelId)) return;
      displayed.set(notification.id, notification);
      newestDisplayedStore.setState(notification);
      fake.history.push(notification);
      events.emit({ type: 'delivered', data: notification.data });
    },
    async schedule(notification, timestampMs) {
      const delayMs = timestampMs - Date.now();
      if (delayMs <= 0) throw new Error(`timestampMs=${timestampMs} is not in the future`);
      unschedule(notification.id);
      const timer = setTimeout(
        () => {
          unschedule(notification.id);
          fake.display(notification);
        },
        Math.min(delayMs, MAX_TIMER_DELAY_MS),
      );
      scheduled.set(notification.id, { notification: { ...notification, timestampMs }, timer });
    },
    listScheduledIds: async () => [...scheduled.keys()],
    async cancel(id) {
      unschedule(id);
      dismiss(id);
    },
    async cancelAll() {
      [...scheduled.keys()].forEach(unschedule);
      [...displayed.keys()].forEach(dismiss);
    },
    canScheduleExactly: async () => fake.hasAlarmPermission,
    async openAlarmSettings() {
      fake.hasAlarmPermission = true;
    },

    channelIds: [],
    hasAlarmPermission: true,
    /** Every notification that has been displayed, oldest first. */
    history: [],
    newestDisplayedStore,
    listDisplayed: () => [...displayed.values()],
    listScheduled: () => [...scheduled.values()].map(({ notification }) => notification),
    tap: (id) => Promise.all(events.emit({ type: 'tapped', data: removeDisplayed(id).data })),
    /** A tap that starts the app. As on Android, every later launch reports it again. */
    tapBeforeLaunch: (id) =>
      AsyncStorage.setItem(LAUNCH_DATA_KEY, JSON.stringify(removeDisplayed(id).data)),
  };
  return fake;
}
