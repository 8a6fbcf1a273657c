import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { colors } from '../styles/tokens';

// expo-location's config plugin generates this drawable from assets/notification-icon.png.
const SMALL_ICON = 'location_foreground_service_icon';
const EVENT_TYPES = { [EventType.DELIVERED]: 'delivered', [EventType.PRESS]: 'tapped' };

/** Notifee parses a title and a body as HTML on Android. */
function escapeText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function toNativeNotification({ id, channelId, title, body, data, timeoutMs }) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      color: colors.primary,
      importance: AndroidImportance.HIGH,
      sound: 'default',
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      ...(timeoutMs && { timeoutAfter: timeoutMs }),
    },
    // The time-sensitive level is the one that the Driving focus can let through.
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}

async function canScheduleExactly() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const push = {
  createChannels: (channels) =>
    notifee.createChannels(
      channels.map((channel) => ({
        ...channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })),
    ),

  /**
   * Calls `listener(type, data)` when a notification is `delivered` or `tapped`. Must run while the
   * entry is evaluated, because the system can launch the app only to report one.
   */
  subscribe(listener) {
    async function handleEvent({ type, detail }) {
      const data = detail.notification?.data;
      if (EVENT_TYPES[type] && data) await listener(EVENT_TYPES[type], data);
    }
    notifee.onBackgroundEvent(handleEvent);
    return notifee.onForegroundEvent(handleEvent);
  },

  /** The `data` of the notification whose tap launched the app. `subscribe` can report it too. */
  getLaunchData: async () => (await notifee.getInitialNotification())?.notification.data,

  display: (notification) => notifee.displayNotification(toNativeNotification(notification)),

  /** Replaces the scheduled notification with the same id. `timestampMs` must be in the future. */
  async schedule(notification, timestampMs) {
    // Android drops an exact alarm unless the driver has allowed alarms and reminders.
    const type = (await canScheduleExactly())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(toNativeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      alarmManager: { type },
    });
  },

  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  /** Removes the notification, whether it is displayed or scheduled. */
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  canScheduleExactly,
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
