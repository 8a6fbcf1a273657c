import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { fetchNotifications } from '../services/api/notificationsApi';
import { readEventIdsStore } from '../services/notifications/notificationHistory';
import { queryKeys } from '../services/storage/queryKeys';
import { cursorPagination, listItems } from '../utils/pagination';
import { useAdapters } from './useAdapters';
import { useStore } from './useStore';

/** `changes` are the payloads of the loaded order events, newest first. */
export function useNotifications() {
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam }) => fetchNotifications({ cursor: pageParam }),
  });
  const readEventIds = useStore(readEventIdsStore);
  const changes = listItems(query.data).map(({ payload }) => payload);
  const unreadChanges = changes.filter(({ eventId }) => !readEventIds.includes(eventId));
  return { query, changes, unreadChanges };
}

/** Whether the system delivers reminders on time. It is read again on each return to the app. */
export function useCanScheduleExactly() {
  const { push } = useAdapters();
  const { data } = useQuery({
    queryKey: ['canScheduleExactly'],
    queryFn: push.canScheduleExactly,
    meta: { isPersisted: false },
  });
  return data ?? true;
}
