import { useMutation } from '@tanstack/react-query';

import { i18n } from '../locales/i18n';
import { cancelReservation, reserveOrder } from '../services/api/reservationsApi';
import { postStage } from '../services/api/stagesApi';
import { cacheOrder } from '../services/realtime/driverState';
import { refetchSchedule, replaceScheduledOrder } from '../services/schedule';
import { getServerTimeMs } from '../services/serverClock';
import { queryClient } from '../services/storage/queryClient';
import { queryKeys } from '../services/storage/queryKeys';
import { flushStageQueue } from '../services/trip/stageQueue';
import { updatePages } from '../utils/pagination';
import { showErrorToast, showToast } from '../utils/toast';
import { useAdapters } from './useAdapters';

function refetchOpenReservations() {
  queryClient.invalidateQueries({ queryKey: queryKeys.openReservations });
}

function removeOpenReservation(orderId) {
  queryClient.setQueriesData({ queryKey: queryKeys.openReservations }, (data) =>
    updatePages(data, (items) => items.filter(({ id }) => id !== orderId)),
  );
}

/** After any outcome: a refusal, or a lost response, means that the cache may be out of date. */
function refetchOrder(orderId) {
  queryClient.invalidateQueries({ queryKey: queryKeys.order(orderId), refetchType: 'all' });
  refetchOpenReservations();
  refetchSchedule();
}

/** A `reservation_overlap` error is left for the caller to show; every other one is a toast. */
export function useReserveOrder(orderId) {
  const { haptics } = useAdapters();
  return useMutation({
    mutationFn: () => reserveOrder(orderId),
    onSuccess(order) {
      cacheOrder(order);
      removeOpenReservation(orderId);
      haptics.play('success');
      showToast(i18n.t('reservations.reserved'));
    },
    onError(error) {
      if (error.code === 'taken') removeOpenReservation(orderId);
      if (error.code !== 'reservation_overlap') showErrorToast(error);
    },
    onSettled: () => refetchOrder(orderId),
  });
}

/** A `cancellation_window_closed` error is left for the caller to show. */
export function useCancelReservation(orderId, onCancelled) {
  return useMutation({
    mutationFn: () => cancelReservation(orderId),
    onSuccess() {
      onCancelled?.();
      replaceScheduledOrder(orderId, null);
      showToast(i18n.t('reservations.cancel.done'));
    },
    onError(error) {
      if (error.code !== 'cancellation_window_closed') showErrorToast(error);
    },
    onSettled: () => refetchOrder(orderId),
  });
}

/** The navigator opens Active Trip once the order is cached as in progress. */
export function useStartTrip(orderId) {
  const { haptics } = useAdapters();
  return useMutation({
    async mutationFn() {
      // The server refuses a second trip until it has the queued completion of the first.
      await flushStageQueue();
      const occurredAt = new Date(getServerTimeMs()).toISOString();
      return postStage(orderId, { stage: 'en_route', occurredAt });
    },
    onSuccess(order) {
      cacheOrder(order);
      replaceScheduledOrder(orderId, null);
      haptics.play('success');
    },
    onError(error) {
      showErrorToast(error);
      refetchOrder(orderId);
    },
  });
}
