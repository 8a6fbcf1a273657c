import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { NotificationCard } from '../components/notifications/NotificationCard';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { SkeletonList } from '../components/SkeletonList';
import { useNotifications } from '../hooks/useNotifications';
import { useServerTime } from '../hooks/useServerTime';
import { markNotificationsRead } from '../services/notifications/notificationHistory';
import { formatRelativeDay } from '../utils/formatters';

const CLOCK_INTERVAL_MS = 60_000;

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, unreadChanges } = useNotifications();
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  // The unread marks stay while the driver reads, and clear when the screen loses focus.
  useFocusEffect(useCallback(() => () => markNotificationsRead(), []));

  return (
    <Screen title={t('notifications.title')} isScrollable={false}>
      <PagedList
        query={query}
        getKey={({ payload }) => payload.eventId}
        getSectionTitle={({ payload }) => formatRelativeDay(payload.createdAt, nowMs)}
        renderItem={({ payload }) => (
          <NotificationCard change={payload} isUnread={unreadChanges.includes(payload)} />
        )}
        skeleton={<SkeletonList count={4} height={120} />}
        empty={
          <EmptyState
            icon="notifications"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            actionLabel={t('reservations.browse')}
            onAction={() =>
              navigation.popTo('Tabs', { screen: 'Reservations', params: { segment: 'open' } })
            }
          />
        }
      />
    </Screen>
  );
}
