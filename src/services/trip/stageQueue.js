import { combineSubscriptions } from '../../utils/createEmitter';
import { showErrorToast } from '../../utils/toast';
import { postNoShow, postStage } from '../api/stagesApi';
import { cacheOrder, getDriverState, updateDriverState } from '../realtime/driverState';
import { getServerTimeMs } from '../serverClock';
import { onBeforeLogout } from '../session/authentication';
import { isSignedIn, onSessionEnd } from '../session/session';
import { createPersistedStore } from '../storage/persistedStore';
import { queryClient } from '../storage/queryClient';
import { createUploadQueue, isRejection } from '../storage/uploadQueue';

const NEXT_STAGES = { en_route: 'arrived', arrived: 'on_board', on_board: 'completed' };

/**
 * `{ order, reason }` of a trip whose passenger boarded although the order was held, cancelled or
 * reassigned, or null. The server no longer reports it as active, so the phone keeps the order.
 */
export const unsettledTripStore = createPersistedStore({
  key: 'unsettledTrip',
  version: 1,
  defaultValue: null,
});

async function recordInterruption(order, { reason, needsSettlement }) {
  if (needsSettlement) await unsettledTripStore.save({ order, reason });
  if (getDriverState().activeOrder?.id === order.id) updateDriverState({ activeOrder: null });
}

async function sendStageRequest({ order, stage, occurredAt }) {
  try {
    cacheOrder(await postStage(order.id, { stage, occurredAt }));
    if (unsettledTripStore.getState()) await unsettledTripStore.clear();
    if (stage === 'completed') queryClient.invalidateQueries();
  } catch (error) {
    if (!isRejection(error) || !isSignedIn()) throw error;
    if (error.code === 'trip_interrupted')
      await recordInterruption({ ...order, status: stage }, error);
    else showErrorToast(error);
    queryClient.invalidateQueries();
  }
}

const stageQueue = createUploadQueue({ key: 'stageQueue', version: 1, sendItem: sendStageRequest });

/** The unconfirmed `{ order, stage, occurredAt }` requests, oldest first. */
export const stageRequestsStore = stageQueue.itemsStore;

export const flushStageQueue = stageQueue.flush;

/** Moves `order` to its next stage on the phone, and sends the request when it can. */
export function enqueueNextStage(order) {
  const occurredAt = new Date(getServerTimeMs()).toISOString();
  return stageQueue.enqueue({ order, stage: NEXT_STAGES[order.status], occurredAt });
}

export async function reportNoShow(orderId) {
  // The server accepts a no-show only after it has the `arrived` stage.
  await stageQueue.flush();
  cacheOrder(await postNoShow(orderId));
  queryClient.invalidateQueries();
}

export function startStageQueue(adapters) {
  unsettledTripStore.load();
  return combineSubscriptions([
    stageQueue.start(adapters),
    onBeforeLogout(stageQueue.flush),
    onSessionEnd(unsettledTripStore.clear),
  ]);
}
