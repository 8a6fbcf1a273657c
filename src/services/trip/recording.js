import { randomUUID } from 'expo-crypto';

import { combineSubscriptions } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { getAdapters } from '../adapterRegistry';
import { reportError } from '../errorReporting';
import { permissionsStore } from '../permissions';
import { getServerTimeMs } from '../serverClock';
import { onBeforeLogout } from '../session/authentication';
import { isSignedIn, onSessionEnd } from '../session/session';
import { createStoredValue } from '../storage/deviceStorage';
import { createPersistedStore } from '../storage/persistedStore';
import { onQueryUpdate, queryClient } from '../storage/queryClient';
import { queryKeys } from '../storage/queryKeys';
import { createTaskQueue } from '../taskQueue';
import { activeOrderStore } from './activeOrder';
import { deleteSegmentFile, recordingUploadQueue } from './recordingUploads';

// A segment that is open when the app is killed is unplayable, so short segments bound the loss.
const SEGMENT_SECONDS = 120;
const HEALTH_CHECK_INTERVAL_MS = 5000;

/** `idle`, `recording`, or `interrupted` while the microphone is unavailable. */
export const recordingStatusStore = createStore('idle');

/** The id of the order that the driver chose not to record, or null. */
export const skippedOrderIdStore = createPersistedStore({
  key: 'recordingSkippedOrderId',
  version: 1,
  defaultValue: null,
});

const storedOpenSegment = createStoredValue({ key: 'openSegment', version: 1, defaultValue: null });

// Recorder calls must not overlap.
const enqueueTask = createTaskQueue();
let openSegment = null;
let healthCheckTimer = null;

export function isRecordingAvailable(driver, permissions) {
  return Boolean(driver?.recordingEnabled) && permissions?.microphone === 'granted';
}

function getOrderIdToRecord() {
  const order = activeOrderStore.getState();
  const shouldRecord =
    order?.status === 'on_board' &&
    order.id !== skippedOrderIdStore.getState() &&
    isRecordingAvailable(queryClient.getQueryData(queryKeys.driver), permissionsStore.getState());
  return shouldRecord ? order.id : null;
}

async function startSegment(orderId) {
  const recording = await getAdapters().audioRecorder.startRecording({
    maxDurationSeconds: SEGMENT_SECONDS,
    hasNotificationPermission: permissionsStore.getState().notifications === 'granted',
    onFinish: synchronizeRecorder,
  });
  openSegment = { orderId, recording, startedAtMs: getServerTimeMs() };
  await storedOpenSegment.write({ path: recording.path });
}

async function finishSegment() {
  if (!openSegment) return;
  const { orderId, recording, startedAtMs } = openSegment;
  openSegment = null;
  await recording.stop().catch(reportError);
  await storedOpenSegment.remove();

  const elapsedSeconds = Math.round((getServerTimeMs() - startedAtMs) / 1000);
  const segment = {
    id: randomUUID(),
    orderId,
    path: recording.path,
    startedAt: new Date(startedAtMs).toISOString(),
    durationSec: Math.min(elapsedSeconds, SEGMENT_SECONDS),
  };
  if (isSignedIn() && segment.durationSec > 0) await recordingUploadQueue.enqueue(segment);
  else deleteSegmentFile(segment);
}

async function keepRecording(orderId) {
  healthCheckTimer = setTimeout(synchronizeRecorder, HEALTH_CHECK_INTERVAL_MS);
  if (openSegment?.orderId === orderId && openSegment.recording.isActive()) return;
  await finishSegment();
  try {
    await startSegment(orderId);
  } catch (error) {
    // The health check repeats the attempt for as long as a phone call lasts: report it once.
    if (recordingStatusStore.getState() !== 'interrupted') reportError(error);
  }
  recordingStatusStore.setState(openSegment ? 'recording' : 'interrupted');
}

async function stopRecording() {
  if (recordingStatusStore.getState() === 'idle') return;
  await finishSegment();
  recordingStatusStore.setState('idle');
  await getAdapters().audioRecorder.releaseMicrophone();
}

function synchronizeRecorder() {
  return enqueueTask(() => {
    clearTimeout(healthCheckTimer);
    const orderId = getOrderIdToRecord();
    return orderId ? keepRecording(orderId) : stopRecording();
  });
}

async function restoreRecordingState() {
  await skippedOrderIdStore.load();
  const abandonedSegment = await storedOpenSegment.read();
  if (!abandonedSegment) return;
  deleteSegmentFile(abandonedSegment);
  await storedOpenSegment.remove();
}

async function flushRecordings() {
  await enqueueTask(finishSegment);
  await recordingUploadQueue.flush();
}

/** Records the `on_board` stage of the active order, whichever screen is open. */
export function startRecording(adapters) {
  openSegment = null;
  recordingStatusStore.setState('idle');
  enqueueTask(restoreRecordingState);
  return combineSubscriptions([
    recordingUploadQueue.start(adapters),
    activeOrderStore.subscribe(synchronizeRecorder),
    skippedOrderIdStore.subscribe(synchronizeRecorder),
    permissionsStore.subscribe(synchronizeRecorder),
    onQueryUpdate(queryKeys.driver, synchronizeRecorder),
    onBeforeLogout(flushRecordings),
    onSessionEnd(() => Promise.all([skippedOrderIdStore.clear(), synchronizeRecorder()])),
    () => clearTimeout(healthCheckTimer),
  ]);
}
