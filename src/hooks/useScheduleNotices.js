import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { resolvePermission } from '../services/permissions';
import { describeOrderChange } from '../utils/notificationText';
import { REMOVAL_KINDS } from '../utils/orderChanges';
import { useAdapters } from './useAdapters';
import { useCanScheduleExactly, useNotifications } from './useNotifications';
import { usePermissions } from './usePermissions';

const MAX_REMOVAL_NOTICE_COUNT = 3;

/** Explains each order that dispatch removed, until the driver opens it or the notifications. */
function useRemovalNotices() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return useNotifications()
    .unreadChanges.filter(({ kind }) => REMOVAL_KINDS.includes(kind))
    .slice(0, MAX_REMOVAL_NOTICE_COUNT)
    .map((change) => {
      const { title, body } = describeOrderChange(change);
      return {
        id: change.eventId,
        tone: 'error',
        title,
        message: body,
        actionLabel: t('notifications.viewOrder'),
        onAction: () => navigate('OrderDetail', { orderId: change.orderId }),
      };
    });
}

/** Names the system setting that blocks or delays reminders; null when none does. */
function useReminderNotice() {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const isBlocked = usePermissions().notifications !== 'granted';
  const canScheduleExactly = useCanScheduleExactly();
  if (!isBlocked && canScheduleExactly) return null;

  const id = isBlocked ? 'notifications' : 'alarms';
  return {
    id,
    tone: 'warning',
    icon: isBlocked ? 'notifications-off-outline' : 'alarm-outline',
    title: t(`notifications.warnings.${id}.title`),
    message: t(`notifications.warnings.${id}.message`),
    actionLabel: t(`notifications.warnings.${id}.action`),
    onAction: () => (isBlocked ? resolvePermission('notifications') : push.openAlarmSettings()),
  };
}

/** The banners above the driver's scheduled `orders`: each is an `id` and the props of `Banner`. */
export function useScheduleNotices(orders) {
  const removalNotices = useRemovalNotices();
  const reminderNotice = useReminderNotice();
  return reminderNotice && orders.length > 0 ? [...removalNotices, reminderNotice] : removalNotices;
}
